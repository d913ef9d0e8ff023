import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

const on = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(1);

export async function addNotifications(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema.alterTable('users').addColumn('wants_push', 'integer', on).execute();
  await db.schema.alterTable('users').addColumn('wants_mail', 'integer', on).execute();
  await db.schema.alterTable('users').addColumn('mail_key', key).execute();
  await db.schema
    .createTable('notifications')
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('ref_id', key, required)
    .addColumn('kind', key, required)
    .addColumn('id', key, required)
    .addColumn('actor_id', key)
    .addColumn('stage', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('notifications_key', ['user_id', 'ref_id', 'kind'])
    .execute();
  await db.schema
    .createTable('push_targets')
    .addColumn('sign_in_id', key, (column) => primary(column).references('sign_ins.id').onDelete('cascade'))
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('address', key, (column) => column.notNull().unique())
    .addColumn('web_keys', 'text')
    .execute();
  await db.schema
    .createTable('server_secrets')
    .addColumn('name', key, primary)
    .addColumn('value', 'text', required)
    .execute();
  const indexes: [string, string, string[]][] = [
    ['users_by_mail_key', 'users', ['mail_key']],
    ['notifications_by_time', 'notifications', ['user_id', 'created_at', 'id']],
    ['notifications_by_stage', 'notifications', ['user_id', 'stage']],
    ['push_targets_by_user', 'push_targets', ['user_id']],
  ];
  for (const [name, table, columns] of indexes)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
}
