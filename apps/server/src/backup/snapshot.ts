import { type Kysely, sql } from 'kysely';
import type { Db } from '../infra/database';

export type Row = Record<string, unknown>;

export interface Snapshot {
  db: Db;
  /** A table's rows, a batch at a time. */
  read(table: string, columns: string[]): AsyncGenerator<Row[]>;
}

const BATCH = 500;

/** For tables that are known only at run time. */
export function untyped(db: Db): Kysely<Record<string, Row>> {
  return db as unknown as Kysely<Record<string, Row>>;
}

async function* readPostgres(db: Db, table: string, columns: string[]): AsyncGenerator<Row[]> {
  const list = sql.join(columns.map((column) => sql.id(column)));
  await sql`declare batches no scroll cursor for select ${list} from ${sql.id(table)}`.execute(db);
  const next = sql<Row>`fetch ${sql.lit(BATCH)} from batches`;
  for (let { rows } = await next.execute(db); rows.length > 0; { rows } = await next.execute(db)) yield rows;
  await sql`close batches`.execute(db);
}

async function* readSqlite(db: Db, table: string, columns: string[]): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  for await (const row of untyped(db).selectFrom(table).select(columns).stream())
    if (rows.push(row) === BATCH) yield rows.splice(0);
  if (rows.length > 0) yield rows;
}

/** Yields what `readAll` yields from the database as it was at one instant. Writers don't wait for it. */
export async function* fromSnapshot<Item>(
  db: Db,
  isPostgres: boolean,
  readAll: (snapshot: Snapshot) => AsyncGenerator<Item>,
): AsyncGenerator<Item> {
  const transaction = await db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  const read = isPostgres ? readPostgres : readSqlite;
  try {
    yield* readAll({ db: transaction, read: (table, columns) => read(transaction, table, columns) });
  } finally {
    await transaction.rollback().execute();
  }
}
