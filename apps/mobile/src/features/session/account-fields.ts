import { accountLimits } from '@free-goods/domain/accounts';
import type { FormField } from '../../ui';
import { useText } from './texts';

/** The fields that signing in, signing up, a reset and Profile share. */
export function useAccountFields(): Record<'email' | 'password' | 'newPassword' | 'displayName', FormField> {
  const t = useText();
  const password = { label: t('password'), limits: accountLimits.password, secureTextEntry: true };
  return {
    email: {
      label: t('email'),
      limits: accountLimits.email,
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
    },
    password: { ...password, autoComplete: 'current-password' },
    newPassword: {
      ...password,
      label: t('newPassword'),
      autoComplete: 'new-password',
      hint: t('passwordHint', accountLimits.password),
    },
    displayName: {
      label: t('displayName'),
      limits: accountLimits.displayName,
      autoComplete: 'nickname',
      hint: t('displayNameHint'),
    },
  };
}
