import type { Output, Page } from '@free-goods/domain/api';
import { serverApi } from '@free-goods/domain/server';
import {
  QueryCache,
  QueryClient,
  type QueryKey,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from './client';
import { codeOf, isPassing } from './errors';
import { pollEvery } from './polling';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What was removed, deleted or blocked must not live on in the cache.
    onError: (error, query) => codeOf(error) === 'NOT_FOUND' && query.setState({ data: undefined }),
  }),
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && isPassing(error) },
    // A write fails at once when offline. It is never queued behind the user's back.
    mutations: { networkMode: 'always' },
  },
});

/** Marks a query whose answer the other side of a handover can change. */
export const followsThreads = { meta: { followsThreads: true } };

export function refreshAfterThreadNews(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.followsThreads === true });
}

export function refresh(...queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey });
}

export function useServerInfo(): UseQueryResult<Output<typeof serverApi.info>> {
  return useQuery({ queryKey: ['server'], queryFn: () => call(serverApi.info, {}), staleTime: 60_000 });
}

export interface PagedList<Item> {
  items: Item[];
  error: unknown;
  isPending: boolean;
  hasMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

export function usePagedList<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  {
    pollMs,
    ...options
  }: { pollMs?: number; subscribed: boolean; enabled?: boolean } & Partial<typeof followsThreads>,
): PagedList<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    // Null, because a list is stored as JSON.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
    // A poll fetches every loaded page again, so a long list is polled less often. So is one whose news the socket brings.
    refetchInterval: ({ state }) =>
      pollMs && (options.meta ? pollEvery(pollMs)() : pollMs) * (state.data?.pages.length ?? 1),
  });
  // An item that moves between two fetches can be on both pages.
  const items = useMemo(
    () => [
      ...new Map(query.data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
    ],
    [query.data],
  );
  return {
    items,
    error: query.error,
    isPending: query.isPending,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    refetch: query.refetch,
  };
}
