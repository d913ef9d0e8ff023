import { distanceMetres, publicPoint, roundedKm } from '@free-goods/domain/geo';
import type { Gift } from '@free-goods/domain/gifts';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useDeferredValue } from 'react';
import { Linking, Platform } from 'react-native';
import { useOnline } from '../../api';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Card, Icon, Loading, Notice, Row, Screen, Tag, Text } from '../../ui';
import { UnreadButton } from '../badges';
import { PushOffer } from '../notifications';
import { Gallery } from '../photos';
import { AreaMap, usePlace } from '../places';
import { HiddenNotice, ReportButton } from '../safety';
import { useUserId } from '../session';
import { ShareButton } from '../share';
import { GiftActions } from './gift-actions';
import { GiftPrompts } from './gift-prompts';
import { StateTag } from './gift-rows';
import { GiftStatus } from './gift-status';
import { useGift } from './queries';
import { useGiftText } from './texts';

const MAPS_SEARCH = Platform.select({
  ios: 'maps:?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

/** A gift has no title, so a description as short as this is set as one. */
const TITLE_LENGTH = 80;

const Facts = observer(function Facts({ gift: { location, owner, actions } }: { gift: Gift }): ReactNode {
  const t = useGiftText();
  const format = useFormat();
  const { point } = usePlace();
  const distance = point && format.distance(roundedKm(distanceMetres(point, publicPoint(location))));
  return (
    <Card>
      <Row>
        <Icon name="user" color="muted" />
        <Text style={{ flex: 1 }}>{t('from', { name: owner.displayName })}</Text>
      </Row>
      <Row>
        <Icon name="pin" color="muted" />
        <Text selectable style={{ flex: 1 }}>
          {[location.label, distance].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <AreaMap location={location} />
      {actions.includes('reserve') && (
        <Text size="small" color="muted">
          {t('addressLater')}
        </Text>
      )}
      {location.street ? (
        <Button
          variant="secondary"
          icon="map"
          label={t('openMaps')}
          onPress={() => Linking.openURL(MAPS_SEARCH + encodeURIComponent(location.label))}
        />
      ) : null}
    </Card>
  );
});

export function GiftScreen({ navigation, route }: ScreenProps<'Gift'>): ReactNode {
  const t = useGiftText();
  const query = useGift(route.params.id);
  const gift = query.data;
  const online = useOnline();
  // The photo, the words and the next step answer the tap. The rest follows a frame later.
  const isPainted = useDeferredValue(true, false);
  const isOwn = gift?.ownerId === useUserId();
  const canOfferAgain = isOwn && gift?.state === 'withdrawn' && !gift.hidden;
  const isFresh = isOwn && route.params.justPublished && gift?.state === 'available';
  // The bar holds the next step. What is rarely wanted stands at the end of the page.
  const isIdle = gift?.state === 'available';
  const isOver = gift?.state !== 'reserved' || !gift.taker;
  const footer = gift && (
    <>
      {isOver && <GiftStatus gift={gift} />}
      <GiftPrompts gift={gift} />
      {isFresh && (
        <Button
          icon="plus"
          label={t('giveAnother')}
          disabled={!online}
          onPress={() => navigation.replace('NewGift')}
        />
      )}
      {canOfferAgain && (
        <Button
          label={t('offerAgain')}
          disabled={!online}
          onPress={() => navigation.replace('NewGift', { again: gift.id })}
        />
      )}
      <GiftActions
        key={gift.id}
        gift={gift}
        only={isIdle ? ['reserve', 'edit', 'withdraw'] : ['give', 'collect', 'message']}
      />
    </>
  );
  const links = (
    <>
      {gift && !gift.hidden && ['available', 'reserved'].includes(gift.state) && (
        <ShareButton path={`gifts/${gift.id}`} />
      )}
      {gift && !isOwn && <ReportButton kind="gift" refId={gift.id} author={gift.owner} />}
      <UnreadButton />
    </>
  );
  return (
    <Screen title={t('gift')} headerRight={isPainted && links} footer={footer}>
      <Loading query={query} skeleton={[270, 56, 120]} />
      {gift && (
        <>
          {isFresh && <Notice tone="action" message={t('published')} />}
          {isFresh && <PushOffer />}
          {!isOver && <GiftStatus gift={gift} />}
          {gift.hidden ? <HiddenNotice /> : <Gallery photoKeys={gift.photos} />}
          <Row wrap>
            <StateTag state={gift.state} />
            <Tag tone="neutral" label={t(gift.condition)} />
          </Row>
          <Text selectable size={gift.description.length <= TITLE_LENGTH ? 'heading' : 'body'}>
            {gift.description}
          </Text>
          {isPainted && <Facts gift={gift} />}
          {!isIdle && <GiftActions key={gift.id} gift={gift} only={['edit', 'cancel', 'withdraw']} />}
        </>
      )}
    </Screen>
  );
}
