import { z } from 'zod';
import { person, trackRecord } from '../accounts';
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
  'proposed',
  'agreed',
] as const;

/** Ready phrases, which each reader sees in their own language. */
export const phrases = ['onMyWay', 'runningLate', 'arrived', 'thanks'] as const;
export const MAX_PICKUP_DAYS = 60;

export const messageInput = z.object({ text: paragraph(messageLimits) });

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number(),
  kind: z.enum(['text', 'phrase', 'removed', ...eventKinds]),
  senderId: z.string(),
  text: z.string(),
  phrase: z.enum(phrases).optional(),
  /** The time that was proposed or agreed. */
  pickupAt: timestamp.optional(),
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
  /** The other member's. */
  record: trackRecord,
  /** `plan` proposes a pickup and `agree` accepts the other's. `release` suggests cancelling after a no-show. */
  actions: z.array(z.enum(['write', 'plan', 'agree', 'release'])),
  /** `seq` is the message that proposed it. */
  pickup: z.object({ seq: z.number(), at: timestamp, agreed: z.boolean() }).nullable(),
  /** What the thread is about, enough for a row in a list. */
  subject: z.object({ title: z.string(), photo: z.string().nullable() }),
  lastMessage: message,
  lastMessageAt: timestamp,
  unreadCount: z.number(),
});

export type EventKind = (typeof eventKinds)[number];
export type Phrase = (typeof phrases)[number];
export type Message = z.output<typeof message>;
export type Thread = z.output<typeof thread>;
