import type { Gift, GiftState } from '@free-goods/domain/gifts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { PagedList } from '../../api';
import { useFormat } from '../../i18n';
import { Card, Icon, Row, Rows, Stack, Tag, Text, type Tone, Touchable } from '../../ui';
import { Thumbnail } from '../photos';
import { useUserId } from '../session';
import { rememberGift } from './queries';
import { useGiftText } from './texts';

const stateTones: Record<GiftState, Tone> = {
  available: 'action',
  reserved: 'wait',
  given: 'neutral',
  withdrawn: 'neutral',
};

export function StateTag({ state }: { state: GiftState }): ReactNode {
  const t = useGiftText();
  return <Tag label={t(state)} tone={stateTones[state]} />;
}

export function useOpenGift(): (gift: Gift) => void {
  const navigation = useNavigation();
  return (gift) => {
    rememberGift(gift);
    navigation.navigate('Gift', { id: gift.id });
  };
}

export function GiftSummary({ gift, onOpen }: { gift: Gift; onOpen?(): void }): ReactNode {
  const t = useGiftText();
  const open = useOpenGift();
  const format = useFormat();
  const isOwn = gift.ownerId === useUserId();
  const note =
    isOwn && gift.taker
      ? t(gift.state === 'given' ? 'givenTo' : 'reservedBy', { name: format.name(gift.taker) })
      : [gift.location.label, gift.meets && format.distance(gift.distanceKm ?? 0)]
          .filter(Boolean)
          .join(' · ');
  return (
    <Touchable
      label={`${gift.description}, ${t(gift.state)}, ${note}`}
      onPress={() => {
        onOpen?.();
        open(gift);
      }}
    >
      <Row gap="md">
        <Thumbnail photoKey={gift.photos[0]} side={64} />
        <Stack gap="xs" style={{ flex: 1 }}>
          <Text bold size="small" numberOfLines={2}>
            {gift.description}
          </Text>
          <Text size="small" color="muted" numberOfLines={2}>
            {note}
          </Text>
          <Row wrap gap="xs">
            {gift.hidden ? (
              <Tag tone="danger" label={t('removed')} />
            ) : (
              !gift.meets && <StateTag state={gift.state} />
            )}
            {gift.meets?.map((name) => (
              <Tag key={name} tone="action" label={name} />
            ))}
          </Row>
        </Stack>
        <Icon name="next" color="muted" />
      </Row>
    </Touchable>
  );
}

export function GiftRows({
  list,
  empty,
  onOpen,
}: {
  list: PagedList<Gift>;
  empty: string;
  onOpen?(): void;
}): ReactNode {
  return (
    <Rows
      list={list}
      empty={empty}
      row={(gift) => (
        <Card key={gift.id}>
          <GiftSummary gift={gift} onOpen={onOpen} />
        </Card>
      )}
    />
  );
}
