import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref, useDeferredValue } from 'react';
import { View } from 'react-native';
import type { PagedList } from '../api';
import { EmptyState, Loading } from './feedback';
import { space } from './theme';

const Pausable = memo(
  ({ children }: { isPaused: boolean; children: ReactNode }) => children,
  (_, { isPaused }) => isPaused,
);

/** FlashList measures all its rows whenever it renders, so this one rests until its screen is in front and painted. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const isFocused = useIsFocused();
  const wasFocused = useDeferredValue(isFocused);
  return (
    <Pausable isPaused={!(isFocused && wasFocused)}>
      <FlashList {...props} />
    </Pausable>
  );
}

interface Props<Item> {
  list: PagedList<Item>;
  empty: string;
  errorMessage?: string;
  row(item: Item): ReactElement;
}

/** A list that fills its screen, and loads more as it is scrolled. */
export function List<Item extends { id: string }>({
  list,
  empty,
  errorMessage,
  row,
}: Props<Item>): ReactNode {
  return (
    <RecyclingList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={{ paddingBottom: space.sm }}>{row(item)}</View>}
      onEndReached={list.loadMore}
      // Leaves room for a row's focus ring.
      style={{ marginHorizontal: -space.xs }}
      contentContainerStyle={{ paddingHorizontal: space.xs, paddingTop: 2 }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Loading query={list} skeleton={[90, 90, 90]} errorMessage={list.error ? errorMessage : undefined}>
          {list.items.length === 0 && <EmptyState message={empty} />}
        </Loading>
      }
    />
  );
}
