import { mergePins, type Point } from '@free-goods/domain/geo';
import type { GiftPin } from '@free-goods/domain/gifts';
import { type ReactNode, useState } from 'react';
import type { Bounds } from '../../platform/map-shapes';
import { radius, Text, Touchable, useColors } from '../../ui';
import { StreetMap } from './street-map';
import { useText } from './texts';

const CLUSTER_POINTS = 80;
const WORLD_POINTS_AT_ZOOM_0 = 512;

interface Props {
  centre: Point;
  radiusKm: number;
  pins: GiftPin[];
  plain: boolean;
  onPinPress(pin: GiftPin): void;
  onTilesFailed(): void;
}

function isInside({ lat, lng }: Point, [west, south, east, north]: Bounds): boolean {
  return south <= lat && lat <= north && (((lng - west) % 360) + 360) % 360 <= east - west;
}

/** Clusters are buttons rather than a map layer, so that a keyboard reaches them and they need no map fonts. */
export function PinMap({ pins, onPinPress, ...map }: Props): ReactNode {
  const t = useText();
  const colors = useColors();
  const [view, setView] = useState<{ bounds: Bounds; zoom: number }>();
  const clusters = view
    ? mergePins(pins, (360 * CLUSTER_POINTS) / WORLD_POINTS_AT_ZOOM_0 / 2 ** Math.round(view.zoom)).filter(
        (pin) => isInside(pin, view.bounds),
      )
    : [];
  const markers = clusters.map((pin) => ({
    id: `${pin.lat} ${pin.lng}`,
    point: pin,
    content: (
      <Touchable
        label={t('giftsHere', { number: pin.count })}
        onPress={() => onPinPress(pin)}
        style={{
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.pill,
          backgroundColor: colors.action,
          borderWidth: 3,
          borderColor: colors.card,
        }}
      >
        <Text bold size="small" color="onAction">
          {pin.count}
        </Text>
      </Touchable>
    ),
  }));
  return (
    <StreetMap
      {...map}
      style={{ flex: 1 }}
      showsRing
      markers={markers}
      onMoved={(bounds, zoom) => setView({ bounds, zoom })}
    />
  );
}
