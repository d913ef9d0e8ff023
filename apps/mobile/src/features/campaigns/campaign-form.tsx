import {
  type Campaign,
  campaignApi,
  campaignDetails,
  campaignLimits,
  DAY_MS,
} from '@free-goods/domain/campaigns';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Controller, type Resolver, useForm } from 'react-hook-form';
import { call, isPassing, useOnline } from '../../api';
import { useErrorText, useFieldText, useFormat } from '../../i18n';
import { Button, Notice, Screen, TextField } from '../../ui';
import { UnreadButton } from '../chat';
import { ADDING_PHOTOS } from '../photos';
import { LocationField, useGeoService, withTypedTown } from '../places';
import type { Stored } from '../session';
import { CoverField } from './cover-field';
import { type CampaignValues, launchSchema } from './form-values';
import { ItemFields } from './item-fields';
import { useCampaignWrite } from './queries';
import { useCampaignText } from './texts';

interface Props {
  campaign?: Campaign;
  values: CampaignValues;
  draft?: Stored<CampaignValues>;
  onSaved(campaign: Campaign): void;
}

export function CampaignForm({ campaign, values: defaultValues, draft, onSaved }: Props): ReactNode {
  const t = useCampaignText();
  const format = useFormat();
  const errorText = useErrorText();
  const fieldText = useFieldText();
  const geo = useGeoService();
  const online = useOnline();
  const addingCover = useIsMutating({ mutationKey: ADDING_PHOTOS }) > 0;
  const resolver = zodResolver(campaign ? campaignDetails : launchSchema, undefined, {
    raw: true,
  }) as unknown as Resolver<CampaignValues>;
  const form = useForm({ resolver, defaultValues });
  const {
    control,
    formState: { errors },
  } = form;
  // An edit carries the version that the form opened with, until a refusal has told the user of a newer one.
  const [opened, setOpened] = useState(campaign);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => void draft?.write(values) }),
    [form, draft],
  );

  const saving = useCampaignWrite(
    (values: CampaignValues, options) => {
      const read = opened ?? campaign;
      return read
        ? call(
            campaignApi.edit,
            { params: { id: read.id }, body: { ...campaignDetails.parse(values), version: read.version } },
            options,
          )
        : call(campaignApi.launch, { body: launchSchema.parse(values) }, options);
    },
    (saved) => {
      void draft?.write(undefined);
      onSaved(saved);
    },
  );
  const submit = async (): Promise<void> => {
    form.setValue('location', await withTypedTown(form.getValues('location'), geo));
    await form.handleSubmit((values) =>
      saving.mutate(values, { onError: (error) => isPassing(error) || setOpened(undefined) }),
    )();
  };
  const endOf = (typed: string): string | undefined =>
    /^\d\d?$/.test(typed)
      ? t('endsOn', { day: format.day(new Date(Date.now() + Number(typed) * DAY_MS).toISOString()) })
      : undefined;

  const footer = (
    <>
      {saving.error && <Notice tone="danger" message={errorText(saving.error)} />}
      <Button
        label={t(campaign ? 'save' : 'launch')}
        busy={saving.isPending}
        disabled={!online || addingCover}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      title={t(campaign ? 'editCampaign' : 'newCampaign')}
      headerRight={<UnreadButton />}
      footer={footer}
    >
      {(['title', 'goal'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label={t(name)}
              multiline={name === 'goal'}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldText(errors[name]?.message, campaignLimits[name])}
            />
          )}
        />
      ))}
      {!campaign && (
        <>
          <Controller
            control={control}
            name="durationDays"
            render={({ field }) => (
              <TextField
                ref={field.ref}
                label={t('duration')}
                inputMode="numeric"
                hint={endOf(field.value)}
                value={field.value}
                onChangeText={field.onChange}
                error={errors.durationDays && t('between', campaignLimits.durationDays)}
              />
            )}
          />
          <ItemFields form={form} />
        </>
      )}
      <Controller
        control={control}
        name="coverPhoto"
        render={({ field }) => <CoverField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="location"
        render={({ field }) => (
          <LocationField
            value={field.value}
            onChange={field.onChange}
            errors={errors.location}
            townRef={field.ref}
            privacyNote={t('privacy')}
          />
        )}
      />
    </Screen>
  );
}
