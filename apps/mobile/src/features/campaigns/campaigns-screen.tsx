import { campaignApi } from '@free-goods/domain/campaigns';
import { giftLimits } from '@free-goods/domain/gifts';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { call, useOnline, usePagedList } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Row, Screen, SearchField, useSettled } from '../../ui';
import { List } from '../../ui/list';
import { UnreadButton } from '../badges';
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
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const query = {
    q,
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
      <SearchField
        label={t('search')}
        value={typed}
        maxLength={giftLimits.search.max}
        onChangeText={setTyped}
      />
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
        <List
          list={list}
          empty={q ? t('noMatch', { search: q }) : t('empty')}
          row={(campaign) => <CampaignCard campaign={campaign} />}
        />
      )}
    </Screen>
  );
});
