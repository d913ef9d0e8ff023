import type { Message, Thread } from '@free-goods/domain/chat';
import { useText } from './texts';

/** What a person typed, or an event in the reader's language. */
export function useMessageText(): (message: Message, other: Thread['other']) => string {
  const t = useText();
  return ({ kind, text, senderId }, other) => {
    if (kind === 'text') return text;
    if (kind === 'closed') return t(kind);
    return senderId === other.id ? t(`${kind}Other`, { name: other.displayName }) : t(`${kind}Own`);
  };
}
