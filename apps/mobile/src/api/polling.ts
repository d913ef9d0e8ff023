/** With a live socket, a poll is only a safety net, and what notices a server that hangs. */
const LIVE_POLL_MS = 30_000;

let isLive = false;

export function setLive(live: boolean): void {
  isLive = live;
}

/** A query's `refetchInterval`. */
export function pollEvery(milliseconds: number): () => number {
  return () => (isLive ? LIVE_POLL_MS : milliseconds);
}
