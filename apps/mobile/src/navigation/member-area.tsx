// Everything behind the sign-in. It is a file of its own on the web, so that Welcome need not wait for it.
import type { Thread } from '@free-goods/domain/chat';
import type { ReactNode } from 'react';
import {
  CampaignScreen,
  CampaignsScreen,
  EditCampaignScreen,
  MatchesScreen,
  NewCampaignScreen,
  PledgeThreadCard,
} from '../features/campaigns';
import { MessagesScreen, ThreadScreen } from '../features/chat';
import { GiftScreen, GiftThreadCard, HomeScreen } from '../features/gifts';
import { EditGiftScreen, NewGiftScreen } from '../features/give';
import { useLiveUpdates } from '../features/live';
import { ModerationScreen } from '../features/moderation';
import { NotificationsScreen, usePushes } from '../features/notifications';
import { useOpenHandoversKept } from '../features/offline';
import { ProfileScreen, SuspendedScreen } from '../features/profile';
import { DecisionsScreen } from '../features/safety';
import { type ScreenProps, Stack } from './routes';

function SubjectCard({ thread }: { thread: Thread }): ReactNode {
  return thread.kind === 'gift' ? <GiftThreadCard thread={thread} /> : <PledgeThreadCard thread={thread} />;
}

function ThreadRoute({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  return <ThreadScreen key={params.id} id={params.id} SubjectCard={SubjectCard} />;
}

export const screens = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="NewGift" component={NewGiftScreen} />
    <Stack.Screen name="EditGift" component={EditGiftScreen} />
    <Stack.Screen name="Gift" component={GiftScreen} />
    <Stack.Screen name="Campaigns" component={CampaignsScreen} />
    <Stack.Screen name="NewCampaign" component={NewCampaignScreen} />
    <Stack.Screen name="EditCampaign" component={EditCampaignScreen} />
    <Stack.Screen name="Campaign" component={CampaignScreen} />
    <Stack.Screen name="Matches" component={MatchesScreen} />
    <Stack.Screen name="Messages" component={MessagesScreen} />
    <Stack.Screen name="Thread" component={ThreadRoute} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Decisions" component={DecisionsScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </>
);

export const suspendedScreens = <Stack.Screen name="Suspended" component={SuspendedScreen} />;

/** What goes on behind whichever screen a member has open. */
export function Tasks(): ReactNode {
  useLiveUpdates();
  usePushes();
  useOpenHandoversKept();
  return null;
}
