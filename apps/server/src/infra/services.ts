import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import { type Db, transact } from './database';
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
  /** The same data, for queries that read many rows. It can't write. */
  lists: Db;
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

export async function write<Result>(
  { db, clock, settings, signals }: Services,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  let pending: Signal[] = [];
  const result = await transact(db, (transaction) => {
    // The work may start again.
    pending = [];
    return work({
      db: transaction,
      now: clock.now(),
      settings,
      signal: (...sent) => void pending.push(sent),
    });
  });
  signals.send(pending);
  return result;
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
