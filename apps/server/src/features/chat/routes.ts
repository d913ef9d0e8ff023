import { chatApi, type Message, type Thread } from '@free-goods/domain/chat';
import { HOUR } from '../../infra/clock';
import { command, download, type Route, route, showNothing } from '../../infra/http/routes';
import type { RateLimit } from '../../infra/rate-limits';
import type { Services } from '../../infra/services';
import { markRead, sendMessage } from './commands';
import { agreePickup, pickupCalendar, proposePickup } from './pickups';
import { listMessages, listThreads, showMessage, showThread } from './queries';

const limit: RateLimit = { name: 'messages', count: 600, windowMs: HOUR };

interface InThread {
  userId: string;
  params: { id: string };
}

function presentThread({ db, clock }: Services, { userId, params }: InThread): Promise<Thread> {
  return showThread(db, { userId, now: clock.now() }, params.id);
}

function presentMessage({ db }: Services, { userId, params }: InThread, seq: string): Promise<Message> {
  return showMessage(db, userId, params.id, Number(seq));
}

export const chatRoutes: Route[] = [
  route(chatApi.threads, ({ lists, clock }, { userId, query }) =>
    listThreads(lists, { userId, now: clock.now() }, query),
  ),
  route(chatApi.thread, presentThread),
  route(chatApi.messages, ({ db }, { userId, params, query }) => listMessages(db, userId, params.id, query)),
  command(chatApi.send, {
    limit,
    run: (write, { userId, params, body }) => sendMessage(write, userId, params.id, 'text', body.text),
    present: presentMessage,
  }),
  command(chatApi.sendPhrase, {
    limit,
    run: (write, { userId, params, body }) => sendMessage(write, userId, params.id, 'phrase', body.phrase),
    present: presentMessage,
  }),
  command(chatApi.markRead, {
    run: (write, { userId, params, body }) => markRead(write, userId, params.id, body.upTo),
    present: showNothing,
  }),
  command(chatApi.proposePickup, {
    limit,
    run: (write, { userId, params, body }) => proposePickup(write, userId, params.id, body),
    present: presentThread,
  }),
  command(chatApi.agreePickup, {
    run: (write, { userId, params, body }) => agreePickup(write, userId, params.id, body.seq),
    present: presentThread,
  }),
  download(chatApi.pickupCalendar, async (services, { userId, params }) => ({
    name: 'pickup.ics',
    type: 'text/calendar; charset=utf-8',
    content: await pickupCalendar(services, userId, params.id),
  })),
];
