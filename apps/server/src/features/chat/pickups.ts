import type { Language } from '@free-goods/domain/accounts';
import { invalidField, Refusal } from '@free-goods/domain/api';
import { MAX_PICKUP_DAYS, type Thread } from '@free-goods/domain/chat';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE, toIso } from '../../infra/clock';
import { lockRow } from '../../infra/database';
import { enqueue, job } from '../../infra/outbox';
import { type Services, type Write, write } from '../../infra/services';
import { showOwnUser } from '../accounts';
import { notify, retractNotifications } from '../notifications';
import { append } from './commands';
import { PICKUP_GRACE, QUIET_TIME } from './handovers';
import { showThread } from './queries';

const REMINDER_LEAD = HOUR;
const PICKUP_LENGTH = 30 * MINUTE;
const pickupWith: Record<Language, string> = { en: 'Pickup with', it: 'Ritiro con', de: 'Abholung mit' };

async function lockPlannable({ db, now }: Write, userId: string, threadId: string): Promise<Thread> {
  await lockRow(db, 'threads', threadId);
  const thread = await showThread(db, { userId, now }, threadId);
  if (!thread.actions.includes('write')) throw new Refusal('FORBIDDEN');
  if (!thread.actions.includes('plan')) throw new Refusal('WRONG_STATE');
  return thread;
}

function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw invalidField('timeZone', 'invalid');
  }
}

/** A pledge's stays empty. */
const releaseFrom = (time: number) => ({
  release_at: sql<number>`release_at - release_at + ${time}`,
  release_told_at: null,
});

export async function proposePickup(
  current: Write,
  userId: string,
  threadId: string,
  proposal: { at: string; timeZone: string },
): Promise<string> {
  const { db, now } = current;
  await lockPlannable(current, userId, threadId);
  const at = Date.parse(proposal.at);
  if (at <= now || at > now + MAX_PICKUP_DAYS * DAY) throw invalidField('at', 'out_of_range');
  const pickup = {
    pickup_at: at,
    pickup_zone: knownZone(proposal.timeZone),
    proposed_by: userId,
    agreed_at: null,
  };
  const seq = await append(current, threadId, userId, 'proposed', toIso(at));
  await db
    .updateTable('handovers')
    .set({ ...pickup, pickup_seq: seq, ...releaseFrom(now + QUIET_TIME) })
    .where('thread_id', '=', threadId)
    .execute();
  return threadId;
}

export const remind = job<{ threadId: string; seq: number }>(
  'remind of a pickup',
  (services, { threadId, seq }) =>
    write(services, async (current) => {
      const members = await current.db
        .selectFrom('thread_members')
        .innerJoin('handovers', 'handovers.thread_id', 'thread_members.thread_id')
        .select(['user_id', 'other_id'])
        .where('handovers.thread_id', '=', threadId)
        .where('pickup_seq', '=', seq)
        .where('pickup_at', '>', current.now)
        .execute();
      for (const { user_id, other_id } of members)
        await notify(current, user_id, { kind: 'reminder', refId: threadId, actorId: other_id });
    }),
);

/** `seq` names the proposal that was on screen, so a tap can't agree to a newer one. */
export async function agreePickup(
  current: Write,
  userId: string,
  threadId: string,
  seq: number,
): Promise<string> {
  const { db, now } = current;
  const { pickup, actions } = await lockPlannable(current, userId, threadId);
  if (pickup && pickup.seq !== seq) throw new Refusal('STALE');
  if (!pickup || !actions.includes('agree')) throw new Refusal('WRONG_STATE');
  const at = Date.parse(pickup.at);
  await append(current, threadId, userId, 'agreed', pickup.at);
  await db
    .updateTable('handovers')
    .set({ agreed_at: now, ...releaseFrom(at + PICKUP_GRACE) })
    .where('thread_id', '=', threadId)
    .execute();
  await retractNotifications(current, userId, threadId, ['overdue']);
  if (at - REMINDER_LEAD > now)
    await enqueue(current, remind, { threadId, seq }, { runAt: at - REMINDER_LEAD });
  return threadId;
}

/** It holds no address: a calendar would keep one after the reservation has ended. */
export async function pickupCalendar(
  { db, clock, settings }: Services,
  userId: string,
  threadId: string,
): Promise<string> {
  const { pickup, other, subject } = await showThread(db, { userId, now: clock.now() }, threadId);
  if (!pickup?.agreed) throw new Refusal('WRONG_STATE');
  const { language } = await showOwnUser(db, userId);
  const url = `${settings.publicUrl}/app/messages/${threadId}`;
  const event = {
    id: threadId,
    sequence: pickup.seq,
    stamp: new Date(clock.now()),
    start: new Date(pickup.at),
    end: new Date(Date.parse(pickup.at) + PICKUP_LENGTH),
    summary: `${pickupWith[language]} ${other.displayName}`,
    description: `${subject.title}\n${url}`,
    url,
  };
  const { ICalCalendar } = await import('ical-generator');
  return new ICalCalendar({ prodId: '//Free Goods//Pickup//EN', events: [event] }).toString();
}
