export { expireCampaigns } from './commands';
export { cancelPledgesBy, eraseCampaignsOf, sanctionCampaign, sanctionCampaignsOf } from './partings';
export { campaignRoutes } from './routes';
