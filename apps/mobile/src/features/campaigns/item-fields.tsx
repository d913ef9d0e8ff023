import { campaignLimits } from '@free-goods/domain/campaigns';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useFieldArray } from 'react-hook-form';
import { useFieldText } from '../../i18n';
import { Button, FieldError, Input, Row, Stack, Text } from '../../ui';
import { blankRow, type CampaignValues } from './form-values';
import { useCampaignText } from './texts';

export function ItemFields({
  form: {
    control,
    setFocus,
    formState: { errors },
  },
}: {
  form: UseFormReturn<CampaignValues>;
}): ReactNode {
  const t = useCampaignText();
  const fieldText = useFieldText();
  const { fields, append } = useFieldArray({ control, name: 'items' });
  const hasRoom = fields.length < campaignLimits.items.max;
  const addRow = (): void => append(blankRow, { focusName: `items.${fields.length}.name` });
  const goOnFrom = (index: number): void => {
    if (index + 1 < fields.length) setFocus(`items.${index + 1}.name`);
    else if (hasRoom) addRow();
  };
  return (
    <Stack gap="sm">
      <Text role="heading" size="heading">
        {t('items')}
      </Text>
      {fields.map(({ id }, index) => {
        const error = errors.items?.[index];
        const number = { number: index + 1 };
        return (
          <Stack key={id} gap="xs">
            <Row>
              {(['name', 'quantityNeeded'] as const).map((part) => (
                <Controller
                  key={part}
                  control={control}
                  name={`items.${index}.${part}`}
                  render={({ field }) => (
                    <Input
                      ref={field.ref}
                      value={field.value}
                      onChangeText={field.onChange}
                      invalid={Boolean(error?.[part])}
                      blurOnSubmit={false}
                      onSubmitEditing={() => goOnFrom(index)}
                      {...(part === 'name'
                        ? {
                            label: t('itemNumber', number),
                            placeholder: t('item'),
                            style: { flex: 1, minWidth: 0 },
                          }
                        : {
                            label: t('quantityNumber', number),
                            inputMode: 'numeric',
                            selectTextOnFocus: true,
                            style: { width: 64 },
                          })}
                    />
                  )}
                />
              ))}
            </Row>
            <FieldError
              message={
                error?.quantityNeeded
                  ? t('between', campaignLimits.quantity)
                  : fieldText(error?.name?.message, campaignLimits.itemName)
              }
            />
          </Stack>
        );
      })}
      <FieldError message={(errors.items?.root ?? errors.items)?.message && t('noItems')} />
      {hasRoom && <Button variant="plain" icon="plus" label={t('addItem')} onPress={addRow} />}
    </Stack>
  );
}
