export { expireCampaigns } from './commands';
export { campaignRoutes } from './routes';
