import { chatApi, type Unread } from '@free-goods/domain/chat';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call, pollEvery, refresh, refreshAfterThreadNews } from '../../api';
import { CountBadge, IconButton, type IconName } from '../../ui';
import { useText } from './texts';

const POLL_MS = 3000;

const nothingUnread: Unread = { messages: 0, notifications: 0 };

/** The counts are polled more often than any list, and bring the lists up to date when they rise. */
export function useUnread(): Unread {
  return (
    useQuery({
      queryKey: ['unread'],
      async queryFn({ client, queryKey }) {
        const unread = await call(chatApi.unread, {});
        const before = client.getQueryData<Unread>(queryKey) ?? unread;
        if (unread.messages > before.messages) refreshAfterThreadNews();
        if (unread.notifications > before.notifications) refresh('notifications');
        return unread;
      },
      // The socket brings no word of reports, so a moderator's poll keeps its pace.
      refetchInterval: ({ state }) => (state.data?.reports === undefined ? pollEvery(POLL_MS)() : POLL_MS),
      subscribed: useIsFocused(),
    }).data ?? nothingUnread
  );
}

export function BadgeButton({
  icon,
  label,
  counts,
  onPress,
}: {
  icon: IconName;
  label: string;
  counts: keyof Unread;
  onPress(): void;
}): ReactNode {
  const t = useText();
  const number = useUnread()[counts] ?? 0;
  return (
    <IconButton icon={icon} label={number > 0 ? t('withUnread', { label, number }) : label} onPress={onPress}>
      <CountBadge count={number} style={{ position: 'absolute', top: 0, right: 0 }} />
    </IconButton>
  );
}
