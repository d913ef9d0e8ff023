import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './database';
import type { Mailer } from './mailer';
import type { PhotoStore } from './photo-store';
import type { Settings } from './settings';
import type { Signal, Signals } from './signals';

/** What the app factory hands to each feature. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Db;
  photoStore: PhotoStore;
  mailer: Mailer | undefined;
  signals: Signals;
}

/** One write: an open transaction, and the one time that everything in it bears. */
export interface Write {
  db: Db;
  now: number;
  settings: Settings;
  /** Sent once the transaction has committed. */
  signal(...signal: Signal): void;
}

const POSTGRES_DEADLOCK = '40P01';

/** A write that spans many rows, such as a deletion, can meet another in a deadlock. The loser starts again. */
export async function write<Result>(
  services: Services,
  work: (write: Write) => Promise<Result>,
  retries = 3,
): Promise<Result> {
  const { db, clock, settings, signals } = services;
  const pending: Signal[] = [];
  const signal = (...sent: Signal): void => void pending.push(sent);
  try {
    const result = await db
      .transaction()
      .execute((transaction) => work({ db: transaction, now: clock.now(), settings, signal }));
    signals.send(pending);
    return result;
  } catch (error) {
    if (retries === 0 || (error as { code?: string }).code !== POSTGRES_DEADLOCK) throw error;
    return write(services, work, retries - 1);
  }
}

/** Repeats a write, which says how many rows it took, until a batch is not full. Requests get in between. */
export async function writeInBatches(
  services: Services,
  batchSize: number,
  work: (write: Write) => Promise<number>,
): Promise<void> {
  while ((await write(services, work)) === batchSize) await yieldToRequests();
}

/** Housekeeping that is safe to run at any time, and by several servers at once. */
export type Chore = (services: Services) => Promise<void>;
