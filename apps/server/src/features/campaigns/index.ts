export { expireCampaigns } from './commands';
export {
  cancelPledgesBy,
  eraseCampaign,
  eraseCampaignsOf,
  sanctionCampaign,
  sanctionCampaignsOf,
} from './partings';
export { listPledges } from './pledge-queries';
export { ERASED_TITLE, listOwnCampaigns, showCampaign } from './queries';
export { campaignRoutes } from './routes';
export { reindexCampaigns } from './terms';
