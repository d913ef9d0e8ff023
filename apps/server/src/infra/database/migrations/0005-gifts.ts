import { type Kysely, sql } from 'kysely';
import { clustered, keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function createGifts(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('gifts')
    .addColumn('id', key, primary)
    .addColumn('owner_id', key, refersTo('users.id'))
    .addColumn('photos', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('terms', key, required)
    .addColumn('condition', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('town', 'text', required)
    .addColumn('street', 'text')
    .addColumn('house_number', 'text')
    .addColumn('state', 'text', required)
    .addColumn('reserved_by', key, (column) => column.references('users.id'))
    .addColumn('reserved_at', 'bigint')
    .addColumn('collected_at', 'bigint')
    .addColumn('thread_id', key, (column) => column.references('threads.id'))
    .addColumn('version', 'integer', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .addCheckConstraint('gifts_state', sql`state in ('available', 'reserved', 'given', 'withdrawn')`)
    .addCheckConstraint('gifts_taker', sql`(reserved_by is not null) = (state in ('reserved', 'given'))`)
    .addCheckConstraint('gifts_not_own', sql`reserved_by <> owner_id`)
    .execute();
  const index = (name: string, columns: string[]): Promise<void> =>
    db.schema.createIndex(name).on('gifts').columns(columns).execute();
  await index('gifts_by_owner', ['owner_id', 'created_at', 'id']);
  await index('gifts_by_owner_and_state', ['owner_id', 'state', 'created_at', 'id']);
  await index('gifts_by_taker', ['reserved_by', 'state', 'reserved_at', 'id']);

  const cells = db.schema
    .createTable('gift_cells')
    .addColumn('key', key, required)
    .addColumn('band', 'integer', required)
    .addColumn('east', 'integer', required)
    .addColumn('gift_id', key, required)
    .addColumn('term', key, required)
    .addColumn('x', 'bigint', required)
    .addColumn('y', 'bigint', required)
    .addColumn('z', 'bigint', required)
    .addPrimaryKeyConstraint('gift_cells_key', ['key', 'band', 'east', 'gift_id', 'term']);
  await clustered(db, cells).execute();
}
