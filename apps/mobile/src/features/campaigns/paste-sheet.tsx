import { campaignLimits, type PastedNeed, parseNeeds } from '@free-goods/domain/campaigns';
import { type ReactNode, useState } from 'react';
import { Button, Sheet, TextField } from '../../ui';
import { useCampaignText } from './texts';

const { max } = campaignLimits.items;
/** A list that is somewhat too long is trimmed as rows. A longer one is quicker to trim as text. */
const MOST_ROWS = 2 * max;

interface Props {
  isOpen: boolean;
  onAdd(needs: PastedNeed[]): void;
  onClose(): void;
}

/** Stays mounted while closed, so that a stray tap loses no text. */
export function PasteSheet({ isOpen, onAdd, onClose }: Props): ReactNode {
  const t = useCampaignText();
  const [text, setText] = useState('');
  if (!isOpen) return null;
  const needs = parseNeeds(text);
  const isTooLong = needs.length > MOST_ROWS;
  return (
    <Sheet title={t('pasteList')} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t('pasteLabel')}
        placeholder={t('pasteExample')}
        value={text}
        onChangeText={setText}
        error={isTooLong ? t('tooManyItems', { max, number: needs.length }) : undefined}
        style={{ height: 180, textAlignVertical: 'top' }}
      />
      <Button
        label={t('addToList')}
        disabled={needs.length === 0 || isTooLong}
        onPress={() => {
          onAdd(needs);
          setText('');
          onClose();
        }}
      />
    </Sheet>
  );
}
