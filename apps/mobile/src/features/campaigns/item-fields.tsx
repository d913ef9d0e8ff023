import { campaignLimits, type PastedNeed } from '@free-goods/domain/campaigns';
import { type ReactNode, useEffect, useState } from 'react';
import { type UseFormReturn, useController, useFieldArray, useWatch } from 'react-hook-form';
import { useFieldText } from '../../i18n';
import { Button, FieldError, Heading, IconButton, Input, Notice, Row, Stack, space, Text } from '../../ui';
import { blankRow, type CampaignValues, isFilled } from './campaign-subject';
import { PasteSheet } from './paste-sheet';
import { useCampaignText } from './texts';

const { max } = campaignLimits.items;

interface RowProps {
  form: UseFormReturn<CampaignValues>;
  index: number;
  isUnclear: boolean | undefined;
  onEnter(): void;
  /** The only row can't be removed. */
  onRemove: (() => void) | undefined;
}

function ItemField({ form, index, isUnclear, onEnter, onRemove }: RowProps): ReactNode {
  const t = useCampaignText();
  const fieldText = useFieldText();
  const name = useController({ control: form.control, name: `items.${index}.name` });
  const quantity = useController({ control: form.control, name: `items.${index}.quantityNeeded` });
  const number = { number: index + 1 };
  const propsOf = ({ field, fieldState: { invalid } }: typeof name | typeof quantity) => ({
    ref: field.ref,
    value: field.value,
    invalid,
    blurOnSubmit: false,
    onSubmitEditing: onEnter,
    onChangeText(text: string) {
      field.onChange(text);
      // A pasted row is checked before any submit, and the form rechecks by itself only after one.
      if (name.fieldState.invalid || quantity.fieldState.invalid) void form.trigger(`items.${index}`);
    },
  });
  const quantityError =
    isUnclear && !quantity.field.value ? t('unclear') : t('between', campaignLimits.quantity);
  return (
    <Stack gap="xs">
      <Row>
        <Input {...propsOf(name)} label={t('itemNumber', number)} style={{ flex: 1, minWidth: 0 }} />
        <Input
          {...propsOf(quantity)}
          label={t('quantityNumber', number)}
          inputMode="numeric"
          selectTextOnFocus
          style={{ width: 60, textAlign: 'center' }}
        />
        {onRemove && (
          <IconButton
            icon="close"
            label={t('removeItem', number)}
            onPress={onRemove}
            style={{ marginHorizontal: -space.sm }}
          />
        )}
      </Row>
      <FieldError message={fieldText(name.fieldState.error?.message, campaignLimits.itemName)} />
      <FieldError message={quantity.fieldState.invalid ? quantityError : undefined} />
    </Stack>
  );
}

function ListError({ form }: { form: UseFormReturn<CampaignValues> }): ReactNode {
  const t = useCampaignText();
  const number = useWatch({ control: form.control, name: 'items' }).filter(isFilled).length;
  if (number > max) return <FieldError message={t('tooManyItems', { max, number })} />;
  return <FieldError message={number === 0 && form.formState.isSubmitted ? t('noItems') : undefined} />;
}

export function ItemFields({ form }: { form: UseFormReturn<CampaignValues> }): ReactNode {
  const t = useCampaignText();
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'items' });
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState<PastedNeed[]>();
  useEffect(() => void (pasted && form.trigger('items')), [form, pasted]);

  const hasRoom = fields.length < max;
  const addRow = (): void => append(blankRow, { focusName: `items.${fields.length}.name` });
  const goOnFrom = (index: number): void => {
    if (index + 1 < fields.length) form.setFocus(`items.${index + 1}.name`);
    else if (hasRoom) addRow();
  };
  const addPasted = (needs: PastedNeed[]): void => {
    const rows = needs.map(({ name, quantity }) => ({
      name,
      quantityNeeded: String(quantity ?? ''),
      isUnclear: quantity === null,
    }));
    replace([...form.getValues('items').filter(isFilled), ...rows]);
    setPasted(needs);
  };

  return (
    <Stack gap="sm">
      <Heading>{t('items')}</Heading>
      {pasted && <Notice tone="action" message={t('pasted', { number: pasted.length })} />}
      <Row
        aria-hidden
        style={{
          justifyContent: 'space-between',
          paddingRight: fields.length > 1 ? space.xxl + space.xs : 0,
        }}
      >
        <Text size="small" bold>
          {t('item')}
        </Text>
        <Text size="small" bold>
          {t('quantity')}
        </Text>
      </Row>
      {fields.map(({ id, isUnclear }, index) => (
        <ItemField
          key={id}
          form={form}
          index={index}
          isUnclear={isUnclear}
          onEnter={() => goOnFrom(index)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <ListError form={form} />
      {hasRoom && (
        <Row wrap>
          <Button
            variant="secondary"
            icon="plus"
            label={t('addItem')}
            onPress={addRow}
            style={{ flexGrow: 1 }}
          />
          <Button
            variant="plain"
            label={t('pasteList')}
            onPress={() => setPasting(true)}
            style={{ flexGrow: 1 }}
          />
        </Row>
      )}
      <PasteSheet isOpen={pasting} onAdd={addPasted} onClose={() => setPasting(false)} />
    </Stack>
  );
}
