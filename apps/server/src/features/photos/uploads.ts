import { randomUUID } from 'node:crypto';
import { finished } from 'node:stream';
import { invalidField, Refusal } from '@free-goods/domain/api';
import { photoLimits } from '@free-goods/domain/photos';
import type { FastifyRequest } from 'fastify';
import { DAY, SECOND } from '../../infra/clock';
import { lockUser } from '../../infra/database';
import { isRepeat, writeOnce } from '../../infra/http/idempotency';
import { digest } from '../../infra/ids';
import { enqueue } from '../../infra/outbox';
import { type RateLimit, spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { removeFiles } from './erasing';
import { renderPhoto } from './images';
import { fileName } from './storage';

export const MAX_PHOTOS_PER_ACCOUNT = 10_000;
/** A hundred things with four photos each, every one sent four times, still fit. */
export const uploadLimit: RateLimit = { name: 'uploads', count: 2000, windowMs: DAY };
const MAX_SILENCE = 30 * SECOND;

async function readForm(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: photoLimits.uploadBytes, files: 1, fields: 5, fieldSize: 1024 };
  // A malformed form raises a plain error, which would pass for a fault of ours.
  const part = await request.file({ limits }).catch(() => undefined);
  const content = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new Refusal('TOO_LARGE');
  if (!content || part?.fieldname !== 'file') throw invalidField('file', 'required');
  return content;
}

/** A sender that falls silent or has left must give up its place in the queue. */
function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const { socket } = request;
  socket.setTimeout(MAX_SILENCE);
  return new Promise<Buffer>((resolve, reject) => {
    finished(request.raw, (error) => error && reject(invalidField('file', 'required')));
    readForm(request).then(resolve, reject);
  }).finally(() => socket.setTimeout(0));
}

/** The row comes first, so that the files of an upload that fails halfway are cleared away like any unused photo. */
async function reserveKey(current: Write, userId: string): Promise<string> {
  const { db, now } = current;
  if (!(await lockUser(db, userId))) throw new Refusal('UNAUTHORIZED');
  await spend(current, uploadLimit, userId);
  const { count } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_PHOTOS_PER_ACCOUNT) throw invalidField('file', 'too_many');
  const key = `gifts/${userId}/${randomUUID()}.jpg`;
  await db.insertInto('photos').values({ key, user_id: userId, unused_since: now, sanctions: 0 }).execute();
  return key;
}

function discard(services: Services, key: string): Promise<void> {
  return write(services, async (current) => {
    await current.db.deleteFrom('photos').where('key', '=', key).execute();
    await enqueue(current, removeFiles, { key });
  });
}

/** Receives and stores a photo, and returns its key. The files are written outside any transaction. */
export async function acceptUpload(
  services: Services,
  request: FastifyRequest,
  userId: string,
): Promise<string> {
  const upload = await receiveFile(request);
  const answerOnce = (work: () => Promise<string>): Promise<string> =>
    writeOnce(services, request, digest(upload), work);
  // The work is reached only if the record expires in this instant, and then a retry succeeds.
  if (await isRepeat(services, request, userId))
    return answerOnce(() => Promise.reject(new Refusal('UNAVAILABLE')));

  const key = await write(services, (current) => reserveKey(current, userId));
  try {
    const { full, thumb } = await renderPhoto(upload);
    await Promise.all([
      services.photoStore.put(fileName(key, 'full'), full),
      services.photoStore.put(fileName(key, 'thumb'), thumb),
    ]);
    const answer = await answerOnce(async () => key);
    if (answer !== key) await discard(services, key);
    return answer;
  } catch (error) {
    // After any other failure the key may be on record for a retry, so the photo is left to age.
    if (error instanceof Refusal) await discard(services, key);
    throw error;
  }
}
