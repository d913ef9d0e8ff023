import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BadgeButton } from '../badges';
import { useText } from './texts';

export function UnreadButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <BadgeButton
      icon="message"
      label={useText()('messages')}
      counts="messages"
      onPress={() => navigation.navigate('Messages', undefined, { pop: true })}
    />
  );
}
