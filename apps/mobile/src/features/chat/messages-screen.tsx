import type { Thread } from '@free-goods/domain/chat';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { followsThreads, usePagedList } from '../../api';
import { useFormat } from '../../i18n';
import { Card, CountBadge, Row, Screen, Stack, Text, Touchable } from '../../ui';
import { List } from '../../ui/list';
import { useUnread } from '../badges';
import { Thumbnail } from '../photos';
import { ChatContext, LIST_POLL_MS } from './chat-service';
import { useMessageText } from './message-text';
import { useText } from './texts';

function ThreadRow({
  thread: { id, kind, other, subject, lastMessage, unreadCount },
}: {
  thread: Thread;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const messageText = useMessageText();
  const navigation = useNavigation();
  const title = subject.title || t('subjectGone');
  const label = `${format.name(other)}: ${title}`;
  return (
    <Touchable
      label={unreadCount > 0 ? t('withUnread', { label, number: unreadCount }) : label}
      onPress={() => navigation.navigate('Thread', { id })}
    >
      <Card style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Thumbnail photoKey={subject.photo} side={64} icon={kind === 'pledge' ? 'campaign' : 'message'} />
        <Stack style={{ flex: 1, gap: 0 }}>
          <Row>
            <Text bold numberOfLines={1} style={{ flex: 1 }}>
              {format.name(other)}
            </Text>
            <Text size="caption" color="muted">
              {format.recent(lastMessage.sentAt)}
            </Text>
          </Row>
          <Text size="small" color="muted" numberOfLines={1}>
            {title}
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
  useUnread();
  return (
    <Screen fixed title={t('messages')}>
      <List
        list={threads}
        empty={t('empty')}
        errorMessage={t('unavailable')}
        row={(thread) => <ThreadRow thread={thread} />}
      />
    </Screen>
  );
}
