import { messageInput, messageLimits } from '@free-goods/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { isPassing, newId, queryClient, refreshAfterThreadNews, useOnline } from '../../api';
import { useErrorText, useFieldText } from '../../i18n';
import { FieldError, IconButton, Input, Row, useColors } from '../../ui';
import type { Stored } from '../session';
import { ChatContext } from './chat-service';
import { useText } from './texts';

/** A browser's text area does not grow by itself, so its height is estimated. */
const CHARACTERS_PER_LINE = 32;

export interface Outgoing {
  text: string;
  key: string;
}

export const sendingKey = (threadId: string): string[] => ['sending', threadId];

export function Composer({ threadId, draft }: { threadId: string; draft?: Stored<string> }): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  const fieldText = useFieldText();
  const chat = use(ChatContext);
  const online = useOnline();
  const { action } = useColors();
  // Undefined until the draft has been read, so that it is not overwritten first.
  const [typed, setText] = useState<string>();
  const text = typed ?? '';
  useEffect(() => void draft?.read().then((kept) => setText((since) => since ?? kept)), [draft]);
  useEffect(() => void (typed !== undefined && draft?.write(typed || undefined)), [draft, typed]);
  // A text that failed keeps its key, because it may have arrived all the same.
  const failedKeys = useRef(new Map<string, string>()).current;

  const sending = useMutation({
    mutationKey: sendingKey(threadId),
    scope: { id: threadId },
    mutationFn: (message: Outgoing) => chat.send(threadId, message.text, message.key),
    onSuccess: (_, message) => {
      failedKeys.delete(message.text);
      return queryClient.invalidateQueries({ queryKey: ['threads', 'messages', threadId] });
    },
    onError: (error, message) => {
      if (!isPassing(error)) refreshAfterThreadNews();
      failedKeys.set(message.text, message.key);
      setText((typedSince) => [message.text, typedSince].filter(Boolean).join('\n'));
    },
  });

  const { data: input, error } = messageInput.safeParse({ text });
  const send = (): void => {
    if (!input || !online) return;
    setText('');
    sending.mutate({ text: input.text, key: failedKeys.get(input.text) ?? newId() });
  };
  const invalid = text.trim() ? fieldText(error?.issues[0]?.message, messageLimits) : undefined;
  const failure = sending.error
    ? isPassing(sending.error)
      ? t('unavailable')
      : errorText(sending.error)
    : undefined;

  return (
    <>
      <FieldError message={invalid ?? failure} />
      <Row>
        <Input
          multiline
          label={t('write')}
          placeholder={t('write')}
          numberOfLines={
            Platform.OS === 'web'
              ? Math.ceil((text.length + 1) / CHARACTERS_PER_LINE) + text.split('\n').length - 1
              : undefined
          }
          value={text}
          onChangeText={setText}
          style={{ flex: 1, minWidth: 0, maxHeight: 120 }}
          onKeyPress={(event) => {
            const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
            if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
            event.preventDefault();
            send();
          }}
        />
        <IconButton
          icon="send"
          label={t('send')}
          disabled={!input || !online}
          onPress={send}
          color="onAction"
          style={{ backgroundColor: action }}
        />
      </Row>
    </>
  );
}
