import { type Gift, giftInput, giftLimits } from '@free-goods/domain/gifts';
import { zodResolver } from '@hookform/resolvers/zod';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { type Resolver, type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import { isPassing } from '../../api';
import { noteGiftChange } from '../gifts';
import { useGeoService, withTypedTown } from '../places';
import { type Draft, type GiftValues, valuesOf } from './draft';
import { submitGift } from './submit';

// The server's schema, except that photos have no key yet. `raw` keeps the form's own fields.
const resolver = zodResolver(
  giftInput.extend({ photos: z.array(z.unknown()).min(giftLimits.photos.min) }),
  undefined,
  { raw: true },
) as unknown as Resolver<GiftValues>;

export interface GiftFormOptions {
  draft: Draft;
  gift?: Gift;
  onSaved(gift: Gift): void;
}

interface GiftFormState {
  form: UseFormReturn<GiftValues>;
  sending: UseMutationResult<Gift, Error, GiftValues>;
  submit(): Promise<void>;
}

export function useGiftForm(
  { draft, gift, onSaved }: GiftFormOptions,
  onPhotoMissing: () => void,
): GiftFormState {
  const geo = useGeoService();
  const form = useForm<GiftValues>({
    resolver,
    defaultValues: draft.opening?.values ?? valuesOf(gift),
    shouldFocusError: false,
  });
  const busy = useRef(false);
  // An edit carries the version that the form opened with, until a refusal has told the user of a newer one.
  const opened = useRef(gift);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A location that filled itself in is not yet a draft.
        callback: ({ values }) =>
          void (values.photos.length > 0 || values.description
            ? draft.save(values)
            : draft.storage.write(undefined)),
      }),
    [form, draft],
  );

  const sending = useMutation({
    mutationFn: (values: GiftValues) =>
      submitGift({
        draft,
        values,
        gift: opened.current ?? gift,
        onPhotos: (photos) => form.setValue('photos', photos),
      }),
    async onSuccess(saved) {
      noteGiftChange(saved);
      onSaved(saved);
      await draft.erase();
    },
    onError(error) {
      busy.current = false;
      if (isPassing(error)) return;
      opened.current = undefined;
      noteGiftChange();
    },
  });

  async function submit(): Promise<void> {
    // A second tap can come before the button has been drawn as busy.
    if (busy.current) return;
    busy.current = true;
    form.setValue('location', await withTypedTown(form.getValues('location'), geo));
    await form.handleSubmit(
      (values) => sending.mutate(values),
      (errors) => {
        busy.current = false;
        if (errors.photos) onPhotoMissing();
        else form.setFocus(errors.description ? 'description' : 'location');
      },
    )();
  }

  return { form, sending, submit };
}
