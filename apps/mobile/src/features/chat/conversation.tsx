import type { Message, Thread } from '@free-goods/domain/chat';
import { useMutationState } from '@tanstack/react-query';
import { memo, type ReactNode, useState } from 'react';
import { useFormat, useRecordText } from '../../i18n';
import { Button, Icon, Loading, Row, space, Touchable } from '../../ui';
import { RecyclingList } from '../../ui/list';
import { ReportSheet, useSafetyText } from '../safety';
import { Bubble, QuietLine } from './bubble';
import { type Outgoing, sendingKey } from './composer';
import { useMessageText } from './message-text';
import { useText } from './texts';
import { useMessages } from './use-messages';

interface LineProps {
  message: Message;
  previous?: Message;
  other: Thread['other'];
  onReport(messageId: string): void;
}

const Line = memo(function Line({ message, previous, other, onReport }: LineProps): ReactNode {
  const safetyText = useSafetyText();
  const format = useFormat();
  const text = useMessageText()(message, other);
  const day = format.day(message.sentAt);
  const own = message.senderId !== other.id;
  return (
    <>
      {(!previous || format.day(previous.sentAt) !== day) && <QuietLine bold text={day} />}
      {message.kind === 'text' || message.kind === 'phrase' ? (
        <Row style={{ gap: 0, justifyContent: own ? 'flex-end' : 'flex-start' }}>
          <Bubble text={text} note={format.time(message.sentAt)} own={own} />
          {!own && message.kind === 'text' && (
            <Touchable
              label={safetyText('reportmessage')}
              onPress={() => onReport(message.id)}
              style={{ alignItems: 'center', justifyContent: 'center' }}
            >
              <Icon name="flag" size={14} color="outline" />
            </Touchable>
          )}
        </Row>
      ) : (
        <QuietLine text={text} />
      )}
    </>
  );
});

type Entry = Message | Outgoing;

const keyOf = (entry: Entry): string => ('seq' in entry ? entry.id : entry.key);
/** The list reuses a row for another of the same type, which then only changes its text. */
const typeOf = (entry: Entry): string => ('seq' in entry ? `${entry.kind} ${entry.senderId}` : 'outgoing');

export function Conversation({ thread: { id, other, record } }: { thread: Thread }): ReactNode {
  const t = useText();
  const recordText = useRecordText();
  const { query, earlier } = useMessages(id);
  const [reportedId, setReportedId] = useState<string>();
  const messages = query.data ?? [];
  const outgoing = useMutationState({
    filters: { mutationKey: sendingKey(id), status: 'pending' },
    select: ({ state }) => state.variables as Outgoing,
  });
  const start =
    (messages[0]?.seq ?? 1) > 1 ? (
      <Button
        variant="plain"
        label={t('earlier')}
        busy={earlier.isPending}
        onPress={() => earlier.mutate()}
        style={{ marginBottom: space.md }}
      />
    ) : (
      <>
        {!other.deleted && <QuietLine text={`${other.displayName} · ${recordText(record)}`} />}
        <QuietLine text={t('alwaysFree')} />
      </>
    );
  return (
    <>
      <Loading query={query} skeleton={[48, 48]} errorMessage={t('unavailable')} />
      {query.data && (
        <RecyclingList
          data={[...messages, ...outgoing]}
          keyExtractor={keyOf}
          getItemType={typeOf}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: 0.5,
          }}
          renderItem={({ item, index }) =>
            'seq' in item ? (
              <Line message={item} previous={messages[index - 1]} other={other} onReport={setReportedId} />
            ) : (
              <Bubble own text={item.text} note={t('sending')} />
            )
          }
          ListHeaderComponent={start}
          onStartReached={() =>
            (messages[0]?.seq ?? 1) > 1 && !earlier.isPending && !earlier.isError && earlier.mutate()
          }
        />
      )}
      {reportedId && (
        <ReportSheet
          kind="message"
          refId={reportedId}
          author={other}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}
