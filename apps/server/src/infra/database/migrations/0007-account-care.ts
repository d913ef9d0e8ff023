import type { Kysely } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function addAccountCare(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema.alterTable('users').addColumn('deleted_at', 'bigint').execute();
  await db.schema
    .createTable('jobs')
    .addColumn('id', key, primary)
    .addColumn('kind', key, required)
    .addColumn('user_id', key)
    .addColumn('payload', 'text', required)
    .addColumn('run_at', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await db.schema.createIndex('jobs_by_time').on('jobs').columns(['run_at', 'kind']).execute();
  await db.schema
    .createTable('mail_links')
    .addColumn('hash', key, primary)
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('purpose', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('mail_links_by_user').on('mail_links').column('user_id').execute();
  await db.schema.createIndex('photos_by_user').on('photos').column('user_id').execute();
}
