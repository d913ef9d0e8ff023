import { sql } from 'kysely';
import { type Db, prepared, preparedOne, type Tables } from '../../infra/database';

type NewMessage = Omit<Tables['messages'], 'seq' | 'sanctions'>;

const takeNextSeq = preparedOne((db, { thread_id }: NewMessage) =>
  db
    .updateTable('threads')
    .set((eb) => ({ last_seq: eb('last_seq', '+', 1) }))
    .where('id', '=', thread_id)
    .returning('last_seq as seq'),
);

const insertMessage = prepared(
  (db, { thread_id, seq, id, kind, sender_id, text, sent_at }: NewMessage & { seq: number }) =>
    db.insertInto('messages').values({ thread_id, seq, id, kind, sender_id, text, sent_at, sanctions: 0 }),
);

const countForMembers = prepared((db, { thread_id, sender_id, sent_at }: NewMessage) =>
  db
    .updateTable('thread_members')
    .set({
      last_message_at: sent_at,
      unread_count: sql`unread_count + case user_id when ${sender_id} then 0 else 1 end`,
    })
    .where('thread_id', '=', thread_id)
    .returning('user_id'),
);

/** Raising the thread's counter locks it, so messages commit in the order of their numbers and a poll skips none. */
export async function storeMessage(
  db: Db,
  message: NewMessage,
): Promise<{ seq: number; memberIds: string[] }> {
  const { seq } = await takeNextSeq(db, message);
  await insertMessage(db, { seq, ...message });
  return { seq, memberIds: (await countForMembers(db, message)).map(({ user_id }) => user_id) };
}
