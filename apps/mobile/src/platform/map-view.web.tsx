import type * as MapLibre from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  boundsAround,
  fromLngLat,
  type MapMarker,
  type MapViewProps,
  plainStyle,
  ringAround,
  ringPaint,
} from './map-shapes';

// The build copies MapLibre's own modules here. They load with the first map, and find their worker by themselves.
const LIBRARY_PATH = '/app/maplibre/maplibre-gl';

interface Drawn {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

function WebMarker({
  drawn,
  point: { lat, lng },
  content,
  isLabel,
  onDragEnd,
}: MapMarker & { drawn: Drawn }): ReactNode {
  const draggable = Boolean(onDragEnd);
  const marker = useMemo(
    () => new drawn.library.Marker({ element: document.createElement('div'), draggable }),
    [drawn, draggable],
  );
  marker.getElement().style.zIndex = isLabel ? '0' : '1';
  const reportDrop = useEffectEvent(() => onDragEnd?.(fromLngLat(marker.getLngLat().toArray())));
  useEffect(() => {
    marker.setLngLat([lng, lat]).addTo(drawn.map);
    const drops = marker.on('dragend', reportDrop);
    return () => {
      drops.unsubscribe();
      marker.remove();
    };
  }, [drawn, marker, lat, lng]);
  return createPortal(content, marker.getElement());
}

export function MapView({
  styleUrl,
  label,
  colors,
  centre: { lat, lng },
  radiusKm,
  showsRing,
  markers,
  onPress,
  onMoved,
  onTilesFailed,
}: MapViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<Drawn>();
  const [styled, setStyled] = useState<MapLibre.Map>();
  const reportPress = useEffectEvent(({ lngLat }: MapLibre.MapMouseEvent) =>
    onPress?.(fromLngLat(lngLat.toArray())),
  );
  const reportMove = useEffectEvent((map: MapLibre.Map) => {
    const bounds = map.getBounds();
    onMoved?.([bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()], map.getZoom());
  });
  const reportFailure = useEffectEvent(onTilesFailed);

  useEffect(() => {
    let map: MapLibre.Map | undefined;
    let gone = false;
    const draw = (library: typeof MapLibre): void => {
      if (gone || !container.current) return;
      const created = new library.Map({
        container: container.current,
        style: styleUrl ?? plainStyle(colors.ground),
        dragRotate: false,
        locale: { 'Map.Title': label },
      });
      created.on('error', reportFailure);
      created.on('click', reportPress);
      created.on('moveend', () => reportMove(created));
      created.on('style.load', () => setStyled(created));
      map = created;
      setDrawn({ library, map });
    };
    import(/* @metro-ignore */ `${LIBRARY_PATH}.mjs`).then(draw).catch(reportFailure);
    return () => {
      gone = true;
      setDrawn(undefined);
      setStyled(undefined);
      map?.remove();
    };
  }, [styleUrl, colors.ground, label]);

  useEffect(() => {
    drawn?.map.fitBounds(boundsAround({ lat, lng }, radiusKm), { animate: false });
  }, [drawn, lat, lng, radiusKm]);

  useEffect(() => {
    if (!styled || !showsRing) return;
    const data = ringAround({ lat, lng }, radiusKm);
    const ring = styled.getSource<MapLibre.GeoJSONSource>('ring');
    if (ring) void ring.setData(data);
    else
      styled.addLayer({
        id: 'ring',
        type: 'line',
        source: { type: 'geojson', data, tolerance: 0 },
        paint: ringPaint(colors.action),
      });
  }, [styled, showsRing, lat, lng, radiusKm, colors.action]);

  return (
    <>
      <link rel="stylesheet" href={`${LIBRARY_PATH}.css`} />
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {drawn && markers.map((marker) => <WebMarker key={marker.id} drawn={drawn} {...marker} />)}
    </>
  );
}
