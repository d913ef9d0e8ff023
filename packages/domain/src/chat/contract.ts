import { z } from 'zod';
import {
  type Endpoint,
  idParams,
  MAX_INTEGER,
  nothing,
  numberBetween,
  pageOf,
  pageQuery,
  queryNumber,
} from '../api';
import { message, messageInput, thread } from './schemas';

const seq = numberBetween(0, MAX_INTEGER).int();

/** `nextCursor` goes on in the same direction: forwards with `after`, otherwise back in time. */
const messagesQuery = pageQuery.extend({
  after: queryNumber(seq).optional(),
  before: queryNumber(seq).optional(),
});

export type MessagesQuery = z.output<typeof messagesQuery>;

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
    output: z.object({ messages: z.number(), notifications: z.number() }),
  },
} as const satisfies Record<string, Endpoint>;
