import { type Point, publicPoint } from '@free-goods/domain/geo';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { radius, Stack, Text, useColors } from '../../ui';
import { StreetMap } from './street-map';
import { useText } from './texts';

/** The true place is at most 200 m from its public point. */
const RING_KM = 0.25;
const MAP_HEIGHT = 168;
/** Fills the ring, around which a map leaves a tenth of margin. */
const HALO_SIDE = MAP_HEIGHT / 1.1;
/** Starting a map is heavy work, so it waits until its screen has slid in. */
const START_DELAY_MS = 400;

/** Roughly where something is. It takes no gestures, so that the screen scrolls over it. */
export function AreaMap({ location }: { location: Point }): ReactNode {
  const t = useText();
  const { action, sunken } = useColors();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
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
      {isDue ? (
        <StreetMap
          style={{ height: MAP_HEIGHT, pointerEvents: 'none' }}
          centre={point}
          radiusKm={RING_KM}
          showsRing
          markers={[{ id: 'area', point, content: halo, isLabel: true }]}
        />
      ) : (
        <View style={{ height: MAP_HEIGHT, borderRadius: radius.card, backgroundColor: sunken }} />
      )}
      <Text size="caption" color="muted">
        {t('approximate')}
      </Text>
    </Stack>
  );
}
