import { z } from 'zod';
import {
  type Endpoint,
  fileContent,
  idParams,
  MAX_INTEGER,
  nothing,
  numberBetween,
  pageOf,
  pageQuery,
  queryNumber,
} from '../api';
import { message, messageInput, phrases, thread } from './schemas';

const seq = numberBetween(0, MAX_INTEGER).int();

/** `nextCursor` goes on in the same direction: forwards with `after`, otherwise back in time. */
const messagesQuery = pageQuery.extend({
  after: queryNumber(seq).optional(),
  before: queryNumber(seq).optional(),
});

export type MessagesQuery = z.output<typeof messagesQuery>;

/** Only a moderator gets `reports`: how many are open. */
const unread = z.object({ messages: z.number(), notifications: z.number(), reports: z.number().optional() });
export type Unread = z.output<typeof unread>;

export const chatApi = {
  threads: {
    method: 'GET',
    path: '/threads',
    summary: 'List my threads, latest first',
    access: 'signedIn',
    query: pageQuery,
    output: pageOf(thread),
  },
  thread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read one of my threads',
    access: 'signedIn',
    params: idParams,
    output: thread,
  },
  messages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'List a page of messages, oldest first',
    access: 'signedIn',
    params: idParams,
    query: messagesQuery,
    output: pageOf(message),
  },
  send: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message',
    access: 'signedIn',
    params: idParams,
    body: messageInput,
    output: message,
  },
  sendPhrase: {
    method: 'POST',
    path: '/threads/:id/phrases',
    summary: 'Send a ready phrase',
    access: 'signedIn',
    params: idParams,
    body: z.object({ phrase: z.enum(phrases) }),
    output: message,
  },
  proposePickup: {
    method: 'POST',
    path: '/threads/:id/pickup',
    summary: 'Propose a time for the pickup, in place of any earlier one',
    access: 'signedIn',
    params: idParams,
    body: z.object({ at: z.iso.datetime({ offset: true }), timeZone: z.string().max(64).default('UTC') }),
    output: thread,
  },
  agreePickup: {
    method: 'POST',
    path: '/threads/:id/pickup/accept',
    summary: "Accept the other member's proposal",
    access: 'signedIn',
    params: idParams,
    body: z.object({ seq }),
    output: thread,
  },
  pickupCalendar: {
    method: 'GET',
    path: '/threads/:id/pickup.ics',
    summary: 'Download the agreed pickup for a calendar',
    access: 'signedIn',
    params: idParams,
    output: fileContent,
  },
  markRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark messages as read',
    access: 'signedIn',
    params: idParams,
    body: z.object({ upTo: seq }),
    output: nothing,
  },
  unread: {
    method: 'GET',
    path: '/me/unread',
    summary: 'Count what I have not read',
    access: 'signedIn',
    output: unread,
  },
} as const satisfies Record<string, Endpoint>;
