import type { Message, Thread } from '@free-goods/domain/chat';
import type { ChatService } from '../chat-service';

/** For component tests: one thread, as `userId` sees it, with all its messages on one page. */
export function memoryChatService(userId: string, thread: Thread): ChatService {
  const byKey = new Map<string, Message>([['first', thread.lastMessage]]);
  const messages = (): Message[] => [...byKey.values()];
  const unread = (): Message[] =>
    messages().filter((message) => message.senderId !== userId && !message.read);
  const current = (): Thread => ({
    ...thread,
    lastMessage: messages().at(-1) ?? thread.lastMessage,
    unreadCount: unread().length,
  });
  return {
    listThreads: async () => ({ items: [current()], nextCursor: null }),
    getThread: async () => current(),
    listMessages: async (_, { after = 0, before = Number.POSITIVE_INFINITY }) => ({
      items: messages().filter(({ seq }) => after < seq && seq < before),
      nextCursor: null,
    }),
    async send(threadId, text, key) {
      const message: Message = byKey.get(key) ?? {
        id: key,
        threadId,
        seq: byKey.size + 1,
        kind: 'text',
        senderId: userId,
        text,
        sentAt: new Date().toISOString(),
        read: false,
      };
      byKey.set(key, message);
      return message;
    },
    async markRead(_, upTo) {
      for (const message of unread()) message.read = message.seq <= upTo;
    },
  };
}
