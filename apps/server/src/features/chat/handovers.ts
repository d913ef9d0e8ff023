// Follows each reservation and pledge through its thread's lines, to know when a taker has gone quiet.
import type { Message } from '@free-goods/domain/chat';
import { sql } from 'kysely';
import { HOUR } from '../../infra/clock';
import { type Chore, type Write, write } from '../../infra/services';
import { notify } from '../notifications';

export const QUIET_TIME = 48 * HOUR;
/** How long after the agreed time a pickup counts as missed. */
export const PICKUP_GRACE = HOUR;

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

export async function followHandover(
  { db, now }: Write,
  { threadId, senderId, readerId, kind }: Line,
): Promise<void> {
  if (openings.includes(kind)) {
    const releaseAt = kind === 'reserved' ? now + QUIET_TIME : null;
    await db
      .insertInto('handovers')
      .values({ thread_id: threadId, owner_id: readerId, release_at: releaseAt })
      .execute();
  } else if (endings.includes(kind)) {
    await db.deleteFrom('handovers').where('thread_id', '=', threadId).execute();
  } else {
    // A word from the taker restarts the wait, unless an agreed pickup is still to come.
    await db
      .updateTable('handovers')
      .set({ release_at: now + QUIET_TIME, release_told_at: null })
      .where('thread_id', '=', threadId)
      .where('owner_id', '<>', senderId)
      .where('release_at', 'is not', null)
      .where(sql<boolean>`(agreed_at is null or pickup_at + ${PICKUP_GRACE} <= ${now})`)
      .execute();
  }
}

/** Only ever an offer: nothing is cancelled without the giver. */
export const offerReleases: Chore = (services) =>
  write(services, async (current) => {
    const { db, now } = current;
    const overdue = await db
      .updateTable('handovers')
      .set({ release_told_at: now })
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
    }
  });
