import { Refusal } from '@free-goods/domain/api';
import type { PhotoSize } from '@free-goods/domain/photos';
import type { Services } from '../../infra/services';

export function fileName(key: string, size: PhotoSize): string {
  return size === 'full' ? key : key.replace(/\.jpg$/, '.thumb.jpg');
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
