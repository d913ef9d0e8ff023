import { type Kysely, sql } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function createChat(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('threads')
    .addColumn('id', key, primary)
    .addColumn('kind', 'text', required)
    .addColumn('ref_id', key, required)
    .addColumn('title', 'text', required)
    .addColumn('photo', 'text')
    .addColumn('last_seq', 'integer', required)
    .execute();
  await db.schema.createIndex('threads_by_ref').on('threads').column('ref_id').execute();

  await db.schema
    .createTable('thread_members')
    .addColumn('thread_id', key, refersTo('threads.id'))
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('other_id', key, refersTo('users.id'))
    .addColumn('read_seq', 'integer', required)
    .addColumn('unread_count', 'integer', required)
    .addColumn('last_message_at', 'bigint', required)
    .addPrimaryKeyConstraint('thread_members_key', ['thread_id', 'user_id'])
    .addCheckConstraint('thread_members_differ', sql`user_id <> other_id`)
    .execute();
  const byMember = (name: string, columns: string[]): Promise<void> =>
    db.schema
      .createIndex(name)
      .on('thread_members')
      .columns(['user_id', ...columns])
      .execute();
  await byMember('thread_members_by_latest', ['last_message_at', 'thread_id']);
  await byMember('thread_members_by_unread', ['unread_count']);

  await db.schema
    .createTable('messages')
    .addColumn('thread_id', key, refersTo('threads.id'))
    .addColumn('seq', 'integer', required)
    .addColumn('id', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('sender_id', key, refersTo('users.id'))
    .addColumn('text', 'text', required)
    .addColumn('sent_at', 'bigint', required)
    .addPrimaryKeyConstraint('messages_key', ['thread_id', 'seq'])
    .execute();
}
