export { CampaignScreen } from './campaign-screen';
export { CampaignsScreen } from './campaigns-screen';
export { EditCampaignScreen, NewCampaignScreen } from './form-screens';
export { MatchesScreen, NeedHint } from './matches';
export { OwnCampaigns } from './own-campaigns';
export { PledgeThreadCard } from './pledge-card';
