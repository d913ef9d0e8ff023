import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export { dropErasedPages, isAnyOf, lockName, lockRow, lockUser } from './portable';
export { prepared, preparedOne } from './prepared';
export type { Db, LocationColumns, Tables } from './tables';
export { transact } from './transactions';

/** Opens the database and brings it up to date. One from a newer release is refused. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: Logger): Promise<Db> {
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl, log)
    : sqliteDialect(join(dataDir, 'free-goods.sqlite'));
  const db = new Kysely<Tables>({ dialect });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const reason = error instanceof Error ? error.message || error.name : String(error);
  throw new Error(
    `${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}: the database could not be opened: ${reason}`,
  );
}
