import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { accountRoutes, authenticate, forgetExpiredTokens } from './features/accounts';
import { campaignRoutes, expireCampaigns } from './features/campaigns';
import { chatRoutes } from './features/chat';
import { giftRoutes } from './features/gifts';
import { photoRoutes, removeUnusedPhotos } from './features/photos';
import { serverRoutes } from './features/server';
import { type Clock, systemClock } from './infra/clock';
import { openDatabase } from './infra/database';
import { createApp } from './infra/http/create-app';
import { forgetOldKeys } from './infra/http/idempotency';
import { createLog } from './infra/log';
import { diskPhotoStore } from './infra/photo-store';
import { forgetOldUses } from './infra/rate-limits';
import type { Services } from './infra/services';
import type { Settings } from './infra/settings';

const routes = [
  ...accountRoutes,
  ...photoRoutes,
  ...giftRoutes,
  ...campaignRoutes,
  ...chatRoutes,
  ...serverRoutes,
];
const chores = [expireCampaigns, forgetExpiredTokens, forgetOldKeys, forgetOldUses, removeUnusedPhotos];

export interface Server {
  app: FastifyInstance;
  services: Services;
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
  const log = createLog(logStream);
  const db = await openDatabase(settings, log);
  const services: Services = {
    settings,
    clock,
    log,
    db,
    photoStore: diskPhotoStore(join(settings.dataDir, 'photos')),
  };

  const app = await createApp(services, (token) => authenticate(services, token));
  for (const addRoute of routes) addRoute(app, services);

  return {
    app,
    services,
    async runChores() {
      for (const chore of chores)
        await chore(services).catch((err: unknown) => log.error({ err, chore: chore.name }, 'chore failed'));
    },
    async close() {
      await app.close();
      await db.destroy();
    },
  };
}
