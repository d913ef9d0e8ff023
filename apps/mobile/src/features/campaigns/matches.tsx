// Where gifts and campaigns meet: for a campaign's owner, and for someone who is describing a gift.
import { campaignApi } from '@free-goods/domain/campaigns';
import type { Point } from '@free-goods/domain/geo';
import { type Gift, giftLimits } from '@free-goods/domain/gifts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call, type PagedList, usePagedList } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { Card, Notice, Screen, useSettled } from '../../ui';
import { List } from '../../ui/list';
import { UnreadButton } from '../badges';
import { GiftSummary } from '../gifts';
import { useCampaignText } from './texts';

const TYPING_PAUSE_MS = 600;

export function useMatches(id: string, enabled = true): PagedList<Gift> {
  return usePagedList(
    ['gifts', 'matches', id],
    (cursor) => call(campaignApi.matches, { params: { id }, query: { cursor } }),
    {
      subscribed: useIsFocused(),
      enabled,
    },
  );
}

export function MatchesScreen({ route }: ScreenProps<'Matches'>): ReactNode {
  const t = useCampaignText();
  return (
    <Screen fixed title={t('matches')} headerRight={<UnreadButton />}>
      <List
        list={useMatches(route.params.id)}
        empty={t('noMatches')}
        row={(gift) => (
          <Card>
            <GiftSummary gift={gift} />
          </Card>
        )}
      />
    </Screen>
  );
}

/** Only a hint, so it shows nothing while it loads or if it fails. */
export function NeedHint({ text, lat, lng }: { text: string } & Partial<Point>): ReactNode {
  const t = useCampaignText();
  const navigation = useNavigation();
  const description = useSettled(
    Array.from(text.trim()).slice(0, giftLimits.description.max).join(''),
    TYPING_PAUSE_MS,
  );
  const { data } = useQuery({
    queryKey: ['needs', description, lat, lng],
    queryFn: async () =>
      description && lat !== undefined && lng !== undefined
        ? (await call(campaignApi.needs, { query: { description, lat, lng } })).items
        : [],
    placeholderData: keepPreviousData,
  });
  const [need] = data ?? [];
  if (!need) return null;
  const { id, title, location, items } = need.campaign;
  return (
    <Notice
      tone="action"
      message={t('needed', {
        title,
        town: location.town,
        item: items.find((item) => item.id === need.itemId)?.name ?? '',
      })}
      action={{
        label: t('pledgeInstead'),
        variant: 'primary',
        onPress: () => navigation.navigate('Campaign', { id, donate: need.itemId }),
      }}
    />
  );
}
