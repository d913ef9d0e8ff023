import { type Gift, type GiftState, giftApi } from '@free-goods/domain/gifts';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call, followsThreads, type PagedList, usePagedList } from '../../api';
import { Heading, Loading, Stack, Text } from '../../ui';
import { GiftRows, useGiftText } from '../gifts';
import { useText } from './texts';

function useOwnList(list: 'mine' | 'myReservations', state: GiftState): PagedList<Gift> {
  return usePagedList(['gifts', list, state], (cursor) => call(giftApi[list], { query: { state, cursor } }), {
    ...followsThreads,
    subscribed: useIsFocused(),
  });
}

export function OwnGifts(): ReactNode {
  const t = useText();
  const giftText = useGiftText();
  const groups = [
    ['reserved', useOwnList('mine', 'reserved')],
    ['available', useOwnList('mine', 'available')],
    ['given', useOwnList('mine', 'given')],
    ['withdrawn', useOwnList('mine', 'withdrawn')],
  ] as const;
  const filled = groups.filter(([, list]) => list.items.length > 0);
  const unsettled = groups.find(([, list]) => list.items.length === 0 && (list.isPending || list.error))?.[1];
  return (
    <Stack>
      <Heading>{t('gifts')}</Heading>
      {filled.map(([state, list]) => (
        <Stack key={state} gap="sm">
          <Heading level={3} size="small" bold color="muted">
            {giftText(state)}
          </Heading>
          <GiftRows list={list} empty={t('noGifts')} />
        </Stack>
      ))}
      {unsettled ? (
        <Loading query={unsettled} skeleton={[96]} />
      ) : (
        filled.length === 0 && (
          <Text size="small" color="muted">
            {t('noGifts')}
          </Text>
        )
      )}
    </Stack>
  );
}

export function OwnReservations(): ReactNode {
  const t = useText();
  return (
    <Stack>
      <Heading>{t('reservations')}</Heading>
      <GiftRows list={useOwnList('myReservations', 'reserved')} empty={t('noReservations')} />
    </Stack>
  );
}
