import { type Language, languages } from '@free-goods/domain/accounts';
import { idParams, Refusal } from '@free-goods/domain/api';
import Negotiator from 'negotiator';
import { z } from 'zod';
import type { Route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { showCampaign } from '../campaigns';
import { showGift } from '../gifts';
import type { Markup } from './html';
import { campaignPage, closedPage, giftPage, posterPage, type Visit } from './pages';
import { CONTENT_POLICY } from './style';

/** Sees what any stranger sees, and the pages show less. */
const visitor = { userId: '', hasBlocks: false };
const querystring = z.object({ language: z.enum(languages).optional().catch(undefined) });

/** Gives nothing for what is closed. */
type Render = (services: Services, visit: Visit, id: string) => Promise<Markup | false>;

function publicPage(kind: 'gifts' | 'campaigns', suffix: string, summary: string, render: Render): Route {
  return (app, services) =>
    app.get<{ Params: { id: string }; Querystring: { language?: Language } }>(
      `/share/${kind}/:id${suffix}`,
      { schema: { summary, params: idParams, querystring } },
      async (request, reply) => {
        const { id } = request.params;
        const preferred = new Negotiator(request).language(['en', ...languages]) as Language | undefined;
        const visit = {
          language: request.query.language ?? preferred ?? 'en',
          publicUrl: services.settings.publicUrl,
          path: `${kind}/${id}`,
        };
        const page = await render(services, visit, id).catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.code !== 'NOT_FOUND') throw error;
          reply.status(404);
        });
        return reply
          .type('text/html; charset=utf-8')
          .headers({ 'x-robots-tag': 'noindex', 'content-security-policy': CONTENT_POLICY })
          .send((page || closedPage(visit)).text);
      },
    );
}

function whileActive(page: typeof campaignPage): Render {
  return async ({ db, clock }, visit, id) => {
    const campaign = await showCampaign(db, { ...visitor, now: clock.now() }, id);
    return campaign.state === 'active' && page(visit, campaign);
  };
}

export const shareRoutes: Route[] = [
  publicPage('gifts', '', "Show a gift's public page", async ({ db }, visit, id) => {
    const gift = await showGift(db, visitor, id);
    return (gift.state === 'available' || gift.state === 'reserved') && giftPage(visit, gift);
  }),
  publicPage('campaigns', '', "Show a campaign's public page", whileActive(campaignPage)),
  publicPage('campaigns', '/poster', "Show a campaign's poster, for printing", whileActive(posterPage)),
];
