// The entry of a thread that runs queries on its own read-only connection.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { statementCache } from './sqlite-statements';

export type ReadRequest = [sql: string, parameters: readonly unknown[]];
/** Rows as JSON, which crosses to another thread faster than objects do. */
export type ReadAnswer = string | { message: string; code: string | undefined };

const file = new Sqlite(workerData, { readonly: true });
file.pragma('temp_store = memory');
file.pragma('cache_size = -8000');
const prepare = statementCache(file);

function answer([sql, parameters]: ReadRequest): ReadAnswer {
  try {
    return JSON.stringify(prepare(sql).all(parameters));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { message, code };
  }
}

parentPort?.on('message', (request: ReadRequest) => parentPort?.postMessage(answer(request)));
