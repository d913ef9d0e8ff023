import type { Message } from '@free-goods/domain/chat';
import { useIsFocused } from '@react-navigation/native';
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { queryClient, refreshAfterThreadNews } from '../../api';
import { ChatContext, POLL_MS } from './chat-service';

function joined(...parts: Message[][]): Message[] {
  return [...new Map(parts.flat().map((message) => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );
}

/** An open thread's messages: polls for new ones, and marks them read while they are on screen. */
export function useMessages(threadId: string): {
  query: UseQueryResult<Message[]>;
  earlier: UseMutationResult<unknown, Error, void>;
} {
  const chat = use(ChatContext);
  const focused = useIsFocused();
  const queryKey = ['threads', 'messages', threadId];
  const known = (): Message[] => queryClient.getQueryData(queryKey) ?? [];

  const query = useQuery({
    queryKey,
    async queryFn() {
      let after = known().at(-1)?.seq;
      if (after === undefined) return (await chat.listMessages(threadId, {})).items;
      const fresh: Message[] = [];
      while (after !== undefined) {
        const page = await chat.listMessages(threadId, { after });
        fresh.push(...page.items);
        after = page.nextCursor ? fresh.at(-1)?.seq : undefined;
      }
      if (fresh.some(({ kind }) => kind !== 'text')) refreshAfterThreadNews();
      return joined(known(), fresh);
    },
    refetchInterval: POLL_MS,
    subscribed: focused,
  });

  const earlier = useMutation({
    mutationFn: () => chat.listMessages(threadId, { before: known()[0]?.seq }),
    onSuccess: ({ items }) => queryClient.setQueryData(queryKey, joined(items, known())),
  });

  const { mutate: markRead } = useMutation({
    mutationFn: (upTo: number) => chat.markRead(threadId, upTo),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['unread'] }),
    retry: 3,
  });
  const lastSeq = query.data?.at(-1)?.seq;
  useEffect(() => {
    if (focused && lastSeq) markRead(lastSeq);
  }, [focused, lastSeq, markRead]);

  return { query, earlier };
}
