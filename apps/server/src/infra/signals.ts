// Hints that something changed, passed within a server and, through PostgreSQL, between servers.
// One can be lost, so nothing may depend on it alone.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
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

/** Heard after a time in which this server could not hear the others, or one of them could not speak. */
export const SIGNALS_MISSED = 'signals missed';
const POSTGRES_CHANNEL = 'free_goods';
const TIMEOUT = 10 * SECOND;

interface Relay {
  forward(signals: Signal[]): void;
  close(): Promise<void>;
}

async function relayThroughPostgres(
  url: string,
  log: Logger,
  deliver: (signal: Signal) => void,
): Promise<Relay> {
  const { Client } = await import('pg');
  const origin = newId();
  const closing = new AbortController();
  let client: pg.Client | undefined;

  let waiting: Signal[] = [];
  let flushed = Promise.resolve();

  function receive({ payload = '' }: pg.Notification): void {
    try {
      const [sender, ...signal] = JSON.parse(payload);
      if (sender !== origin) deliver(signal);
    } catch (err) {
      log.warn({ err }, 'could not read a signal');
    }
  }

  async function connect(): Promise<void> {
    const fresh = new Client({
      connectionString: url,
      application_name: 'free-goods signals',
      keepAlive: true,
      keepAliveInitialDelayMillis: TIMEOUT,
      connectionTimeoutMillis: TIMEOUT,
      query_timeout: TIMEOUT,
    });
    fresh.on('error', (err) => log.warn({ err }, 'lost the connection for signals'));
    fresh.on('notification', receive);
    try {
      await fresh.connect();
      await fresh.query(`listen ${POSTGRES_CHANNEL}`);
      closing.signal.throwIfAborted();
    } catch (error) {
      await fresh.end();
      throw error;
    }
    client = fresh.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    client = undefined;
    while (!client && !closing.signal.aborted)
      await sleep(SECOND, undefined, { signal: closing.signal })
        .then(connect)
        .catch(() => undefined);
    if (!client) return;
    deliver([SIGNALS_MISSED]);
    flushed = flushed.then(flush);
  }

  async function flush(): Promise<void> {
    const payloads = waiting.map((signal) => JSON.stringify([origin, ...signal]));
    waiting = [];
    if (payloads.length === 0) return;
    const speaker = client;
    try {
      const notifyAll = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';
      if (await speaker?.query(notifyAll, [POSTGRES_CHANNEL, payloads])) return;
    } catch (err) {
      log.warn({ err }, 'could not pass signals on');
      await speaker?.end();
    }
    // What was lost may have ended a sign-in, so the others are told once the connection is back.
    waiting = [[SIGNALS_MISSED]];
  }

  await connect();
  return {
    // After the commit, not in it: NOTIFY holds a lock that would make all commits queue.
    forward(signals) {
      for (const signal of signals) waiting.push(signal);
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
