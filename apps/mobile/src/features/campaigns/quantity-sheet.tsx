import { campaignLimits, type ItemInput, itemInput } from '@free-goods/domain/campaigns';
import type { Limits } from '@free-goods/domain/text';
import { type ReactNode, useState } from 'react';
import { ApiError, isPassing, useOnline } from '../../api';
import { useCommonText, useErrorText, useFieldText } from '../../i18n';
import { Button, Sheet, TextField } from '../../ui';
import { useCampaignWrite } from './queries';
import { useCampaignText } from './texts';

export function useRefusalText(): (error: unknown) => string | undefined {
  const t = useCampaignText();
  const errorText = useErrorText();
  return (error) => {
    const open = error instanceof ApiError ? error.data?.open : undefined;
    if (open !== undefined) return t('onlyNeeded', { open });
    return error ? errorText(error) : undefined;
  };
}

interface Props<Result> {
  action: 'donate' | 'reduce' | 'addItem';
  /** Without one, the sheet asks for it. */
  itemName?: string;
  limits?: Limits;
  hint?: string;
  send(item: ItemInput, options: { idempotencyKey: string }): Promise<Result>;
  onDone?(result: Result): void;
  onClose(): void;
}

/** A quantity is typed, and refused rather than clamped. */
export function QuantitySheet<Result>({
  action,
  itemName,
  limits = campaignLimits.quantity,
  hint,
  send,
  onDone,
  onClose,
}: Props<Result>): ReactNode {
  const t = useCampaignText();
  const fieldText = useFieldText();
  const refusalText = useRefusalText();
  const common = useCommonText();
  const online = useOnline();
  const [name, setName] = useState(itemName ?? '');
  const [typed, setTyped] = useState(String(action === 'reduce' ? limits.max : limits.min));
  const [tried, setTried] = useState(false);
  const write = useCampaignWrite(send, (result) => {
    onClose();
    onDone?.(result);
  });

  const quantity = Number(typed);
  const nameError = itemInput.shape.name.safeParse(name).error?.issues[0]?.message;
  const fits = Number.isInteger(quantity) && limits.min <= quantity && quantity <= limits.max;
  const submit = (): void => {
    setTried(true);
    if (fits && !nameError && online && !write.isPending) write.mutate({ name, quantityNeeded: quantity });
  };
  return (
    <Sheet title={itemName ?? t(action)} onClose={onClose}>
      {!itemName && (
        <TextField
          label={t('item')}
          value={name}
          onChangeText={setName}
          error={tried ? fieldText(nameError, campaignLimits.itemName) : undefined}
        />
      )}
      <TextField
        label={t('quantity')}
        hint={hint}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={tried && !fits ? t('between', limits) : refusalText(write.error)}
      />
      <Button
        label={write.error && isPassing(write.error) ? common('retry') : t(action)}
        disabled={!online}
        busy={write.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
