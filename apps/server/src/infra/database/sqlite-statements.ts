import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** SQLite has no arrays, so a list travels as JSON. */
function bindable(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
}

function wrap(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  let names: string[] = [];
  // The driver's own row objects are slower to make and to read than these, made from its arrays.
  function toObject(values: unknown[]): Record<string, unknown> {
    // A migration can add a column to a statement that is already prepared.
    if (names.length !== values.length) names = statement.columns().map(({ name }) => name);
    const row: Record<string, unknown> = {};
    for (let index = 0; index < values.length; index++) row[names[index] as string] = values[index];
    return row;
  }
  if (statement.reader) statement.raw();
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(bindable(parameters)),
    all: (parameters) => statement.all(bindable(parameters)).map(toObject),
    *iterate(parameters) {
      for (const values of statement.iterate(bindable(parameters))) yield toObject(values);
    },
  };
}

/** Kysely would prepare every statement afresh. */
export function statementCache(file: Sqlite.Database): (sql: string) => SqliteStatement {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => wrap(file.prepare(sql)),
  });
  return (sql) => statements.memo(sql);
}
