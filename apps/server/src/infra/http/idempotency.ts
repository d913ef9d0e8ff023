import { invalidField, Refusal } from '@free-goods/domain/api';
import type { FastifyRequest } from 'fastify';
import { DAY } from '../clock';
import { lockUser, prepared, type Tables } from '../database';
import { digest } from '../ids';
import { type Chore, type Services, type Write, write } from '../services';

const MAX_KEY_LENGTH = 255;

const selectKey = prepared((db, { userId, key, now }: { userId: string; key: string; now: number }) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'result_id'])
    .where('user_id', '=', userId)
    .where('key', '=', key)
    .where('expires_at', '>', now),
);

const storeKey = prepared(
  (db, { user_id, key, request_hash, result_id, expires_at }: Tables['idempotency_keys']) => {
    const record = { request_hash, result_id, expires_at };
    return db
      .insertInto('idempotency_keys')
      .values({ user_id, key, ...record })
      .onConflict((conflict) => conflict.columns(['user_id', 'key']).doUpdateSet(record));
  },
);

function keyOf({ headers }: FastifyRequest): string {
  return String(headers['idempotency-key'] ?? '');
}

/** Whether the request's key is on record, for work that is too costly to do before `writeOnce` says so. */
export async function isRepeat(
  { db, clock }: Services,
  request: FastifyRequest,
  userId: string,
): Promise<boolean> {
  const key = keyOf(request);
  return key !== '' && (await selectKey(db, { userId, key, now: clock.now() })).length > 0;
}

/**
 * Runs a caller's write, unless the same key and request already did, and returns its result's id.
 * The lock on the user makes a double tap wait for the first, and keeps their own limits exact.
 */
export function writeOnce(
  services: Services,
  request: FastifyRequest,
  content: string,
  work: (write: Write) => Promise<string>,
): Promise<string> {
  if (!request.caller) throw new Refusal('UNAUTHORIZED');
  const { userId, isSuspended } = request.caller;
  const key = keyOf(request);
  if (key.length > MAX_KEY_LENGTH) throw invalidField('Idempotency-Key', 'too_long');

  return write(services, async (current) => {
    const { db, now } = current;
    // A deletion or a suspension may have come first while this request waited.
    const user = await lockUser(db, userId);
    if (!user) throw new Refusal('UNAUTHORIZED');
    if (user.sanctions > 0 && !isSuspended) throw new Refusal('SUSPENDED');
    if (!key) return work(current);

    const requestHash = digest(`${request.method} ${request.url} ${content}`);
    const [earlier] = await selectKey(db, { userId, key, now });
    if (earlier?.request_hash === requestHash) return earlier.result_id;
    if (earlier) throw new Refusal('KEY_REUSED');

    const resultId = await work(current);
    await storeKey(db, {
      user_id: userId,
      key,
      request_hash: requestHash,
      result_id: resultId,
      expires_at: now + DAY,
    });
    return resultId;
  });
}

export const forgetOldKeys: Chore = async ({ db, clock }) => {
  await db.deleteFrom('idempotency_keys').where('expires_at', '<=', clock.now()).execute();
};
