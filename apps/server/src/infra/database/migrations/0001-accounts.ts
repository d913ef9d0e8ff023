import { type Kysely, sql } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function createAccounts(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('email', key, (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sign_ins')
    .addColumn('id', key, primary)
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('sign_ins_by_user').on('sign_ins').column('user_id').execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', key, primary)
    .addColumn('sign_in_id', key, (column) => column.notNull().references('sign_ins.id').onDelete('cascade'))
    .addColumn('kind', 'text', required)
    .addColumn('generation', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .addCheckConstraint('tokens_kind', sql`kind in ('access', 'refresh')`)
    .execute();
  await db.schema.createIndex('tokens_by_sign_in').on('tokens').column('sign_in_id').execute();
}
