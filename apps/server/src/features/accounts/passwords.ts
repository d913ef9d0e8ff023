import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../../infra/ids';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password, COST);
}

const decoyHash = hashPassword(newSecret());

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  return verify(storedHash ?? (await decoyHash), password);
}
