import { alertApi, MAX_ALERTS } from '@free-goods/domain/alerts';
import { publicPoint } from '@free-goods/domain/geo';
import type { GiftArea } from '@free-goods/domain/gifts';
import { wordsOf } from '@free-goods/domain/text';
import type { ReactNode } from 'react';
import { ApiError, call, refresh, useWrite } from '../../api';
import { Failure, Notice, Stack, space, WriteButton } from '../../ui';
import { PushOffer } from '../notifications';
import { useAlerts } from './queries';
import { useText } from './texts';

const keyOf = ({ q, radiusKm, ...point }: GiftArea): string =>
  JSON.stringify([wordsOf(q), radiusKm, publicPoint(point)]);

export function AlertOffer({ area, hasResults }: { area: GiftArea; hasResults?: boolean }): ReactNode {
  const t = useText();
  const isSaved = useAlerts().items.some((alert) => keyOf(alert) === keyOf(area));
  const saving = useWrite(
    (body: GiftArea) => call(alertApi.save, { body }),
    undefined,
    () => refresh('alerts'),
  );
  const isFull = saving.error instanceof ApiError && saving.error.data?.fields?.alerts;
  return (
    <Stack gap="sm" style={{ margin: space.xs, marginBottom: space.sm }}>
      {isSaved ? (
        <Notice tone="action" message={t('saved')} />
      ) : (
        <WriteButton
          pill
          variant="secondary"
          icon="bell"
          label={t(hasResults ? 'offerMore' : area.q ? 'offer' : 'offerAny')}
          busy={saving.isPending}
          onPress={() => saving.mutate(area)}
          style={{ alignSelf: 'center' }}
        />
      )}
      {isSaved && <PushOffer />}
      {isFull ? (
        <Notice tone="wait" message={t('tooMany', { max: MAX_ALERTS })} />
      ) : (
        <Failure error={saving.error} />
      )}
    </Stack>
  );
}
