import { type CampaignItem, campaignApi, pledgeApi } from '@free-goods/domain/campaigns';
import type { Limits } from '@free-goods/domain/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call } from '../../api';
import { QuantitySheet } from './quantity-sheet';
import { useCampaignText } from './texts';

export type ItemAction = 'donate' | 'reduce';

export function reductionLimits({ quantityReceived, quantityNeeded }: CampaignItem): Limits {
  return { min: Math.max(1, quantityReceived), max: quantityNeeded };
}

interface Props {
  campaignId: string;
  item: CampaignItem;
  action: ItemAction;
  onClose(): void;
}

export function ItemSheet({ campaignId: id, item, action, onClose }: Props): ReactNode {
  const t = useCampaignText();
  const navigation = useNavigation();
  const shared = { action, itemName: item.name, onClose };
  return action === 'donate' ? (
    <QuantitySheet
      {...shared}
      hint={t('stillOpen', { open: item.quantityOpen })}
      onDone={({ threadId }) => navigation.navigate('Thread', { id: threadId })}
      send={({ quantityNeeded: quantity }, options) =>
        call(pledgeApi.make, { params: { id }, body: { campaignItemId: item.id, quantity } }, options)
      }
    />
  ) : (
    <QuantitySheet
      {...shared}
      hint={t('counts', { received: item.quantityReceived, needed: item.quantityNeeded })}
      limits={reductionLimits(item)}
      send={({ quantityNeeded }, options) =>
        call(campaignApi.reduceItem, { params: { id, itemId: item.id }, body: { quantityNeeded } }, options)
      }
    />
  );
}
