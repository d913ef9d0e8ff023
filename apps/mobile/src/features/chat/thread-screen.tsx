import type { Thread } from '@free-goods/domain/chat';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, use, useMemo } from 'react';
import { followsThreads, isPassing } from '../../api';
import { useFormat } from '../../i18n';
import { Loading, Screen, Text } from '../../ui';
import { UnreadButton } from '../badges';
import { ReportButton } from '../safety';
import { storedFor, useUserId } from '../session';
import { ChatContext } from './chat-service';
import { Composer } from './composer';
import { Conversation } from './conversation';
import { QuickReplies } from './quick-replies';
import { useText } from './texts';
import { ThreadHead } from './thread-head';

/** Time alone changes what a thread offers: a proposal passes, or a taker has been quiet for long. */
const POLL_MS = 60_000;

interface Props {
  id: string;
  /** The card of the item that a thread is about. It is handed in, so that chat need not know gifts. */
  SubjectCard: ComponentType<{ thread: Thread }>;
}

export function ThreadScreen({ id, SubjectCard }: Props): ReactNode {
  const t = useText();
  const format = useFormat();
  const chat = use(ChatContext);
  const userId = useUserId();
  const draft = useMemo(() => storedFor<string>(userId, `message/${id}`), [userId, id]);
  const query = useQuery({
    queryKey: ['threads', 'one', id],
    queryFn: () => chat.getThread(id),
    ...followsThreads,
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
  const thread = query.data;
  if (!thread)
    return (
      <Screen title={t('messages')}>
        <Loading
          query={query}
          skeleton={[90, 48, 48]}
          errorMessage={isPassing(query.error) ? t('unavailable') : undefined}
        />
      </Screen>
    );

  const links = (
    <>
      <ReportButton kind="user" refId={thread.other.id} author={thread.other} />
      <UnreadButton />
    </>
  );
  const footer = thread.actions.includes('write') ? (
    <>
      <QuickReplies thread={thread} />
      <Composer threadId={id} draft={draft} />
    </>
  ) : (
    <Text color="muted" style={{ textAlign: 'center' }}>
      {t('readOnly')}
    </Text>
  );
  return (
    <Screen fixed title={format.name(thread.other)} headerRight={links} footer={footer}>
      <ThreadHead thread={thread}>
        <SubjectCard thread={thread} />
      </ThreadHead>
      <Conversation thread={thread} />
    </Screen>
  );
}
