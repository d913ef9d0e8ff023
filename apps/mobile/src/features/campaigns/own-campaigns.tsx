import { campaignApi, pledgeApi } from '@free-goods/domain/campaigns';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call, followsThreads, usePagedList } from '../../api';
import { Heading, Rows } from '../../ui';
import { CampaignCard } from './campaign-card';
import { PledgeCard } from './pledge-card';
import { useCampaignText } from './texts';

export function OwnCampaigns(): ReactNode {
  const t = useCampaignText();
  const options = { ...followsThreads, subscribed: useIsFocused() };
  const campaigns = usePagedList(
    ['campaigns', 'mine'],
    (cursor) => call(campaignApi.mine, { query: { cursor } }),
    options,
  );
  const pledges = usePagedList(
    ['campaigns', 'myPledges'],
    (cursor) => call(pledgeApi.mine, { query: { cursor } }),
    options,
  );
  return (
    <>
      <Heading>{t('myCampaigns')}</Heading>
      <Rows
        list={campaigns}
        empty={t('noCampaigns')}
        row={(campaign) => <CampaignCard key={campaign.id} campaign={campaign} />}
      />
      <Heading>{t('myPledges')}</Heading>
      <Rows
        list={pledges}
        empty={t('noPledges')}
        row={(pledge) => <PledgeCard key={pledge.id} pledge={pledge} />}
      />
    </>
  );
}
