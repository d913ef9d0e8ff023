import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useOnline } from '../../api';
import { useCommonText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Heading,
  IconButton,
  Illustration,
  Notice,
  radius,
  Screen,
  Skeleton,
  space,
  Text,
  useColors,
  useSettled,
} from '../../ui';
import { BadgeButton, UnreadButton } from '../badges';
import { NotificationsButton } from '../notifications';
import { PlacePicker, usePlace } from '../places';
import { useBrowse } from './browse-store';
import { GiftGrid, GRID_WIDTH } from './gift-grid';
import { GiftMap } from './gift-map';
import { HomeFilters } from './home-filters';
import { useGiftText } from './texts';

const GIVE_BUTTON_HEIGHT = 56;

export const HomeScreen = observer(function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const t = useGiftText();
  const common = useCommonText();
  const place = usePlace();
  const browse = useBrowse();
  const { scrim } = useColors();
  const online = useOnline();
  const q = useSettled(browse.typed.trim());
  const area = place.point && browse.chosenRadiusKm && { ...place.point, radiusKm: browse.radiusKm, q };
  const links = (
    <>
      <IconButton icon="campaign" label={t('campaigns')} onPress={() => navigation.navigate('Campaigns')} />
      <UnreadButton />
      <NotificationsButton />
      <BadgeButton
        counts="reports"
        icon="user"
        label={t('profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
  return (
    <Screen root fixed title={common('appName')} width={GRID_WIDTH} headerRight={links}>
      {area ? (
        <>
          <HomeFilters />
          {browse.tilesFailed && browse.view === 'list' && <Notice tone="wait" message={t('noTiles')} />}
          {browse.view === 'map' ? <GiftMap area={area} /> : <GiftGrid area={area} />}
        </>
      ) : place.locating || place.point ? (
        <Skeleton heights={[48, 44]} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: space.md, paddingBottom: 2 * GIVE_BUTTON_HEIGHT }}
        >
          <Illustration />
          <Heading>{t('whereTitle')}</Heading>
          <Text color="muted">{t('whereHint')}</Text>
          <PlacePicker />
        </ScrollView>
      )}
      <Button
        icon="plus"
        label={t('giveButton')}
        disabled={!online}
        onPress={() => navigation.navigate('NewGift')}
        style={{
          position: 'absolute',
          borderRadius: radius.pill,
          bottom: space.xxl + space.md,
          right: space.xl,
          minHeight: GIVE_BUTTON_HEIGHT,
          paddingHorizontal: space.xl,
          boxShadow: `0 4px 12px -4px ${scrim}`,
        }}
      />
    </Screen>
  );
});
