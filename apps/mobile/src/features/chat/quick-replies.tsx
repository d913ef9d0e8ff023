import { chatApi, type Phrase, phrases, type Thread } from '@free-goods/domain/chat';
import { type ReactNode, useState } from 'react';
import { call, refresh, useWrite } from '../../api';
import { Failure, Strip, WriteButton } from '../../ui';
import { PickupSheet } from './pickup-sheet';
import { useText } from './texts';

/** What can be said without typing, and so without a common language. */
export function QuickReplies({ thread: { id, actions, pickup } }: { thread: Thread }): ReactNode {
  const t = useText();
  const [planning, setPlanning] = useState(false);
  const saying = useWrite(
    (phrase: Phrase, options) => call(chatApi.sendPhrase, { params: { id }, body: { phrase } }, options),
    () => refresh('threads', 'messages', id),
  );
  const isUnderWay = actions.includes('plan');
  return (
    <>
      <Failure error={saying.error} />
      <Strip>
        {isUnderWay && (
          <WriteButton
            pill
            variant="secondary"
            icon="calendar"
            label={t(pickup ? 'replan' : 'plan')}
            onPress={() => setPlanning(true)}
          />
        )}
        {phrases
          .filter((phrase) => isUnderWay || phrase === 'thanks')
          .map((phrase) => (
            <WriteButton
              key={phrase}
              pill
              variant="plain"
              label={t(phrase)}
              disabled={saying.isPending}
              onPress={() => saying.mutate(phrase)}
            />
          ))}
      </Strip>
      {planning && <PickupSheet threadId={id} onClose={() => setPlanning(false)} />}
    </>
  );
}
