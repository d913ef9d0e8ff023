import { closeSync, existsSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import { statementCache } from './sqlite-statements';

export const IN_MEMORY = ':memory:';
const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  'foreign_keys = on',
  'secure_delete = on',
  'temp_store = memory',
  // Pages that many writes touch are copied to the file less often.
  'wal_autocheckpoint = 4000',
];

/** SQLite plans a statement anew each time that a bare `limit ?` is bound, which costs more than most queries do. */
class StableLimitCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

/** Waits out another process that holds the file for longer than SQLite itself waits, as a migration may. */
export async function whenFree<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
      await sleep(Math.random() * 100);
    }
  }
}

export function sqliteDialectOn(driver: Driver): Dialect {
  return {
    createDriver: () => driver,
    createQueryCompiler: () => new StableLimitCompiler(),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export function sqliteDialect(path: string): Dialect {
  let file: Sqlite.Database;

  async function database(): Promise<SqliteDatabase> {
    // SQLite gives its side files the mode of this one.
    if (path !== IN_MEMORY && !existsSync(path)) closeSync(openSync(path, 'a', 0o600));
    file = new Sqlite(path);
    for (const pragma of PRAGMAS) await whenFree(() => file.pragma(pragma));
    return { prepare: statementCache(file), close: () => void file.close() };
  }

  class FileDriver extends SqliteDriver {
    /** A plain BEGIN takes the write lock late, and then fails outright beside a second process. */
    override async beginTransaction(
      connection: DatabaseConnection,
      settings?: TransactionSettings,
    ): Promise<void> {
      const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
      await connection.executeQuery(CompiledQuery.raw(begin));
    }
    /** On a full disk SQLite has rolled back already, and a second try's error would hide the cause. */
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (file.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  return sqliteDialectOn(new FileDriver({ database }));
}
