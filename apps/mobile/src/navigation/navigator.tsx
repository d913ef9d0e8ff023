import { NavigationContainer } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { queryClient } from '../api';
import { CrashBoundary, useErrorReports } from '../features/faults';
import { LegalScreen } from '../features/legal';
import { NoticeScreen } from '../features/safety';
import { session } from '../features/session';
import {
  ConfirmEmailScreen,
  ForgotScreen,
  ResetScreen,
  UnsubscribeScreen,
  WelcomeScreen,
} from '../features/welcome';
import { linkingFor } from './linking';
import { Stack } from './routes';
import { useMemberArea } from './use-member-area';

function guardScreen({ children }: { children: ReactNode }): ReactElement {
  // A stored answer may be what the screen could not draw.
  return <CrashBoundary onRetry={() => void queryClient.resetQueries()}>{children}</CrashBoundary>;
}

const visitorScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Forgot" component={ForgotScreen} />
  </>
);

function ErrorReports(): ReactNode {
  useErrorReports();
  return null;
}

export const Navigator = observer(function Navigator(): ReactNode {
  const { restored, user, server } = session;
  const linking = useMemo(() => linkingFor(server), [server]);
  const [isReady, setReady] = useState(false);
  const area = useMemberArea(user !== undefined);
  const member = user &&
    area && { id: user.id, screens: user.suspended ? area.suspendedScreens : area.screens };
  // Someone who has just signed in stays on Welcome until the rest has loaded.
  if (!restored || (user && !area && !isReady)) return null;
  return (
    <NavigationContainer linking={linking} onReady={() => setReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        <Stack.Group navigationKey={member?.id}>{member?.screens ?? visitorScreens}</Stack.Group>
        <Stack.Screen name="Reset" component={ResetScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="Unsubscribe" component={UnsubscribeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Notice" component={NoticeScreen} />
      </Stack.Navigator>
      {isReady && member && !user.suspended && <area.Tasks key={member.id} />}
      {server ? <ErrorReports key={`errors of ${user?.id}`} /> : null}
    </NavigationContainer>
  );
});
