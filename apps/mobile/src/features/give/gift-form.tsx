import { conditions, type Gift, giftLimits } from '@free-goods/domain/gifts';
import { lengthOf } from '@free-goods/domain/text';
import { type ReactNode, useRef } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useFieldText } from '../../i18n';
import { Heading, Segmented, Stack, Text, TextField } from '../../ui';
import { NeedHint } from '../campaigns';
import { type Draft, DraftScreen, useDraftForm } from '../forms';
import { useGiftText } from '../gifts';
import { PhotoField } from '../photos';
import { LocationField } from '../places';
import { type GiftValues, giftSubject, valuesOf } from './gift-subject';
import { useText } from './texts';

interface Props {
  draft: Draft<GiftValues>;
  /** What the form starts from. */
  gift?: Gift;
  isEdit?: boolean;
  onSaved(gift: Gift): void;
}

function CampaignInNeed({ control }: { control: Control<GiftValues> }): ReactNode {
  const [text, lat, lng] = useWatch({ control, name: ['description', 'location.lat', 'location.lng'] });
  return <NeedHint text={text} lat={lat} lng={lng} />;
}

export function GiftForm({ draft, gift, isEdit, onSaved }: Props): ReactNode {
  const t = useText();
  const giftText = useGiftText();
  const fieldText = useFieldText();
  const scroll = useRef<ScrollView>(null);
  const { form, sending, submit } = useDraftForm({
    subject: giftSubject,
    draft,
    initial: valuesOf(gift, draft.opening?.lastLocation),
    editing: isEdit ? gift : undefined,
    onSaved,
    onInvalid({ photos, description }): void {
      if (photos) scroll.current?.scrollTo({ y: 0 });
      else form.setFocus(description ? 'description' : 'location');
    },
  });
  const { control } = form;
  const { errors } = form.formState;

  return (
    <DraftScreen
      title={t(isEdit ? 'editGift' : 'newGift')}
      submitLabel={t(isEdit ? 'save' : 'publish')}
      draft={draft}
      sending={sending}
      onSubmit={submit}
      scrollRef={scroll}
    >
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            label={t('photos')}
            max={giftLimits.photos.max}
            photos={field.value}
            onChange={field.onChange}
            missing={Boolean(errors.photos)}
            sending={sending.isPending}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field }) => (
          <TextField
            multiline
            ref={field.ref}
            label={t('description')}
            placeholder={t('descriptionExample')}
            value={field.value}
            onChangeText={field.onChange}
            readOnly={sending.isPending}
            hint={`${lengthOf(field.value)}/${giftLimits.description.max}`}
            error={fieldText(errors.description?.message, giftLimits.description)}
            style={{ minHeight: 104, textAlignVertical: 'top' }}
          />
        )}
      />
      {!isEdit && <CampaignInNeed control={control} />}
      <Stack gap="xs">
        <Text size="small" bold>
          {t('condition')}
        </Text>
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <Segmented
              label={t('condition')}
              value={field.value}
              onChange={field.onChange}
              options={conditions.map((value) => ({ value, label: giftText(value) }))}
            />
          )}
        />
      </Stack>
      <Heading>{t('where')}</Heading>
      <Controller
        control={control}
        name="location"
        render={({ field }) => (
          <LocationField
            privacyNote={t('privacy')}
            value={field.value}
            onChange={field.onChange}
            errors={errors.location}
            townRef={field.ref}
          />
        )}
      />
    </DraftScreen>
  );
}
