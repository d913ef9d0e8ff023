import { chatApi, MAX_PICKUP_DAYS } from '@free-goods/domain/chat';
import { type ReactNode, useState } from 'react';
import { call, refresh, useWrite } from '../../api';
import { useFormat } from '../../i18n';
import { Chips, Failure, FieldError, Link, Segmented, Sheet, WriteButton } from '../../ui';
import { useText } from './texts';

const DAYS_AT_FIRST = 7;
const FIRST_HOUR = 7;
const HOURS = Array.from({ length: 15 }, (_, index) => FIRST_HOUR + index);
const MINUTES = [0, 15, 30, 45];
const twoDigits = (number: number): string => String(number).padStart(2, '0');

export function PickupSheet({ threadId: id, onClose }: { threadId: string; onClose(): void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const [today] = useState(() => new Date());
  const [dayCount, setDayCount] = useState(DAYS_AT_FIRST);
  const [time, setTime] = useState({ day: 1, hour: 18, minute: 0 });
  // By the calendar and the wall clock, so that a change to or from summer time moves nothing.
  const momentOf = ({ day, hour, minute }: typeof time): string =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + day, hour, minute).toISOString();
  const at = momentOf(time);
  const hasPassed = Date.parse(at) <= Date.now();
  const proposing = useWrite(
    (at: string, options) =>
      call(
        chatApi.proposePickup,
        { params: { id }, body: { at, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone } },
        options,
      ),
    () => {
      refresh('threads', 'messages', id);
      onClose();
    },
  );
  const days = Array.from({ length: dayCount }, (_, day) => ({
    value: day,
    label: [t('today'), t('tomorrow')][day] ?? format.weekday(momentOf({ ...time, day })),
  }));
  const footer = (
    <>
      <FieldError message={hasPassed ? t('timePassed') : undefined} />
      <Failure error={proposing.error} />
      <WriteButton
        label={t('propose', { time: format.moment(at) })}
        disabled={hasPassed}
        busy={proposing.isPending}
        onPress={() => proposing.mutate(at)}
      />
    </>
  );
  return (
    <Sheet title={t('plan')} onClose={onClose} footer={footer}>
      <Chips label={t('day')} value={time.day} options={days} onChange={(day) => setTime({ ...time, day })} />
      {dayCount + DAYS_AT_FIRST < MAX_PICKUP_DAYS && (
        <Link label={t('laterDays')} onPress={() => setDayCount(dayCount + DAYS_AT_FIRST)} />
      )}
      <Chips
        label={t('hour')}
        value={time.hour}
        options={HOURS.map((value) => ({ value, label: twoDigits(value) }))}
        onChange={(hour) => setTime({ ...time, hour })}
      />
      <Segmented
        label={t('minute')}
        value={time.minute}
        options={MINUTES.map((value) => ({ value, label: `${twoDigits(time.hour)}:${twoDigits(value)}` }))}
        onChange={(minute) => setTime({ ...time, minute })}
      />
    </Sheet>
  );
}
