import type { Thread } from '@free-goods/domain/chat';
import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import {
  CampaignScreen,
  CampaignsScreen,
  EditCampaignScreen,
  NewCampaignScreen,
  PledgeThreadCard,
} from '../features/campaigns';
import { MessagesScreen, ThreadScreen } from '../features/chat';
import { GiftScreen, GiftThreadCard, HomeScreen } from '../features/gifts';
import { EditGiftScreen, NewGiftScreen } from '../features/give';
import { ProfileScreen } from '../features/profile';
import { session } from '../features/session';
import { WelcomeScreen } from '../features/welcome';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

const linking: LinkingOptions<RootParams> = {
  prefixes: ['freegoods://'],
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
      Messages: 'messages',
      Thread: 'messages/:id',
      Profile: 'profile',
    },
  },
};

function SubjectCard({ thread }: { thread: Thread }): ReactNode {
  return thread.kind === 'gift' ? <GiftThreadCard thread={thread} /> : <PledgeThreadCard thread={thread} />;
}

export const Navigator = observer(function Navigator(): ReactNode {
  if (!session.restored) return null;
  return (
    <NavigationContainer linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {session.user ? (
          <Stack.Group navigationKey={session.user.id}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="NewGift" component={NewGiftScreen} />
            <Stack.Screen name="EditGift" component={EditGiftScreen} />
            <Stack.Screen name="Gift" component={GiftScreen} />
            <Stack.Screen name="Campaigns" component={CampaignsScreen} />
            <Stack.Screen name="NewCampaign" component={NewCampaignScreen} />
            <Stack.Screen name="EditCampaign" component={EditCampaignScreen} />
            <Stack.Screen name="Campaign" component={CampaignScreen} />
            <Stack.Screen name="Messages" component={MessagesScreen} />
            <Stack.Screen name="Thread">
              {({ route }) => (
                <ThreadScreen key={route.params.id} id={route.params.id} SubjectCard={SubjectCard} />
              )}
            </Stack.Screen>
            <Stack.Screen name="Profile" component={ProfileScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
