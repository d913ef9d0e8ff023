import { spreadPins } from '@free-goods/domain/geo';
import { serverApi } from '@free-goods/domain/server';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { call } from '../../api';
import { useLanguage } from '../../i18n';
import type { MapViewProps } from '../../platform/map-shapes';
import { MapView } from '../../platform/map-view';
import { radius, Text, useColors } from '../../ui';
import { bundled, useGeoService } from './hooks';
import { useText } from './texts';

/** Names keep half the radius apart, so that they don't overlap. */
const LABEL_GAP_METRES_PER_KM = 500;

interface Props extends Omit<MapViewProps, 'styleUrl' | 'label' | 'colors' | 'onTilesFailed'> {
  style: StyleProp<ViewStyle>;
  /** Skips the tiles, where they are known to fail. */
  plain?: boolean;
  onTilesFailed?(): void;
}

/** The server's street map or, where its tiles fail, a plain ground with the names of nearby towns. */
export function StreetMap({ style, plain, markers, onTilesFailed, ...view }: Props): ReactNode {
  const t = useText();
  const colors = useColors();
  const geo = useGeoService();
  const [failed, setFailed] = useState(false);
  const server = useQuery({
    queryKey: ['server'],
    queryFn: () => call(serverApi.info, {}),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const styleUrl = plain || failed ? undefined : server.data?.mapStyleUrl;
  const waiting = server.isLoading;
  const towns = useQuery({
    queryKey: ['townsAround', useLanguage(), view.centre],
    queryFn: () => geo.townsAround(view.centre),
    enabled: !styleUrl && !waiting,
    ...bundled,
  });

  const named = styleUrl ? [] : (towns.data ?? []);
  const spots = spreadPins(
    named.map((town) => ({ ...town, count: 1, radiusKm: 0 })),
    view.radiusKm * LABEL_GAP_METRES_PER_KM,
  );
  const labels = named
    .filter((town) => spots.some(({ lat, lng }) => lat === town.lat && lng === town.lng))
    .map((town) => ({
      id: town.name,
      isLabel: true,
      point: town,
      content: (
        <Text size="caption" color="muted">
          {town.name}
        </Text>
      ),
    }));

  return (
    <View style={[{ borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.sunken }, style]}>
      {!waiting && (
        <MapView
          {...view}
          label={t('map')}
          styleUrl={styleUrl}
          colors={{ ground: colors.sunken, action: colors.action }}
          markers={[...labels, ...markers]}
          onTilesFailed={() => {
            setFailed(true);
            onTilesFailed?.();
          }}
        />
      )}
    </View>
  );
}
