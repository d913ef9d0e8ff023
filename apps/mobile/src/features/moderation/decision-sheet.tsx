import { type DecisionAction, moderationApi, reasonInput, safetyLimits } from '@free-goods/domain/safety';
import { type ReactNode, useState } from 'react';
import { call, refresh } from '../../api';
import { Chips, Form, Sheet, Text } from '../../ui';
import { useModerationText } from './texts';

const SUSPENSION_DAYS = [7, 30, 365];

/** `id` is a report's, or for `undo` a decision's. */
export interface Step {
  id: string;
  action: DecisionAction | 'undo';
}

export function DecisionSheet({ id, action, onClose }: Step & { onClose(): void }): ReactNode {
  const t = useModerationText();
  const [days, setDays] = useState(30);
  const params = { id };
  return (
    <Sheet title={t(action)} onClose={onClose}>
      <Text color="muted">{t(`${action}Hint`)}</Text>
      <Form
        schema={reasonInput}
        fields={{
          reason: {
            label: t('reason'),
            limits: safetyLimits.reason,
            multiline: true,
            style: { minHeight: 80 },
          },
        }}
        action={{
          label: t(action),
          variant: action === 'remove' || action === 'suspend' ? 'danger' : 'primary',
        }}
        send={({ reason }, options) =>
          (action === 'undo'
            ? call(moderationApi.undo, { params, body: { reason } }, options)
            : call(moderationApi.decide, { params, body: { action, reason, days } }, options)
          ).finally(() => {
            refresh('moderation');
            refresh('unread');
          })
        }
        onDone={onClose}
      >
        {action === 'suspend' && (
          <Chips
            label={t('duration')}
            value={days}
            options={SUSPENSION_DAYS.map((value) => ({ value, label: t('days', { days: value }) }))}
            onChange={setDays}
          />
        )}
      </Form>
    </Sheet>
  );
}
