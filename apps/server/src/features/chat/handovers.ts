// Follows each reservation and pledge through its thread's lines, to know when a taker has gone quiet.
import type { Message } from '@free-goods/domain/chat';
import type { NotificationKind } from '@free-goods/domain/notifications';
import { sql } from 'kysely';
import { HOUR } from '../../infra/clock';
import { prepared } from '../../infra/database';
import { type Chore, type Write, writeInBatches } from '../../infra/services';
import { announce } from '../live';
import { notify, retractNotifications } from '../notifications';

export const QUIET_TIME = 48 * HOUR;
/** How long after the agreed time a pickup counts as missed. */
export const PICKUP_GRACE = HOUR;
const OFFERS_PER_WRITE = 200;

/** These speak of the pickup as it stands, so they would be false of the next one. */
const passingNotices: NotificationKind[] = ['proposed', 'agreed', 'reminder', 'overdue'];

const openings: Message['kind'][] = ['reserved', 'pledged'];
const endings: Message['kind'][] = [
  'cancelled',
  'collected',
  'given',
  'withdrawn',
  'declined',
  'received',
  'unpledged',
  'closed',
];

interface Line {
  threadId: string;
  senderId: string;
  readerId: string;
  kind: Message['kind'];
}

/** A word from the taker restarts the wait, unless an agreed pickup is still to come. */
const restartWait = prepared(
  (
    db,
    {
      threadId,
      senderId,
      now,
      releaseAt,
    }: Omit<Line, 'readerId' | 'kind'> & { now: number; releaseAt: number },
  ) =>
    db
      .updateTable('handovers')
      .set({ release_at: releaseAt, release_told_at: null })
      .where('thread_id', '=', threadId)
      .where('owner_id', '<>', senderId)
      .where('release_at', 'is not', null)
      .where(sql<boolean>`(agreed_at is null or pickup_at + ${PICKUP_GRACE} <= ${now})`)
      .returning('thread_id'),
);

export async function followHandover(
  current: Write,
  { threadId, senderId, readerId, kind }: Line,
): Promise<void> {
  const { db, now } = current;
  if (kind === 'proposed' || endings.includes(kind))
    for (const userId of [senderId, readerId])
      await retractNotifications(current, userId, threadId, passingNotices);
  if (openings.includes(kind)) {
    const releaseAt = kind === 'reserved' ? now + QUIET_TIME : null;
    await db
      .insertInto('handovers')
      .values({ thread_id: threadId, owner_id: readerId, release_at: releaseAt })
      .execute();
  } else if (endings.includes(kind)) {
    await db.deleteFrom('handovers').where('thread_id', '=', threadId).execute();
  } else {
    const [restarted] = await restartWait(db, { threadId, senderId, now, releaseAt: now + QUIET_TIME });
    if (restarted) await retractNotifications(current, readerId, threadId, ['overdue']);
  }
}

/** Only ever an offer: nothing is cancelled without the giver. */
export const offerReleases: Chore = (services) =>
  writeInBatches(services, OFFERS_PER_WRITE, async (current) => {
    const { db, now } = current;
    const due = db
      .selectFrom('handovers')
      .select('thread_id')
      .where('release_told_at', 'is', null)
      .where('release_at', '<=', now);
    const overdue = await db
      .updateTable('handovers')
      .set({ release_told_at: now })
      .where('thread_id', 'in', due.limit(OFFERS_PER_WRITE))
      .where('release_told_at', 'is', null)
      .where('release_at', '<=', now)
      .returning(['thread_id', 'owner_id'])
      .execute();
    for (const { thread_id, owner_id } of overdue) {
      const { other_id } = await db
        .selectFrom('thread_members')
        .select('other_id')
        .where('thread_id', '=', thread_id)
        .where('user_id', '=', owner_id)
        .executeTakeFirstOrThrow();
      await notify(current, owner_id, { kind: 'overdue', refId: thread_id, actorId: other_id });
      announce(current, { changed: 'handover', id: thread_id }, owner_id);
    }
    return overdue.length;
  });
