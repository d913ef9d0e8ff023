import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Loading, Screen } from '../../ui';
import { storedFor, useUserId } from '../session';
import { CampaignForm } from './campaign-form';
import { type CampaignValues, valuesOf } from './form-values';
import { useCampaign } from './queries';
import { useCampaignText } from './texts';

const FORM_SKELETON = [72, 96, 72, 200];

export function NewCampaignScreen({ navigation }: ScreenProps<'NewCampaign'>): ReactNode {
  const t = useCampaignText();
  const userId = useUserId();
  const draft = useMemo(() => storedFor<CampaignValues>(userId, 'campaign-draft'), [userId]);
  const query = useQuery({
    queryKey: ['campaignDraft'],
    queryFn: async () => (await draft.read()) ?? valuesOf(),
    gcTime: 0,
    networkMode: 'always',
  });
  if (!query.data)
    return (
      <Screen title={t('newCampaign')}>
        <Loading query={query} skeleton={FORM_SKELETON} />
      </Screen>
    );
  return (
    <CampaignForm
      values={query.data}
      draft={draft}
      onSaved={({ id }) => navigation.replace('Campaign', { id })}
    />
  );
}

export function EditCampaignScreen({ navigation, route }: ScreenProps<'EditCampaign'>): ReactNode {
  const t = useCampaignText();
  const query = useCampaign(route.params.id);
  if (!query.data)
    return (
      <Screen title={t('editCampaign')}>
        <Loading query={query} skeleton={FORM_SKELETON} />
      </Screen>
    );
  return (
    <CampaignForm
      campaign={query.data}
      values={valuesOf(query.data)}
      onSaved={({ id }) => navigation.popTo('Campaign', { id })}
    />
  );
}
