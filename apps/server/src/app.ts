import { availableParallelism } from 'node:os';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { sparingBackups } from './backup/hold';
import { chores, jobs, preparations, routes } from './features';
import { authenticate } from './features/accounts';
import { type Clock, SECOND, systemClock } from './infra/clock';
import { openDatabase, sqlitePath } from './infra/database';
import { openReaders } from './infra/database/readers';
import { endsWithin } from './infra/deadline';
import { gracefulClose } from './infra/http/closing';
import { createApp } from './infra/http/create-app';
import { createLog } from './infra/log';
import { createMailer } from './infra/mailer';
import { createWorker, type Worker } from './infra/outbox';
import { openPhotoStore } from './infra/photo-store';
import type { Services } from './infra/services';
import type { Settings } from './infra/settings';
import { openSignals } from './infra/signals';

// Docker kills a container ten seconds after it asks it to stop.
const STOP_GRACE = 8 * SECOND;

/** More than two can't be kept busy by one main thread. */
const READER_THREADS = availableParallelism() > 2 ? 2 : 1;

export interface Server {
  app: FastifyInstance;
  services: Services;
  worker: Worker;
  runChores(): Promise<void>;
  /** Gives requests and jobs under way this long to finish. A job that is cut off runs again later. */
  close(graceMs?: number): Promise<void>;
}

interface Surroundings {
  clock?: Clock;
  logStream?: DestinationStream;
  /** The built `reader-thread.ts`. Without it, SQLite reads lists on the main thread too. */
  readerScript?: URL;
}

export async function createServer(
  settings: Settings,
  { clock = systemClock, logStream, readerScript }: Surroundings = {},
): Promise<Server> {
  const { sentryDsn } = settings;
  const log = createLog(
    logStream,
    sentryDsn ? (await import('./infra/error-reports')).reportToSentry(sentryDsn) : undefined,
  );
  const db = await openDatabase(settings, log, { create: true });
  const lists =
    readerScript && !settings.databaseUrl
      ? openReaders(sqlitePath(settings), readerScript, READER_THREADS)
      : db;
  const services: Services = {
    settings,
    clock,
    log,
    db,
    lists,
    photoStore: sparingBackups(openPhotoStore(settings), db, clock),
    mailer: await createMailer(settings, log),
    signals: await openSignals(settings.databaseUrl, log),
  };
  for (const prepare of preparations) await prepare(services);
  const worker = createWorker(services, jobs);
  const app = await createApp(services, (token) => authenticate(services, token));
  const closeApp = gracefulClose(app);
  for (const addRoute of routes) addRoute(app, services);

  return {
    app,
    services,
    worker,
    async runChores() {
      for (const chore of chores)
        await chore(services).catch((err: unknown) => log.error({ err, chore: chore.name }, 'chore failed'));
    },
    async close(graceMs = STOP_GRACE) {
      await Promise.all([closeApp(graceMs), endsWithin(graceMs, worker.stop())]);
      await endsWithin(
        SECOND,
        Promise.all([services.signals.close(), lists.destroy().then(() => db.destroy())]),
      );
    },
  };
}
