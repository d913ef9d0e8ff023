import { Refusal } from '@free-goods/domain/api';
import { DAY, HOUR, SECOND } from '../../infra/clock';
import { type Db, lockRow, type Tables } from '../../infra/database';
import type { Caller } from '../../infra/http/callers';
import { digest, newId, newSecret } from '../../infra/ids';
import type { Chore, Services, Write } from '../../infra/services';

const ACCESS_LIFETIME = HOUR;
export const REFRESH_LIFETIME = 90 * DAY;
/** How long a refresh token outlives its successor's first use, for requests still on their way. */
const ROTATION_GRACE = 30 * SECOND;

export interface Tokens {
  userId: string;
  token: string;
  refreshToken: string;
  expiresAt: number;
}

type KnownToken = Caller & { generation: number; expiresAt: number };

async function findToken(db: Db, kind: Tables['tokens']['kind'], token: string): Promise<KnownToken> {
  const found = await db
    .selectFrom('tokens')
    .innerJoin('sign_ins', 'sign_ins.id', 'tokens.sign_in_id')
    .select(['user_id as userId', 'sign_in_id as signInId', 'generation', 'tokens.expires_at as expiresAt'])
    .where('hash', '=', digest(token))
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!found) throw new Refusal('UNAUTHORIZED');
  return found;
}

async function issueTokens(
  { db, now }: Write,
  { userId, signInId }: Caller,
  generation: number,
): Promise<Tokens> {
  const tokens = { userId, token: newSecret(), refreshToken: newSecret(), expiresAt: now + ACCESS_LIFETIME };
  const shared = { sign_in_id: signInId, generation };
  await db
    .insertInto('tokens')
    .values([
      { ...shared, kind: 'access', hash: digest(tokens.token), expires_at: tokens.expiresAt },
      { ...shared, kind: 'refresh', hash: digest(tokens.refreshToken), expires_at: now + REFRESH_LIFETIME },
    ])
    .execute();
  return tokens;
}

export async function startSignIn(write: Write, userId: string): Promise<Tokens> {
  const signInId = newId();
  await write.db
    .insertInto('sign_ins')
    .values({ id: signInId, user_id: userId, expires_at: write.now + REFRESH_LIFETIME })
    .execute();
  return issueTokens(write, { userId, signInId }, 0);
}

/** Using a refresh token retires the ones before it, not itself: its reply may yet be lost. */
export async function renewSignIn(write: Write, refreshToken: string): Promise<Tokens> {
  const { db, now } = write;
  await lockRow(db, 'sign_ins', (await findToken(db, 'refresh', refreshToken)).signInId);
  // Read again under the lock, since a sign-out may have come first.
  const used = await findToken(db, 'refresh', refreshToken);
  if (used.expiresAt <= now) throw new Refusal('UNAUTHORIZED');
  await db
    .updateTable('sign_ins')
    .set({ expires_at: now + REFRESH_LIFETIME })
    .where('id', '=', used.signInId)
    .execute();
  await db
    .updateTable('tokens')
    .set({ expires_at: now + ROTATION_GRACE })
    .where('sign_in_id', '=', used.signInId)
    .where('kind', '=', 'refresh')
    .where('generation', '<', used.generation)
    .where('expires_at', '>', now + ROTATION_GRACE)
    .execute();
  return issueTokens(write, used, used.generation + 1);
}

export async function endSignIn(db: Db, signInId: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('id', '=', signInId).execute();
}

export async function authenticate({ db, clock }: Services, token: string): Promise<Caller> {
  const { userId, signInId, expiresAt } = await findToken(db, 'access', token);
  if (expiresAt <= clock.now()) throw new Refusal('TOKEN_EXPIRED');
  return { userId, signInId };
}

/** An access token is kept while its sign-in could be renewed, so that it is answered as expired, not unknown. */
export const forgetExpiredTokens: Chore = async ({ db, clock }) => {
  const now = clock.now();
  await db.deleteFrom('sign_ins').where('expires_at', '<=', now).execute();
  await db.deleteFrom('tokens').where('kind', '=', 'refresh').where('expires_at', '<=', now).execute();
  await db
    .deleteFrom('tokens')
    .where('expires_at', '<=', now - REFRESH_LIFETIME)
    .execute();
};
