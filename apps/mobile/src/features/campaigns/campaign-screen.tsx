import { type Campaign, campaignApi, campaignLimits } from '@free-goods/domain/campaigns';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { call, useOnline } from '../../api';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Heading, Loading, Screen, Stack, space } from '../../ui';
import { RecyclingList } from '../../ui/list';
import { UnreadButton } from '../badges';
import { ReportButton } from '../safety';
import { useUserId } from '../session';
import { ShareButton } from '../share';
import { CampaignHeader } from './campaign-header';
import { type DetailRow, donorRows, ownerRows, type Queue } from './detail-rows';
import { ItemRow } from './item-row';
import { type ItemAction, ItemSheet } from './item-sheet';
import { OwnerBar } from './owner-bar';
import { OwnerTools } from './owner-tools';
import { PledgeCard } from './pledge-card';
import { QuantitySheet } from './quantity-sheet';
import { useCampaign, usePledges } from './queries';
import { useCampaignText } from './texts';

function CampaignDetail({ campaign, donate }: { campaign: Campaign; donate: string | undefined }): ReactNode {
  const t = useCampaignText();
  const online = useOnline();
  const { id, items, actions } = campaign;
  const isOwn = campaign.ownerId === useUserId();
  const pledges = usePledges(id);
  const list = useRef<FlashListRef<DetailRow>>(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  // Sheets live here, because a row is reused for another item when the list shifts.
  const [sheet, setSheet] = useState<{ action: ItemAction | 'addItem'; itemId?: string } | undefined>(
    donate && actions.includes('donate') ? { action: 'donate', itemId: donate } : undefined,
  );
  const sheetItem = items.find((item) => item.id === sheet?.itemId);
  const close = (): void => setSheet(undefined);

  const known = pledges.data ?? [];
  const rows = isOwn ? ownerRows(campaign, known, unfolded) : donorRows(campaign, known);
  const toggle = (name: string): void =>
    setUnfolded(unfolded.includes(name) ? unfolded.filter((other) => other !== name) : [...unfolded, name]);
  const jumpTo = (queue: Queue): void => {
    const index = rows.findIndex(({ key }) => key === queue);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  };

  const draw = (row: DetailRow): ReactNode => {
    switch (row.kind) {
      case 'heading':
        return <Heading style={{ marginTop: space.lg }}>{t(row.section)}</Heading>;
      case 'pledge':
        return (
          <View style={row.isNested && { marginLeft: space.lg }}>
            {/* The key keeps one pledge's question or failure from passing to the next. */}
            <PledgeCard key={row.pledge.id} pledge={row.pledge} open={row.open} />
          </View>
        );
      case 'fold':
        return (
          <Button
            pill
            variant="plain"
            label={unfolded.includes(row.queue) ? t('showFewer') : t('showAll', { number: row.total })}
            onPress={() => {
              toggle(row.queue);
              if (unfolded.includes(row.queue)) jumpTo(row.queue);
            }}
          />
        );
      case 'item':
        return (
          <ItemRow
            campaign={campaign}
            item={row.item}
            pledges={row.pledges}
            isUnfolded={unfolded.includes(row.key)}
            onToggle={() => toggle(row.key)}
            onAction={(action) => setSheet({ action, itemId: row.item.id })}
          />
        );
    }
  };

  return (
    <>
      <RecyclingList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={{ paddingTop: space.sm }}>{draw(item)}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: space.xl }}
        ListHeaderComponent={
          <Stack>
            <CampaignHeader campaign={campaign} pledges={isOwn ? pledges.data : undefined} onQueue={jumpTo} />
            {isOwn && <OwnerTools campaign={campaign} />}
            {!pledges.data && <Loading query={pledges} skeleton={isOwn ? [80] : []} />}
          </Stack>
        }
        ListFooterComponent={
          actions.includes('edit') && items.length < campaignLimits.items.max ? (
            <Button
              variant="secondary"
              icon="plus"
              label={t('addItem')}
              disabled={!online}
              onPress={() => setSheet({ action: 'addItem' })}
              style={{ marginTop: space.md }}
            />
          ) : null
        }
      />
      {sheet?.action === 'addItem' ? (
        <QuantitySheet
          action="addItem"
          onClose={close}
          send={(body, options) => call(campaignApi.addItem, { params: { id }, body }, options)}
        />
      ) : (
        sheet &&
        sheetItem && <ItemSheet campaignId={id} item={sheetItem} action={sheet.action} onClose={close} />
      )}
    </>
  );
}

export function CampaignScreen({ route: { params } }: ScreenProps<'Campaign'>): ReactNode {
  const t = useCampaignText();
  const query = useCampaign(params.id);
  const campaign = query.data;
  const isOwn = campaign?.ownerId === useUserId();
  const links = (
    <>
      {campaign?.state === 'active' && !campaign.hidden && <ShareButton path={`campaigns/${campaign.id}`} />}
      {campaign && !isOwn && <ReportButton kind="campaign" refId={campaign.id} author={campaign.owner} />}
      <UnreadButton />
    </>
  );
  return (
    <Screen
      fixed
      title={t('campaign')}
      headerRight={links}
      footer={campaign?.actions.includes('edit') && <OwnerBar key={campaign.id} id={campaign.id} />}
    >
      <Loading query={query} skeleton={[270, 40, 56, 120]} />
      {campaign && <CampaignDetail key={campaign.id} campaign={campaign} donate={params.donate} />}
    </Screen>
  );
}
