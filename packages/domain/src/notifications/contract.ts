import { z } from 'zod';
import { person } from '../accounts';
import { type Endpoint, idParams, nothing, pageOf, pageQuery, timestamp } from '../api';
import { notificationKinds } from './wording';

const notification = z.object({
  id: z.string(),
  kind: z.enum(notificationKinds),
  refId: z.string(),
  actor: person.nullable(),
  photo: z.string().nullable(),
  pickupAt: timestamp.nullable(),
  createdAt: timestamp,
  read: z.boolean(),
});

const pushTarget = z.union([
  z.object({ expoToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/) }),
  z.object({
    endpoint: z.url().max(2000),
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}={0,2}$/),
    }),
  }),
]);

/** What an app sends over `/live`: first its access token, then the gifts and campaigns that are on its screen. */
export const liveRequest = z.union([
  z.object({ token: z.string().max(200) }),
  z.object({ watch: z.array(idParams.shape.id).max(10) }),
]);

/** What the server sends over `/live`. It only says what to fetch again. */
export interface LiveChange {
  changed: 'ready' | 'messages' | 'handover' | 'unread' | 'gift' | 'campaign';
  id?: string;
}

export type LiveRequest = z.output<typeof liveRequest>;
export type Notification = z.output<typeof notification>;
export type PushTarget = z.output<typeof pushTarget>;

export const notificationApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'List my notifications, latest first',
    access: 'signedIn',
    query: pageQuery,
    output: pageOf(notification),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark my notifications as read, up to a time',
    access: 'signedIn',
    body: z.object({ upTo: timestamp.optional() }),
    output: nothing,
  },
  webPushKey: {
    method: 'GET',
    path: '/me/push/key',
    summary: "Read the server's public key for Web Push",
    access: 'signedIn',
    output: z.object({ publicKey: z.string() }),
  },
  setPushTarget: {
    method: 'PUT',
    path: '/me/push',
    summary: 'Receive pushes at an Expo token or a Web Push endpoint, for as long as this sign-in lasts',
    access: 'signedIn',
    body: pushTarget,
    output: nothing,
  },
  unsubscribe: {
    method: 'POST',
    path: '/auth/unsubscribe',
    summary: "Switch notification mails off, with a mail's token",
    access: 'public',
    query: z.object({ token: z.string().regex(/^[\w-]{1,200}$/) }),
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
