import { accountApi, type ProfileChange, type User } from '@free-goods/domain/accounts';
import type { ReactNode } from 'react';
import { call, useOnline, useServerInfo, useWrite } from '../../api';
import { Card, Failure, FieldError, Heading, Notice, Stack, SwitchRow } from '../../ui';
import { session } from '../session';
import { usePushPermission } from './pushes';
import { useText } from './texts';

export function NotificationSwitches({ user }: { user: User }): ReactNode {
  const t = useText();
  const disabled = !useOnline();
  const hasMail = useServerInfo().data?.hasMail;
  const { permission, asking } = usePushPermission();
  const changing = useWrite((change: ProfileChange) => session.change(change));
  const resending = useWrite((_, options) => call(accountApi.resendConfirmation, {}, options));
  const wanted = { ...user, ...(changing.isPending && changing.variables) };
  const resend = {
    label: t('resend'),
    disabled,
    busy: resending.isPending,
    onPress: () => resending.mutate(),
  };
  return (
    <Stack>
      <Heading>{t('notifications')}</Heading>
      <Card gap="xs">
        <SwitchRow
          label={t('push')}
          detail={permission === 'refused' || permission === 'unsupported' ? t(permission) : undefined}
          value={Boolean(wanted.notifyByPush) && permission !== 'askable'}
          disabled={disabled}
          onChange={(notifyByPush) => {
            if (notifyByPush && permission === 'askable') asking.mutate();
            changing.mutate({ notifyByPush });
          }}
        />
        <FieldError message={asking.isError ? t('pushFailed') : undefined} />
        {hasMail && (
          <SwitchRow
            label={t('mail')}
            value={Boolean(wanted.notifyByMail)}
            disabled={disabled}
            onChange={(notifyByMail) => changing.mutate({ notifyByMail })}
          />
        )}
        {hasMail && user.notifyByMail && !user.emailConfirmed && (
          <Notice
            tone="wait"
            message={t(resending.isSuccess ? 'resent' : 'unconfirmed')}
            action={resending.isSuccess ? undefined : resend}
          />
        )}
        <Failure error={changing.error ?? resending.error} />
      </Card>
    </Stack>
  );
}
