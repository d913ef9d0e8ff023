// Kysely's Migrator can't run inside a transaction, which a restore needs. This keeps the same table of records.
import { sql } from 'kysely';
import { migrations } from './migrations';
import { lockName } from './portable';
import { whenFree } from './sqlite';
import type { Db } from './tables';

export const RECORDS = 'kysely_migration';
const versions = Object.keys(migrations).sort();

export function isKnownVersion(version: string): boolean {
  return versions.includes(version);
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === RECORDS)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(RECORDS)}`.execute(db);
  const names = rows.map(({ name }) => name).sort();
  const unknown = names.find((name) => !isKnownVersion(name));
  if (unknown)
    throw new Error(`it is from a newer release (it has migration ${unknown}). Upgrade this server.`);
  return names;
}

/** The name of the database's latest migration, if it has had any. */
export async function versionOf(db: Db): Promise<string | undefined> {
  return (await appliedMigrations(db)).at(-1);
}

/** One transaction that may change the schema. Other processes that want to wait for it. */
export function changeSchema<Result>(db: Db, work: (transaction: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockName(transaction, 'schema');
    return work(transaction);
  });
}

/** Runs the migrations that are due, up to and with `version`. Call it within `changeSchema`. */
export async function migrate(db: Db, version?: string): Promise<void> {
  await db.schema
    .createTable(RECORDS)
    .ifNotExists()
    .addColumn('name', 'varchar(255)', (column) => column.notNull().primaryKey())
    .addColumn('timestamp', 'varchar(255)', (column) => column.notNull())
    .execute();
  const applied = await appliedMigrations(db);
  for (const name of versions) {
    if (applied.includes(name) || (version && name > version)) continue;
    await migrations[name]?.up(db);
    await sql`insert into ${sql.table(RECORDS)} values (${name}, ${new Date().toISOString()})`.execute(db);
  }
}

export async function bringUpToDate(db: Db): Promise<void> {
  if ((await appliedMigrations(db)).length < versions.length) await whenFree(() => changeSchema(db, migrate));
}
