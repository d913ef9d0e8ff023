import { giftLimits, radiusChoicesKm } from '@free-goods/domain/gifts';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../../i18n';
import { Button, Row, SearchField, Segmented, Sheet } from '../../ui';
import { PlacePicker, usePlace } from '../places';
import { useBrowse } from './browse-store';
import { useGiftText } from './texts';

export const HomeFilters = observer(function HomeFilters(): ReactNode {
  const t = useGiftText();
  const format = useFormat();
  const place = usePlace();
  const browse = useBrowse();
  const [sheet, setSheet] = useState<'place' | 'radius'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <SearchField
        label={t('search')}
        value={browse.typed}
        maxLength={giftLimits.search.max}
        onChangeText={(text) => browse.set({ typed: text })}
      />
      <Row gap="xs">
        <Button
          pill
          variant="plain"
          icon="pin"
          label={place.town?.name ?? t('myPosition')}
          onPress={() => setSheet('place')}
          oneLine
        />
        <Button
          pill
          variant="plain"
          label={format.distance(browse.radiusKm)}
          onPress={() => setSheet('radius')}
          style={{ marginRight: 'auto' }}
        />
        <Segmented
          label={t('view')}
          value={browse.view}
          onChange={(view) => browse.set({ view })}
          options={[
            { value: 'list', label: t('list'), icon: 'list' },
            { value: 'map', label: t('map'), icon: 'map' },
          ]}
        />
      </Row>
      {sheet === 'place' && (
        <Sheet title={t('whereTitle')} onClose={close}>
          <PlacePicker onDone={close} />
        </Sheet>
      )}
      {sheet === 'radius' && (
        <Sheet title={t('radius')} onClose={close}>
          <Segmented<number>
            label={t('radius')}
            value={browse.radiusKm}
            options={radiusChoicesKm.map((km) => ({ value: km, label: format.distance(km) }))}
            onChange={(radiusKm) => {
              browse.chooseRadius(radiusKm);
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
});
