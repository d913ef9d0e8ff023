import { defineTexts } from '../../i18n';

export const useText = defineTexts('welcome', {
  purpose: {
    en: 'Give away what you no longer use, to a neighbour who will.',
    it: 'Regala ciò che non usi più a chi abita vicino a te.',
    de: 'Verschenk, was du nicht mehr brauchst, in deiner Nachbarschaft.',
  },
  account: { en: 'Account', it: 'Account', de: 'Konto' },
  signIn: { en: 'Sign in', it: 'Accedi', de: 'Anmelden' },
  signUp: { en: 'Create account', it: 'Crea account', de: 'Konto erstellen' },
  email: { en: 'E-mail', it: 'E-mail', de: 'E-Mail' },
  password: { en: 'Password', it: 'Password', de: 'Passwort' },
  passwordHint: {
    en: 'At least {{min}} characters',
    it: 'Almeno {{min}} caratteri',
    de: 'Mindestens {{min}} Zeichen',
  },
  show: { en: 'Show password', it: 'Mostra password', de: 'Passwort zeigen' },
  hide: { en: 'Hide password', it: 'Nascondi password', de: 'Passwort verbergen' },
  displayName: { en: 'Display name', it: 'Nome visibile', de: 'Anzeigename' },
  displayNameHint: { en: 'Neighbours see this', it: 'Lo vedono i vicini', de: 'Für andere sichtbar' },
  unreachable: {
    en: "Can't sign in right now, try again",
    it: 'Ora non è possibile accedere, riprova',
    de: 'Anmelden geht gerade nicht, versuch es noch mal',
  },
});
