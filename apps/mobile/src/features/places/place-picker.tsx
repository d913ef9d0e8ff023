import { type ReactNode, useState } from 'react';
import { Loading, SearchField, Stack, Text } from '../../ui';
import { useTownMatches } from './hooks';
import { LocateButton } from './locate-button';
import { usePlace } from './place-store';
import { useText } from './texts';
import { TownOptions } from './town-options';
import type { Town } from './town-rows';

export function PlacePicker({ onDone }: { onDone?(): void }): ReactNode {
  const t = useText();
  const place = usePlace();
  const [text, setText] = useState('');
  const matches = useTownMatches(text, place.point);
  const towns = matches.data ?? [];
  const choose = (town: Town | undefined): void => {
    place.chooseTown(town);
    onDone?.();
  };
  return (
    <Stack>
      <SearchField
        label={t('searchTown')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => towns[0] && choose(towns[0])}
      />
      <Loading query={matches} skeleton={[]}>
        <TownOptions towns={towns} onPick={choose} />
        {towns.length === 0 && text.trim().length > 1 && !matches.isFetching && (
          <Text color="muted">{t('noTown')}</Text>
        )}
      </Loading>
      <LocateButton onLocated={() => choose(undefined)} />
      <Text size="caption" color="muted">
        {t('townCredit')}
      </Text>
    </Stack>
  );
}
