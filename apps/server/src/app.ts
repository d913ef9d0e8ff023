import { mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { chores, jobs, preparations, routes } from './features';
import { authenticate } from './features/accounts';
import { type Clock, systemClock } from './infra/clock';
import { openDatabase } from './infra/database';
import { createApp } from './infra/http/create-app';
import { createLog } from './infra/log';
import { createMailer } from './infra/mailer';
import { createWorker, type Worker } from './infra/outbox';
import { openPhotoStore } from './infra/photo-store';
import type { Services } from './infra/services';
import type { Settings } from './infra/settings';
import { openSignals } from './infra/signals';

export interface Server {
  app: FastifyInstance;
  services: Services;
  worker: Worker;
  runChores(): Promise<void>;
  close(): Promise<void>;
}

interface Surroundings {
  clock?: Clock;
  logStream?: DestinationStream;
}

export async function createServer(
  settings: Settings,
  { clock = systemClock, logStream }: Surroundings = {},
): Promise<Server> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const { sentryDsn } = settings;
  const log = createLog(
    logStream,
    sentryDsn ? (await import('./infra/error-reports')).reportToSentry(sentryDsn) : undefined,
  );
  const db = await openDatabase(settings, log);
  const services: Services = {
    settings,
    clock,
    log,
    db,
    photoStore: openPhotoStore(settings),
    mailer: createMailer(settings, log),
    signals: await openSignals(settings.databaseUrl, log),
  };
  for (const prepare of preparations) await prepare(services);
  const worker = createWorker(services, jobs);
  const app = await createApp(services, (token) => authenticate(services, token));
  for (const addRoute of routes) addRoute(app, services);

  return {
    app,
    services,
    worker,
    async runChores() {
      for (const chore of chores)
        await chore(services).catch((err: unknown) => log.error({ err, chore: chore.name }, 'chore failed'));
    },
    async close() {
      await app.close();
      await worker.stop();
      await services.signals.close();
      await db.destroy();
    },
  };
}
