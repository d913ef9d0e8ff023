import type { Message, Thread } from '@free-goods/domain/chat';
import { useIsFocused } from '@react-navigation/native';
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { use, useEffect, useRef } from 'react';
import { pollEvery, queryClient, refreshAfterThreadNews, useInFront, useOnline } from '../../api';
import { ChatContext, type ChatService, POLL_MS } from './chat-service';

function joined(...parts: Message[][]): Message[] {
  return [...new Map(parts.flat().map((message) => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );
}

const keyOf = (threadId: string): string[] => ['threads', 'messages', threadId];
const knownIn = (threadId: string): Message[] => queryClient.getQueryData(keyOf(threadId)) ?? [];

async function withNewMessages(chat: ChatService, threadId: string): Promise<Message[]> {
  const fresh: Message[] = [];
  for (let after = knownIn(threadId).at(-1)?.seq; after !== undefined; ) {
    const page = await chat.listMessages(threadId, { after });
    fresh.push(...page.items);
    after = page.nextCursor ? fresh.at(-1)?.seq : undefined;
  }
  if (fresh.some(({ kind }) => kind !== 'text')) refreshAfterThreadNews();
  return fresh.length > 0 ? joined(knownIn(threadId), fresh) : knownIn(threadId);
}

/** Brings a thread that is not open up to date, for reading offline. */
export async function storeMessages(chat: ChatService, { id, lastMessage }: Thread): Promise<void> {
  if ((knownIn(id).at(-1)?.seq ?? 0) >= lastMessage.seq) return;
  const { items } = await chat.listMessages(id, {});
  const joins = (knownIn(id).at(-1)?.seq ?? 0) >= (items[0]?.seq ?? 0) - 1;
  queryClient.setQueryData(keyOf(id), joins ? joined(knownIn(id), items) : items);
}

/** An open thread's messages: polls for new ones, and marks them read while they are on screen. */
export function useMessages(threadId: string): {
  query: UseQueryResult<Message[]>;
  earlier: UseMutationResult<unknown, Error, void>;
} {
  const chat = use(ChatContext);
  const focused = useIsFocused();
  const queryKey = keyOf(threadId);
  const known = (): Message[] => knownIn(threadId);
  const hasLoaded = useRef(false);

  const query = useQuery({
    queryKey,
    async queryFn() {
      if (hasLoaded.current) return withNewMessages(chat, threadId);
      // What the device had stored is replaced, since a message in it may have been removed.
      const { items } = await chat.listMessages(threadId, {});
      hasLoaded.current = items.length > 0;
      return items;
    },
    // It compares by position, so an earlier page would have every message compared and copied.
    structuralSharing: false,
    refetchInterval: pollEvery(POLL_MS),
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
  const online = useOnline();
  const inFront = useInFront();
  const lastSeq = query.data?.at(-1)?.seq;
  useEffect(() => {
    if (focused && inFront && online && lastSeq) markRead(lastSeq);
  }, [focused, inFront, online, lastSeq, markRead]);

  return { query, earlier };
}
