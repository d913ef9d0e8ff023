import type { Kysely } from 'kysely';
import { keyType } from '../portable';
import { refersTo, required } from './columns';

export async function createRequestRecords(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('rate_uses')
    .addColumn('key', key, required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('rate_uses_by_key').on('rate_uses').columns(['key', 'expires_at']).execute();

  await db.schema
    .createTable('idempotency_keys')
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('key', key, required)
    .addColumn('request_hash', 'text', required)
    .addColumn('result_id', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('idempotency_keys_key', ['user_id', 'key'])
    .execute();
}
