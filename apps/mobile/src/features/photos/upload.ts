import { photoApi } from '@free-goods/domain/photos';
import { ApiError, call, isPassing, newId } from '../../api';
import { photoFiles } from '../../platform/photo-files';

const UPLOAD_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [500, 1000, 2000];

export async function uploadPhoto(
  file: string,
  delays = RETRY_DELAYS_MS,
  idempotencyKey = newId(),
): Promise<string> {
  const photo = await photoFiles.read(file);
  // On a phone, `fetch` would fail on a lost file as if the server were out of reach.
  if (!photo.size) throw new ApiError('PHOTO_UNREADABLE');
  const form = new FormData();
  form.append('file', photo);
  try {
    return (await call(photoApi.upload, {}, { form, idempotencyKey, timeoutMs: UPLOAD_TIMEOUT_MS })).key;
  } catch (error) {
    const [delay, ...later] = delays;
    if (delay === undefined || !isPassing(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, delay));
    return uploadPhoto(file, later, idempotencyKey);
  }
}
