import { accountApi, resetInput } from '@free-goods/domain/accounts';
import { type ReactNode, useState } from 'react';
import { call, useServerInfo } from '../../api';
import { EmptyState, Form, Loading, Notice, Screen, Text } from '../../ui';
import { useAccountFields } from '../session';
import { useText } from './texts';

export function ForgotScreen(): ReactNode {
  const t = useText();
  const { email } = useAccountFields();
  const server = useServerInfo();
  const [isSent, setSent] = useState(false);
  return (
    <Screen title={t('forgot')} width={480}>
      <Loading query={server} skeleton={[48, 72, 48]} />
      {server.data?.hasMail === false && (
        <>
          <EmptyState message={t('noMail')} />
          <Text selectable bold style={{ textAlign: 'center' }}>
            {server.data.operatorContact}
          </Text>
        </>
      )}
      {server.data?.hasMail && (
        <>
          <EmptyState message={t('forgotHint')} />
          <Form
            schema={resetInput}
            fields={{ email }}
            action={{ label: t('sendLink') }}
            send={(body) => call(accountApi.requestReset, { body })}
            onDone={() => setSent(true)}
          />
          {isSent && <Notice tone="action" message={t('linkSent')} />}
        </>
      )}
    </Screen>
  );
}
