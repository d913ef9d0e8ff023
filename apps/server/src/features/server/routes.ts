import { Refusal } from '@free-goods/domain/api';
import { serverApi } from '@free-goods/domain/server';
import { SECOND } from '../../infra/clock';
import { endsWithin } from '../../infra/deadline';
import { type Route, route } from '../../infra/http/routes';
import { mapStyleUrl, streetMap } from '../street-map';
import { webApp } from './web-app';

const HEALTH_TIMEOUT = 3 * SECOND;

export const serverRoutes: Route[] = [
  route(serverApi.health, async ({ db }) => {
    const read = db.selectFrom('users').select('id').limit(1).execute();
    if (!(await endsWithin(HEALTH_TIMEOUT, read))) throw new Refusal('UNAVAILABLE');
    return { status: 'ok' as const };
  }),
  route(serverApi.info, async ({ settings }, { request }) => ({
    mapStyleUrl: mapStyleUrl(settings, request),
    hasMail: settings.mail !== undefined,
    operatorContact: settings.operatorContact ?? null,
    sentryDsn: settings.sentryDsn ?? null,
  })),
  (app) => app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger()),
  streetMap,
  webApp,
];
