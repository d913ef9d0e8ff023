import type { Thread } from '@free-goods/domain/chat';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, use } from 'react';
import { followsThreads, usePagedList } from '../../api';
import { useFormat } from '../../i18n';
import {
  Card,
  CountBadge,
  EmptyState,
  Icon,
  Loading,
  Row,
  Screen,
  Stack,
  space,
  Text,
  Touchable,
} from '../../ui';
import { Thumbnail } from '../photos';
import { ChatContext, LIST_POLL_MS } from './chat-service';
import { useMessageText } from './message-text';
import { useText } from './texts';
import { useUnreadCount } from './unread-button';

function ThreadRow({
  thread: { id, other, subject, lastMessage, unreadCount },
}: {
  thread: Thread;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const messageText = useMessageText();
  const navigation = useNavigation();
  const label = `${other.displayName}: ${subject.title}`;
  const isToday = format.day(lastMessage.sentAt) === format.day(new Date().toISOString());
  return (
    <Touchable
      label={unreadCount > 0 ? t('withUnread', { label, number: unreadCount }) : label}
      onPress={() => navigation.navigate('Thread', { id })}
      style={{ marginBottom: space.sm }}
    >
      <Card style={{ flexDirection: 'row', alignItems: 'center' }}>
        {subject.photo ? (
          <Thumbnail photoKey={subject.photo} side={64} />
        ) : (
          <Stack style={{ width: 64, alignItems: 'center' }}>
            <Icon name="campaign" size={32} color="action" />
          </Stack>
        )}
        <Stack style={{ flex: 1, gap: 0 }}>
          <Row>
            <Text bold numberOfLines={1} style={{ flex: 1 }}>
              {other.displayName}
            </Text>
            <Text size="caption" color="muted">
              {(isToday ? format.time : format.day)(lastMessage.sentAt)}
            </Text>
          </Row>
          <Text size="small" color="muted" numberOfLines={1}>
            {subject.title}
          </Text>
          <Row>
            <Text size="small" bold={unreadCount > 0} numberOfLines={1} style={{ flex: 1 }}>
              {messageText(lastMessage, other)}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

export function MessagesScreen(): ReactNode {
  const t = useText();
  const chat = use(ChatContext);
  const threads = usePagedList(['threads', 'list'], chat.listThreads, {
    ...followsThreads,
    pollMs: LIST_POLL_MS,
    subscribed: useIsFocused(),
  });
  // The count is polled more often than the list, and brings the list up to date when it rises.
  useUnreadCount();
  return (
    <Screen fixed title={t('messages')}>
      <FlashList
        data={threads.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        onEndReached={threads.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Loading query={threads} skeleton={[90, 90, 90]} errorMessage={t('unavailable')}>
            {threads.items.length === 0 && <EmptyState message={t('empty')} />}
          </Loading>
        }
      />
    </Screen>
  );
}
