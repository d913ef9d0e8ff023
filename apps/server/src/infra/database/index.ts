import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';
import { bringUpToDate, versionOf } from './versions';

export { dropErasedPages, isAnyOf, lockName, lockRow, lockUser } from './portable';
export { prepared, preparedOne } from './prepared';
export type { Db, LocationColumns, Tables } from './tables';
export { transact } from './transactions';

interface Opening {
  /** Without it, a mistyped setting or the wrong folder is an error, and not a new, empty community. */
  create?: boolean;
}

export function sqlitePath({ dataDir }: Settings): string {
  return join(dataDir, 'free-goods.sqlite');
}

/** Where the database is, without any password. */
export function databasePlace(settings: Settings): string {
  if (!settings.databaseUrl) return sqlitePath(settings);
  return settings.databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
}

function failure(settings: Settings, error: unknown): Error {
  const reason = error instanceof Error ? error.message || error.name : String(error);
  const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
  return new Error(`${setting}: can't open the database at ${databasePlace(settings)}: ${reason}`);
}

/** Opens the database as it is. One from a newer release is refused. */
export async function connectDatabase(
  settings: Settings,
  log: Logger,
  { create }: Opening = {},
): Promise<Db> {
  const { databaseUrl, dataDir } = settings;
  const none = 'there is none. Only `serve` and `restore` create one.';
  if (!databaseUrl && !create && !existsSync(sqlitePath(settings))) throw failure(settings, none);
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl, log)
    : sqliteDialect(sqlitePath(settings));
  const db = new Kysely<Tables>({ dialect });
  try {
    if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (!(await versionOf(db)) && !create) throw new Error(none);
    return db;
  } catch (error) {
    await db.destroy().catch(() => undefined);
    throw failure(settings, error);
  }
}

/** Opens the database and brings it up to date. */
export async function openDatabase(settings: Settings, log: Logger, opening: Opening = {}): Promise<Db> {
  const db = await connectDatabase(settings, log, opening);
  await bringUpToDate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw failure(settings, error);
  });
  return db;
}
