import { chatApi } from '@free-goods/domain/chat';
import { command, type Route, route } from '../../infra/http/routes';
import { markRead, sendMessage } from './commands';
import { countUnread, listMessages, listThreads, showMessage, showThread } from './queries';

export const chatRoutes: Route[] = [
  route(chatApi.threads, ({ db }, { userId, query }) => listThreads(db, userId, query)),
  route(chatApi.thread, ({ db }, { userId, params }) => showThread(db, userId, params.id)),
  route(chatApi.messages, ({ db }, { userId, params, query }) => listMessages(db, userId, params.id, query)),

  command(chatApi.send, {
    run: async (write, { userId, params, body }) =>
      String(await sendMessage(write, userId, params.id, body.text)),
    present: ({ db }, { userId, params }, seq) => showMessage(db, userId, params.id, Number(seq)),
  }),

  command(chatApi.markRead, {
    run: (write, { userId, params, body }) => markRead(write, userId, params.id, body.upTo),
    present: async () => ({}),
  }),

  // Everything that a user is told arrives as a line in a thread, so there are no notifications to count.
  route(chatApi.unread, async ({ db }, { userId }) => ({
    messages: await countUnread(db, userId),
    notifications: 0,
  })),
];
