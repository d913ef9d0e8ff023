import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './database';
import type { PhotoStore } from './photo-store';
import type { Settings } from './settings';

/** What the app factory hands to each feature. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Db;
  photoStore: PhotoStore;
}

/** One write: an open transaction, and the one time that everything in it bears. */
export interface Write {
  db: Db;
  now: number;
  settings: Settings;
}

export function write<Result>(
  { db, clock, settings }: Services,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute((transaction) => work({ db: transaction, now: clock.now(), settings }));
}

/** Housekeeping that is safe to run at any time, and by several servers at once. */
export type Chore = (services: Services) => Promise<void>;
