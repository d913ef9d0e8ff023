import { type Point, publicPoint } from '@free-goods/domain/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, Stack, Text, useColors } from '../../ui';
import { StreetMap } from './street-map';
import { useText } from './texts';

/** The true place is at most 200 m from its public point. */
const RING_KM = 0.25;
const MAP_HEIGHT = 168;
/** Fills the ring, around which a map leaves a tenth of margin. */
const HALO_SIDE = MAP_HEIGHT / 1.1;

/** Roughly where something is. It takes no gestures, so that the screen scrolls over it. */
export function AreaMap({ location }: { location: Point }): ReactNode {
  const t = useText();
  const { action } = useColors();
  const point = publicPoint(location);
  const halo = (
    <View
      style={{
        width: HALO_SIDE,
        height: HALO_SIDE,
        borderRadius: radius.pill,
        backgroundColor: action,
        opacity: 0.16,
      }}
    />
  );
  return (
    <Stack gap="xs">
      <StreetMap
        style={{ height: MAP_HEIGHT, pointerEvents: 'none' }}
        centre={point}
        radiusKm={RING_KM}
        showsRing
        markers={[{ id: 'area', point, content: halo, isLabel: true }]}
      />
      <Text size="caption" color="muted">
        {t('approximate')}
      </Text>
    </Stack>
  );
}
