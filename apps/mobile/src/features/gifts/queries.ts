import { type Gift, type GiftArea, giftApi } from '@free-goods/domain/gifts';
import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import {
  call,
  followsThreads,
  type PagedList,
  pollEvery,
  queryClient,
  useOnline,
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
    refetchInterval: pollEvery(POLL_MS),
    subscribed: useIsFocused(),
  });
}

function latestStoredArea(q: string): GiftArea | undefined {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['gifts', 'nearby', { q }], predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return latest?.queryKey[2] as GiftArea | undefined;
}

/** Offline, in a place that has no list yet, Home shows the last one. A pin's list stands for nothing else. */
export function useNearbyGifts(area: GiftArea, list: 'nearby' | 'atPin' = 'nearby'): PagedList<Gift> {
  const isMissing = !useOnline() && list === 'nearby' && !queryClient.getQueryData(['gifts', list, area]);
  const shown = (isMissing && latestStoredArea(area.q)) || area;
  return usePagedList(
    ['gifts', list, shown],
    (cursor) => call(giftApi.nearby, { query: { ...shown, cursor } }),
    {
      pollMs: LIST_POLL_MS,
      subscribed: useIsFocused(),
    },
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
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [subject], meta }) =>
      subject === 'gifts' || subject === 'threads' || meta?.followsThreads === true,
  });
}
