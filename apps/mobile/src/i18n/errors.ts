import type { Limits } from '@free-goods/domain/text';
import { codeOf } from '../api';
import { useErrorTexts } from './error-texts';

export function useErrorText(): (error: unknown) => string {
  const t = useErrorTexts();
  return (error) => t(codeOf(error));
}

/** Words the code that a domain schema gives as its message. */
export function useFieldText(): (code: string | undefined, limits: Limits) => string | undefined {
  const t = useErrorTexts();
  return (code, { min, max }) => {
    if (code === 'too_short') return t(code, { min });
    if (code === 'too_long') return t(code, { max });
    if (code === 'required' || code === 'invalid_email' || code === 'invalid_characters') return t(code);
    return code && t('invalid');
  };
}
