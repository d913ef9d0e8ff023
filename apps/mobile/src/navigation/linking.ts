import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';

export function linkingFor(serverUrl: string): LinkingOptions<RootParams> {
  return {
    prefixes: ['freegoods://', serverUrl].filter(Boolean),
    // A mail's token is in the fragment. Only a phone passes that on, and it never turns the screen back into an address.
    getStateFromPath: (path, config) => getStateFromPath(path.replace('#', '?'), config),
    config: {
      path: 'app',
      // Home lies under every address, so Back always leads somewhere.
      initialRouteName: 'Home',
      screens: {
        Welcome: 'welcome',
        Home: '',
        NewGift: 'give',
        EditGift: 'gifts/:id/edit',
        Gift: 'gifts/:id',
        Campaigns: 'campaigns',
        NewCampaign: 'campaigns/new',
        EditCampaign: 'campaigns/:id/edit',
        Campaign: 'campaigns/:id',
        Matches: 'campaigns/:id/matches',
        Messages: 'messages',
        Thread: 'messages/:id',
        Profile: 'profile',
        Notifications: 'notifications',
        Decisions: 'decisions',
        Moderation: 'moderation',
        Suspended: 'suspended',
        Forgot: 'forgot',
        Reset: 'reset',
        ConfirmEmail: 'confirm',
        Unsubscribe: 'unsubscribe',
        Legal: 'rules',
        Notice: 'notice',
      },
    },
  };
}
