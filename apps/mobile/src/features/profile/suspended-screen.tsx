import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen, Text } from '../../ui';
import { OwnDecisions } from '../safety';
import { session } from '../session';
import { DataRights } from './data-rights';
import { useText } from './texts';

const POLL_MS = 15_000;

export function SuspendedScreen(): ReactNode {
  const t = useText();
  // The app opens again by itself once the suspension is over.
  useQuery({ queryKey: ['me'], queryFn: () => session.reload(), refetchInterval: POLL_MS });
  return (
    <Screen root title={t('suspended')}>
      <Text color="muted">{t('suspendedHint')}</Text>
      <OwnDecisions />
      <DataRights />
    </Screen>
  );
}
