import type { Page } from '@free-goods/domain/api';
import { campaignApi, pledgeApi } from '@free-goods/domain/campaigns';
import { giftApi } from '@free-goods/domain/gifts';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { call, followsThreads, photoUrl, queryClient } from '../../api';
import { serverChat, storeMessages } from '../chat';
import { setEssentialIds, useUserId } from '../session';
import { forgetAddresses } from './addresses';

const STALE_MS = 60_000;

/** A screen that is open keeps its own answer up to date. */
function store(queryKey: QueryKey, data: unknown): void {
  if (!queryClient.getQueryCache().find({ queryKey })?.isActive()) queryClient.setQueryData(queryKey, data);
}

function storeList(queryKey: QueryKey, page: Page<unknown>): void {
  store(queryKey, { pages: [page], pageParams: [null] });
}

async function storeOpenHandovers(userId: string, signal: AbortSignal): Promise<null> {
  const asOf = Date.now();
  const [held, granted, accepted, threads] = await Promise.all([
    call(giftApi.myReservations, { query: {} }),
    call(giftApi.mine, { query: { state: 'reserved' } }),
    call(pledgeApi.mine, { query: { state: 'accepted', limit: 100 } }),
    serverChat.listThreads(),
  ]);
  // Newer news has started this again, or the user has left.
  if (signal.aborted) return null;
  const campaignIds = [...new Set(accepted.items.map(({ campaignId }) => campaignId))];
  const gifts = [...held.items, ...granted.items];
  const threadIds = [...gifts, ...accepted.items].flatMap(({ threadId }) => threadId ?? []);
  forgetAddresses(userId, [...held.items.map(({ id }) => id), ...campaignIds], asOf);
  setEssentialIds([
    ...[...gifts, ...accepted.items].map(({ id }) => id),
    ...campaignIds,
    ...threadIds,
    'myReservations',
  ]);

  storeList(['gifts', 'myReservations', 'reserved'], held);
  storeList(['gifts', 'mine', 'reserved'], granted);
  storeList(['threads', 'list'], threads);
  for (const pledge of accepted.items) store(['campaigns', 'pledge', pledge.id], pledge);
  for (const gift of gifts) store(['gifts', 'one', gift.id], gift);
  void Image.prefetch(gifts.flatMap(({ photos: [key] }) => (key ? photoUrl(key, 'thumb') : [])));
  for (const id of threadIds) {
    const thread = threads.items.find((listed) => listed.id === id) ?? (await serverChat.getThread(id));
    if (signal.aborted) return null;
    store(['threads', 'one', id], thread);
    await storeMessages(serverChat, thread);
  }
  for (const id of campaignIds) {
    const campaign = await call(campaignApi.read, { params: { id } });
    if (signal.aborted) return null;
    store(['campaigns', 'one', id], campaign);
  }
  return null;
}

/** Fetches the address and the chat of each handover under way, opened or not: at the door there may be no signal. */
export function useOpenHandoversKept(): void {
  const userId = useUserId();
  useQuery({
    queryKey: ['open handovers'],
    queryFn: ({ signal }) => storeOpenHandovers(userId, signal),
    ...followsThreads,
    staleTime: STALE_MS,
  });
}
