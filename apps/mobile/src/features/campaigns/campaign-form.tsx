import { type Campaign, campaignLimits, DAY_MS } from '@free-goods/domain/campaigns';
import type { ReactNode } from 'react';
import { Controller, type FieldErrors, type FieldPath } from 'react-hook-form';
import { useFieldText, useFormat } from '../../i18n';
import { Heading, TextField } from '../../ui';
import { type Draft, DraftScreen, useDraftForm } from '../forms';
import { PhotoField } from '../photos';
import { LocationField } from '../places';
import { type CampaignValues, editSubject, launchSubject, valuesOf } from './campaign-subject';
import { ItemFields } from './item-fields';
import { useCampaignText } from './texts';

interface Props {
  draft: Draft<CampaignValues>;
  /** The campaign that is being edited, if one is. */
  campaign?: Campaign;
  onSaved(campaign: Campaign, values: CampaignValues): void;
}

function firstInvalid(errors: FieldErrors<CampaignValues>, rowCount: number): FieldPath<CampaignValues> {
  const field = (['title', 'goal', 'durationDays'] as const).find((name) => errors[name]);
  if (field || !errors.items) return field ?? 'location';
  const row = errors.items.findIndex?.(Boolean) ?? -1;
  // An error of the whole list stands under its last row.
  if (row < 0) return `items.${rowCount - 1}.name`;
  return `items.${row}.${errors.items[row]?.name ? 'name' : 'quantityNeeded'}`;
}

export function CampaignForm({ draft, campaign, onSaved }: Props): ReactNode {
  const t = useCampaignText();
  const format = useFormat();
  const fieldText = useFieldText();
  const { form, sending, submit } = useDraftForm({
    subject: campaign ? editSubject : launchSubject,
    draft,
    initial: valuesOf(campaign, draft.opening?.lastLocation),
    editing: campaign,
    onSaved,
    onInvalid: (errors): void => form.setFocus(firstInvalid(errors, form.getValues('items').length)),
  });
  const { control } = form;
  const { errors } = form.formState;
  const endOf = (typed: string): string | undefined =>
    /^\d\d?$/.test(typed)
      ? t('endsOn', { day: format.day(new Date(Date.now() + Number(typed) * DAY_MS).toISOString()) })
      : undefined;

  return (
    <DraftScreen
      title={t(campaign ? 'editCampaign' : 'newCampaign')}
      submitLabel={t(campaign ? 'save' : 'launch')}
      draft={draft}
      sending={sending}
      onSubmit={submit}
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
              placeholder={t(`${name}Example`)}
              multiline={name === 'goal'}
              style={name === 'goal' && { minHeight: 104, textAlignVertical: 'top' }}
              readOnly={sending.isPending}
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
        name="photos"
        render={({ field }) => (
          <PhotoField
            label={t('cover')}
            max={1}
            photos={field.value}
            onChange={field.onChange}
            missing={false}
            sending={sending.isPending}
          />
        )}
      />
      <Heading>{t('where')}</Heading>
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
    </DraftScreen>
  );
}
