import type { LiveChange } from '@free-goods/domain/notifications';
import { useEffect } from 'react';
import {
  queryClient,
  refresh,
  refreshAfterThreadNews,
  serverUrl,
  setLive,
  useInFront,
  useOnline,
} from '../../api';
import { session } from '../session';

const REFUSED = 4401;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const MAX_WATCHED = 10;

const reactions: Record<LiveChange['changed'], (id?: string) => void> = {
  ready: () => reactions.handover(),
  handover() {
    refreshAfterThreadNews();
    refresh('threads', 'messages');
    reactions.unread();
  },
  messages(id) {
    refresh('threads', 'messages', id);
    refresh('threads', 'list');
  },
  unread() {
    refresh('unread');
    refresh('notifications');
  },
  gift: (id) => refresh('gifts', 'one', id),
  campaign: () => refresh('campaigns'),
};

function idsOnScreen(): unknown[] {
  return ['gifts', 'campaigns']
    .flatMap((subject) => queryClient.getQueryCache().findAll({ queryKey: [subject, 'one'], type: 'active' }))
    .map(({ queryKey }) => queryKey[2])
    .filter((id) => /^[\w-]{1,64}$/.test(String(id)))
    .slice(0, MAX_WATCHED);
}

/** Keeps a socket open until the returned function is called. Polling goes on without one. */
function stayConnected(): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [isWanted, wait, watched] = [true, FIRST_WAIT_MS, undefined as string | undefined];

  function watch(): void {
    const request = JSON.stringify({ watch: idsOnScreen() });
    if (watched === undefined || watched === request) return;
    watched = request;
    socket?.send(request);
  }

  function retry(refused?: string): void {
    // Spread out, so that all apps don't return at once to a server that has restarted.
    if (isWanted) timer = setTimeout(() => connect(refused), wait * Math.random());
    wait = Math.min(LONGEST_WAIT_MS, 2 * wait);
  }

  async function connect(refused?: string): Promise<void> {
    const token = await session.auth.getToken(refused).catch(() => undefined);
    if (!token || !isWanted) return retry();
    const opened = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/live`);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }) => {
      const { changed, id }: LiveChange = JSON.parse(data);
      if (changed === 'ready') [wait, watched] = [FIRST_WAIT_MS, ''];
      setLive(true);
      watch();
      reactions[changed]?.(id);
    };
    opened.onclose = ({ code }) => {
      const wasLive = watched !== undefined;
      watched = undefined;
      setLive(false);
      // Fetching also puts each poll back to its short interval.
      if (wasLive) reactions.handover();
      retry(code === REFUSED ? token : undefined);
    };
  }

  const stopWatching = queryClient
    .getQueryCache()
    .subscribe(({ type }) => type === 'observerAdded' && watch());
  void connect();
  return () => {
    isWanted = false;
    stopWatching();
    clearTimeout(timer);
    setLive(false);
    if (socket) Object.assign(socket, { onclose: null, onmessage: null }).close();
  };
}

export function useLiveUpdates(): void {
  const isWanted = [useOnline(), useInFront()].every(Boolean);
  useEffect(() => (isWanted ? stayConnected() : undefined), [isWanted]);
}
