import type { Message, Thread } from '@free-goods/domain/chat';
import { toIso } from '../../infra/clock';
import type { Tables } from '../../infra/database';

/** How far the viewer and the other member have read. */
export interface Reading {
  userId: string;
  readSeq: number;
  otherReadSeq: number;
  otherDeletedAt: number | null;
}

export type ThreadRow = Tables['messages'] &
  Reading &
  Thread['subject'] & {
    threadKind: Thread['kind'];
    refId: string;
    otherId: string;
    otherName: string;
    unreadCount: number;
  };

export function messageView(row: Tables['messages'], reading: Reading): Message {
  return {
    id: row.id,
    threadId: row.thread_id,
    seq: row.seq,
    kind: row.kind,
    senderId: row.sender_id,
    text: row.text,
    sentAt: toIso(row.sent_at),
    read: row.seq <= (row.sender_id === reading.userId ? reading.otherReadSeq : reading.readSeq),
  };
}

export function threadView(row: ThreadRow): Thread {
  const lastMessage = messageView(row, row);
  return {
    id: row.thread_id,
    kind: row.threadKind,
    refId: row.refId,
    memberIds: [row.userId, row.otherId].sort(),

    other: { id: row.otherId, displayName: row.otherName, deleted: row.otherDeletedAt !== null },
    subject: { title: row.title, photo: row.photo },
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: row.unreadCount,
  };
}
