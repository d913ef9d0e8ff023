import type { Thread } from '@free-goods/domain/chat';
import type { ReactNode } from 'react';
import { codeOf } from '../../api';
import { Card, Loading, Notice } from '../../ui';
import { GiftActions } from './gift-actions';
import { GiftPrompts } from './gift-prompts';
import { GiftSummary } from './gift-rows';
import { useGift } from './queries';
import { useGiftText } from './texts';

export function GiftThreadCard({ thread }: { thread: Thread }): ReactNode {
  const t = useGiftText();
  const query = useGift(thread.refId);
  const gift = query.data;
  if (codeOf(query.error) === 'NOT_FOUND') return <Notice tone="neutral" message={t('gone')} />;
  if (!gift) return <Loading query={query} skeleton={[96]} />;
  // In an earlier taker's thread, the buttons would act on someone else's reservation.
  if (gift.threadId !== thread.id)
    return (
      <Card>
        <GiftSummary gift={{ ...gift, taker: null }} />
      </Card>
    );
  return (
    <Card gap="sm">
      <GiftSummary gift={gift} />
      <GiftPrompts gift={gift} thread={thread} />
      <GiftActions compact gift={gift} only={['give', 'collect']} />
    </Card>
  );
}
