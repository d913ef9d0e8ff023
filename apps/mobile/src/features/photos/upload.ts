import { photoApi } from '@free-goods/domain/photos';
import { call, isPassing, newId } from '../../api';
import { photoFiles } from '../../platform/photo-files';

const UPLOAD_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [500, 1000, 2000];

export async function uploadPhoto(
  file: string,
  delays = RETRY_DELAYS_MS,
  idempotencyKey = newId(),
): Promise<string> {
  const form = new FormData();
  form.append('file', await photoFiles.read(file));
  try {
    return (await call(photoApi.upload, {}, { form, idempotencyKey, timeoutMs: UPLOAD_TIMEOUT_MS })).key;
  } catch (error) {
    const [delay, ...later] = delays;
    if (delay === undefined || !isPassing(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, delay));
    return uploadPhoto(file, later, idempotencyKey);
  }
}
