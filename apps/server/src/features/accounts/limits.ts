import { DAY, HOUR, MINUTE } from '../../infra/clock';
import type { RateLimit } from '../../infra/rate-limits';

export const limits = {
  /** Counted for each account and network address together, so that nobody can lock another person out. */
  wrongPasswords: { name: 'wrong passwords', count: 10, windowMs: 15 * MINUTE },
  // For each network address, with room for a club that shares one.
  signUps: { name: 'sign-ups', count: 300, windowMs: DAY },
  signIns: { name: 'sign-ins', count: 600, windowMs: 15 * MINUTE },
  resets: { name: 'resets', count: 100, windowMs: HOUR },
  /** For each e-mail address. The links already sent keep working, so this locks nobody out either. */
  linkMails: { name: 'link mails', count: 5, windowMs: HOUR },
  /** For each account, since every attempt costs a hash. */
  passwordChanges: { name: 'password changes', count: 20, windowMs: HOUR },
} satisfies Record<string, RateLimit>;

export function guesserOf(network: string, email: string): string {
  return `${network} ${email}`;
}
