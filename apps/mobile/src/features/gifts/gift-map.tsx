import { type GiftArea, type GiftPin, giftApi, MAX_RADIUS_KM } from '@free-goods/domain/gifts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { call } from '../../api';
import { Loading, Sheet } from '../../ui';
import { PinMap } from '../places';
import { useBrowse } from './browse-store';
import { GiftRows } from './gift-rows';
import { useNearbyGifts } from './queries';
import { useGiftText } from './texts';

function PinSheet({ pin, q, onClose }: { pin: GiftPin; q: string; onClose(): void }): ReactNode {
  const t = useGiftText();
  const gifts = useNearbyGifts(
    {
      lat: pin.lat,
      lng: pin.lng,
      radiusKm: Math.min(pin.radiusKm, MAX_RADIUS_KM),
      q,
    },
    'atPin',
  );
  return (
    <Sheet title={t('here')} onClose={onClose}>
      <GiftRows list={gifts} empty={t('gone')} onOpen={onClose} />
    </Sheet>
  );
}

export const GiftMap = observer(function GiftMap({ area }: { area: GiftArea }): ReactNode {
  const browse = useBrowse();
  const [tapped, setTapped] = useState<GiftPin>();
  const pins = useQuery({
    queryKey: ['gifts', 'pins', area],
    queryFn: () => call(giftApi.pins, { query: area }),
    subscribed: useIsFocused(),
  });
  return (
    <>
      {pins.isError && <Loading query={pins} skeleton={[]} />}
      <PinMap
        centre={{ lat: area.lat, lng: area.lng }}
        radiusKm={area.radiusKm}
        pins={pins.data?.items ?? []}
        plain={browse.tilesFailed}
        onPinPress={setTapped}
        onTilesFailed={() => browse.fallBackToList()}
      />
      {tapped && <PinSheet pin={tapped} q={area.q} onClose={() => setTapped(undefined)} />}
    </>
  );
});
