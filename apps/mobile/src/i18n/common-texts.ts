import { defineTexts } from './translations';

export const useCommonText = defineTexts('common', {
  appName: { en: 'Free Goods', it: 'Free Goods', de: 'Free Goods' },
  back: { en: 'Back', it: 'Indietro', de: 'Zurück' },
  close: { en: 'Close', it: 'Chiudi', de: 'Schließen' },
  notNow: { en: 'Not now', it: 'Non ora', de: 'Jetzt nicht' },
  retry: { en: 'Retry', it: 'Riprova', de: 'Erneut versuchen' },
  loading: { en: 'Loading', it: 'Caricamento', de: 'Wird geladen' },
  showMore: { en: 'Show more', it: 'Mostra altro', de: 'Mehr anzeigen' },
  language: { en: 'Language', it: 'Lingua', de: 'Sprache' },
  offline: {
    en: "You're offline. You can look, but not make changes.",
    it: 'Sei offline. Puoi guardare, ma non modificare nulla.',
    de: 'Du bist offline. Du kannst stöbern, aber nichts ändern.',
  },
  crashed: {
    en: 'Something went wrong on this screen. Your drafts are safe.',
    it: 'Qualcosa è andato storto in questa schermata. Le tue bozze sono al sicuro.',
    de: 'Auf dieser Seite ist etwas schiefgegangen. Deine Entwürfe sind sicher.',
  },
  notStored: {
    en: 'This will show once you are back online.',
    it: 'Comparirà appena torni online.',
    de: 'Das erscheint, sobald du wieder online bist.',
  },
  stale: {
    en: 'This may be out of date.',
    it: 'Potrebbe non essere aggiornato.',
    de: 'Das ist vielleicht nicht mehr aktuell.',
  },
  save: { en: 'Save', it: 'Salva', de: 'Speichern' },
  record: {
    en: 'Member since {{since}} · {{given}}\u00a0given · {{collected}}\u00a0collected',
    it: 'Qui da {{since}} · regalati:\u00a0{{given}} · ritirati:\u00a0{{collected}}',
    de: 'Dabei seit {{since}} · {{given}}\u00a0verschenkt · {{collected}}\u00a0abgeholt',
  },
  showPassword: { en: 'Show password', it: 'Mostra password', de: 'Passwort zeigen' },
  hidePassword: { en: 'Hide password', it: 'Nascondi password', de: 'Passwort verbergen' },
});
