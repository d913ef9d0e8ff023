import { accountApi } from '@free-goods/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { download, useOnline } from '../../api';
import { Card, Confirm, Failure, MenuRow } from '../../ui';
import { session } from '../session';
import { useText } from './texts';

const exits = ['signOut', 'signOutEverywhere', 'deleteMe'] as const;
type Exit = (typeof exits)[number];

export function DataRights(): ReactNode {
  const t = useText();
  const online = useOnline();
  const [asked, setAsked] = useState<Exit>();
  const exporting = useMutation({
    mutationFn: () => download(accountApi.exportMe, {}, 'free-goods-export.zip'),
  });
  const leaving = useMutation({
    mutationFn: (exit: Exit) => (exit === 'signOut' ? session.signOut() : session.endWith(exit)),
  });
  return (
    <Card gap="xs">
      <MenuRow
        icon="download"
        label={t('export')}
        disabled={!online}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exits.map((exit) => (
        <MenuRow
          key={exit}
          icon={exit === 'deleteMe' ? 'trash' : 'signOut'}
          label={t(exit)}
          danger={exit === 'deleteMe'}
          disabled={!online && exit !== 'signOut'}
          busy={leaving.isPending && leaving.variables === exit}
          onPress={() => setAsked(exit)}
        />
      ))}
      <Failure error={exporting.error ?? leaving.error} />
      {asked && (
        <Confirm
          question={t(`${asked}Question`)}
          consequence={t(`${asked}Consequence`)}
          action={{ label: t(asked), variant: asked === 'deleteMe' ? 'danger' : 'primary' }}
          worksOffline={asked === 'signOut'}
          onConfirm={() => leaving.mutate(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}
