import type { Campaign, Pledge } from '@free-goods/domain/campaigns';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Heading, Icon, Row, radius, Stack, space, Text, Touchable, tones, useColors } from '../../ui';
import { Gallery } from '../photos';
import { HiddenNotice } from '../safety';
import { Progress } from './campaign-card';
import { type Queue, queueNames, waitingIn } from './detail-rows';
import { useCampaignText } from './texts';

export const queueTones = { toAccept: 'wait', toReceive: 'action' } as const;

function QueueTile({ queue, number, onPress }: { queue: Queue; number: number; onPress(): void }): ReactNode {
  const t = useCampaignText();
  const colors = useColors();
  const { ground, ink } = tones[number > 0 ? queueTones[queue] : 'neutral'];
  return (
    <Touchable
      label={t('counted', { label: t(queue), number })}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: 120,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors[ground],
      }}
    >
      <Text size="title" color={ink}>
        {number}
      </Text>
      <Text size="small" bold color={ink}>
        {t(queue)}
      </Text>
    </Touchable>
  );
}

interface Props {
  campaign: Campaign;
  /** Given for the owner, who sees how many wait. */
  pledges: Pledge[] | undefined;
  onQueue(queue: Queue): void;
}

export function CampaignHeader({ campaign, pledges, onQueue }: Props): ReactNode {
  const t = useCampaignText();
  const format = useFormat();
  const { coverPhoto, title, owner, location, endAt, goal, state } = campaign;
  const facts = [
    ['user', t('by', { name: owner.displayName })],
    ['pin', location.label],
    ['calendar', t(state === 'active' ? 'endsOn' : 'endDate', { day: format.day(endAt) })],
  ] as const;
  return (
    <Stack gap="lg">
      {campaign.hidden ? <HiddenNotice /> : coverPhoto && <Gallery photoKeys={[coverPhoto]} />}
      <Heading size="title">{title}</Heading>
      <Progress campaign={campaign} />
      {pledges && state === 'active' && (
        <Row wrap style={{ alignItems: 'stretch' }}>
          {queueNames.map((queue) => (
            <QueueTile
              key={queue}
              queue={queue}
              number={waitingIn(queue, pledges).length}
              onPress={() => onQueue(queue)}
            />
          ))}
        </Row>
      )}
      {goal ? <Text selectable>{goal}</Text> : null}
      <Stack gap="xs">
        {facts.map(([icon, fact]) => (
          <Row key={icon}>
            <Icon name={icon} size={16} color="muted" />
            <Text selectable size="small" color="muted" style={{ flex: 1 }}>
              {fact}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}
