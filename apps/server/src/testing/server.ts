import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createServer } from '../app';
import { newId } from '../infra/ids';
import { readSettings } from '../infra/settings';
import { clientFor, signUp } from './client';
import { withModeration } from './moderation';

async function freshPostgres(adminUrl: string) {
  const name = `test_${newId()}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  onTestFinished(() => admin.query(`drop database ${name} with (force)`).then(() => admin.end()));
  return new URL(`/${name}`, adminUrl).href;
}

/** A real server for one test, with a settable clock: on SQLite, or on PostgreSQL with TEST_DATABASE_URL. */
export async function startServer(env = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'free-goods-'));
  const DATABASE_URL = process.env.TEST_DATABASE_URL && (await freshPostgres(process.env.TEST_DATABASE_URL));
  let now = Date.UTC(2027, 0, 1);
  const log: string[] = [];
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));

  async function open() {
    const server = await createServer(readSettings({ DATA_DIR, DATABASE_URL, ...env }), {
      clock: { now: () => now },
      logStream: { write: (line) => log.push(line) },
    });
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    let closed: Promise<void>;
    const close = () => (closed ??= server.close());
    onTestFinished(close);
    return {
      ...server,
      url,
      log,
      close,
      /** Another server, at another port, with the same data and clock. */
      restart: () => close().then(open),
      nobody: clientFor(url),
      user: (account = {}) => signUp(url, account),
      users: (count: number) => Promise.all(Array.from({ length: count }, () => signUp(url))),
      async moderator() {
        const user = await signUp(url, { displayName: 'Moderator' });
        await server.services.db
          .updateTable('users')
          .set({ role: 'moderator' })
          .where('id', '=', user.id)
          .execute();
        return withModeration(user);
      },
      wait(milliseconds: number) {
        now += milliseconds;
      },
    };
  }
  return open();
}

/** A gift that one user has reserved from another, and a third who has no part in it. */
export async function startHandover() {
  const server = await startServer();
  const [giver, taker, stranger] = await server.users(3);
  const path = `/gifts/${(await giver.publish()).id}`;
  const gift = (await taker.post(`${path}/reserve`)).body;
  return { server, giver, taker, stranger, gift, path, thread: `/threads/${gift.threadId}` };
}

/** How many answers had each error code, with successes under `ok`. */
export function tally(answers: { body: { code?: string } }[]) {
  const counts: Record<string, number> = {};
  for (const {
    body: { code = 'ok' },
  } of answers)
    counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
