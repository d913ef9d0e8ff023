import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedList } from '../api';
import { EmptyState, Loading } from './feedback';
import { space } from './theme';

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
    <FlashList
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
