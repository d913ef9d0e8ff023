import type { Kysely } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function createPhotos(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('photos')
    .addColumn('key', key, primary)
    .addColumn('user_id', key, refersTo('users.id'))
    .addColumn('unused_since', 'bigint')
    .execute();
  await db.schema.createIndex('photos_by_disuse').on('photos').column('unused_since').execute();

  await db.schema
    .createTable('photo_uses')
    .addColumn('photo_key', key, refersTo('photos.key'))
    .addColumn('used_by', key, required)
    .addPrimaryKeyConstraint('photo_uses_key', ['used_by', 'photo_key'])
    .execute();
  await db.schema.createIndex('photo_uses_by_photo').on('photo_uses').column('photo_key').execute();
}
