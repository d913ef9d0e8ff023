import {
  accountApi,
  passwordChange,
  profileInput,
  signInInput,
  type User,
} from '@free-goods/domain/accounts';
import { type ReactNode, useState } from 'react';
import { call, useOnline } from '../../api';
import { useCommonText } from '../../i18n';
import { Card, Form, MenuRow, Notice, Sheet, Text } from '../../ui';
import { session, useAccountFields } from '../session';
import { useText } from './texts';

const nameChange = profileInput.pick({ displayName: true });

export function AccountDetails({ user }: { user: User }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const disabled = !useOnline();
  const { email, password, newPassword, displayName } = useAccountFields();
  const [state, setState] = useState<'changeName' | 'changeEmail' | 'changePassword' | 'saved'>();
  const shared = { action: { label: common('save') }, onDone: () => setState('saved') };
  return (
    <Card gap="xs">
      <MenuRow
        icon="user"
        label={t('changeName')}
        disabled={disabled}
        onPress={() => setState('changeName')}
      />
      <MenuRow
        icon="mail"
        label={t('changeEmail')}
        detail={user.email}
        disabled={disabled}
        onPress={() => setState('changeEmail')}
      />
      <MenuRow
        icon="key"
        label={t('changePassword')}
        disabled={disabled}
        onPress={() => setState('changePassword')}
      />
      {state === 'saved' && <Notice tone="action" message={t('saved')} />}
      {state && state !== 'saved' && (
        <Sheet title={t(state)} onClose={() => setState(undefined)}>
          {state === 'changeName' && (
            <Form
              {...shared}
              schema={nameChange}
              fields={{ displayName: { ...displayName, defaultValue: user.displayName } }}
              send={(change) => session.change(change)}
            />
          )}
          {state === 'changeEmail' && (
            <Form
              {...shared}
              schema={signInInput}
              fields={{ email, password }}
              send={(body) => call(accountApi.changeEmail, { body }).then(() => session.reload())}
            />
          )}
          {state === 'changePassword' && (
            <Form
              {...shared}
              schema={passwordChange}
              fields={{
                currentPassword: { ...password, label: t('currentPassword') },
                password: newPassword,
              }}
              send={(body) => call(accountApi.changePassword, { body })}
            >
              <Text size="small" color="muted">
                {t('passwordConsequence')}
              </Text>
            </Form>
          )}
        </Sheet>
      )}
    </Card>
  );
}
