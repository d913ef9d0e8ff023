import { type Campaign, campaignApi } from '@free-goods/domain/campaigns';
import { useIsFocused } from '@react-navigation/native';
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { call, followsThreads, isPassing, newId, queryClient, refreshAfterThreadNews } from '../../api';

export function useCampaign(id: string): UseQueryResult<Campaign> {
  return useQuery({
    queryKey: ['campaigns', 'one', id],
    queryFn: () => call(campaignApi.read, { params: { id } }),
    ...followsThreads,
    subscribed: useIsFocused(),
  });
}

/** A write that keeps its key until the server has answered, so that repeating it after a lost reply acts once. */
export function useCampaignWrite<Input, Result>(
  send: (input: Input, options: { idempotencyKey: string }) => Promise<Result>,
  onDone?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const key = useRef(newId());
  return useMutation({
    mutationFn: (input: Input) => send(input, { idempotencyKey: key.current }),
    onSuccess: (result) => onDone?.(result),
    onSettled(_, error) {
      if (error && isPassing(error)) return;
      key.current = newId();
      refreshAfterThreadNews();
      void queryClient.invalidateQueries({ queryKey: ['campaigns'] });
    },
  });
}
