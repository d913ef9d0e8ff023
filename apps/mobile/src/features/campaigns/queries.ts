import { type Campaign, campaignApi, type Pledge, pledgeApi } from '@free-goods/domain/campaigns';
import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { call, followsThreads, pollEvery, queryClient, refreshAfterThreadNews, useWrite } from '../../api';

const POLL_MS = 4000;
const PLEDGES_PER_PAGE = 100;

/** Polled while on screen, so that its counts and buttons follow what others do. */
export function useCampaign(id: string): UseQueryResult<Campaign> {
  return useQuery({
    queryKey: ['campaigns', 'one', id],
    queryFn: () => call(campaignApi.read, { params: { id } }),
    ...followsThreads,
    refetchInterval: pollEvery(POLL_MS),
    subscribed: useIsFocused(),
  });
}

async function readPledges(id: string, cursor?: string): Promise<Pledge[]> {
  const { items, nextCursor } = await call(pledgeApi.ofCampaign, {
    params: { id },
    query: { cursor, limit: PLEDGES_PER_PAGE },
  });
  return nextCursor ? [...items, ...(await readPledges(id, nextCursor))] : items;
}

/** All that the viewer may see, newest first, because the screen counts them. */
export function usePledges(id: string): UseQueryResult<Pledge[]> {
  return useQuery({
    queryKey: ['campaigns', 'pledges', id],
    queryFn: () => readPledges(id),
    ...followsThreads,
    // A long list is polled less often. News in a pledge's thread refreshes it at once.
    refetchInterval: ({ state }) =>
      pollEvery(POLL_MS)() * (1 + Math.floor((state.data?.length ?? 0) / PLEDGES_PER_PAGE)),
    subscribed: useIsFocused(),
  });
}

/** After a write, or a refusal that shows the screen to be out of date. */
export function noteCampaignChange(campaign?: Campaign): void {
  if (campaign) queryClient.setQueryData(['campaigns', 'one', campaign.id], campaign);
  // This reaches every query of campaigns and pledges but the public list.
  refreshAfterThreadNews();
  for (const queryKey of [
    ['campaigns', 'list'],
    ['threads', 'messages'],
  ])
    void queryClient.invalidateQueries({ queryKey });
}

export const useCampaignWrite: typeof useWrite = (send, onDone) => useWrite(send, onDone, noteCampaignChange);
