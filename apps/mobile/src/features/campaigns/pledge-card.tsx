import { type Pledge, type PledgeAction, type PledgeState, pledgeApi } from '@free-goods/domain/campaigns';
import type { Thread } from '@free-goods/domain/chat';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { call, followsThreads, useOnline } from '../../api';
import { useFormat } from '../../i18n';
import { Button, Card, Confirm, IconButton, Loading, Row, Stack, Tag, Text, useColors } from '../../ui';
import { WriteFailure } from '../forms';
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

const variants = { accept: 'primary', receive: 'secondary', decline: 'plain', cancel: 'plain' } as const;

interface Props {
  pledge: Pledge;
  /** How many of its item are still needed, where that is known. */
  open?: number;
  /** Swaps the way to the thread for the way to the campaign. */
  inThread?: boolean;
}

interface Decision {
  action: PledgeAction;
  /** The state that was on screen at the tap. */
  from: PledgeState;
}

export function PledgeCard({ pledge: listed, open, inThread }: Props): ReactNode {
  const t = useCampaignText();
  const format = useFormat();
  const refusalText = useRefusalText();
  const navigation = useNavigation();
  const online = useOnline();
  const { actionSoft } = useColors();
  const isOwn = listed.donorId === useUserId();
  const [asked, setAsked] = useState<PledgeAction>();
  const decision = useCampaignWrite(({ action }: Decision, options) =>
    call(pledgeApi[action], { params: { id: listed.id } }, options),
  );
  const overtaken = decision.variables?.from !== listed.state;
  // The answer shows at once, while a long list is still being read again.
  const pledge = decision.data && !overtaken ? decision.data : listed;
  const decide = (action: PledgeAction): void => decision.mutate({ action, from: listed.state });
  const what = `${pledge.quantity} × ${pledge.itemName || t('item')}`;
  const who = isOwn ? pledge.campaignTitle || t('campaign') : format.name(pledge.donor);
  const isTooMany = pledge.actions.includes('accept') && open !== undefined && pledge.quantity > open;

  const way = inThread ? (
    <Button
      pill
      variant="secondary"
      label={t('campaign')}
      onPress={() => navigation.navigate('Campaign', { id: pledge.campaignId })}
    />
  ) : (
    <IconButton
      icon="message"
      label={t('message')}
      onPress={() => navigation.navigate('Thread', { id: pledge.threadId })}
      style={{ backgroundColor: actionSoft }}
    />
  );
  return (
    <Card gap="sm" role="group" aria-label={`${what}, ${who}`}>
      <Row style={{ alignItems: 'flex-start' }}>
        <Stack gap="xs" style={{ flex: 1 }}>
          <Text bold>{what}</Text>
          <Row wrap>
            <Tag label={t(pledge.state)} tone={tones[pledge.state]} />
            <Text size="small" color="muted" style={{ flexShrink: 1 }}>
              {who}
            </Text>
          </Row>
        </Stack>
        {way}
      </Row>
      {isTooMany && !decision.error && (
        <Text size="small" color="onWaitSoft">
          {t('onlyNeeded', { open })}
        </Text>
      )}
      {decision.isError && (
        <WriteFailure
          error={decision.error}
          message={refusalText(decision.error)}
          overtaken={overtaken}
          onRetry={() => decision.mutate(decision.variables)}
        />
      )}
      {pledge.actions.length > 0 && (
        <Row wrap>
          {pledge.actions.map((action) => (
            <Button
              key={action}
              pill
              label={t(action)}
              variant={action === 'accept' && isTooMany ? 'plain' : variants[action]}
              disabled={!online || decision.isPending}
              onPress={() => (action === 'accept' ? decide(action) : setAsked(action))}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      )}
      {asked && (
        <Confirm
          question={`${what} · ${who}`}
          consequence={t('final')}
          action={{ label: t(asked) }}
          onConfirm={() => decide(asked)}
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
