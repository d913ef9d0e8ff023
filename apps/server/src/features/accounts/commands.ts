import type { ProfileChange, SignInInput, SignUpInput } from '@free-goods/domain/accounts';
import { Refusal } from '@free-goods/domain/api';
import { type Db, lockName, lockUser, type Tables } from '../../infra/database';
import { digest, newId } from '../../infra/ids';
import { forgive, spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { guesserOf, limits } from './limits';
import { requestLink } from './mails';
import { hashNewPassword, passwordMatches } from './passwords';
import { startSignIn, type Tokens } from './sign-ins';

/** Holds an address that nobody has. A suspension bars its address even after the account was deleted. */
export async function claimAddress(db: Db, email: string): Promise<void> {
  await lockName(db, `address ${email}`);
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    throw new Refusal('EMAIL_IN_USE');
  const bar = await db
    .selectFrom('decisions')
    .select('id')
    .where('barred_email', '=', digest(email))
    .executeTakeFirst();
  if (bar) throw new Refusal('SUSPENDED');
}

export async function signUp(services: Services, input: SignUpInput, network: string): Promise<Tokens> {
  // Counted even if it fails, since a failure tells that an address has an account.
  await write(services, (current) => spend(current, limits.signUps, network));
  const passwordHash = await hashNewPassword(input.password);
  return write(services, async (current) => {
    await claimAddress(current.db, input.email);
    const id = newId();
    await current.db
      .insertInto('users')
      .values({
        id,
        email: input.email,
        password_hash: passwordHash,
        display_name: input.displayName,
        language: input.language,
        role: 'member',
        sanctions: 0,
        wants_push: 1,
        wants_mail: 1,
        created_at: current.now,
      })
      .execute();
    await requestLink(current, id, 'confirm');
    return startSignIn(current, id);
  });
}

/** Runs a write for the owner of an address, with their row locked, if the password is theirs. */
export async function withPassword<Result>(
  services: Services,
  { email, password }: SignInInput,
  network: string,
  work: (write: Write, user: Tables['users']) => Promise<Result>,
  refusal = new Refusal('WRONG_CREDENTIALS'),
): Promise<Result> {
  const guesser = guesserOf(network, email);
  // An attempt counts as wrong until proven right, or guesses sent all at once would pass the limit.
  await write(services, async (current) => {
    await spend(current, limits.signIns, network);
    await spend(current, limits.wrongPasswords, guesser);
  });
  const known = await services.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  const matches = await passwordMatches(known?.password_hash, password);
  if (!known || !matches) throw refusal;
  return write(services, async (current) => {
    // A reset or a deletion may have come while the hash was checked.
    const user = await lockUser(current.db, known.id);
    if (user?.password_hash !== known.password_hash) throw refusal;
    await forgive(current.db, limits.wrongPasswords, guesser);
    return work(current, user);
  });
}

export function signIn(services: Services, input: SignInInput, network: string): Promise<Tokens> {
  return withPassword(services, input, network, (current, user) => startSignIn(current, user.id));
}

const asFlag = (wanted: boolean | undefined): 0 | 1 | undefined =>
  wanted === undefined ? undefined : wanted ? 1 : 0;

export async function updateProfile({ db }: Write, userId: string, change: ProfileChange): Promise<string> {
  const { displayName, language, notifyByPush, notifyByMail } = change;
  if (Object.keys(change).length > 0) {
    await db
      .updateTable('users')
      .set({
        display_name: displayName,
        language,
        wants_push: asFlag(notifyByPush),
        wants_mail: asFlag(notifyByMail),
      })
      .where('id', '=', userId)
      .execute();
  }
  return userId;
}
