import { defineTexts } from '../../i18n';

export const useText = defineTexts('session', {
  email: { en: 'E-mail', it: 'E-mail', de: 'E-Mail' },
  password: { en: 'Password', it: 'Password', de: 'Passwort' },
  newPassword: { en: 'New password', it: 'Nuova password', de: 'Neues Passwort' },
  passwordHint: {
    en: 'At least {{min}} characters',
    it: 'Almeno {{min}} caratteri',
    de: 'Mindestens {{min}} Zeichen',
  },
  displayName: { en: 'Display name', it: 'Nome visibile', de: 'Anzeigename' },
  displayNameHint: { en: 'Neighbours see this', it: 'Lo vedono i vicini', de: 'Für andere sichtbar' },
});
