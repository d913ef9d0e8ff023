import { type Pledge, type PledgeAction, pledgeApi } from '@free-goods/domain/campaigns';
import type { Thread } from '@free-goods/domain/chat';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { call, followsThreads, useOnline } from '../../api';
import { Button, Card, Confirm, FieldError, Loading, Row, Tag, Text } from '../../ui';
import { useUserId } from '../session';
import { useRefusalText } from './quantity-sheet';
import { useCampaignWrite } from './queries';
import { useCampaignText } from './texts';

const tones = {
  pending: 'wait',
  accepted: 'action',
  received: 'action',
  declined: 'neutral',
  cancelled: 'neutral',
} as const;

/** `inThread` swaps the way to the thread for the way to the campaign. */
export function PledgeCard({ pledge, inThread }: { pledge: Pledge; inThread?: boolean }): ReactNode {
  const t = useCampaignText();
  const refusalText = useRefusalText();
  const navigation = useNavigation();
  const online = useOnline();
  const isOwn = pledge.donorId === useUserId();
  const [asked, setAsked] = useState<PledgeAction>();
  const decision = useCampaignWrite((action: PledgeAction, options) =>
    call(pledgeApi[action], { params: { id: pledge.id } }, options),
  );
  const what = `${pledge.quantity} × ${pledge.itemName}`;
  return (
    <Card gap="sm">
      <Row>
        <Text bold style={{ flex: 1 }}>
          {what}
        </Text>
        <Tag label={t(pledge.state)} tone={tones[pledge.state]} />
      </Row>
      <Text size="small" color="muted">
        {isOwn ? pledge.campaignTitle : pledge.donor.displayName}
      </Text>
      <FieldError message={refusalText(decision.error)} />
      <Row wrap>
        {pledge.actions.map((action) => (
          <Button
            key={action}
            pill
            label={t(action)}
            variant={action === 'accept' || action === 'receive' ? 'primary' : 'plain'}
            disabled={!online || decision.isPending}
            onPress={() => (action === 'accept' ? decision.mutate(action) : setAsked(action))}
          />
        ))}
        <Button
          pill
          variant="secondary"
          label={t(inThread ? 'campaign' : 'message')}
          onPress={() =>
            inThread
              ? navigation.navigate('Campaign', { id: pledge.campaignId })
              : navigation.navigate('Thread', { id: pledge.threadId })
          }
        />
      </Row>
      {asked && (
        <Confirm
          question={what}
          consequence={t('final')}
          action={{ label: t(asked) }}
          onConfirm={() => decision.mutate(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}

export function PledgeThreadCard({ thread: { refId: id } }: { thread: Thread }): ReactNode {
  const query = useQuery({
    queryKey: ['campaigns', 'pledge', id],
    queryFn: () => call(pledgeApi.read, { params: { id } }),
    ...followsThreads,
  });
  return query.data ? (
    <PledgeCard inThread pledge={query.data} />
  ) : (
    <Loading query={query} skeleton={[120]} />
  );
}
