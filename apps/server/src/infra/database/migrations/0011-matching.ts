import type { Kysely } from 'kysely';
import { clustered, keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function addMatching(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('index_versions')
    .addColumn('name', key, primary)
    .addColumn('version', 'text', required)
    .execute();
  await db.schema
    .alterTable('campaigns')
    .addColumn('terms', key, (column) => column.notNull().defaultTo(''))
    .execute();
  await db.schema
    .alterTable('gifts')
    .addColumn('names', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await db.schema
    .createTable('alerts')
    .addColumn('id', key, primary)
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('q', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('radius_km', 'double precision', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('alerts_by_user').on('alerts').column('user_id').execute();
  const keys = db.schema
    .createTable('alert_keys')
    .addColumn('key', key, required)
    .addColumn('band', 'integer', required)
    .addColumn('alert_id', key, (column) => column.notNull().references('alerts.id').onDelete('cascade'))
    .addColumn('x', 'bigint', required)
    .addColumn('y', 'bigint', required)
    .addColumn('z', 'bigint', required)
    .addColumn('reach', 'bigint', required)
    .addPrimaryKeyConstraint('alert_keys_key', ['key', 'band', 'alert_id']);
  await clustered(db, keys).execute();
  await db.schema.createIndex('alert_keys_by_alert').on('alert_keys').column('alert_id').execute();
}
