import type { ProfileInput, SignInInput, SignUpInput } from '@free-goods/domain/accounts';
import { Refusal } from '@free-goods/domain/api';
import { MINUTE } from '../../infra/clock';
import { newId } from '../../infra/ids';
import { forgive, type RateLimit, spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { hashPassword, passwordMatches } from './passwords';
import { startSignIn, type Tokens } from './sign-ins';

/** Counted for each account and network address together, so that nobody can lock another person out. */
const wrongPasswords: RateLimit = { name: 'wrong passwords', count: 10, windowMs: 15 * MINUTE };

export async function signUp(services: Services, input: SignUpInput): Promise<Tokens> {
  const passwordHash = await hashPassword(input.password);
  return write(services, async (current) => {
    const created = await current.db
      .insertInto('users')
      .values({
        id: newId(),
        email: input.email,
        password_hash: passwordHash,
        display_name: input.displayName,
        language: input.language,
        created_at: current.now,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new Refusal('EMAIL_IN_USE');
    return startSignIn(current, created.id);
  });
}

export async function signIn(
  services: Services,
  { email, password }: SignInInput,
  address: string,
): Promise<Tokens> {
  const guesser = `${address} ${email}`;
  // An attempt counts as wrong until proven right, or guesses sent all at once would pass the limit.
  await write(services, (current) => spend(current, wrongPasswords, guesser));
  const user = await services.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await passwordMatches(user?.password_hash, password);
  if (!user || !matches) throw new Refusal('WRONG_CREDENTIALS');
  return write(services, async (current) => {
    await forgive(current.db, wrongPasswords, guesser);
    return startSignIn(current, user.id);
  });
}

export async function updateProfile(
  { db }: Write,
  userId: string,
  { displayName, language }: Partial<ProfileInput>,
): Promise<string> {
  if (displayName || language) {
    await db
      .updateTable('users')
      .set({ display_name: displayName, language })
      .where('id', '=', userId)
      .execute();
  }
  return userId;
}
