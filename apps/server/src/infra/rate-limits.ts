import { Refusal } from '@free-goods/domain/api';
import { SECOND } from './clock';
import { type Db, lockName } from './database';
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

export async function spend({ db, now, settings }: Write, limit: RateLimit, subject: string): Promise<void> {
  if (!settings.rateLimits) return;
  const key = keyOf(limit, subject);
  await lockName(db, key);
  const blocking = await db
    .selectFrom('rate_uses')
    .select('expires_at')
    .where('key', '=', key)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .limit(1)
    .offset(limit.count - 1)
    .executeTakeFirst();
  if (blocking) {
    throw new Refusal('RATE_LIMITED', { retryAfterSeconds: Math.ceil((blocking.expires_at - now) / SECOND) });
  }
  await db
    .insertInto('rate_uses')
    .values({ key, expires_at: now + limit.windowMs })
    .execute();
}

export async function forgive(db: Db, limit: RateLimit, subject: string): Promise<void> {
  await db.deleteFrom('rate_uses').where('key', '=', keyOf(limit, subject)).execute();
}

export const forgetOldUses: Chore = async ({ db, clock }) => {
  await db.deleteFrom('rate_uses').where('expires_at', '<=', clock.now()).execute();
};
