import { locationLimits, type Point } from '@free-goods/domain/geo';
import { observer } from 'mobx-react-lite';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useFieldText } from '../../i18n';
import { Icon, radius, Stack, space, Text, TextField, useColors } from '../../ui';
import { useGeoService, useTownMatches } from './hooks';
import { LocateButton } from './locate-button';
import { atTown, type LocationDraft, movedTo, pointOf } from './location-draft';
import { usePlace } from './place-store';
import { StreetMap } from './street-map';
import { useText } from './texts';
import { TownOptions } from './town-options';

const MAP_RADIUS_KM = 0.5;

interface Props {
  value: LocationDraft;
  onChange(value: LocationDraft): void;
  /** Field codes. An error in `lat` means that there is no pin yet. */
  errors: Partial<Record<keyof LocationDraft, { message?: string }>> | undefined;
  townRef: Ref<TextInput>;
  /** Says who will see the street. */
  privacyNote: string;
}

export const LocationField = observer(function LocationField({
  value,
  onChange,
  errors,
  townRef,
  privacyNote,
}: Props): ReactNode {
  const t = useText();
  const fieldText = useFieldText();
  const geo = useGeoService();
  const place = usePlace();
  const { action } = useColors();
  const point = pointOf(value);
  const matches = useTownMatches(value.town === value.pinnedTown ? '' : value.town, point);
  const [centre, setCentre] = useState(point);

  // The town's name arrives after the pin has moved, and must not undo what was typed meanwhile.
  const latest = useRef(value);
  latest.current = value;
  const change = (next: LocationDraft): void => {
    latest.current = next;
    onChange(next);
  };
  const movePin = async ({ lat, lng }: Point): Promise<void> => {
    const { town } = latest.current;
    change(movedTo(latest.current, { lat, lng }));
    const address = await geo.reverse(lat, lng).catch(() => undefined);
    const now = latest.current;
    if (address && now.lat === lat && now.town === town)
      change({ ...now, town: address.town, pinnedTown: address.town });
  };
  const jumpTo = (position: Point): void => {
    setCentre(position);
    void movePin(position);
  };

  const start = place.device ?? place.town;
  const prefill = useEffectEvent((position: Point) => {
    if (point || value.town) return;
    if (place.device || !place.town) return jumpTo(position);
    setCentre(position);
    change(atTown(value, place.town));
  });
  useEffect(() => start && prefill(start), [start]);

  const field = (name: keyof typeof locationLimits) => ({
    label: t(name),
    value: value[name],
    onChangeText: (text: string) =>
      change({ ...value, [name]: text, isRemembered: value.isRemembered && name === 'town' }),
    error: fieldText(errors?.[name]?.message, locationLimits[name]),
  });
  const town = field('town');
  const pin = (
    <View
      role="img"
      aria-label={t('pin')}
      style={{ padding: space.md, borderRadius: radius.pill, backgroundColor: action }}
    >
      <Icon name="pin" color="onAction" />
    </View>
  );

  return (
    <Stack>
      {value.isRemembered && (
        <Text size="small" color="muted">
          {t('remembered')}
        </Text>
      )}
      <TextField
        {...town}
        ref={townRef}
        autoCorrect={false}
        error={town.error ?? (errors?.lat && t('needsPoint'))}
      />
      <TownOptions
        towns={matches.data ?? []}
        onPick={(picked) => {
          setCentre({ lat: picked.lat, lng: picked.lng });
          change(atTown(value, picked));
        }}
      />
      {point && (
        <>
          <StreetMap
            style={{ height: 200 }}
            centre={centre ?? point}
            radiusKm={MAP_RADIUS_KM}
            onPress={movePin}
            markers={[{ id: 'pin', point, content: pin, onDragEnd: movePin }]}
          />
          <Text size="caption" color="muted">
            {t('movePin')}
          </Text>
        </>
      )}
      <LocateButton onLocated={jumpTo} />
      <TextField {...field('street')} hint={t('optional')} autoComplete="address-line1" />
      <TextField {...field('houseNumber')} hint={t('optional')} />
      <Text size="small" color="muted">
        {privacyNote}
      </Text>
    </Stack>
  );
});
