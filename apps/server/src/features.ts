// What each feature adds to the server.
import { accountJobs, accountRoutes, forgetExpiredLinks, forgetExpiredTokens } from './features/accounts';
import { badgesRoute } from './features/badges';
import { campaignRoutes, expireCampaigns } from './features/campaigns';
import { chatRoutes, offerReleases, remind } from './features/chat';
import { dataRightsRoutes, enforceRetention, planRetention, scrubDisk } from './features/data-rights';
import { askAboutOldGifts, giftRoutes } from './features/gifts';
import { legalRoute } from './features/legal';
import { liveRoute } from './features/live';
import { notificationJobs, notificationRoutes } from './features/notifications';
import { photoJobs, photoRoutes, removeUnusedPhotos } from './features/photos';
import { endSuspensions, safetyRoutes } from './features/safety';
import { serverRoutes } from './features/server';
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
