import { serverApi } from '@free-goods/domain/server';
import { sql } from 'kysely';
import { type Route, route } from '../../infra/http/routes';
import { webApp } from './web-app';

export const serverRoutes: Route[] = [
  route(serverApi.health, async ({ db }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  }),
  route(serverApi.info, async ({ settings }) => ({
    mapStyleUrl: settings.mapStyleUrl,
    hasMail: settings.mail !== undefined,
    operatorContact: settings.operatorContact ?? null,
    sentryDsn: settings.sentryDsn ?? null,
  })),
  (app) => app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger()),
  webApp,
];
