import { isPostgres } from './portable';
import type { Db } from './tables';

const POSTGRES_DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
/** Keeps the time short for which a group holds up all reading. */
const MAX_GROUP = 32;

type Work<Result> = (transaction: Db) => Promise<Result>;

interface Waiting {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** A write that spans many rows, such as a deletion, can meet another in a deadlock. The loser starts again. */
async function alone<Result>(db: Db, work: Work<Result>, retries = DEADLOCK_RETRIES): Promise<Result> {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (retries === 0 || (error as { code?: string }).code !== POSTGRES_DEADLOCK) throw error;
    return alone(db, work, retries - 1);
  }
}

/**
 * Where a work fails, each half of its group starts again, until it fails alone. Savepoints would spare that, but
 * under one, each of SQLite's statements takes longer than the last.
 */
async function commitTogether(db: Db, group: Waiting[]): Promise<void> {
  let isWorking = false;
  try {
    const results = await db.transaction().execute(async (transaction) => {
      const done = [];
      isWorking = true;
      for (const { work } of group) done.push(await work(transaction));
      isWorking = false;
      return done;
    });
    for (const [index, { resolve }] of group.entries()) resolve(results[index]);
  } catch (error) {
    if (isWorking && group.length > 1) {
      const middle = Math.ceil(group.length / 2);
      for (const half of [group.slice(0, middle), group.slice(middle)]) await commitTogether(db, half);
    } else for (const { reject } of group) reject(error);
  }
}

const queues = new WeakMap<Db, Waiting[]>();

function commitNext(db: Db, queue: Waiting[]): void {
  void commitTogether(db, queue.splice(0, MAX_GROUP));
  if (queue.length > 0) setImmediate(commitNext, db, queue);
}

/**
 * Runs work whole or not at all, and resolves once it is on disk. SQLite has one writer, so there the writes that
 * arrive together share one commit, and with it the wait for the disk. Work may run more than once, so it must touch
 * nothing but the database.
 */
export function transact<Result>(db: Db, work: Work<Result>): Promise<Result> {
  if (isPostgres(db)) return alone(db, work);
  const queue = queues.get(db) ?? [];
  queues.set(db, queue);
  if (queue.length === 0) setImmediate(commitNext, db, queue);
  return new Promise((resolve, reject) => queue.push({ work, resolve, reject }));
}
