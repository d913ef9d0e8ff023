import { z } from 'zod';
import { timestamp } from '../api';
import { line, withinLimits } from '../text';

export const languages = ['it', 'en', 'de'] as const;
export type Language = (typeof languages)[number];

export const accountLimits = {
  email: { min: 1, max: 254 },
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 40 },
} as const;

const email = line(accountLimits.email).toLowerCase().regex(z.regexes.unicodeEmail, 'invalid_email');

// Keyboards differ in how they compose an accent, so it is normalised. Spaces count.
const password = z.string().normalize('NFC');

export const signInInput = z.object({
  email,
  password: password.superRefine(withinLimits({ ...accountLimits.password, min: 1 })),
});

export const profileInput = z.object({
  displayName: line(accountLimits.displayName),
  language: z.enum(languages),
});

export const signUpInput = z.object({
  email,
  password: password.superRefine(withinLimits(accountLimits.password)),
  ...profileInput.shape,
});

export const person = z.object({ id: z.string(), displayName: z.string() });

export const user = person.extend({ email: z.string(), language: z.enum(languages), createdAt: timestamp });

export const credentials = z.object({
  token: z.string(),
  /** Absent where it was asked for as a cookie. */
  refreshToken: z.string().optional(),
  expiresAt: timestamp,
  user,
});

export type SignInInput = z.output<typeof signInInput>;
export type SignUpInput = z.output<typeof signUpInput>;
export type ProfileInput = z.output<typeof profileInput>;
export type User = z.output<typeof user>;
export type Credentials = z.output<typeof credentials>;
