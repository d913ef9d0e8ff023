import { type Campaign, type CampaignItem, type Pledge, progressOf } from '@free-goods/domain/campaigns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../api';
import { Button, Card, Icon, Row, Stack, space, Tag, Text, Touchable } from '../../ui';
import { Bar } from './campaign-card';
import { queueTones } from './campaign-header';
import { queueNames, waitingIn } from './detail-rows';
import { type ItemAction, reductionLimits } from './item-sheet';
import { useCampaignText } from './texts';

interface Props {
  campaign: Campaign;
  item: CampaignItem;
  /** Those that can be unfolded under it. */
  pledges: Pledge[];
  isUnfolded: boolean;
  onToggle(): void;
  onAction(action: ItemAction): void;
}

function PledgeSummary({
  item,
  pledges,
  isUnfolded,
  onToggle,
}: Omit<Props, 'campaign' | 'onAction'>): ReactNode {
  const t = useCampaignText();
  const total = t('counted', { label: t('pledges'), number: pledges.length });
  const waiting = queueNames.flatMap((queue) => {
    const number = waitingIn(queue, pledges).length;
    return number > 0 ? [{ tone: queueTones[queue], label: t('counted', { label: t(queue), number }) }] : [];
  });
  return (
    <Touchable
      label={[item.name, total, ...waiting.map(({ label }) => label)].join(', ')}
      aria-expanded={isUnfolded}
      onPress={onToggle}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm }}
    >
      <Row wrap gap="xs" style={{ flex: 1, paddingVertical: space.xs }}>
        <Tag tone="neutral" label={total} />
        {waiting.map((tag) => (
          <Tag key={tag.tone} {...tag} />
        ))}
      </Row>
      <View style={{ transform: [{ rotate: isUnfolded ? '-90deg' : '90deg' }] }}>
        <Icon name="next" color="muted" />
      </View>
    </Touchable>
  );
}

export function ItemRow({ campaign: { actions }, onAction, ...summary }: Props): ReactNode {
  const t = useCampaignText();
  const online = useOnline();
  const { name, quantityReceived: received, quantityNeeded: needed, quantityOpen } = summary.item;
  const { min, max } = reductionLimits(summary.item);
  const button = (action: ItemAction, variant: 'primary' | 'plain'): ReactNode => (
    <Button
      pill
      variant={variant}
      label={t(action)}
      aria-label={`${t(action)}: ${name}`}
      disabled={!online}
      onPress={() => onAction(action)}
    />
  );
  return (
    <Card gap="sm">
      <Row>
        <Stack style={{ flex: 1, gap: 0 }}>
          <Text bold>{name}</Text>
          <Text size="small" color="muted">
            {t('counts', { received, needed })}
          </Text>
        </Stack>
        {actions.includes('donate') &&
          (quantityOpen > 0 ? button('donate', 'primary') : <Tag tone="action" label={t('covered')} />)}
        {actions.includes('edit') && min < max && button('reduce', 'plain')}
      </Row>
      <Bar label={name} percent={progressOf([{ needed, received, accepted: 0 }])} height={space.xs} />
      {summary.pledges.length > 0 && <PledgeSummary {...summary} />}
    </Card>
  );
}
