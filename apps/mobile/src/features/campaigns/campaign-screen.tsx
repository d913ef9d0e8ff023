import { type Campaign, campaignApi, campaignLimits, pledgeApi } from '@free-goods/domain/campaigns';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { call, followsThreads, useOnline, usePagedList } from '../../api';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Confirm, FieldError, Loading, Row, Screen, Stack, Text } from '../../ui';
import { UnreadButton } from '../chat';
import { Gallery } from '../photos';
import { Progress } from './campaign-card';
import { ItemRow } from './item-row';
import { PledgeCard } from './pledge-card';
import { QuantitySheet, useRefusalText } from './quantity-sheet';
import { useCampaign, useCampaignWrite } from './queries';
import { useCampaignText } from './texts';

/** What waits for the owner comes first; every other pledge stands under its item. */
function ItemsAndPledges({ campaign }: { campaign: Campaign }): ReactNode {
  const t = useCampaignText();
  const { id } = campaign;
  const pledges = usePagedList(
    ['campaigns', 'pledges', id],
    (cursor) => call(pledgeApi.ofCampaign, { params: { id }, query: { cursor, limit: 100 } }),
    { ...followsThreads, subscribed: useIsFocused() },
  );
  useEffect(() => {
    if (!pledges.error) pledges.loadMore();
  }, [pledges]);
  const waiting = pledges.items.filter(({ actions }) => actions.includes('accept'));
  return (
    <>
      <Loading query={pledges} skeleton={[]} />
      {waiting.length > 0 && (
        <Text role="heading" size="heading">
          {t('waiting', { number: waiting.length })}
        </Text>
      )}
      {waiting.map((pledge) => (
        <PledgeCard key={pledge.id} pledge={pledge} />
      ))}
      <Text role="heading" size="heading">
        {t('items')}
      </Text>
      {campaign.items.map((item) => (
        <Stack key={item.id} gap="sm">
          <ItemRow campaign={campaign} item={item} />
          {pledges.items
            .filter((pledge) => pledge.campaignItemId === item.id && !waiting.includes(pledge))
            .map((pledge) => (
              <PledgeCard key={pledge.id} pledge={pledge} />
            ))}
        </Stack>
      ))}
    </>
  );
}

export function CampaignScreen({ navigation, route: { params } }: ScreenProps<'Campaign'>): ReactNode {
  const t = useCampaignText();
  const format = useFormat();
  const refusalText = useRefusalText();
  const disabled = !useOnline();
  const query = useCampaign(params.id);
  const campaign = query.data;
  const [sheet, setSheet] = useState<'addItem' | 'end'>();
  const close = (): void => setSheet(undefined);
  const ending = useCampaignWrite((_: undefined, options) => call(campaignApi.end, { params }, options));
  const isEditable = campaign?.actions.includes('edit');
  const footer = isEditable && (
    <>
      <FieldError message={refusalText(ending.error)} />
      <Row wrap>
        <Button
          variant="secondary"
          label={t('edit')}
          disabled={disabled}
          onPress={() => navigation.navigate('EditCampaign', params)}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="danger"
          label={t('end')}
          disabled={disabled}
          busy={ending.isPending}
          onPress={() => setSheet('end')}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('campaign')} headerRight={<UnreadButton />} footer={footer}>
      <Loading query={query} skeleton={[48, 56, 200]} />
      {campaign && (
        <>
          {campaign.coverPhoto && <Gallery photoKeys={[campaign.coverPhoto]} />}
          <Text size="title">{campaign.title}</Text>
          <Progress campaign={campaign} />
          <Text size="small" color="muted">
            {[
              campaign.owner.displayName,
              campaign.location.label,
              t('endsOn', { day: format.day(campaign.endAt) }),
            ].join(' · ')}
          </Text>
          {campaign.goal ? <Text selectable>{campaign.goal}</Text> : null}
          <ItemsAndPledges campaign={campaign} />
          {isEditable && campaign.items.length < campaignLimits.items.max && (
            <Button
              variant="plain"
              icon="plus"
              label={t('addItem')}
              disabled={disabled}
              onPress={() => setSheet('addItem')}
            />
          )}
        </>
      )}
      {sheet === 'addItem' && (
        <QuantitySheet
          action={sheet}
          onClose={close}
          send={(body, options) => call(campaignApi.addItem, { params, body }, options)}
        />
      )}
      {sheet === 'end' && (
        <Confirm
          question={t('endQuestion')}
          consequence={t('endConsequence')}
          action={{ label: t('end'), variant: 'danger' }}
          onConfirm={() => ending.mutate(undefined)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
