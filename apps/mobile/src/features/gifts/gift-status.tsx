import type { Gift } from '@free-goods/domain/gifts';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Notice } from '../../ui';
import { useUserId } from '../session';
import { useGiftText } from './texts';

/** Where the handover stands, for this viewer. */
export function GiftStatus({ gift: { state, taker, owner, collectedAt } }: { gift: Gift }): ReactNode {
  const t = useGiftText();
  const format = useFormat();
  const isOwn = owner.id === useUserId();
  if (state === 'available') return null;
  if (!taker) return <Notice tone="neutral" message={t('gone')} />;
  const name = (isOwn ? taker : owner).displayName;
  if (state === 'given') return <Notice tone="action" message={t('givenTo', { name: format.name(taker) })} />;
  if (collectedAt)
    return <Notice tone="wait" message={t(isOwn ? 'collectedGiver' : 'collectedTaker', { name })} />;
  return <Notice tone="wait" message={isOwn ? t('reservedBy', { name }) : t('reservedForYou')} />;
}
