import { type Campaign, ENDING_SOON_DAYS } from '@free-goods/domain/campaigns';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Row, radius, Stack, space, Tag, Text, Touchable, useColors } from '../../ui';
import { Thumbnail } from '../photos';
import { useCampaignText } from './texts';

const COVER_SIDE = 72;

export function Bar({
  label,
  percent,
  height,
}: {
  label: string;
  percent: number;
  height: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={{ height, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' }}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.action }} />
    </View>
  );
}

export function Progress({
  campaign: { title, progress, state, daysLeft },
}: {
  campaign: Campaign;
}): ReactNode {
  const t = useCampaignText();
  const time = daysLeft > 1 ? t('daysLeft', { days: daysLeft }) : t('lastDay');
  return (
    <Stack gap="sm">
      <Bar label={title} percent={progress} height={space.md} />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text bold>{`${progress}%`}</Text>
        <Tag
          label={state === 'active' ? time : t(state)}
          tone={state === 'active' && daysLeft <= ENDING_SOON_DAYS ? 'wait' : 'neutral'}
        />
      </Row>
    </Stack>
  );
}

export function CampaignCard({ campaign }: { campaign: Campaign }): ReactNode {
  const navigation = useNavigation();

  const { id, title, coverPhoto, location, progress, items } = campaign;
  const wanted = items.filter(({ quantityOpen }) => quantityOpen > 0);
  return (
    <Touchable
      label={`${title}, ${location.town}, ${progress}%`}
      onPress={() => navigation.navigate('Campaign', { id })}
    >
      <Card>
        <Row gap="md">
          <Thumbnail photoKey={coverPhoto} side={COVER_SIDE} icon="campaign" />
          <Stack gap="xs" style={{ flex: 1 }}>
            <Text bold>{title}</Text>
            {campaign.state === 'active' && wanted.length > 0 && (
              <Text size="small" numberOfLines={2}>
                {wanted.map(({ name, quantityOpen }) => `${quantityOpen}\u00a0×\u00a0${name}`).join(' · ')}
              </Text>
            )}
            <Text size="caption" color="muted">
              {location.town}
            </Text>
          </Stack>
        </Row>
        <Progress campaign={campaign} />
      </Card>
    </Touchable>
  );
}
