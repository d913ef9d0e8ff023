// What each feature adds to the server.
import { accountJobs, accountRoutes, forgetExpiredLinks, forgetExpiredTokens } from './features/accounts';
import { alertRoutes, matchAlerts, reindexAlerts } from './features/alerts';
import { badgesRoute } from './features/badges';
import { campaignRoutes, expireCampaigns, reindexCampaigns } from './features/campaigns';
import { chatRoutes, offerReleases, remind } from './features/chat';
import { dataRightsRoutes, enforceRetention, planRetention, scrubDisk } from './features/data-rights';
import { askAboutOldGifts, giftRoutes, reindexGifts } from './features/gifts';
import { legalRoute } from './features/legal';
import { liveRoute } from './features/live';
import { notificationJobs, notificationRoutes } from './features/notifications';
import { photoJobs, photoRoutes, removeUnusedPhotos } from './features/photos';
import { endSuspensions, safetyRoutes } from './features/safety';
import { serverRoutes } from './features/server';
import { shareRoutes } from './features/share';
import { forgetOldKeys } from './infra/http/idempotency';
import type { Route } from './infra/http/routes';
import type { Job } from './infra/outbox';
import { forgetOldUses } from './infra/rate-limits';
import type { Chore } from './infra/services';

export const routes: Route[] = [
  ...accountRoutes,
  ...photoRoutes,
  ...giftRoutes,
  ...campaignRoutes,
  ...alertRoutes,
  ...shareRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  badgesRoute,
  liveRoute,
  ...safetyRoutes,
  ...dataRightsRoutes,
  legalRoute,
  ...serverRoutes,
];

export const jobs: Job[] = [
  ...accountJobs,
  ...photoJobs,
  ...notificationJobs,
  matchAlerts,
  remind,
  scrubDisk,
  enforceRetention,
];

export const chores: Chore[] = [
  expireCampaigns,
  offerReleases,
  askAboutOldGifts,
  endSuspensions,
  planRetention,
  forgetExpiredTokens,
  forgetExpiredLinks,
  forgetOldKeys,
  forgetOldUses,
  removeUnusedPhotos,
];

/** Finished before the server listens. */
export const preparations: Chore[] = [reindexGifts, reindexCampaigns, reindexAlerts];
