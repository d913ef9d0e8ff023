import websocket, { type WebSocket } from '@fastify/websocket';
import { Refusal } from '@free-goods/domain/api';
import { type LiveChange, liveRequest } from '@free-goods/domain/notifications';
import { SECOND } from '../../infra/clock';
import type { Authenticate } from '../../infra/http/callers';
import type { Route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { SIGNALS_MISSED } from '../../infra/signals';
import { channelOf, watchChannelOf } from './announce';

const BEAT = 30 * SECOND;
/** A socket is closed after an hour, as its token expires. The app opens another. */
const LIFETIME_BEATS = 120;
const MAX_SOCKETS_PER_USER = 20;
const MAX_REQUESTS_PER_BEAT = 120;
const closing = { refused: 4401, again: 1012, misused: 1008 };
const READY = JSON.stringify({ changed: 'ready' } satisfies LiveChange);

interface Hub {
  services: Services;
  authenticate: Authenticate;
  beats: Set<() => void>;
  socketCounts: Map<string, number>;
}

function serve(socket: WebSocket, { services: { signals }, authenticate, beats, socketCounts }: Hub): void {
  const cleanUps: (() => void)[] = [];
  let watches: (() => void)[] = [];
  let state: 'new' | 'checking' | 'ready' = 'new';
  let [age, requests, answered] = [0, 0, true];
  const pass = (change: string | undefined): void => socket.send(change ?? '');

  function beat(): void {
    if (!answered || (age > 0 && state !== 'ready')) socket.terminate();
    else if (age >= LIFETIME_BEATS) socket.close(closing.again);
    else socket.ping();
    [age, requests, answered] = [age + 1, 0, false];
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
    const request = liveRequest.parse(JSON.parse(text));
    if (++requests > MAX_REQUESTS_PER_BEAT) return socket.close(closing.misused);
    if ('token' in request && state === 'new') return signIn(request.token);
    if (!('watch' in request) || state !== 'ready') return socket.close(closing.misused);
    for (const stop of watches) stop();
    watches = request.watch.map((id) => signals.listen(watchChannelOf(id), pass));
  }

  beats.add(beat);
  socket.on('pong', () => {
    answered = true;
  });
  socket.on('message', (data) =>
    receive(String(data)).catch((error: unknown) =>
      socket.close(error instanceof Refusal ? closing.refused : closing.misused),
    ),
  );
  socket.on('close', () => {
    beats.delete(beat);
    for (const stop of [...cleanUps, ...watches]) stop();
  });
}

/** The token comes as the first message, so that it is in no URL and no proxy's log. */
export const liveRoute: Route = (root, services) =>
  root.register(async (app) => {
    await app.register(websocket, {
      options: { maxPayload: 1024 },
      errorHandler: (_, socket) => socket.terminate(),
    });
    const hub: Hub = { services, authenticate: app.authenticate, beats: new Set(), socketCounts: new Map() };
    const timer = setInterval(() => {
      for (const beat of hub.beats) beat();
    }, BEAT).unref();
    const dropAll = (): void => {
      for (const socket of app.websocketServer.clients) socket.terminate();
    };
    // An app that connects again fetches what it missed, and has its sign-in checked.
    services.signals.listen(SIGNALS_MISSED, dropAll);
    app.addHook('preClose', async () => {
      clearInterval(timer);
      dropAll();
    });
    app.get('/live', { websocket: true, schema: { hide: true } }, (socket) => serve(socket, hub));
  });
