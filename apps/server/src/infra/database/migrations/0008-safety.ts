import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

const zero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

export async function addSafety(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .alterTable('users')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('member'))
    .execute();
  for (const table of ['users', 'gifts', 'campaigns', 'messages', 'photos'])
    await db.schema.alterTable(table).addColumn('sanctions', 'integer', zero).execute();
  await db.schema
    .createTable('blocks')
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('other_id', key, refersTo('users.id'))
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_key', ['user_id', 'other_id'])
    .execute();
  await db.schema
    .createTable('reports')
    .addColumn('id', key, primary)
    .addColumn('kind', 'text', required)
    .addColumn('ref_id', key, required)
    .addColumn('author_id', key, refersTo('users.id'))
    .addColumn('reporter_id', key, (column) => column.references('users.id'))
    .addColumn('contact', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('excerpt', 'text', required)
    .addColumn('decision_id', key)
    .addColumn('created_at', 'bigint', required)
    .addColumn('photo_keys', 'text', required)
    .addColumn('photos', 'text', required)
    .execute();
  await db.schema
    .createTable('decisions')
    .addColumn('id', key, primary)
    .addColumn('report_id', key, required)
    .addColumn('moderator_id', key, refersTo('users.id'))
    .addColumn('action', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('ref_id', key, required)
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('reason', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('photo_keys', 'text', required)
    .addColumn('barred_email', key)
    .addColumn('ends_at', 'bigint')
    .addColumn('lifted_at', 'bigint')
    .addColumn('lifted_by', key, (column) => column.references('users.id'))
    .addColumn('lift_reason', 'text')
    .execute();
  const indexes: [string, string, string[]][] = [
    ['messages_by_id', 'messages', ['id']],
    ['blocks_by_other', 'blocks', ['other_id', 'user_id']],
    ['reports_by_decision', 'reports', ['decision_id', 'created_at', 'id']],
    ['reports_by_ref', 'reports', ['ref_id']],
    ['reports_by_reporter', 'reports', ['reporter_id']],
    ['decisions_by_time', 'decisions', ['created_at', 'id']],
    ['decisions_by_user', 'decisions', ['user_id']],
    ['decisions_by_email', 'decisions', ['barred_email']],
  ];
  for (const [name, table, columns] of indexes)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
}
