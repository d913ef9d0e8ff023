import { Refusal } from '@free-goods/domain/api';
import type { EventKind, Message, Thread } from '@free-goods/domain/chat';
import { lockRow } from '../../infra/database';
import { newId } from '../../infra/ids';
import type { Write } from '../../infra/services';
import { loadMembership } from './queries';

export type Subject = Pick<Thread, 'kind' | 'refId'> & Thread['subject'];

/**
 * Returns the thread between an item's owner and a guest, starting one if they have none.
 * Each guest gets their own, so that nobody reads an earlier conversation. The caller holds the item's lock.
 */
export async function openThread(
  { db, now }: Write,
  subject: Subject,
  ownerId: string,
  guestId: string,
): Promise<string> {
  const earlier = await db
    .selectFrom('threads')
    .innerJoin('thread_members', 'thread_id', 'threads.id')
    .select(['id', 'other_id'])
    .where('ref_id', '=', subject.refId)
    .where('user_id', '=', ownerId)
    .execute();
  const own = earlier.find((thread) => thread.other_id === guestId);
  if (own) return own.id;

  const { kind, refId, title, photo } = subject;
  const id = earlier.length === 0 ? `${kind}-${refId}` : `${kind}-${refId}-${earlier.length + 1}`;
  await db.insertInto('threads').values({ id, kind, ref_id: refId, title, photo, last_seq: 0 }).execute();
  const member = { thread_id: id, read_seq: 0, unread_count: 0, last_message_at: now };
  await db
    .insertInto('thread_members')
    .values([
      { ...member, user_id: ownerId, other_id: guestId },
      { ...member, user_id: guestId, other_id: ownerId },
    ])
    .execute();
  return id;
}

export async function describeThreads(
  { db }: Write,
  { refId, title, photo }: Omit<Subject, 'kind'>,
): Promise<void> {
  await db.updateTable('threads').set({ title, photo }).where('ref_id', '=', refId).execute();
}

/** Raising the thread's counter locks it, so messages commit in the order of their numbers and a poll skips none. */
async function append(
  { db, now }: Write,
  threadId: string,
  senderId: string,
  kind: Message['kind'],
  text: string,
): Promise<number> {
  const { seq } = await db
    .updateTable('threads')
    .set((eb) => ({ last_seq: eb('last_seq', '+', 1) }))
    .where('id', '=', threadId)
    .returning('last_seq as seq')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('messages')
    .values({
      thread_id: threadId,
      seq,
      id: newId(),
      kind,
      sender_id: senderId,
      text,
      sent_at: now,
      sanctions: 0,
    })
    .execute();
  await db
    .updateTable('thread_members')
    .set((eb) => ({
      last_message_at: now,
      unread_count: eb
        .case()
        .when('user_id', '=', senderId)
        .then(eb.ref('unread_count'))
        .else(eb('unread_count', '+', 1))
        .end(),
    }))
    .where('thread_id', '=', threadId)
    .execute();
  return seq;
}

export async function addEvent(
  write: Write,
  threadId: string,
  actorId: string,
  kind: EventKind,
): Promise<void> {
  await append(write, threadId, actorId, kind, '');
}

export async function sendMessage(
  write: Write,
  userId: string,
  threadId: string,
  text: string,
): Promise<number> {
  const { otherDeletedAt } = await loadMembership(write.db, userId, threadId);
  if (otherDeletedAt !== null) throw new Refusal('FORBIDDEN');
  return append(write, threadId, userId, 'text', text);
}

export async function markRead(
  { db }: Write,
  userId: string,
  threadId: string,
  upTo: number,
): Promise<string> {
  await lockRow(db, 'threads', threadId);
  const { readSeq, lastSeq } = await loadMembership(db, userId, threadId);
  const nowRead = Math.max(readSeq, Math.min(upTo, lastSeq));
  const stillUnread = db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('messages.thread_id', '=', threadId)
    .where('seq', '>', nowRead)
    .where('sender_id', '<>', userId);
  await db
    .updateTable('thread_members')
    .set({ read_seq: nowRead, unread_count: stillUnread })
    .where('thread_id', '=', threadId)
    .where('user_id', '=', userId)
    .execute();
  return threadId;
}
