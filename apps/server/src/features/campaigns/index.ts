export { expireCampaigns } from './commands';
export {
  cancelPledgesBy,
  eraseCampaign,
  eraseCampaignsOf,
  sanctionCampaign,
  sanctionCampaignsOf,
} from './partings';
export { listPledges } from './pledge-queries';
export { ERASED_TITLE, listOwnCampaigns } from './queries';
export { campaignRoutes } from './routes';
