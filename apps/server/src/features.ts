// What each feature adds to the server.
import { accountJobs, accountRoutes, forgetExpiredLinks, forgetExpiredTokens } from './features/accounts';
import { campaignRoutes, expireCampaigns } from './features/campaigns';
import { chatRoutes } from './features/chat';
import { dataRightsJobs, dataRightsRoutes } from './features/data-rights';
import { giftRoutes } from './features/gifts';
import { photoJobs, photoRoutes, removeUnusedPhotos } from './features/photos';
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
  ...dataRightsRoutes,
  ...serverRoutes,
];

export const jobs: Job[] = [...accountJobs, ...photoJobs, ...dataRightsJobs];

export const chores: Chore[] = [
  expireCampaigns,
  forgetExpiredTokens,
  forgetExpiredLinks,
  forgetOldKeys,
  forgetOldUses,
  removeUnusedPhotos,
];
