import { invalidField } from '@free-goods/domain/api';
import { DAY, HOUR } from '../../infra/clock';
import { type Db, lockUser, type Tables } from '../../infra/database';
import { digest, newSecret } from '../../infra/ids';
import type { Chore, Write } from '../../infra/services';

export type Purpose = Tables['mail_links']['purpose'];

const lifetimes: Record<Purpose, number> = { reset: HOUR, confirm: 7 * DAY };

/** The token is in the fragment, which no browser sends to a server or a proxy's log. */
export async function makeLink(
  { db, now, settings }: Omit<Write, 'signal'>,
  userId: string,
  purpose: Purpose,
): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('mail_links')
    .values({ hash: digest(token), user_id: userId, purpose, expires_at: now + lifetimes[purpose] })
    .execute();
  return `${settings.publicUrl}/app/${purpose}#token=${token}`;
}

/** Spends a link, and returns its user with their row locked. */
export async function redeemLink(
  { db, now }: Write,
  token: string,
  purpose: Purpose,
): Promise<Tables['users']> {
  const link = await db
    .selectFrom('mail_links')
    .select(['hash', 'user_id'])
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  // The user's lock comes first, as in every write that revokes links.
  const user = link && (await lockUser(db, link.user_id));
  const spent =
    user &&
    (await db.deleteFrom('mail_links').where('hash', '=', link.hash).returning('hash').executeTakeFirst());
  if (!spent) throw invalidField('token', 'invalid');
  return user;
}

export async function revokeLinks(db: Db, userId: string, purposes: Purpose[]): Promise<void> {
  await db.deleteFrom('mail_links').where('user_id', '=', userId).where('purpose', 'in', purposes).execute();
}

export const forgetExpiredLinks: Chore = async ({ db, clock }) => {
  await db.deleteFrom('mail_links').where('expires_at', '<=', clock.now()).execute();
};
