import type { ItemInput } from '@free-goods/domain/campaigns';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ApiError } from '../../api';
import { useErrorText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Loading, Notice, Screen, Skeleton, Text } from '../../ui';
import { useDraft } from '../forms';
import { CampaignForm } from './campaign-form';
import { type CampaignValues, linesOf, unlaunchedItems } from './campaign-subject';
import { useCampaign } from './queries';
import { useCampaignText } from './texts';

const FORM_SKELETON = [72, 96, 72, 200];

export const NewCampaignScreen = observer(function NewCampaignScreen({
  navigation,
}: ScreenProps<'NewCampaign'>): ReactNode {
  const t = useCampaignText();
  const draft = useDraft<CampaignValues>('campaign', 'new');
  const [tooLate, setTooLate] = useState<{ id: string; items: ItemInput[] }>();
  const open = (id: string): void => navigation.replace('Campaign', { id });
  if (tooLate)
    return (
      <Screen
        title={t('newCampaign')}
        footer={<Button label={t('openCampaign')} onPress={() => open(tooLate.id)} />}
      >
        <Notice tone="wait" message={t('launchedEarlier')} />
        <Text selectable>{linesOf(tooLate.items)}</Text>
      </Screen>
    );
  if (!draft.opening)
    return (
      <Screen title={t('newCampaign')}>
        <Skeleton heights={FORM_SKELETON} />
      </Screen>
    );
  return (
    <CampaignForm
      key={draft.opening.round}
      draft={draft}
      onSaved={(campaign, values) => {
        const items = unlaunchedItems(campaign, values);
        if (items) setTooLate({ id: campaign.id, items });
        else open(campaign.id);
      }}
    />
  );
});

export const EditCampaignScreen = observer(function EditCampaignScreen({
  navigation,
  route: { params },
}: ScreenProps<'EditCampaign'>): ReactNode {
  const t = useCampaignText();
  const errorText = useErrorText();
  const query = useCampaign(params.id);
  const draft = useDraft<CampaignValues>('campaign', `edit/${params.id}`);
  if (query.data?.actions.includes('edit') && draft.opening)
    return (
      <CampaignForm
        key={draft.opening.round}
        draft={draft}
        campaign={query.data}
        onSaved={({ id }) => navigation.popTo('Campaign', { id })}
      />
    );
  return (
    <Screen title={t('editCampaign')}>
      <Loading query={query} skeleton={FORM_SKELETON}>
        {draft.opening && <Notice tone="neutral" message={errorText(new ApiError('WRONG_STATE'))} />}
      </Loading>
    </Screen>
  );
});
