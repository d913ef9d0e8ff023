import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { CountBadge, IconButton } from '../../ui';
import { ChatContext, POLL_MS } from './chat-service';
import { useText } from './texts';

export function useUnreadCount(): number {
  const chat = use(ChatContext);
  return (
    useQuery({
      queryKey: ['unread'],
      queryFn: chat.countUnread,
      refetchInterval: POLL_MS,
      subscribed: useIsFocused(),
    }).data ?? 0
  );
}

export function UnreadButton(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const number = useUnreadCount();
  const label = t('messages');
  return (
    <IconButton
      icon="message"
      label={number > 0 ? t('withUnread', { label, number }) : label}
      onPress={() => navigation.navigate('Messages', undefined, { pop: true })}
    >
      <CountBadge count={number} style={{ position: 'absolute', top: 0, right: 0 }} />
    </IconButton>
  );
}
