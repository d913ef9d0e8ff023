import type { Point } from '@free-goods/domain/geo';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, FieldError } from '../../ui';
import { usePlace } from './place-store';
import { useText } from './texts';

export function LocateButton({ onLocated }: { onLocated(position: Point): void }): ReactNode {
  const t = useText();
  const place = usePlace();
  const locating = useMutation({
    mutationFn: () => place.locate(),
    onSuccess: (position) => position && onLocated(position),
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
      <FieldError message={locating.isSuccess && !locating.data ? t('noPosition') : undefined} />
    </>
  );
}
