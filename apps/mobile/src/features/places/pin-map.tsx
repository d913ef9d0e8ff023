import { EARTH_RADIUS_M, type Point, RADIANS_PER_DEGREE, spreadPins } from '@free-goods/domain/geo';
import type { GiftPin } from '@free-goods/domain/gifts';
import { type ReactNode, useState } from 'react';
import type { Bounds } from '../../platform/map-shapes';
import { radius, Text, Touchable, useColors } from '../../ui';
import { StreetMap } from './street-map';
import { useText } from './texts';

const CLUSTER_POINTS = 52;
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
  const worldMetres = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(map.centre.lat * RADIANS_PER_DEGREE);
  const clusters = view
    ? spreadPins(
        pins.filter((pin) => isInside(pin, view.bounds)),
        (CLUSTER_POINTS * worldMetres) / WORLD_POINTS_AT_ZOOM_0 / 2 ** view.zoom,
      )
    : [];
  const markers = clusters.map((pin) => ({
    id: `${pin.lat} ${pin.lng}`,
    point: pin,
    onPress: () => onPinPress(pin),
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
