import { invalidField } from '@free-goods/domain/api';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { newSecret } from '../../infra/ids';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** One at a time: a wave of sign-ins must leave cores for everyone else. */
const inTurn = pLimit(1);

const decoyHash = hash(newSecret(), COST);

/** Refuses the commonest passwords, in any letter case, and one character repeated. */
export async function hashNewPassword(password: string): Promise<string> {
  if (dictionary['passwords-common'].includes(password.toLowerCase()) || /^(.)\1+$/u.test(password))
    throw invalidField('password', 'too_common');
  return inTurn(() => hash(password, COST));
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  const known = storedHash ?? (await decoyHash);
  return inTurn(() => verify(known, password));
}
