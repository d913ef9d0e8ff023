import type { PasswordChange } from '@free-goods/domain/accounts';
import { invalidField } from '@free-goods/domain/api';
import type { Caller } from '../../infra/http/callers';

import { forgive, spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { withPassword } from './commands';
import { guesserOf, limits } from './limits';
import { redeemLink, revokeLinks } from './links';
import { requestLink } from './mails';
import { hashNewPassword } from './passwords';
import { endSignIns } from './sign-ins';
import { showOwnUser } from './views';

async function setPassword(current: Write, userId: string, hash: string, keptSignIn?: string): Promise<void> {
  await current.db.updateTable('users').set({ password_hash: hash }).where('id', '=', userId).execute();
  await revokeLinks(current.db, userId, ['reset']);
  await endSignIns(current, userId, { except: keptSignIn });
}

/** Answers alike, limits included, whether or not the address has an account. */
export function requestReset(services: Services, email: string, network: string): Promise<void> {
  return write(services, async (current) => {
    await spend(current, limits.resets, network);
    await spend(current, limits.linkMails, email);
    const user = await current.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (user) await requestLink(current, user.id, 'reset');
  });
}

export async function confirmReset(
  services: Services,
  token: string,
  password: string,
  network: string,
): Promise<void> {
  await write(services, (current) => spend(current, limits.signIns, network));
  const hash = await hashNewPassword(password);
  await write(services, async (current) => {
    const user = await redeemLink(current, token, 'reset');
    await setPassword(current, user.id, hash);
    // Whoever resets a password has often just used up their guesses.
    await forgive(current.db, limits.wrongPasswords, guesserOf(network, user.email));
  });
}

export async function changePassword(
  services: Services,
  { userId, signInId }: Caller,
  { currentPassword, password }: PasswordChange,
  network: string,
): Promise<void> {
  await write(services, (current) => spend(current, limits.passwordChanges, userId));
  const { email } = await showOwnUser(services.db, userId);
  const wrong = invalidField('currentPassword', 'wrong_password');
  const prove = <Result>(given: string, work: (current: Write) => Promise<Result>): Promise<Result> =>
    withPassword(services, { email, password: given }, network, work, wrong);
  const hash = await hashNewPassword(password);
  await prove(currentPassword, (current) => setPassword(current, userId, hash, signInId)).catch(
    // A repeat after a lost reply finds the new password already set.
    (error: unknown) => (error === wrong ? prove(password, async () => undefined) : Promise.reject(error)),
  );
}
