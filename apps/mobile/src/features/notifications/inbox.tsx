import {
  type Notification,
  notificationApi,
  notificationText,
  screenOf,
} from '@free-goods/domain/notifications';
import { useIsFocused, useLinkTo, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { call, refresh, useInFront, useOnline, usePagedList } from '../../api';
import { useFormat, useLanguage } from '../../i18n';
import { Card, Screen, Stack, Tag, Text, Touchable } from '../../ui';
import { List } from '../../ui/list';
import { BadgeButton, UnreadButton, useUnread } from '../badges';
import { Thumbnail } from '../photos';
import { useText } from './texts';

const PHOTO_SIDE = 48;

function NotificationRow({ notification, isNew }: { notification: Notification; isNew: boolean }): ReactNode {
  const t = useText();
  const format = useFormat();
  const linkTo = useLinkTo();
  const { kind, refId, actor, photo, pickupAt, createdAt } = notification;
  const text = notificationText(
    kind,
    useLanguage(),
    actor?.displayName ?? '',
    pickupAt ? format.moment(pickupAt) : undefined,
  );
  return (
    <Touchable
      label={isNew ? `${text}, ${t('new')}` : text}
      onPress={() => linkTo(`/app/${screenOf(kind, refId)}`)}
    >
      <Card style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Thumbnail photoKey={photo} side={PHOTO_SIDE} icon={kind === 'decision' ? 'shield' : 'bell'} />
        <Stack style={{ flex: 1, gap: 0 }}>
          <Text size="small" bold={isNew}>
            {text}
          </Text>
          <Text size="caption" color="muted">
            {format.recent(createdAt)}
          </Text>
        </Stack>
        {isNew && <Tag tone="action" label={t('new')} />}
      </Card>
    </Touchable>
  );
}

export function NotificationsScreen(): ReactNode {
  const t = useText();
  const focused = useIsFocused();
  const list = usePagedList(
    ['notifications'],
    (cursor) => call(notificationApi.list, { query: { cursor } }),
    { subscribed: focused },
  );
  useUnread();
  // What is seen counts as read at once, but keeps its mark for as long as the screen is open.
  const [newIds] = useState(() => new Set<string>());
  for (const { id, read } of list.items) if (!read) newIds.add(id);
  const upTo = list.items.find(({ read }) => !read)?.createdAt;
  const isSeen = [focused, useInFront(), useOnline()].every(Boolean);
  useEffect(() => {
    if (!isSeen || !upTo) return;
    call(notificationApi.markRead, { body: { upTo } }).then(
      () => ['unread', 'notifications'].map((subject) => refresh(subject)),
      () => undefined,
    );
  }, [isSeen, upTo]);
  return (
    <Screen fixed title={t('notifications')} headerRight={<UnreadButton />}>
      <List
        list={list}
        empty={t('empty')}
        row={(item) => <NotificationRow notification={item} isNew={newIds.has(item.id)} />}
      />
    </Screen>
  );
}

export function NotificationsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <BadgeButton
      icon="bell"
      label={useText()('notifications')}
      counts="notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
