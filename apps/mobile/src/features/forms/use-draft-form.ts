import { zodResolver } from '@hookform/resolvers/zod';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import { isPassing } from '../../api';
import { useGeoService, withTypedTown } from '../places';
import type { Draft, DraftValues, Versioned } from './draft';
import { type Subject, sendDraft } from './send-draft';

interface Options<Values extends DraftValues, Item> {
  subject: Subject<Values, Item>;
  draft: Draft<Values>;
  /** What the form holds if there is no draft. */
  initial: Values;
  /** The item that is being edited, if one is. */
  editing: Item | undefined;
  onInvalid(errors: FieldErrors<Values>): void;
  onSaved(item: Item, values: Values): void;
}

export interface DraftForm<Values extends DraftValues, Item> {
  form: UseFormReturn<Values>;
  sending: UseMutationResult<Item, Error, Values>;
  submit(): Promise<void>;
}

/** A form that keeps its draft as it is typed, and acts once however often it is submitted. */
export function useDraftForm<Values extends DraftValues, Item extends Versioned>({
  subject,
  draft,
  initial,
  editing,
  onInvalid,
  onSaved,
}: Options<Values, Item>): DraftForm<Values, Item> {
  const geo = useGeoService();
  const form = useForm<Values>({
    // `raw` keeps the form's own fields, which the server's schema would strip.
    resolver: zodResolver(subject.schema, undefined, { raw: true }) as unknown as Resolver<Values>,
    defaultValues: (draft.opening?.values ?? initial) as DefaultValues<Values>,
    shouldFocusError: false,
  });
  // The library can't work out the paths of a type parameter.
  const shared = form as unknown as UseFormReturn<DraftValues>;
  const busy = useRef(false);
  // An edit carries the version that the form opened with, until a refusal has told the user of a newer one.
  const opened = useRef(editing);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void (subject.isBlank(values) && !draft.attempt
            ? draft.storage.write(undefined)
            : draft.save(values)),
      }),
    [form, draft, subject],
  );

  const sending = useMutation({
    mutationFn: (values: Values) =>
      sendDraft({
        subject,
        draft,
        values,
        base: opened.current ?? editing,
        onPhotos: (photos) => shared.setValue('photos', photos),
      }),
    async onSuccess(item, values) {
      subject.noteChange(item);
      await draft.finish(values);
    },
    onError(error) {
      busy.current = false;
      if (isPassing(error)) return;
      opened.current = undefined;
      subject.noteChange();
    },
  });

  async function submit(): Promise<void> {
    // A second tap can come before the button has been drawn as busy.
    if (busy.current) return;
    busy.current = true;
    shared.setValue('location', await withTypedTown(shared.getValues('location'), geo));
    await form.handleSubmit(
      // Given here, the callback is skipped if the user has left the form meanwhile.
      (values) => sending.mutate(values, { onSuccess: onSaved }),
      (errors) => {
        busy.current = false;
        onInvalid(errors);
      },
    )();
  }

  return { form, sending, submit };
}
