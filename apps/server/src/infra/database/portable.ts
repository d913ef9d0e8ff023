// Everything that queries and migrations must say differently to SQLite and to PostgreSQL.
import {
  type CreateTableBuilder,
  type Expression,
  type Kysely,
  PostgresAdapter,
  type RawBuilder,
  type SqlBool,
  sql,
} from 'kysely';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

export function isPostgres<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * Holds a row until the transaction ends. On SQLite a transaction already holds the whole file.
 * To rule out deadlocks, lock in this order: user, gift or campaign, photos, thread.
 */
export async function lockRow(
  db: Db,
  table: 'sign_ins' | 'gifts' | 'campaigns' | 'threads',
  id: string,
): Promise<void> {
  if (isPostgres(db)) await db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

const selectUser = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .$if(isPostgres(db), (user) => user.forNoKeyUpdate()),
);

/** Holds a user's row and reads it, unless the account is deleted. */
export async function lockUser(db: Db, id: string): Promise<Tables['users'] | undefined> {
  return (await selectUser(db, { id }))[0];
}

/** Holds something that has no row. */
export async function lockName(db: Db, name: string): Promise<void> {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Like `in`, with one statement text for lists of any length. */
export function isAnyOf(db: Db, column: string, values: string[] | number[]): Expression<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${values}))`;
}

/** A text column that sorts by bytes, whatever the database's locale. */
export function keyType<Schema>(db: Kysely<Schema>): RawBuilder<unknown> {
  return isPostgres(db) ? sql`text collate "C"` : sql`text`;
}

/** Keeps a table's rows in the order of its primary key, where the database can. */
export function clustered<Schema, Table extends string, Column extends string>(
  db: Kysely<Schema>,
  table: CreateTableBuilder<Table, Column>,
): CreateTableBuilder<Table, Column> {
  return isPostgres(db) ? table : table.modifyEnd(sql`without rowid`);
}

/** SQLite's log keeps earlier versions of its pages, with whatever was erased from them. */
export async function dropErasedPages(db: Db): Promise<void> {
  if (isPostgres(db)) return;
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error('Another process is reading the log.');
}
