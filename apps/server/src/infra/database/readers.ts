// SQLite works on the thread that calls it. Lists take long enough to be worth other threads, which leaves the main
// one to requests and writes. Each query there sees all that was committed before it began.
import { Worker } from 'node:worker_threads';
import { type DatabaseConnection, DummyDriver, Kysely } from 'kysely';
import type { ReadAnswer, ReadRequest } from './reader-thread';
import { sqliteDialectOn } from './sqlite';
import type { Db, Tables } from './tables';

/** A thread's garbage is rows that die at once, so a small heap serves. */
const resourceLimits = { maxYoungGenerationSizeMb: 3 };

class Reader {
  /** In the order of asking, which is the order of the answers. */
  readonly waiting: ((answer: ReadAnswer) => void)[] = [];
  private thread: Worker | undefined;
  private readonly start: () => Worker;

  constructor(start: () => Worker) {
    this.start = start;
  }

  ask(request: ReadRequest): Promise<ReadAnswer> {
    // After a crash, the next query starts another thread.
    this.thread ??= this.start()
      .on('message', (answer: ReadAnswer) => this.waiting.shift()?.(answer))
      .on('error', (error: NodeJS.ErrnoException) => {
        this.thread = undefined;
        for (const tell of this.waiting.splice(0)) tell({ message: error.message, code: error.code });
      });
    this.thread.postMessage(request);
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  async stop(): Promise<void> {
    await this.thread?.terminate();
  }
}

/** A handle on the SQLite file for queries alone, which `count` threads of the given script share. */
export function openReaders(path: string, script: URL, count: number): Db {
  const readers = Array.from(
    { length: count },
    () => new Reader(() => new Worker(script, { workerData: path, resourceLimits })),
  );
  const connection: DatabaseConnection = {
    async executeQuery({ sql, parameters }) {
      const idlest = readers.reduce((best, reader) =>
        reader.waiting.length < best.waiting.length ? reader : best,
      );
      const answer = await idlest.ask([sql, parameters]);
      if (typeof answer !== 'string') throw Object.assign(new Error(answer.message), answer);
      return { rows: JSON.parse(answer) };
    },
    streamQuery() {
      throw new Error('A reader does not stream.');
    },
  };
  class ReaderDriver extends DummyDriver {
    override async acquireConnection(): Promise<DatabaseConnection> {
      return connection;
    }
    override async destroy(): Promise<void> {
      await Promise.all(readers.map((reader) => reader.stop()));
    }
  }
  return new Kysely<Tables>({ dialect: sqliteDialectOn(new ReaderDriver()) });
}
