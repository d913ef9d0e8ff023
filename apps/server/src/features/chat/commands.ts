import { Refusal } from '@free-goods/domain/api';
import type { EventKind, Message, Thread } from '@free-goods/domain/chat';

import { lockRow } from '../../infra/database';
import { newId } from '../../infra/ids';
import type { Write } from '../../infra/services';
import { announce } from '../live';
import { markNotificationsRead, notify } from '../notifications';
import { followHandover } from './handovers';
import { loadMembership } from './queries';
import { storeMessage } from './storage';
import { isWritable } from './views';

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
    // With an inner join, SQLite would go through all of the owner's threads.
    .leftJoin('thread_members', (join) =>
      join.onRef('thread_id', '=', 'threads.id').on('user_id', '=', ownerId),
    )
    .select(['id', 'other_id'])
    .where('ref_id', '=', subject.refId)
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

/** Adds a line to a thread, and tells both members. */
export async function append(
  write: Write,
  threadId: string,
  senderId: string,
  kind: Exclude<Message['kind'], 'removed'>,
  text: string,
): Promise<number> {
  const message = { thread_id: threadId, id: newId(), kind, sender_id: senderId, text, sent_at: write.now };
  const { seq, memberIds } = await storeMessage(write.db, message);
  const isSaid = kind === 'text' || kind === 'phrase';
  for (const readerId of memberIds) {
    announce(write, { changed: isSaid ? 'messages' : 'handover', id: threadId }, readerId);
    if (readerId === senderId) continue;
    await followHandover(write, { threadId, senderId, readerId, kind });
    await notify(write, readerId, { kind: isSaid ? 'message' : kind, refId: threadId, actorId: senderId });
  }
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
  kind: 'text' | 'phrase',
  text: string,
): Promise<string> {
  if (!isWritable(await loadMembership(write.db, userId, threadId))) throw new Refusal('FORBIDDEN');
  return String(await append(write, threadId, userId, kind, text));
}

/** Hides a message's text from both members, or with -1 takes that back. */
export async function sanctionMessage({ db }: Write, id: string, change: 1 | -1): Promise<void> {
  await db
    .updateTable('messages')
    .set((eb) => ({ sanctions: eb('sanctions', '+', change) }))
    .where('id', '=', id)
    .execute();
}

export async function markRead(
  write: Write,
  userId: string,
  threadId: string,
  upTo: number,
): Promise<string> {
  const { db } = write;
  await lockRow(db, 'threads', threadId);
  const { readSeq, lastSeq, otherId } = await loadMembership(db, userId, threadId);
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
  if (nowRead === lastSeq) await markNotificationsRead(write, userId, { refId: threadId });
  if (nowRead > readSeq) {
    announce(write, { changed: 'unread' }, userId);
    for (const memberId of [userId, otherId])
      announce(write, { changed: 'messages', id: threadId }, memberId);
  }
  return threadId;
}
