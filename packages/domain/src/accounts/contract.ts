import { z } from 'zod';
import { type Endpoint, nothing } from '../api';
import { credentials, profileInput, signInInput, signUpInput, user } from './schemas';

/** A browser asks for a cookie, which no script can read. */
const delivery = { refreshIn: z.enum(['body', 'cookie']).default('body') };

export const accountApi = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    access: 'public',
    body: signUpInput.extend(delivery),
    output: credentials,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInInput.extend(delivery),
    output: credentials,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200).optional(), ...delivery }),
    output: credentials,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'signedIn',
    output: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'signedIn',
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name or the language',
    access: 'signedIn',
    body: profileInput.partial(),
    output: user,
  },
} as const satisfies Record<string, Endpoint>;
