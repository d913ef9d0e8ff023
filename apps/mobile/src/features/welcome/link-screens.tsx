// The screens that a link in a mail opens. Each waits for a tap, since mail scanners open links too.
import { accountApi, newPasswordInput } from '@free-goods/domain/accounts';
import { notificationApi } from '@free-goods/domain/notifications';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { ApiError, call } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, Form, type FormField, Screen, useLeave } from '../../ui';
import { session, useAccountFields } from '../session';
import { useText } from './texts';

const noFields = z.object({});

/** In a browser the token stays in the fragment, which is never sent anywhere. */
function tokenOf(params: { token?: string } | undefined): string {
  return (Platform.OS === 'web' ? /token=([\w-]+)/.exec(location.hash)?.[1] : params?.token) ?? '';
}

interface Props<Schema extends z.ZodObject> {
  title: string;
  hint: string;
  done: string;
  params: { token?: string } | undefined;
  schema: Schema;
  fields?: Partial<Record<keyof Schema['shape'] & string, FormField>>;
  send(token: string, values: z.output<Schema>): Promise<unknown>;
}

function LinkScreen<Schema extends z.ZodObject>({
  title,
  hint,
  done,
  params,
  schema,
  fields = {},
  send,
}: Props<Schema>): ReactNode {
  const t = useText();
  const leave = useLeave();
  const [opened] = useState(() => tokenOf(params));
  const [isDone, setDone] = useState(false);
  return (
    <Screen title={title} width={480}>
      {isDone ? (
        <EmptyState message={done} action={{ label: t('goOn'), onPress: leave }} />
      ) : (
        <>
          <EmptyState message={hint} />
          <Form
            schema={schema}
            fields={fields}
            action={{ label: title }}
            send={(values) => send(tokenOf(params) || opened, values)}
            failureText={(error) =>
              error instanceof ApiError && error.data?.fields?.token ? t('badLink') : undefined
            }
            onDone={() => setDone(true)}
          />
        </>
      )}
    </Screen>
  );
}

export function ResetScreen({ route }: ScreenProps<'Reset'>): ReactNode {
  const t = useText();
  return (
    <LinkScreen
      title={t('setPassword')}
      hint={t('setPasswordHint')}
      done={t('passwordSet')}
      params={route.params}
      schema={newPasswordInput}
      fields={{ password: useAccountFields().newPassword }}
      send={(token, { password }) => call(accountApi.confirmReset, { body: { token, password } })}
    />
  );
}

async function confirmEmail(token: string): Promise<void> {
  await call(accountApi.confirmEmail, { body: { token } });
  if (session.user) session.reload().catch(() => undefined);
}

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const t = useText();
  return (
    <LinkScreen
      title={t('confirmEmail')}
      hint={t('confirmEmailHint')}
      done={t('confirmEmailDone')}
      params={route.params}
      schema={noFields}
      send={confirmEmail}
    />
  );
}

export function UnsubscribeScreen({ route }: ScreenProps<'Unsubscribe'>): ReactNode {
  const t = useText();
  return (
    <LinkScreen
      title={t('unsubscribe')}
      hint={t('unsubscribeHint')}
      done={t('unsubscribeDone')}
      params={route.params}
      schema={noFields}
      send={(token) => call(notificationApi.unsubscribe, { query: { token } })}
    />
  );
}
