import { invalidField, MAX_INTEGER, type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import type { Message, MessagesQuery, Thread } from '@free-goods/domain/chat';
import { sql } from 'kysely';
import { type Db, prepared, preparedOne } from '../../infra/database';
import { mapPage, newestFirst, readCursor, toPage } from '../../infra/paging';
import { blockBetween } from '../blocks';
import { type Membership, messageView, type Reader, threadView } from './views';

function memberships(db: Db, userId: string) {
  return db
    .selectFrom('thread_members as mine')
    .innerJoin('threads', 'threads.id', 'mine.thread_id')
    .innerJoin('thread_members as theirs', (join) =>
      join.onRef('theirs.thread_id', '=', 'mine.thread_id').onRef('theirs.user_id', '=', 'mine.other_id'),
    )
    .innerJoin('users', 'users.id', 'mine.other_id')
    .select([
      'mine.user_id as userId',
      'mine.other_id as otherId',
      'users.deleted_at as otherDeletedAt',
      'mine.read_seq as readSeq',
      'theirs.read_seq as otherReadSeq',
      'threads.last_seq as lastSeq',
      blockBetween(sql.ref('mine.user_id'), sql.ref('mine.other_id')).as('isBlocked'),
    ])
    .where('mine.user_id', '=', userId);
}

function threadRows(db: Db, userId: string) {
  return memberships(db, userId)
    .innerJoin('messages', (join) =>
      join.onRef('messages.thread_id', '=', 'threads.id').onRef('seq', '=', 'threads.last_seq'),
    )
    .selectAll('messages')
    .leftJoin('track_records', 'track_records.user_id', 'mine.other_id')
    .select(['users.created_at', 'given', 'collected'])
    .leftJoin('handovers', 'handovers.thread_id', 'threads.id')
    .select(['owner_id', 'pickup_seq', 'pickup_at', 'proposed_by', 'agreed_at', 'release_at'])
    .select((eb) =>
      eb
        .selectFrom('pledges')
        .innerJoin('campaigns', 'campaigns.id', 'campaign_id')
        .select('end_at')
        .whereRef('pledges.id', '=', 'threads.ref_id')
        .as('campaignEndAt'),
    )
    .select(['threads.kind as threadKind', 'ref_id as refId', 'title', 'photo'])
    .select(['display_name as otherName', 'mine.unread_count as unreadCount']);
}

// Another person's thread is answered like one that does not exist.
const notFound = (): Refusal => new Refusal('NOT_FOUND');

interface Member {
  userId: string;
  threadId: string;
}

const selectMembership = preparedOne(
  (db, { userId, threadId }: Member) => memberships(db, userId).where('mine.thread_id', '=', threadId),
  notFound,
);

export function loadMembership(db: Db, userId: string, threadId: string): Promise<Membership> {
  return selectMembership(db, { userId, threadId });
}

const selectThread = preparedOne(
  (db, { userId, threadId }: Member) => threadRows(db, userId).where('mine.thread_id', '=', threadId),
  notFound,
);

export async function showThread(db: Db, { userId, now }: Reader, threadId: string): Promise<Thread> {
  return threadView(await selectThread(db, { userId, threadId }), now);
}

export async function listThreads(db: Db, { userId, now }: Reader, page: PageQuery): Promise<Page<Thread>> {
  return mapPage(
    await newestFirst(threadRows(db, userId), { time: 'mine.last_message_at', id: 'mine.thread_id' }, page),
    (row) => threadView(row, now),
  );
}

/** A message cursor is a sequence number and the direction in which to go on. */
function rangeOf({ cursor, after, before }: MessagesQuery): Pick<MessagesQuery, 'after' | 'before'> {
  const place = readCursor(cursor);
  if (!place) return { after, before };
  if (place.rank > MAX_INTEGER) throw invalidField('cursor', 'invalid');
  return place.id === 'after' ? { after: place.rank, before } : { before: place.rank };
}

const selectMessages = prepared(
  (db, range: { threadId: string; after: number; before: number; wanted: number }, order: 'asc' | 'desc') =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('thread_id', '=', range.threadId)
      .where('seq', '>', range.after)
      .where('seq', '<', range.before)
      .orderBy('seq', order)
      .limit(range.wanted),
);

export async function listMessages(
  db: Db,
  userId: string,
  threadId: string,
  query: MessagesQuery,
): Promise<Page<Message>> {
  const reading = await loadMembership(db, userId, threadId);
  const { after, before } = rangeOf(query);
  const forwards = after !== undefined;
  const range = { threadId, after: after ?? 0, before: before ?? MAX_INTEGER, wanted: query.limit + 1 };
  const rows = await selectMessages(db, range, forwards ? 'asc' : 'desc');
  const page = toPage(rows, query.limit, (row) => ({ rank: row.seq, id: forwards ? 'after' : 'before' }));
  if (!forwards) page.items.reverse();
  return mapPage(page, (row) => messageView(row, reading));
}

const selectMessage = preparedOne(
  (db, { userId, threadId, seq }: Member & { seq: number }) =>
    memberships(db, userId)
      .innerJoin('messages', 'messages.thread_id', 'threads.id')
      .selectAll('messages')
      .where('mine.thread_id', '=', threadId)
      .where('seq', '=', seq),
  notFound,
);

export async function showMessage(db: Db, userId: string, threadId: string, seq: number): Promise<Message> {
  const row = await selectMessage(db, { userId, threadId, seq });
  return messageView(row, row);
}

const sumUnread = preparedOne((db, { userId }: { userId: string }) =>
  db
    .selectFrom('thread_members')
    .select((eb) => eb.fn.sum<number | null>('unread_count').as('total'))
    .where('user_id', '=', userId)
    .where('unread_count', '>', 0),
);

export async function countUnread(db: Db, userId: string): Promise<number> {
  return (await sumUnread(db, { userId })).total ?? 0;
}
