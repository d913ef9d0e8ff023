import { type Campaign, type CampaignItem, campaignApi, pledgeApi } from '@free-goods/domain/campaigns';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { call, useOnline } from '../../api';
import { Button, Row, Stack, Text } from '../../ui';
import { QuantitySheet } from './quantity-sheet';
import { useCampaignText } from './texts';

export function ItemRow({
  campaign: { id, actions },
  item,
}: {
  campaign: Campaign;
  item: CampaignItem;
}): ReactNode {
  const t = useCampaignText();
  const navigation = useNavigation();
  const online = useOnline();
  const [sheet, setSheet] = useState<'donate' | 'reduce'>();
  const limits = { min: Math.max(1, item.quantityReceived), max: item.quantityNeeded };
  const shared = { itemName: item.name, onClose: () => setSheet(undefined) };
  return (
    <Row>
      <Stack style={{ flex: 1, gap: 0 }}>
        <Text bold>{item.name}</Text>
        <Text size="small" color="muted">
          {t('counts', { received: item.quantityReceived, needed: item.quantityNeeded })}
        </Text>
      </Stack>
      {actions.includes('donate') && item.quantityOpen > 0 && (
        <Button
          pill
          label={t('donate')}
          aria-label={`${t('donate')}: ${item.name}`}
          disabled={!online}
          onPress={() => setSheet('donate')}
        />
      )}
      {actions.includes('edit') && limits.min < limits.max && (
        <Button
          pill
          variant="plain"
          label={t('reduce')}
          aria-label={`${t('reduce')}: ${item.name}`}
          disabled={!online}
          onPress={() => setSheet('reduce')}
        />
      )}
      {sheet === 'donate' && (
        <QuantitySheet
          {...shared}
          action={sheet}
          onDone={({ threadId }) => navigation.navigate('Thread', { id: threadId })}
          send={({ quantityNeeded: quantity }, options) =>
            call(pledgeApi.make, { params: { id }, body: { campaignItemId: item.id, quantity } }, options)
          }
        />
      )}
      {sheet === 'reduce' && (
        <QuantitySheet
          {...shared}
          action={sheet}
          limits={limits}
          send={({ quantityNeeded }, options) =>
            call(
              campaignApi.reduceItem,
              { params: { id, itemId: item.id }, body: { quantityNeeded } },
              options,
            )
          }
        />
      )}
    </Row>
  );
}
