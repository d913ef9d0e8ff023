import type { Message, Thread } from '@free-goods/domain/chat';
import { useFormat } from '../../i18n';
import { useText } from './texts';

/** What a person typed, or else the line in the reader's language and time zone. */
export function useMessageText(): (message: Message, other: Thread['other']) => string {
  const t = useText();
  const format = useFormat();
  return ({ kind, text, phrase, pickupAt, senderId }, other) => {
    if (kind === 'text') return text;
    if (kind === 'phrase') return phrase ? t(phrase) : '';
    if (kind === 'closed' || kind === 'removed') return t(kind);
    const values = { name: format.name(other), time: pickupAt ? format.moment(pickupAt) : '' };
    if (kind === 'unpledged') return t(senderId === other.id ? 'unpledgedOther' : 'unpledgedOwn');
    if (kind === 'agreed') return t(kind, values);
    if (kind === 'proposed') return t(senderId === other.id ? 'proposedOther' : 'proposedOwn', values);
    return senderId === other.id ? t(`${kind}Other`, values) : t(`${kind}Own`);
  };
}
