import type { Thread } from '@free-goods/domain/chat';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, space, Text, Touchable } from '../../ui';
import { PushOffer } from '../notifications';
import { Thumbnail } from '../photos';
import { PickupCard } from './pickup-card';
import { useText } from './texts';

/** In a lower window, the item's card would leave no room for the messages. */
const ROOMY_HEIGHT = 620;

/** What stays above the messages: the item's card, folded where room is short, and the pickup. */
export function ThreadHead({ thread, children }: { thread: Thread; children: ReactNode }): ReactNode {
  const t = useText();
  const { height, fontScale } = useWindowDimensions();
  const [isUnfolded, setUnfolded] = useState(false);
  const isTight = height / fontScale < ROOMY_HEIGHT;
  const { subject, pickup } = thread;
  const title = subject.title || t('subjectGone');
  return (
    <ScrollView
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: '70%' }}
      contentContainerStyle={{ gap: space.sm }}
    >
      {isTight && (
        <Touchable
          label={title}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}
        >
          <Thumbnail
            photoKey={subject.photo}
            side={40}
            icon={thread.kind === 'pledge' ? 'campaign' : 'message'}
          />
          <Text bold size="small" numberOfLines={1} style={{ flex: 1 }}>
            {title}
          </Text>
          <View style={{ transform: [{ rotate: isUnfolded ? '-90deg' : '90deg' }] }}>
            <Icon name="next" color="muted" />
          </View>
        </Touchable>
      )}
      {(!isTight || isUnfolded) && children}
      {pickup ? <PickupCard thread={thread} pickup={pickup} /> : <PushOffer />}
    </ScrollView>
  );
}
