import { chatApi, type Thread } from '@free-goods/domain/chat';
import type { ReactNode } from 'react';
import { call, download, refresh, useOnline, useWrite } from '../../api';
import { useFormat } from '../../i18n';
import { Failure, Notice } from '../../ui';
import { useText } from './texts';

export function PickupCard({
  thread: { id, actions },
  pickup,
}: {
  thread: Thread;
  pickup: NonNullable<Thread['pickup']>;
}): ReactNode {
  const t = useText();
  const time = useFormat().moment(pickup.at);
  const disabled = !useOnline();
  const params = { id };
  const agreeing = useWrite(
    (seq: number, options) => call(chatApi.agreePickup, { params, body: { seq } }, options),
    () => refresh('threads', 'messages', id),
  );
  const saving = useWrite(() => download(chatApi.pickupCalendar, { params }, 'pickup.ics'));
  const calendar = { label: t('calendar'), disabled, busy: saving.isPending, onPress: () => saving.mutate() };
  const agree = {
    label: t('agree'),
    variant: 'primary',
    disabled,
    busy: agreeing.isPending,
    onPress: () => agreeing.mutate(pickup.seq),
  } as const;
  return (
    <>
      {pickup.agreed ? (
        <Notice tone="action" message={t('agreed', { time })} action={calendar} />
      ) : actions.includes('agree') ? (
        <Notice tone="wait" message={t('pickupAsked', { time })} action={agree} />
      ) : (
        <Notice tone="neutral" message={t('pickupWaiting', { time })} />
      )}
      <Failure error={pickup.agreed ? saving.error : agreeing.error} />
    </>
  );
}
