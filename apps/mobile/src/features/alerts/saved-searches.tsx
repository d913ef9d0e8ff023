import { type Alert, alertApi } from '@free-goods/domain/alerts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call, isPassing, refresh, useOnline, useWrite } from '../../api';
import { useFormat, useLanguage } from '../../i18n';
import { Card, Failure, Heading, Icon, IconButton, Row, Rows, Stack, Text } from '../../ui';
import { useGeoService } from '../places';
import { useAlerts } from './queries';
import { useText } from './texts';

function AlertRow({ alert: { id, q, lat, lng, radiusKm } }: { alert: Alert }): ReactNode {
  const t = useText();
  const format = useFormat();
  const geo = useGeoService();
  const online = useOnline();
  const place = useQuery({
    queryKey: ['town at', useLanguage(), lat, lng],
    queryFn: () => geo.reverse(lat, lng),
    networkMode: 'always',
    retry: false,
  });
  const removing = useWrite(
    () => call(alertApi.remove, { params: { id } }),
    undefined,
    () => refresh('alerts'),
  );
  const search = q || t('anything');
  return (
    <Card>
      <Row gap="md">
        <Icon name="search" color="muted" />
        <Stack style={{ flex: 1, gap: 0 }}>
          <Text bold>{search}</Text>
          <Text size="small" color="muted">
            {[place.data?.town, format.distance(radiusKm)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <IconButton
          icon="trash"
          label={t('remove', { search })}
          disabled={!online || removing.isPending}
          onPress={() => removing.mutate()}
        />
      </Row>
      {isPassing(removing.error) && <Failure error={removing.error} />}
    </Card>
  );
}

export function SavedSearches(): ReactNode {
  const t = useText();
  return (
    <Stack>
      <Heading>{t('alerts')}</Heading>
      <Rows list={useAlerts()} empty={t('none')} row={(alert) => <AlertRow key={alert.id} alert={alert} />} />
    </Stack>
  );
}
