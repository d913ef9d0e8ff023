import type { PhotoSize } from '@free-goods/domain/photos';
import { DAY } from '../../infra/clock';
import { isAnyOf } from '../../infra/database';
import { enqueue, type Job, job } from '../../infra/outbox';
import { type Chore, type Write, write } from '../../infra/services';
import { fileName } from './storage';

const UNUSED_LIFETIME = 7 * DAY;
const sizes: PhotoSize[] = ['full', 'thumb'];

export const removeFiles: Job<{ key: string }> = {
  ...job('remove photo files', async ({ photoStore }, { key }) => {
    await Promise.all(sizes.map((size) => photoStore.remove(fileName(key, size))));
  }),
  isVital: true,
};

export const photoJobs: Job[] = [removeFiles];

export async function erasePhotosOf(current: Write, userId: string): Promise<void> {
  const { db } = current;
  const own = await db.selectFrom('photos').select('key').where('user_id', '=', userId).execute();
  const keys = own.map(({ key }) => key);
  await db
    .deleteFrom('photo_uses')
    .where(isAnyOf(db, 'photo_key', keys))
    .execute();
  await db
    .deleteFrom('photos')
    .where(isAnyOf(db, 'key', keys))
    .execute();
  for (const photo of own) await enqueue(current, removeFiles, photo);
}

/** The row goes first, so that no gift can take up a photo whose files are going. */
export const removeUnusedPhotos: Chore = (services) =>
  write(services, async (current) => {
    const unused = await current.db
      .deleteFrom('photos')
      .where('unused_since', '<=', current.now - UNUSED_LIFETIME)
      .returning('key')
      .execute();
    for (const photo of unused) await enqueue(current, removeFiles, photo);
  });
