import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { refreshAfterThreadNews } from '../../api';
import { CountBadge, IconButton } from '../../ui';
import { ChatContext, POLL_MS } from './chat-service';
import { useText } from './texts';

export function useUnreadCount(): number {
  const chat = use(ChatContext);
  return (
    useQuery({
      queryKey: ['unread'],
      async queryFn({ client, queryKey }) {
        const count = await chat.countUnread();
        if (count > (client.getQueryData<number>(queryKey) ?? count)) refreshAfterThreadNews();
        return count;
      },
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
