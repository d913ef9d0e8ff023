// Hints that something changed, passed within a server and, through PostgreSQL, between servers.
// One can be lost, so nothing may depend on it alone.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from './clock';
import { newId } from './ids';

export type Signal = [channel: string, detail?: string];

export interface Signals {
  send(signals: Signal[]): void;
  /** Returns the function that stops listening. */
  listen(channel: string, listener: (detail: string | undefined) => void): () => void;
  close(): Promise<void>;
}

/** Sent within a server after a time in which it could not hear the others. */
export const SIGNALS_MISSED = 'signals missed';
const POSTGRES_CHANNEL = 'free_goods';

interface Relay {
  forward(signals: Signal[]): void;
  close(): Promise<void>;
}

async function relayThroughPostgres(
  url: string,
  log: Logger,
  deliver: (signal: Signal) => void,
): Promise<Relay> {
  const origin = newId();
  const closing = new AbortController();
  let client: pg.Client | undefined;

  async function connect(): Promise<void> {
    const fresh = new pg.Client({
      connectionString: url,
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
    });
    fresh.on('error', (err) => log.warn({ err }, 'lost the connection for signals'));
    fresh.on('notification', ({ payload = '[]' }) => {
      const [sender, ...signal] = JSON.parse(payload);
      if (sender !== origin) deliver(signal);
    });
    fresh.once('end', () => void reconnect());
    await fresh.connect();
    await fresh.query(`listen ${POSTGRES_CHANNEL}`);
    client = fresh;
    if (closing.signal.aborted) await fresh.end();
  }

  // A failed attempt ends its client too, and so leads to the next.
  async function reconnect(): Promise<void> {
    client = undefined;
    await sleep(SECOND, undefined, { signal: closing.signal })
      .then(connect)
      .then(() => deliver([SIGNALS_MISSED]))
      .catch(() => undefined);
  }

  await connect();
  let waiting: string[] = [];
  let flushed = Promise.resolve();
  async function flush(): Promise<void> {
    const payloads = waiting;
    waiting = [];
    if (payloads.length === 0) return;
    await client
      ?.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        POSTGRES_CHANNEL,
        payloads,
      ])
      .catch((err: unknown) => log.warn({ err }, 'could not pass signals on'));
  }
  return {
    // After the commit, not in it: NOTIFY holds a lock that would make all commits queue.
    forward(signals) {
      for (const signal of signals) waiting.push(JSON.stringify([origin, ...signal]));
      flushed = flushed.then(flush);
    },
    async close() {
      closing.abort();
      await flushed;
      await client?.end();
    },
  };
}

export async function openSignals(databaseUrl: string | undefined, log: Logger): Promise<Signals> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const deliver = ([channel, detail]: Signal): void => void emitter.emit(channel, detail);
  const relay = databaseUrl ? await relayThroughPostgres(databaseUrl, log, deliver) : undefined;
  return {
    send(signals) {
      for (const signal of signals) deliver(signal);
      relay?.forward(signals);
    },
    listen(channel, listener) {
      emitter.on(channel, listener);
      return () => void emitter.off(channel, listener);
    },
    close: async () => relay?.close(),
  };
}
