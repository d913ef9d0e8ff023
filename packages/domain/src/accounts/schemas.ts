import { z } from 'zod';
import { timestamp } from '../api';
import { line, withinLimits } from '../text';

export const languages = ['it', 'en', 'de'] as const;
export type Language = (typeof languages)[number];

export const roles = ['member', 'moderator'] as const;
export type Role = (typeof roles)[number];

export const accountLimits = {
  email: { min: 1, max: 254 },
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 40 },
} as const;

// Any script, but none of the signs that mail programs read as a comment, a list or a second address.
const ATOM = String.raw`[^\s\u0000-\u001f\u007f@"(),.:;<>[\]\\]+`;
const DOTTED = String.raw`${ATOM}(\.${ATOM})*`;

export const emailAddress = line(accountLimits.email)
  .toLowerCase()
  .regex(new RegExp(`^${DOTTED}@${DOTTED}$`), 'invalid_email');

// Keyboards differ in how they compose an accent, so it is normalised. Spaces count.
const password = z.string().normalize('NFC');

const givenPassword = password.superRefine(withinLimits({ ...accountLimits.password, min: 1 }));
const newPassword = password.superRefine(withinLimits(accountLimits.password));

export const signInInput = z.object({ email: emailAddress, password: givenPassword });
export const resetInput = z.object({ email: emailAddress });
export const newPasswordInput = z.object({ password: newPassword });
export const passwordChange = z.object({ currentPassword: givenPassword, password: newPassword });

export const profileInput = z.object({
  displayName: line(accountLimits.displayName),
  language: z.enum(languages),
});

export const profileChange = profileInput
  .extend({ notifyByPush: z.boolean(), notifyByMail: z.boolean() })
  .partial();

export const signUpInput = z.object({ email: emailAddress, password: newPassword, ...profileInput.shape });

/** A deleted user's name is empty. */
export const person = z.object({ id: z.string(), displayName: z.string() });

export const trackRecord = z.object({ memberSince: timestamp, given: z.number(), collected: z.number() });

export const user = person.extend({
  emailConfirmed: z.boolean(),
  notifyByPush: z.boolean(),
  notifyByMail: z.boolean(),
  record: trackRecord,
  email: z.string(),
  language: z.enum(languages),
  role: z.enum(roles),
  suspended: z.boolean(),
  createdAt: timestamp,
});

export const credentials = z.object({
  token: z.string(),
  /** Absent where it was asked for as a cookie. */
  refreshToken: z.string().optional(),
  expiresAt: timestamp,
  user,
});

export type SignInInput = z.output<typeof signInInput>;
export type SignUpInput = z.output<typeof signUpInput>;
export type ProfileChange = z.output<typeof profileChange>;
export type TrackRecord = z.output<typeof trackRecord>;
export type PasswordChange = z.output<typeof passwordChange>;
export type Person = z.output<typeof person>;
export type User = z.output<typeof user>;
export type Credentials = z.output<typeof credentials>;
