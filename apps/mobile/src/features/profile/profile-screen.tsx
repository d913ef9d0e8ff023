import type { Language } from '@free-goods/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useErrorText } from '../../i18n';
import { Button, Card, Confirm, FieldError, Screen, Stack, Text } from '../../ui';
import { OwnCampaigns } from '../campaigns';
import { UnreadButton } from '../chat';
import { LanguagePicker, session } from '../session';
import { OwnGifts, OwnReservations } from './own-gifts';
import { useText } from './texts';

export const ProfileScreen = observer(function ProfileScreen(): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  const [asking, setAsking] = useState(false);
  const language = useMutation({ mutationFn: (chosen: Language) => session.changeLanguage(chosen) });
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <Screen title={t('profile')} headerRight={<UnreadButton />}>
      <Card>
        <Stack gap="xs">
          <Text size="title">{session.user?.displayName}</Text>
          <Text color="muted">{session.user?.email}</Text>
        </Stack>
        <LanguagePicker onChange={language.mutate} />
        <FieldError message={language.error ? errorText(language.error) : undefined} />
        <Button
          variant="plain"
          label={t('signOut')}
          busy={signOut.isPending}
          onPress={() => setAsking(true)}
        />
      </Card>
      <OwnReservations />
      <OwnGifts />
      <OwnCampaigns />
      {asking && (
        <Confirm
          question={t('signOutQuestion')}
          consequence={t('signOutConsequence')}
          action={{ label: t('signOut') }}
          onConfirm={signOut.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
});
