import type { Message, Phrase, Thread } from '@free-goods/domain/chat';
import { toIso } from '../../infra/clock';
import type { Tables } from '../../infra/database';
import { type RecordRow, recordView } from '../accounts';

export interface Reader {
  userId: string;
  now: number;
}

/** A member's place in a thread, beside the other's. */
export interface Membership {
  userId: string;
  otherId: string;
  readSeq: number;
  otherReadSeq: number;
  lastSeq: number;
  otherDeletedAt: number | null;
  isBlocked: boolean;
}

type Handover = Pick<
  Tables['handovers'],
  'pickup_seq' | 'pickup_at' | 'proposed_by' | 'agreed_at' | 'release_at'
>;

type ThreadRow = Tables['messages'] &
  Membership &
  RecordRow &
  Handover &
  Thread['subject'] & {
    /** Null where no handover is under way. */
    owner_id: string | null;
    threadKind: Thread['kind'];
    refId: string;
    campaignEndAt: number | null;
    otherName: string;
    unreadCount: number;
  };

export function isWritable({ otherDeletedAt, isBlocked }: Membership): boolean {
  return otherDeletedAt === null && !isBlocked;
}

/** The stored text is what was typed, or a phrase's name, or a pickup's time. */
export function messageView(row: Tables['messages'], member: Membership): Message {
  const kind = row.sanctions > 0 ? 'removed' : row.kind;
  return {
    id: row.id,
    threadId: row.thread_id,
    seq: row.seq,
    kind,
    senderId: row.sender_id,
    text: kind === 'text' ? row.text : '',
    phrase: kind === 'phrase' ? (row.text as Phrase) : undefined,
    pickupAt: kind === 'proposed' || kind === 'agreed' ? row.text : undefined,
    sentAt: toIso(row.sent_at),
    read: row.seq <= (row.sender_id === member.userId ? member.otherReadSeq : member.readSeq),
  };
}

/** A pledge ends with its campaign's time, whether or not a chore has closed it yet. */
function isUnderWay({ owner_id, campaignEndAt }: ThreadRow, now: number): boolean {
  return owner_id !== null && (campaignEndAt === null || now < campaignEndAt);
}

function actionsOf(row: ThreadRow, now: number): Thread['actions'] {
  if (!isWritable(row)) return [];
  if (!isUnderWay(row, now)) return ['write'];
  const actions: Thread['actions'] = ['write', 'plan'];
  if (row.proposed_by === row.otherId && row.agreed_at === null && now < (row.pickup_at ?? 0))
    actions.push('agree');
  if (row.owner_id === row.userId && row.release_at !== null && row.release_at <= now)
    actions.push('release');
  return actions;
}

export function threadView(row: ThreadRow, now: number): Thread {
  const lastMessage = messageView(row, row);
  const { pickup_seq: seq, pickup_at: at } = row;
  return {
    id: row.thread_id,
    kind: row.threadKind,
    refId: row.refId,
    memberIds: [row.userId, row.otherId].sort(),
    other: { id: row.otherId, displayName: row.otherName, deleted: row.otherDeletedAt !== null },
    record: recordView(row),
    actions: actionsOf(row, now),
    pickup:
      seq === null || at === null || !isUnderWay(row, now)
        ? null
        : { seq, at: toIso(at), agreed: row.agreed_at !== null },
    subject: { title: row.title, photo: row.photo },
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: row.unreadCount,
  };
}
