import type { Thread } from '@free-goods/domain/chat';
import type { ReactNode } from 'react';
import { Card, Loading } from '../../ui';
import { GiftActions } from './gift-actions';
import { GiftSummary } from './gift-rows';
import { useGift } from './queries';

export function GiftThreadCard({ thread }: { thread: Thread }): ReactNode {
  const query = useGift(thread.refId);
  const gift = query.data;
  if (!gift) return <Loading query={query} skeleton={[96]} />;
  // In an earlier taker's thread, the buttons would act on someone else's reservation.
  const isCurrent = gift.threadId === thread.id;
  return (
    <Card>
      <GiftSummary gift={isCurrent ? gift : { ...gift, taker: null }} />
      {isCurrent && <GiftActions gift={gift} only={['give', 'collect']} />}
    </Card>
  );
}
