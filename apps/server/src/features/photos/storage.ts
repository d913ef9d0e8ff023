import { randomUUID } from 'node:crypto';
import { Refusal } from '@free-goods/domain/api';
import type { PhotoSize } from '@free-goods/domain/photos';

import type { Services } from '../../infra/services';
import { renderPhoto } from './images';

const sizes: PhotoSize[] = ['full', 'thumb'];

export function fileName(key: string, size: PhotoSize): string {
  return size === 'full' ? key : key.replace(/\.jpg$/, '.thumb.jpg');
}

/** The row comes first, so that the files of an upload that fails halfway are cleared away like any unused photo. */
export async function storePhoto(
  { db, clock, photoStore }: Services,
  userId: string,
  upload: Buffer,
): Promise<string> {
  const rendered = await renderPhoto(upload);
  const key = `gifts/${userId}/${randomUUID()}.jpg`;
  await db
    .insertInto('photos')
    .values({ key, user_id: userId, unused_since: clock.now(), sanctions: 0 })
    .execute();
  await Promise.all(sizes.map((size) => photoStore.put(fileName(key, size), rendered[size])));
  return key;
}

export async function readPhoto({ db, photoStore }: Services, key: string, size: PhotoSize): Promise<Buffer> {
  const known = await db
    .selectFrom('photos')
    .select('key')
    .where('key', '=', key)
    .where('sanctions', '=', 0)
    .executeTakeFirst();
  if (!known) throw new Refusal('NOT_FOUND');
  return photoStore.get(fileName(key, size));
}
