import type { z } from 'zod';
import { ApiError, codeOf, newId } from '../../api';
import { type DraftPhoto, uploadPhoto } from '../photos';
import type { Draft, DraftValues, SaveRequest, Versioned } from './draft';

interface WriteOptions {
  idempotencyKey: string;
}

/** How one kind of item is checked and sent. A body may come back from storage, so a sender parses it. */
export interface Subject<Values, Item> {
  /** Checks the form's values, whose photos have no keys yet. */
  schema: z.ZodObject;
  /** A location that filled itself in is not yet a draft. */
  isBlank(values: Values): boolean;
  bodyOf(values: Values, photoKeys: (string | undefined)[]): unknown;
  create(body: unknown, options: WriteOptions): Promise<Item>;
  edit(base: Versioned, body: unknown, options: WriteOptions): Promise<Item>;
  /** After a write, or a refusal that shows the screen to be out of date. */
  noteChange(item?: Item): void;
}

interface Submission<Values extends DraftValues, Item> {
  subject: Subject<Values, Item>;
  draft: Draft<Values>;
  values: Values;
  base: Versioned | undefined;
  onPhotos(photos: DraftPhoto[]): void;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * A request whose reply was lost may have acted, so a draft's requests share one key. If the server says that
 * another has used it, that one is repeated to learn its result, and what has changed since becomes an edit.
 */
async function sendOnce<Values extends DraftValues, Item extends Versioned>(
  { subject, draft, values }: Submission<Values, Item>,
  latest: SaveRequest,
): Promise<Item> {
  const { key, requests: earlier } = draft.attempt ?? { key: newId(), requests: [] };
  const requests = [latest, ...earlier.filter((request) => !isSame(request, latest))];
  draft.attempt = { key, requests };
  await draft.save(values);

  const options = { idempotencyKey: key };
  for (const { body, base } of requests) {
    const item = await (base ? subject.edit(base, body, options) : subject.create(body, options)).catch(
      (error: unknown) => {
        if (codeOf(error) !== 'KEY_REUSED') throw error;
      },
    );
    if (!item) continue;
    return isSame(body, latest.body)
      ? item
      : subject.edit(item, latest.body, { idempotencyKey: `${key}-${item.version}` });
  }
  throw new ApiError('KEY_REUSED');
}

async function uploadAndSend<Values extends DraftValues, Item extends Versioned>(
  submission: Submission<Values, Item>,
): Promise<Item> {
  const { subject, values, base, onPhotos } = submission;
  const photos = [...values.photos];
  for (const [index, { file, key }] of values.photos.entries()) {
    if (key || !file) continue;
    photos[index] = { file, key: await uploadPhoto(file) };
    onPhotos([...photos]);
  }
  const keys = photos.map(({ key }) => key);
  return sendOnce(
    { ...submission, values: { ...values, photos } },
    { body: subject.bodyOf(values, keys), base: base && { id: base.id, version: base.version } },
  );
}

export function hasLostPhoto(error: unknown): boolean {
  return error instanceof ApiError && Object.values(error.data?.fields ?? {}).includes('unknown_photo');
}

export async function sendDraft<Values extends DraftValues, Item extends Versioned>(
  submission: Submission<Values, Item>,
): Promise<Item> {
  try {
    return await uploadAndSend(submission);
  } catch (error) {
    if (!hasLostPhoto(error)) throw error;
    // The server has cleared away an old draft's photos.
    const photos = submission.values.photos.map(({ file, key }) => (file ? { file } : { key }));
    return uploadAndSend({ ...submission, values: { ...submission.values, photos } });
  }
}
