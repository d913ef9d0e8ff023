import { z } from 'zod';
import { person } from '../accounts';
import { timestamp } from '../api';
import { paragraph } from '../text';

export const messageLimits = { min: 1, max: 2000 } as const;

/** Lines that the server adds to a thread. They have no text: each reader's app words them. */
export const eventKinds = [
  'reserved',
  'cancelled',
  'collected',
  'given',
  'withdrawn',
  'edited',
  'pledged',
  'accepted',
  'declined',
  'received',
  'unpledged',
  'closed',
] as const;

export const messageInput = z.object({ text: paragraph(messageLimits) });

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number(),
  kind: z.enum(['text', ...eventKinds]),
  senderId: z.string(),
  text: z.string(),
  sentAt: timestamp,
  /** Whether the member who did not send it has read it. */
  read: z.boolean(),
});

export const thread = z.object({
  id: z.string(),
  kind: z.enum(['gift', 'pledge']),
  refId: z.string(),
  memberIds: z.array(z.string()),
  other: person.extend({ deleted: z.boolean() }),
  /** What the thread is about, enough for a row in a list. */
  subject: z.object({ title: z.string(), photo: z.string().nullable() }),
  lastMessage: message,
  lastMessageAt: timestamp,
  unreadCount: z.number(),
});

export type EventKind = (typeof eventKinds)[number];
export type Message = z.output<typeof message>;
export type Thread = z.output<typeof thread>;
