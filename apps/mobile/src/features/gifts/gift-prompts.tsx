import type { Thread } from '@free-goods/domain/chat';
import { type Gift, giftApi } from '@free-goods/domain/gifts';
import type { ReactNode } from 'react';
import { call, useOnline, useWrite } from '../../api';
import { Failure, Notice, WriteButton } from '../../ui';
import { noteGiftChange, rememberGift } from './queries';
import { useGiftText } from './texts';

/** What one tap can answer: waiting for a reserved gift, an old gift's question, and a taker who has not come. */
export function GiftPrompts({ gift, thread }: { gift: Gift; thread?: Thread }): ReactNode {
  const t = useGiftText();
  const online = useOnline();
  const params = { id: gift.id };
  const answering = useWrite(
    (answer: 'watch' | 'unwatch' | 'confirm' | 'release', options) =>
      answer === 'release'
        ? call(giftApi.cancel, { params, body: { version: gift.version } }, options)
        : call(giftApi[answer], { params }, options),
    rememberGift,
    noteGiftChange,
  );
  const button = (answer: Parameters<typeof answering.mutate>[0]) => ({
    label: t(answer),
    disabled: !online,
    busy: answering.isPending,
    onPress: () => answering.mutate(answer),
  });
  return (
    <>
      <Failure error={answering.error} />
      {gift.watched === false && <WriteButton icon="bell" {...button('watch')} />}
      {gift.watched && <Notice tone="action" message={t('watching')} action={button('unwatch')} />}
      {gift.needsConfirming && (
        <Notice tone="wait" message={t('stillThere')} action={{ ...button('confirm'), variant: 'primary' }} />
      )}
      {thread?.actions.includes('release') && (
        <Notice tone="wait" message={t('overdue')} action={{ ...button('release'), variant: 'primary' }} />
      )}
    </>
  );
}
