import { type DecisionAction, moderationApi, type Report } from '@free-goods/domain/safety';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { call } from '../../api';
import { useFormat } from '../../i18n';
import { Card, Row, radius, Stack, space, Tag, Text, useColors, WriteButton } from '../../ui';
import { useSafetyText } from '../safety';
import { useModerationText } from './texts';

const PHOTO_SIDE = 128;

export function ReportCard({
  report,
  onDecide,
}: {
  report: Report;
  onDecide(action: DecisionAction): void;
}): ReactNode {
  const t = useModerationText();
  const safetyText = useSafetyText();
  const format = useFormat();
  const { sunken } = useColors();
  const { id, kind, author, reporter } = report;
  const photos = useQuery({
    queryKey: ['reported photos', id],
    queryFn: () => call(moderationApi.photos, { params: { id } }),
    enabled: kind === 'gift' || kind === 'campaign',
    staleTime: Number.POSITIVE_INFINITY,
  });
  return (
    <Card>
      <Row wrap>
        <Tag tone="wait" label={safetyText(report.reason)} />
        <Text size="small" color="muted">{`${safetyText(kind)} · ${format.recent(report.createdAt)}`}</Text>
      </Row>
      <Stack gap="sm" style={{ padding: space.md, borderRadius: radius.control, backgroundColor: sunken }}>
        {photos.data && (
          <Row wrap>
            {[...new Set(photos.data.items)].map((uri) => (
              <Image
                key={uri}
                accessibilityLabel={t('photo')}
                source={uri}
                cachePolicy="none"
                contentFit="contain"
                style={{ width: PHOTO_SIDE, height: PHOTO_SIDE }}
              />
            ))}
          </Row>
        )}
        <Text selectable>{report.excerpt}</Text>
        <Text size="caption" color="muted">
          {t('author', { name: format.name(author), number: report.earlierSanctions })}
        </Text>
      </Stack>
      {report.note ? <Text selectable>{report.note}</Text> : null}
      <Text selectable size="caption" color="muted">
        {t('reporter', {
          name: reporter ? format.name(reporter) : (report.contact ?? t('visitor')),
          number: report.reportCount,
        })}
      </Text>
      <Row wrap>
        {report.actions.map((action) => (
          <WriteButton
            key={action}
            pill
            variant={action === 'dismiss' ? 'secondary' : 'quietDanger'}
            style={{ flexGrow: 1 }}
            label={t(action)}
            onPress={() => onDecide(action)}
          />
        ))}
      </Row>
    </Card>
  );
}
