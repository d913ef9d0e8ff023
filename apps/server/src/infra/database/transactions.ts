import { CompiledQuery } from 'kysely';
import { isPostgres } from './portable';
import type { Db } from './tables';

const POSTGRES_DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
/** Keeps the time short for which a group holds up all reading. */
const MAX_GROUP = 32;

const savepoint = {
  set: CompiledQuery.raw('savepoint one'),
  undo: CompiledQuery.raw('rollback to one'),
  release: CompiledQuery.raw('release one'),
};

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

/** Runs each work under a savepoint, and returns what to tell each once all is on disk. */
async function runInTurn(transaction: Db, group: Waiting[]): Promise<(() => void)[]> {
  const outcomes = [];
  for (const { work, resolve, reject } of group) {
    await transaction.executeQuery(savepoint.set);
    try {
      const result = await work(transaction);
      outcomes.push(() => resolve(result));
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already dropped the whole transaction.
      await transaction.executeQuery(savepoint.undo).catch(() => Promise.reject(error));
      outcomes.push(() => reject(error));
    }
    await transaction.executeQuery(savepoint.release);
  }
  return outcomes;
}

const queues = new WeakMap<Db, Waiting[]>();

async function commitGroup(db: Db, queue: Waiting[]): Promise<void> {
  const group = queue.splice(0, MAX_GROUP);
  if (queue.length > 0) setImmediate(commitGroup, db, queue);
  try {
    for (const tell of await db.transaction().execute((transaction) => runInTurn(transaction, group))) tell();
  } catch (error) {
    for (const { reject } of group) reject(error);
  }
}

/**
 * Runs work whole or not at all, and resolves once it is on disk. SQLite has one writer, so there the writes that
 * arrive together share one commit, and with it the wait for the disk.
 */
export function transact<Result>(db: Db, work: Work<Result>): Promise<Result> {
  if (isPostgres(db)) return alone(db, work);
  const queue = queues.get(db) ?? [];
  queues.set(db, queue);
  if (queue.length === 0) setImmediate(commitGroup, db, queue);
  return new Promise((resolve, reject) => queue.push({ work, resolve, reject }));
}
