import { invalidField } from '@free-goods/domain/api';
import { isAnyOf } from '../../infra/database';
import type { Write } from '../../infra/services';

/** Makes `keys` the photos of the item `usedBy`. Only their uploader may, and the ones let go begin to age. */
export async function attachPhotos(
  { db, now }: Write,
  userId: string,
  usedBy: string,
  keys: string[],
  pathOf = (index: number): string => `photos.${index}`,
): Promise<void> {
  const own = await db
    .updateTable('photos')
    .set({ unused_since: null })
    .where(isAnyOf(db, 'key', keys))
    .where('user_id', '=', userId)
    .where('sanctions', '=', 0)
    .returning('key')
    .execute();
  const ownKeys = new Set(own.map(({ key }) => key));
  const unknown = keys.findIndex((key) => !ownKeys.has(key));
  if (unknown >= 0) throw invalidField(pathOf(unknown), 'unknown_photo');

  const former = await db
    .deleteFrom('photo_uses')
    .where('used_by', '=', usedBy)
    .returning('photo_key')
    .execute();
  if (own.length > 0)
    await db
      .insertInto('photo_uses')
      .values(own.map(({ key }) => ({ photo_key: key, used_by: usedBy })))
      .execute();
  if (former.length === 0) return;
  await db
    .updateTable('photos')
    .set({ unused_since: now })
    .where(
      'key',
      'in',
      former.map((use) => use.photo_key),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('photo_uses').select('used_by').whereRef('photo_key', '=', 'photos.key'))),
    )
    .execute();
}

/** Stops photos from being served and attached, or with -1 takes that back. */
export async function sanctionPhotos({ db }: Write, keys: string[], change: 1 | -1): Promise<void> {
  await db
    .updateTable('photos')
    .set((eb) => ({ sanctions: eb('sanctions', '+', change) }))
    .where(isAnyOf(db, 'key', keys))
    .execute();
}
