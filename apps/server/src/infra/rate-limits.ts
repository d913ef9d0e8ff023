import { Refusal } from '@free-goods/domain/api';
import { SECOND } from './clock';
import { type Db, lockName, prepared, type Tables } from './database';
import { digest } from './ids';
import type { Chore, Write } from './services';

/** At most `count` uses in any stretch of `windowMs`. Uses are rows, so a failed write takes its use back. */
export interface RateLimit {
  name: string;
  count: number;
  windowMs: number;
}

// Hashed, since a subject may be an e-mail or network address.
function keyOf(limit: RateLimit, subject: string): string {
  return digest(`${limit.name} ${subject}`);
}

const selectBlocking = prepared((db, { key, now }: { key: string; now: number }, count: number) =>
  db
    .selectFrom('rate_uses')
    .select('expires_at')
    .where('key', '=', key)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .limit(1)
    .offset(count - 1),
);

const insertUse = prepared((db, { key, expires_at }: Tables['rate_uses']) =>
  db.insertInto('rate_uses').values({ key, expires_at }),
);

export async function spend({ db, now, settings }: Write, limit: RateLimit, subject: string): Promise<void> {
  if (!settings.rateLimits) return;
  const key = keyOf(limit, subject);
  await lockName(db, key);
  const [blocking] = await selectBlocking(db, { key, now }, limit.count);
  if (blocking) {
    throw new Refusal('RATE_LIMITED', { retryAfterSeconds: Math.ceil((blocking.expires_at - now) / SECOND) });
  }
  await insertUse(db, { key, expires_at: now + limit.windowMs });
}

export async function forgive(db: Db, limit: RateLimit, subject: string): Promise<void> {
  await db.deleteFrom('rate_uses').where('key', '=', keyOf(limit, subject)).execute();
}

export const forgetOldUses: Chore = async ({ db, clock }) => {
  await db.deleteFrom('rate_uses').where('expires_at', '<=', clock.now()).execute();
};
