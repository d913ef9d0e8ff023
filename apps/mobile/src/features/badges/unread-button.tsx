import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { session } from '../session';
import { BadgeButton } from './badge-button';
import { useText } from './texts';

/** Leads to Messages. Visitors and suspended users have none, and see nothing. */
export const UnreadButton = observer(function UnreadButton(): ReactNode {
  const navigation = useNavigation();
  const label = useText()('messages');
  if (!session.user || session.user.suspended) return null;
  return (
    <BadgeButton
      icon="message"
      label={label}
      counts="messages"
      onPress={() => navigation.navigate('Messages', undefined, { pop: true })}
    />
  );
});
