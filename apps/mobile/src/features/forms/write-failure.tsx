import type { ReactNode } from 'react';
import { isPassing, useOnline } from '../../api';
import { useCommonText, useErrorText } from '../../i18n';
import { Notice } from '../../ui';

interface Props {
  error: Error | null;
  /** Replaces the error's usual text. */
  message?: string;
  /** The item has moved on since the write, so a lost reply no longer matters. */
  overtaken?: boolean;
  onRetry(): void;
}

/** Why a write of one tap failed, with Retry where that can help. */
export function WriteFailure({ error, message, overtaken, onRetry }: Props): ReactNode {
  const common = useCommonText();
  const errorText = useErrorText();
  const online = useOnline();
  if (!error || (overtaken && isPassing(error))) return null;
  return (
    <Notice
      tone="danger"
      message={message ?? errorText(error)}
      action={isPassing(error) ? { label: common('retry'), disabled: !online, onPress: onRetry } : undefined}
    />
  );
}
