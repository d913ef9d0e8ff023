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
});
