import { accountLimits } from '@free-goods/domain/accounts';
import {
  noticeInput,
  type ReportReason,
  reportReasons,
  safetyApi,
  safetyLimits,
} from '@free-goods/domain/safety';
import { type ReactNode, useState } from 'react';
import { ApiError, call } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { Chips, EmptyState, Form, Screen, Text } from '../../ui';
import { UnreadButton } from '../badges';
import { useSafetyText } from './texts';

const schema = noticeInput.omit({ reason: true });

function namesNothing(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'NOT_FOUND' || error.data?.fields?.link !== undefined);
}

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactNode {
  const t = useSafetyText();
  const [reason, setReason] = useState<ReportReason>('prohibited');
  const [isSent, setSent] = useState(false);
  return (
    <Screen title={t('notice')} headerRight={<UnreadButton />}>
      {isSent ? (
        <EmptyState message={t('reported')} />
      ) : (
        <>
          <Text color="muted">{t('noticeHint')}</Text>
          <Chips
            label={t('why')}
            value={reason}
            options={reportReasons.map((value) => ({ value, label: t(value) }))}
            onChange={setReason}
          />
          <Form
            schema={schema}
            fields={{
              link: {
                label: t('link'),
                limits: safetyLimits.link,
                defaultValue: route.params?.link,
                inputMode: 'url',
                autoCapitalize: 'none',
              },
              explanation: {
                label: t('explanation'),
                limits: safetyLimits.explanation,
                multiline: true,
                style: { minHeight: 96 },
              },
              contact: {
                label: t('contact'),
                hint: t('contactHint'),
                limits: accountLimits.email,
                inputMode: 'email',
                autoCapitalize: 'none',
              },
            }}
            action={{ label: t('send') }}
            send={(values) => call(safetyApi.notice, { body: { ...values, reason } })}
            failureText={(error) => (namesNothing(error) ? t('badLink') : undefined)}
            onDone={() => setSent(true)}
          >
            <Text size="small" color="muted">
              {t('goodFaith')}
            </Text>
          </Form>
        </>
      )}
    </Screen>
  );
}
