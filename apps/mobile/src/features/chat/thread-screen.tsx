import type { Message, Thread } from '@free-goods/domain/chat';
import { FlashList } from '@shopify/flash-list';
import { useMutationState, useQuery } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, use } from 'react';
import { isPassing } from '../../api';
import { useFormat } from '../../i18n';
import { Button, Loading, Screen, space } from '../../ui';
import { Bubble, QuietLine } from './bubble';
import { ChatContext } from './chat-service';
import { Composer, type Outgoing, sendingKey } from './composer';
import { useMessageText } from './message-text';
import { useText } from './texts';
import { UnreadButton } from './unread-button';
import { useMessages } from './use-messages';

function Line({
  message,
  previous,
  other,
}: {
  message: Message;
  previous?: Message;
  other: Thread['other'];
}): ReactNode {
  const format = useFormat();
  const text = useMessageText()(message, other);
  const day = format.day(message.sentAt);
  return (
    <>
      {(!previous || format.day(previous.sentAt) !== day) && <QuietLine bold text={day} />}
      {message.kind === 'text' ? (
        <Bubble text={text} note={format.time(message.sentAt)} own={message.senderId !== other.id} />
      ) : (
        <QuietLine text={text} />
      )}
    </>
  );
}

function Conversation({ thread: { id, other } }: { thread: Thread }): ReactNode {
  const t = useText();
  const { query, earlier } = useMessages(id);
  const messages = query.data ?? [];
  const outgoing = useMutationState({
    filters: { mutationKey: sendingKey(id), status: 'pending' },
    select: ({ state }) => state.variables as Outgoing,
  });
  const rows = [...messages, ...outgoing];
  return (
    <>
      <Loading query={query} skeleton={[48, 48]} errorMessage={t('unavailable')} />
      {query.data && (
        <FlashList
          data={rows}
          keyExtractor={(row) => ('seq' in row ? row.id : row.key)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: 0.5,
          }}
          renderItem={({ item, index }) =>
            'seq' in item ? (
              <Line message={item} previous={messages[index - 1]} other={other} />
            ) : (
              <Bubble own text={item.text} note={t('sending')} />
            )
          }
          ListHeaderComponent={
            (messages[0]?.seq ?? 1) > 1 ? (
              <Button
                variant="plain"
                label={t('earlier')}
                busy={earlier.isPending}
                onPress={() => earlier.mutate()}
                style={{ marginBottom: space.md }}
              />
            ) : null
          }
        />
      )}
    </>
  );
}

interface Props {
  id: string;
  /** The card of the item that a thread is about. It is handed in, so that chat need not know gifts. */
  SubjectCard: ComponentType<{ thread: Thread }>;
}

export function ThreadScreen({ id, SubjectCard }: Props): ReactNode {
  const t = useText();
  const chat = use(ChatContext);
  const query = useQuery({ queryKey: ['threads', 'one', id], queryFn: () => chat.getThread(id) });
  const thread = query.data;
  return (
    <Screen
      fixed
      title={thread?.other.displayName ?? t('messages')}
      headerRight={<UnreadButton />}
      footer={thread && <Composer threadId={id} />}
    >
      {thread ? (
        <>
          <SubjectCard thread={thread} />
          <Conversation thread={thread} />
        </>
      ) : (
        <Loading
          query={query}
          skeleton={[90, 48, 48]}
          errorMessage={isPassing(query.error) ? t('unavailable') : undefined}
        />
      )}
    </Screen>
  );
}
