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

const MAX_TOWN_LABELS = 12;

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

  // Evenly through the list, which is sorted by distance, so that the names don't crowd the centre.
  const step = Math.ceil((towns.data?.length ?? 0) / MAX_TOWN_LABELS);
  const labels = (styleUrl ? [] : (towns.data ?? []))
    .filter((_, index) => index % step === 0)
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
