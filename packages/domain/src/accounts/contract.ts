import { z } from 'zod';
import { type Endpoint, fileContent, idParams, nothing } from '../api';
import {
  credentials,
  newPasswordInput,
  passwordChange,
  profileChange,
  resetInput,
  signInInput,
  signUpInput,
  user,
} from './schemas';

/** A browser asks for a cookie, which no script can read. */
const delivery = { refreshIn: z.enum(['body', 'cookie']).default('body') };

const secret = z.string().max(200);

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
    // With `userId`, a refusal says whether that account was deleted.
    body: z.object({ refreshToken: secret.optional(), userId: idParams.shape.id.optional(), ...delivery }),
    output: credentials,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'anyAccount',
    output: nothing,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/logout/all',
    summary: 'End every sign-in of this account',
    access: 'anyAccount',
    output: nothing,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a link for a new password, if the address has an account',
    access: 'public',
    body: resetInput,
    output: nothing,
  },
  confirmReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: "Set a new password with a link's token, and end every sign-in",
    access: 'public',
    body: newPasswordInput.extend({ token: secret }),
    output: nothing,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, and end the other sign-ins',
    access: 'anyAccount',
    body: passwordChange,
    output: nothing,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and erase its data',
    access: 'anyAccount',
    output: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'anyAccount',
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name, the language or the switches for notifications',
    access: 'signedIn',
    body: profileChange,
    output: user,
  },
  changeEmail: {
    method: 'POST',
    path: '/me/email',
    summary: 'Change the e-mail address, given the password, and mail a link to confirm it',
    access: 'signedIn',
    body: signInInput,
    output: user,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/me/email/resend',
    summary: 'Mail the link to confirm the address again',
    access: 'signedIn',
    output: nothing,
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/email/confirm',
    summary: "Confirm an address with a link's token",
    access: 'public',
    body: z.object({ token: secret }),
    output: nothing,
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download a ZIP file with `data.json` and my photos',
    access: 'anyAccount',
    output: fileContent,
  },
} as const satisfies Record<string, Endpoint>;
