import type { Language, User } from '@free-goods/domain/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useOnline } from '../../api';
import { useRecordText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import {
  Card,
  Failure,
  Heading,
  IconButton,
  MenuRow,
  Row,
  radius,
  Screen,
  Stack,
  space,
  Text,
  useColors,
} from '../../ui';
import { SavedSearches } from '../alerts';
import { UnreadButton, useUnread } from '../badges';
import { OwnCampaigns } from '../campaigns';
import { useModerationText } from '../moderation';
import { NotificationSwitches } from '../notifications';
import { BlockedPeople, useSafetyText } from '../safety';
import { LanguagePicker, session } from '../session';
import { AccountDetails } from './account-details';
import { DataRights } from './data-rights';
import { OwnGifts, OwnReservations } from './own-gifts';
import { useText } from './texts';

const AVATAR_SIDE = 56;

function Identity({ user: { displayName, record } }: { user: User }): ReactNode {
  const recordText = useRecordText();
  const { actionSoft } = useColors();
  const language = useMutation({ mutationFn: (language: Language) => session.change({ language }) });
  return (
    <Card>
      <Row gap="md">
        <View
          aria-hidden
          style={{
            width: AVATAR_SIDE,
            height: AVATAR_SIDE,
            borderRadius: radius.pill,
            backgroundColor: actionSoft,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Text size="title" color="onActionSoft" allowFontScaling={false}>
            {Array.from(displayName)[0]?.toUpperCase()}
          </Text>
        </View>
        <Stack style={{ flex: 1, gap: 0 }}>
          <Text size="heading">{displayName}</Text>
          {/* A user stored by an earlier release has no record until the server has answered. */}
          <Text size="small" color="muted">
            {record && recordText(record)}
          </Text>
        </Stack>
      </Row>
      <LanguagePicker disabled={!useOnline()} onChange={language.mutate} />
      <Failure error={language.error} />
    </Card>
  );
}

export const ProfileScreen = observer(function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactNode {
  const t = useText();
  const safetyText = useSafetyText();
  const moderationText = useModerationText();
  const { reports } = useUnread();
  useQuery({ queryKey: ['me'], queryFn: () => session.reload(), subscribed: useIsFocused() });
  const scroll = useRef<ScrollView>(null);
  const [top, settings] = [useRef<View>(null), useRef<View>(null)];
  const { user } = session;
  if (!user) return null;
  // Measured at the tap, because the lists above grow as they load.
  const showSettings = (): void =>
    void (
      top.current && settings.current?.measureLayout(top.current, (_, y) => scroll.current?.scrollTo({ y }))
    );
  const links = (
    <>
      <IconButton icon="settings" label={t('settings')} onPress={showSettings} />
      <UnreadButton />
    </>
  );
  return (
    <Screen title={t('profile')} headerRight={links} scrollRef={scroll}>
      <Stack ref={top} gap="lg" collapsable={false}>
        <Identity user={user} />
        {user.role === 'moderator' && (
          <Card style={{ paddingVertical: space.xs }}>
            <MenuRow
              icon="shield"
              label={moderationText('moderation')}
              count={reports}
              onPress={() => navigation.navigate('Moderation')}
            />
          </Card>
        )}
        <OwnReservations />
        <OwnGifts />
        <OwnCampaigns />
        <SavedSearches />
        <View ref={settings} collapsable={false}>
          <NotificationSwitches user={user} />
        </View>
        <BlockedPeople />
        <Stack>
          <Heading>{t('account')}</Heading>
          <AccountDetails user={user} />
          <Card gap="xs">
            <MenuRow icon="document" label={t('legal')} onPress={() => navigation.navigate('Legal')} />
            <MenuRow
              icon="shield"
              label={safetyText('decisions')}
              onPress={() => navigation.navigate('Decisions')}
            />
          </Card>
          <DataRights />
        </Stack>
      </Stack>
    </Screen>
  );
});
