import type { Point } from '@free-goods/domain/geo';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { positionNeedsSettings } from '../../platform/position';
import { Button, FieldError, Link } from '../../ui';
import { usePlace } from './place-store';
import { useText } from './texts';

export function LocateButton({ onLocated }: { onLocated(position: Point): void }): ReactNode {
  const t = useText();
  const place = usePlace();
  const locating = useMutation({
    async mutationFn() {
      const position = await place.locate();
      if (position) return onLocated(position);
      return (await positionNeedsSettings()) ? 'needs settings' : 'not available';
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="locate"
        label={t('useDevice')}
        busy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <FieldError message={locating.data ? t('noPosition') : undefined} />
      {locating.data === 'needs settings' && (
        <Link label={t('openSettings')} onPress={Linking.openSettings} />
      )}
    </>
  );
}
