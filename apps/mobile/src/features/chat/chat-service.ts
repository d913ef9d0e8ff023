import type { Page } from '@free-goods/domain/api';
import { chatApi, type Message, type Thread } from '@free-goods/domain/chat';
import { createContext } from 'react';
import { call } from '../../api';

export interface ChatService {
  listThreads(cursor?: string): Promise<Page<Thread>>;
  getThread(threadId: string): Promise<Thread>;
  /** Without a range, the latest page. */
  listMessages(threadId: string, range: { after?: number; before?: number }): Promise<Page<Message>>;
  /** Sending again under the same key adds no second message. */
  send(threadId: string, text: string, key: string): Promise<Message>;
  markRead(threadId: string, upTo: number): Promise<unknown>;
}

export const serverChat: ChatService = {
  listThreads: (cursor) => call(chatApi.threads, { query: { cursor } }),
  getThread: (id) => call(chatApi.thread, { params: { id } }),
  listMessages: (id, query) => call(chatApi.messages, { params: { id }, query }),
  send: (id, text, idempotencyKey) =>
    call(chatApi.send, { params: { id }, body: { text } }, { idempotencyKey }),
  markRead: (id, upTo) => call(chatApi.markRead, { params: { id }, body: { upTo } }),
};

export const ChatContext = createContext(serverChat);

export const POLL_MS = 3000;
export const LIST_POLL_MS = 10_000;
