import { notificationApi } from '@free-goods/domain/notifications';
import { useLinkTo } from '@react-navigation/native';
import { type UseMutationResult, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { call, refresh, useOnline } from '../../api';
import { useCommonText } from '../../i18n';
import { type PushPermission, push } from '../../platform/push';
import { Button, IconButton, Notice, Row, space } from '../../ui';
import { storedFor, useUserId } from '../session';
import { useText } from './texts';

async function registerDevice(): Promise<boolean> {
  if ((await push.permission()) !== 'granted') return false;
  const body = await push.subscribe(async () => (await call(notificationApi.webPushKey, {})).publicKey);
  await call(notificationApi.setPushTarget, { body });
  return true;
}

/** Ties a device that may show pushes to this sign-in, and opens the screen of one that is tapped. It never asks. */
export function usePushes(): void {
  const linkTo = useLinkTo();
  const open = useEffectEvent((path: string) => linkTo(`/app/${path}`));
  useEffect(() => push.onOpen(open), []);
  useQuery({
    queryKey: ['push', 'target'],
    queryFn: registerDevice,
    staleTime: ({ state }) => (state.data ? Number.POSITIVE_INFINITY : 0),
  });
}

export function usePushPermission(): {
  permission: PushPermission | undefined;
  asking: UseMutationResult<unknown, Error, void>;
} {
  const { data: permission } = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: push.permission,
    networkMode: 'always',
  });
  const asking = useMutation({
    mutationFn: () => push.ask().then(registerDevice),
    onSettled: () => refresh('push', 'permission'),
  });
  return { permission, asking };
}

/** Stands where the user has just begun to wait for someone. Once closed, it stays away. */
export function PushOffer(): ReactNode {
  const t = useText();
  const common = useCommonText();
  const online = useOnline();
  const { permission, asking } = usePushPermission();
  const declined = storedFor<boolean>(useUserId(), 'push-declined');
  const wanted = useQuery({
    queryKey: ['push', 'offer'],
    queryFn: async () => !(await declined.read()),
    networkMode: 'always',
  });
  if (asking.isError) return <Notice tone="neutral" message={t('pushFailed')} />;
  if (permission !== 'askable' || !wanted.data || !online) return null;
  return (
    <Notice tone="action" message={t('offer')}>
      <Row style={{ gap: 0, margin: -space.xs }}>
        <Button pill label={t('allow')} busy={asking.isPending} onPress={() => asking.mutate()} />
        <IconButton
          icon="close"
          label={common('notNow')}
          onPress={() => declined.write(true).then(() => wanted.refetch())}
        />
      </Row>
    </Notice>
  );
}
