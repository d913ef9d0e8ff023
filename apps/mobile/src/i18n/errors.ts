import type { Limits } from '@free-goods/domain/text';
import { ApiError, codeOf } from '../api';
import { useErrorTexts } from './error-texts';

const plainCodes = [
  'required',
  'invalid_email',
  'invalid_characters',
  'too_common',
  'wrong_password',
] as const;

export function useErrorText(): (error: unknown) => string {
  const t = useErrorTexts();
  return (error) =>
    t(error instanceof ApiError && error.data?.fields?.file === 'too_many' ? 'tooManyPhotos' : codeOf(error));
}

/** Words the code that a domain schema gives as its message. */
export function useFieldText(): (code: string | undefined, limits: Limits) => string | undefined {
  const t = useErrorTexts();
  return (code, { min, max }) => {
    if (code === 'too_short') return t(code, { min });
    if (code === 'too_long') return t(code, { max });
    const plain = plainCodes.find((known) => known === code);
    if (plain) return t(plain);
    return code && t('invalid');
  };
}
