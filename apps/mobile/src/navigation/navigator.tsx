import type { Thread } from '@free-goods/domain/chat';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { queryClient } from '../api';
import {
  CampaignScreen,
  CampaignsScreen,
  EditCampaignScreen,
  MatchesScreen,
  NewCampaignScreen,
  PledgeThreadCard,
} from '../features/campaigns';
import { MessagesScreen, ThreadScreen } from '../features/chat';
import { CrashBoundary, useErrorReports } from '../features/faults';
import { GiftScreen, GiftThreadCard, HomeScreen } from '../features/gifts';
import { EditGiftScreen, NewGiftScreen } from '../features/give';
import { LegalScreen } from '../features/legal';
import { useLiveUpdates } from '../features/live';
import { ModerationScreen } from '../features/moderation';
import { NotificationsScreen, usePushes } from '../features/notifications';
import { useOpenHandoversKept } from '../features/offline';
import { ProfileScreen, SuspendedScreen } from '../features/profile';
import { DecisionsScreen, NoticeScreen } from '../features/safety';
import { session } from '../features/session';
import {
  ConfirmEmailScreen,
  ForgotScreen,
  ResetScreen,
  UnsubscribeScreen,
  WelcomeScreen,
} from '../features/welcome';
import { linkingFor } from './linking';
import type { RootParams, ScreenProps } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

function SubjectCard({ thread }: { thread: Thread }): ReactNode {
  return thread.kind === 'gift' ? <GiftThreadCard thread={thread} /> : <PledgeThreadCard thread={thread} />;
}

function ThreadRoute({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  return <ThreadScreen key={params.id} id={params.id} SubjectCard={SubjectCard} />;
}

function guardScreen({ children }: { children: ReactNode }): ReactElement {
  // A stored answer may be what the screen could not draw.
  return <CrashBoundary onRetry={() => void queryClient.resetQueries()}>{children}</CrashBoundary>;
}

const memberScreens = (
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

const visitorScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Forgot" component={ForgotScreen} />
  </>
);

/** What goes on behind whichever screen a member has open. */
function MemberTasks(): ReactNode {
  useLiveUpdates();
  usePushes();
  useOpenHandoversKept();
  return null;
}

function ErrorReports(): ReactNode {
  useErrorReports();
  return null;
}

export const Navigator = observer(function Navigator(): ReactNode {
  const { restored, user, server } = session;
  const linking = useMemo(() => linkingFor(server), [server]);
  const [isReady, setReady] = useState(false);
  if (!restored) return null;
  const screens = user?.suspended ? (
    <Stack.Screen name="Suspended" component={SuspendedScreen} />
  ) : (
    memberScreens
  );
  return (
    <NavigationContainer linking={linking} onReady={() => setReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        <Stack.Group navigationKey={user?.id}>{user ? screens : visitorScreens}</Stack.Group>
        <Stack.Screen name="Reset" component={ResetScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="Unsubscribe" component={UnsubscribeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Notice" component={NoticeScreen} />
      </Stack.Navigator>
      {isReady && user && !user.suspended && <MemberTasks key={user.id} />}
      {server ? <ErrorReports key={user?.id} /> : null}
    </NavigationContainer>
  );
});
