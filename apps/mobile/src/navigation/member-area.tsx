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
import { eraseDrafts } from '../features/forms';
import { GiftScreen, GiftThreadCard, HomeScreen } from '../features/gifts';
import { EditGiftScreen, NewGiftScreen } from '../features/give';
import { useLiveUpdates } from '../features/live';
import { ModerationScreen } from '../features/moderation';
import { NotificationsScreen, usePushes } from '../features/notifications';
import { useOpenHandoversKept } from '../features/offline';
import { ProfileScreen, SuspendedScreen } from '../features/profile';
import { DecisionsScreen } from '../features/safety';
import { session } from '../features/session';
import { type ScreenProps, Stack } from './routes';

session.erasers.push(eraseDrafts);

function SubjectCard({ thread }: { thread: Thread }): ReactNode {
  return thread.kind === 'gift' ? <GiftThreadCard thread={thread} /> : <PledgeThreadCard thread={thread} />;
}

function ThreadRoute({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  return <ThreadScreen key={params.id} id={params.id} SubjectCard={SubjectCard} />;
}

// With `getComponent`, a screen's code first runs when it opens.
export const screens = (
  <>
    <Stack.Screen name="Home" getComponent={() => HomeScreen} />
    <Stack.Screen name="NewGift" getComponent={() => NewGiftScreen} />
    <Stack.Screen name="EditGift" getComponent={() => EditGiftScreen} />
    <Stack.Screen name="Gift" getComponent={() => GiftScreen} />
    <Stack.Screen name="Campaigns" getComponent={() => CampaignsScreen} />
    <Stack.Screen name="NewCampaign" getComponent={() => NewCampaignScreen} />
    <Stack.Screen name="EditCampaign" getComponent={() => EditCampaignScreen} />
    <Stack.Screen name="Campaign" getComponent={() => CampaignScreen} />
    <Stack.Screen name="Matches" getComponent={() => MatchesScreen} />
    <Stack.Screen name="Messages" getComponent={() => MessagesScreen} />
    <Stack.Screen name="Thread" component={ThreadRoute} />
    <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
    <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
    <Stack.Screen name="Decisions" getComponent={() => DecisionsScreen} />
    <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
  </>
);

export const suspendedScreens = <Stack.Screen name="Suspended" getComponent={() => SuspendedScreen} />;

/** What goes on behind whichever screen a member has open. */
export function Tasks(): ReactNode {
  useLiveUpdates();
  usePushes();
  useOpenHandoversKept();
  return null;
}
