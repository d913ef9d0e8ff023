import { conditions, giftLimits } from '@free-goods/domain/gifts';
import { lengthOf } from '@free-goods/domain/text';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { isPassing, useOnline } from '../../api';
import { useCommonText, useErrorText, useFieldText } from '../../i18n';
import { Button, Confirm, Notice, Screen, Segmented, Stack, Text, TextField } from '../../ui';
import { UnreadButton } from '../chat';
import { useGiftText } from '../gifts';
import { ADDING_PHOTOS, PhotoField } from '../photos';
import { LocationField } from '../places';
import { useText } from './texts';
import { type GiftFormOptions, useGiftForm } from './use-gift-form';

export function GiftForm(options: GiftFormOptions): ReactNode {
  const { draft, gift } = options;
  const t = useText();
  const giftText = useGiftText();
  const common = useCommonText();
  const errorText = useErrorText();
  const fieldText = useFieldText();
  const online = useOnline();
  const addingPhotos = useIsMutating({ mutationKey: ADDING_PHOTOS }) > 0;
  const scroll = useRef<ScrollView>(null);
  const [asking, setAsking] = useState(false);
  const {
    form: {
      control,
      formState: { errors },
    },
    sending,
    submit,
  } = useGiftForm(options, () => scroll.current?.scrollTo({ y: 0 }));
  const canRetry = sending.isError && isPassing(sending.error);

  const footer = (
    <>
      {sending.error && (
        <Notice tone="danger" message={canRetry ? t('uploadFailed') : errorText(sending.error)} />
      )}
      <Button
        label={canRetry ? common('retry') : t(gift ? 'save' : 'publish')}
        busy={sending.isPending}
        disabled={!online || addingPhotos}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      title={t(gift ? 'editGift' : 'newGift')}
      headerRight={<UnreadButton />}
      footer={footer}
      scrollRef={scroll}
    >
      {draft.opening?.values && (
        <Notice
          tone="neutral"
          message={t('draftKept')}
          action={{
            label: t('discard'),
            variant: 'secondary',
            disabled: sending.isPending,
            onPress: () => setAsking(true),
          }}
        />
      )}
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
      <Text role="heading" size="heading">
        {t('where')}
      </Text>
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
      {asking && (
        <Confirm
          question={t('discardQuestion')}
          consequence={t('discardConsequence')}
          action={{ label: t('discard'), variant: 'danger' }}
          onConfirm={() => draft.startAgain()}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
