import { Refusal } from '@free-goods/domain/api';
import { type LiveChange, type LiveRequest, liveRequest } from '@free-goods/domain/notifications';
import { type WebSocket, WebSocketServer } from 'ws';
import { SECOND } from '../../infra/clock';
import type { Authenticate } from '../../infra/http/callers';
import type { Route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { SIGNALS_MISSED } from '../../infra/signals';
import { channelOf, watchChannelOf } from './announce';
import { upgradesAt } from './upgrades';

const PATH = '/live';
const BEAT = 30 * SECOND;
/** A socket is closed after an hour, a token's lifetime. The app opens another. */
const LIFETIME_BEATS = 120;
const MAX_SOCKETS_PER_USER = 20;
const MAX_REQUESTS_PER_BEAT = 120;
const MAX_UNSENT_BYTES = 64 * 1024;
const closing = { refused: 4401, again: 1012, failed: 1011, misused: 1008 };
const READY = JSON.stringify({ changed: 'ready' } satisfies LiveChange);

interface Hub {
  services: Services;
  authenticate: Authenticate;
  socketCounts: Map<string, number>;
}

function readRequest(text: string): LiveRequest | undefined {
  try {
    return liveRequest.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function serve(socket: WebSocket, { services: { signals, log }, authenticate, socketCounts }: Hub): void {
  const cleanUps: (() => void)[] = [];
  let watches: (() => void)[] = [];
  let state: 'new' | 'checking' | 'ready' = 'new';
  let [age, requests, answered] = [0, 0, true];
  const pass = (change: string | undefined): void => socket.send(change ?? '');

  function beat(): void {
    if (!answered || state !== 'ready' || socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else if (++age >= LIFETIME_BEATS) socket.close(closing.again);
    else socket.ping();
    [requests, answered] = [0, false];
  }

  function count(userId: string, change: number): number {
    const total = (socketCounts.get(userId) ?? 0) + change;
    if (total === 0) socketCounts.delete(userId);
    else socketCounts.set(userId, total);
    return total;
  }

  async function signIn(token: string): Promise<void> {
    state = 'checking';
    const { userId, signInId } = await authenticate(token);
    if (socket.readyState !== socket.OPEN) return;
    cleanUps.push(
      signals.listen(`sign-in ${signInId}`, () => socket.close(closing.refused)),
      signals.listen(channelOf(userId), pass),
      () => count(userId, -1),
    );
    if (count(userId, 1) > MAX_SOCKETS_PER_USER) return socket.close(closing.misused);
    // Asked again, now that we listen, since the sign-in may have ended in between.
    if ((await authenticate(token)).isSuspended) throw new Refusal('SUSPENDED');
    state = 'ready';
    socket.send(READY);
  }

  async function receive(text: string): Promise<void> {
    const request = readRequest(text);
    if (!request || ++requests > MAX_REQUESTS_PER_BEAT) return socket.close(closing.misused);
    if ('token' in request && state === 'new') return signIn(request.token);
    if (!('watch' in request) || state !== 'ready') return socket.close(closing.misused);
    for (const stop of watches) stop();
    watches = [...new Set(request.watch)].map((id) => signals.listen(watchChannelOf(id), pass));
  }

  // Each socket has its own beat, so that thousands are not pinged at once.
  const timer = setInterval(beat, BEAT).unref();
  socket.on('error', () => socket.terminate());
  socket.on('pong', () => {
    answered = true;
  });
  socket.on('message', (data) =>
    receive(String(data)).catch((err: unknown) => {
      if (err instanceof Refusal) return socket.close(closing.refused);
      log.error({ err }, 'could not check a socket');
      socket.close(closing.failed);
    }),
  );
  socket.on('close', () => {
    clearInterval(timer);
    for (const stop of [...cleanUps, ...watches]) stop();
  });
}

/** The token comes as the first message, so that it is in no URL and no proxy's log. */
export const liveRoute: Route = (app, services) => {
  // Not a route of Fastify's, which would keep each socket's request and reply in memory.
  const sockets = new WebSocketServer({ maxPayload: 1024, server: upgradesAt(app.server, PATH) });
  const hub: Hub = { services, authenticate: app.authenticate, socketCounts: new Map() };
  sockets.on('connection', (socket) => serve(socket, hub));
  const dropAll = (): void => {
    for (const socket of sockets.clients) socket.terminate();
  };
  // An app that connects again fetches what it missed, and has its sign-in checked.
  services.signals.listen(SIGNALS_MISSED, dropAll);
  app.addHook('preClose', async () => {
    sockets.close();
    dropAll();
  });
};
