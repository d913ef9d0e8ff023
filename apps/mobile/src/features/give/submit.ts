import { type Gift, type GiftInput, giftApi, giftInput } from '@free-goods/domain/gifts';
import { ApiError, call, newId } from '../../api';
import { type DraftPhoto, uploadPhoto } from '../photos';
import type { Draft, GiftValues } from './draft';

function edit({ id, version }: Pick<Gift, 'id' | 'version'>, body: GiftInput): Promise<Gift> {
  return call(
    giftApi.edit,
    { params: { id }, body: { ...body, version } },
    { idempotencyKey: `edit-${id}-${version}` },
  );
}

/**
 * An attempt whose reply was lost may have made the gift. So it is repeated as it was, under its own key,
 * and whatever was changed since becomes an edit: there is one gift either way.
 */
async function publish(draft: Draft, values: GiftValues, body: GiftInput): Promise<Gift> {
  const attempt = draft.attempt ?? { key: newId(), body };
  draft.attempt = attempt;
  await draft.save(values);
  const gift = await call(giftApi.publish, { body: attempt.body }, { idempotencyKey: attempt.key }).catch(
    async (error: unknown) => {
      if (error instanceof ApiError && error.code === 'VALIDATION') draft.attempt = undefined;
      throw error;
    },
  );
  return JSON.stringify(attempt.body) === JSON.stringify(body) ? gift : edit(gift, body);
}

function hasLostPhoto(error: unknown): boolean {
  return error instanceof ApiError && Object.values(error.data?.fields ?? {}).includes('unknown_photo');
}

interface Submission {
  draft: Draft;
  values: GiftValues;
  /** The gift that is being edited, if one is. */
  gift: Gift | undefined;
  onPhotos(photos: DraftPhoto[]): void;
}

async function uploadAndSave({ draft, values, gift, onPhotos }: Submission): Promise<Gift> {
  const photos = [...values.photos];
  for (const [index, { file, key }] of values.photos.entries()) {
    if (key || !file) continue;
    photos[index] = { file, key: await uploadPhoto(file) };
    onPhotos([...photos]);
  }
  const body = giftInput.parse({ ...values, photos: photos.map(({ key }) => key) });
  return gift ? edit(gift, body) : publish(draft, { ...values, photos }, body);
}

export async function submitGift(submission: Submission): Promise<Gift> {
  try {
    return await uploadAndSave(submission);
  } catch (error) {
    if (!hasLostPhoto(error)) throw error;
    // The server has cleared away an old draft's photos.
    const photos = submission.values.photos.map(({ file, key }) => (file ? { file } : { key }));
    return uploadAndSave({ ...submission, values: { ...submission.values, photos } });
  }
}
