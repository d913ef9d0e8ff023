import { Refusal } from '@free-goods/domain/api';
import { sql } from 'kysely';
import { DAY, HOUR, SECOND } from '../../infra/clock';
import { type Db, lockRow, preparedOne, type Tables } from '../../infra/database';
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

type SignIn = Pick<Caller, 'userId' | 'signInId'>;

function knownTokens(db: Db, kind: Tables['tokens']['kind'], hash: string) {
  return db
    .selectFrom('tokens')
    .innerJoin('sign_ins', 'sign_ins.id', 'tokens.sign_in_id')
    .select(['user_id as userId', 'sign_in_id as signInId', 'tokens.expires_at as expiresAt'])
    .where('hash', '=', hash)
    .where('kind', '=', kind);
}

const unknownToken = (): Refusal => new Refusal('UNAUTHORIZED');

async function issueTokens(
  { db, now }: Write,
  { userId, signInId }: SignIn,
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
  const known = knownTokens(db, 'refresh', digest(refreshToken)).select('generation');
  await lockRow(db, 'sign_ins', (await known.executeTakeFirstOrThrow(unknownToken)).signInId);
  // Read again under the lock, since a sign-out may have come first.
  const used = await known.executeTakeFirstOrThrow(unknownToken);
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

/** Ends all of a user's sign-ins, or only one, or all but one. */
export async function endSignIns(
  { db, signal }: Write,
  userId: string,
  { only, except = '' }: { only?: string; except?: string } = {},
): Promise<void> {
  const chosen = db.deleteFrom('sign_ins').where('user_id', '=', userId).returning('id');
  const ended = await (only ? chosen.where('id', '=', only) : chosen.where('id', '<>', except)).execute();
  for (const { id } of ended) signal(`sign-in ${id}`);
}

const anyBlock = sql<
  number | null
>`(select 1 from blocks where blocks.user_id = users.id or other_id = users.id limit 1)`;

const selectHolder = preparedOne(
  (db, { hash }: { hash: string }) =>
    knownTokens(db, 'access', hash)
      .innerJoin('users', 'users.id', 'sign_ins.user_id')
      .select(['role', 'sanctions', anyBlock.as('block')]),
  unknownToken,
);

export async function authenticate({ db, clock }: Services, token: string): Promise<Caller> {
  const { userId, signInId, expiresAt, role, sanctions, block } = await selectHolder(db, {
    hash: digest(token),
  });
  if (expiresAt <= clock.now()) throw new Refusal('TOKEN_EXPIRED');
  return {
    userId,
    signInId,
    isModerator: role === 'moderator',
    isSuspended: sanctions > 0,
    hasBlocks: block !== null,
  };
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
