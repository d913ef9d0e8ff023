import { campaignApi } from '@free-goods/domain/campaigns';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { call, useOnline, usePagedList } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { Button, EmptyState, Loading, Row, Screen } from '../../ui';
import { UnreadButton } from '../chat';
import { useBrowse } from '../gifts';
import { PlacePicker, usePlace } from '../places';
import { CampaignCard } from './campaign-card';
import { useCampaignText } from './texts';

export const CampaignsScreen = observer(function CampaignsScreen({
  navigation,
}: ScreenProps<'Campaigns'>): ReactNode {
  const t = useCampaignText();
  const { point } = usePlace();
  const { radiusKm } = useBrowse();
  const online = useOnline();
  const [filters, setFilters] = useState({ nearMe: false, endingSoon: false });
  const query = {
    ...(filters.nearMe && { ...point, radiusKm }),
    endingSoon: `${filters.endingSoon}` as const,
  };
  const list = usePagedList(
    ['campaigns', 'list', query],
    (cursor) => call(campaignApi.list, { query: { ...query, cursor } }),
    { subscribed: useIsFocused() },
  );
  return (
    <Screen
      fixed
      title={t('campaigns')}
      headerRight={<UnreadButton />}
      footer={
        <Button
          icon="plus"
          label={t('launchCampaign')}
          disabled={!online}
          onPress={() => navigation.navigate('NewCampaign')}
        />
      }
    >
      <Row wrap>
        {(['nearMe', 'endingSoon'] as const).map((name) => (
          <Button
            key={name}
            pill
            role="checkbox"
            aria-checked={filters[name]}
            label={t(name)}
            icon={filters[name] ? 'check' : undefined}
            variant={filters[name] ? 'secondary' : 'plain'}
            onPress={() => setFilters({ ...filters, [name]: !filters[name] })}
          />
        ))}
      </Row>
      {filters.nearMe && !point ? (
        <PlacePicker />
      ) : (
        <FlashList
          data={list.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CampaignCard campaign={item} />}
          onEndReached={list.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Loading query={list} skeleton={[130, 130]}>
              {list.items.length === 0 && <EmptyState message={t('empty')} />}
            </Loading>
          }
        />
      )}
    </Screen>
  );
});
