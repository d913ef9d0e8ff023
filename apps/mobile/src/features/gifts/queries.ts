import { type Gift, type GiftArea, giftApi } from '@free-goods/domain/gifts';
import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import {
  call,
  followsThreads,
  type PagedList,
  queryClient,
  refreshAfterThreadNews,
  usePagedList,
} from '../../api';

const POLL_MS = 4000;
const LIST_POLL_MS = 20_000;

/** Polled while on screen, so that its buttons and its address follow what the other side does. */
export function useGift(id: string): UseQueryResult<Gift> {
  return useQuery({
    queryKey: ['gifts', 'one', id],
    queryFn: () => call(giftApi.read, { params: { id }, query: {} }),
    ...followsThreads,
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
}

export function useNearbyGifts(area: GiftArea): PagedList<Gift> {
  return usePagedList(
    ['gifts', 'nearby', area],
    (cursor) => call(giftApi.nearby, { query: { ...area, cursor } }),
    { pollMs: LIST_POLL_MS, subscribed: useIsFocused() },
  );
}

/** Lets a gift's screen open with what a list already knows. */
export function rememberGift(gift: Gift): void {
  queryClient.setQueryData<Gift>(['gifts', 'one', gift.id], (known) =>
    known && known.version > gift.version ? known : gift,
  );
}

/** After a write, or a refusal that shows the screen to be out of date. */
export function noteGiftChange(gift?: Gift): void {
  if (gift) rememberGift(gift);
  refreshAfterThreadNews();
  for (const subject of ['gifts', 'threads']) void queryClient.invalidateQueries({ queryKey: [subject] });
}
