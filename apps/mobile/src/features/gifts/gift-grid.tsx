import type { Gift, GiftArea } from '@free-goods/domain/gifts';
import type { ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n';
import { Card, EmptyState, Loading, Row, Stack, space, Tag, Text, Touchable } from '../../ui';
import { RecyclingList } from '../../ui/list';
import { AlertOffer } from '../alerts';
import { Thumbnail } from '../photos';
import { useUserId } from '../session';
import { useOpenGift } from './gift-rows';
import { useNearbyGifts } from './queries';
import { useGiftText } from './texts';

export const GRID_WIDTH = 1100;
const CARD_WIDTH = 210;
const GIVE_BUTTON_CLEARANCE = 112;
/** Past this scale, half a phone's width holds less than a word. */
const LARGE_TEXT = 1.5;

const styles = StyleSheet.create({
  cell: { flex: 1, margin: space.xs },
  card: { flex: 1, padding: 0, gap: 0 },
  caption: { padding: space.md },
});

function GiftCard({ gift }: { gift: Gift }): ReactNode {
  const t = useGiftText();
  const format = useFormat();
  const open = useOpenGift();
  const isOwn = gift.ownerId === useUserId();
  const where = `${gift.location.town} · ${format.distance(gift.distanceKm ?? 0)}`;
  return (
    <Touchable
      label={`${gift.description}, ${where}, ${t(gift.condition)}`}
      onPress={() => open(gift)}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <Thumbnail photoKey={gift.photos[0]} />
        <Stack gap="xs" style={styles.caption}>
          <Text size="small" bold numberOfLines={2}>
            {gift.description}
          </Text>
          <Text size="caption" color="muted" numberOfLines={2}>
            {where}
          </Text>
          <Row wrap gap="xs">
            {gift.matchedAs?.map(({ asked, found }) => (
              <Tag key={asked} tone="action" label={`${found} = ${asked}`} />
            ))}
            <Tag tone="neutral" label={t(gift.condition)} />
            {isOwn && <Tag tone="action" label={t('yours')} />}
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

// A new function would have the list draw every card again.
const drawCard: ListRenderItem<Gift> = ({ item }) => <GiftCard gift={item} />;

function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, GRID_WIDTH) / (CARD_WIDTH * fontScale));
  return Math.max(fontScale > LARGE_TEXT ? 1 : 2, fitting);
}

export function GiftGrid({ area }: { area: GiftArea }): ReactNode {
  const t = useGiftText();
  const gifts = useNearbyGifts(area);
  const pull = useMutation({ mutationFn: () => gifts.refetch() });
  const columns = useColumns();
  return (
    <View style={{ flex: 1, marginHorizontal: -space.xs }}>
      <RecyclingList
        data={gifts.items}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={drawCard}
        onEndReached={gifts.loadMore}
        refreshing={pull.isPending}
        onRefresh={() => pull.mutate()}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: GIVE_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          <View style={{ marginHorizontal: space.xs }}>
            <Loading query={gifts} skeleton={[264, 264]} columns={columns}>
              {gifts.items.length === 0 && (
                <EmptyState message={area.q ? t('noMatch', { search: area.q }) : t('empty')} />
              )}
              {(area.q !== '' || gifts.items.length === 0) && (
                <AlertOffer area={area} hasResults={gifts.items.length > 0} />
              )}
            </Loading>
          </View>
        }
      />
    </View>
  );
}
