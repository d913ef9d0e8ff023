import { defineTexts } from '../../i18n';

export const useText = defineTexts('legal', {
  legal: { en: 'Rules and privacy', it: 'Regole e privacy', de: 'Regeln und Datenschutz' },
  rules: { en: 'Rules', it: 'Regole', de: 'Regeln' },
  privacy: { en: 'Privacy', it: 'Privacy', de: 'Datenschutz' },
  operator: {
    en: 'Who runs this server',
    it: 'Chi gestisce questo server',
    de: 'Wer diesen Server betreibt',
  },
  noContact: {
    en: 'The operator has given no contact. Ask whoever gave you this address.',
    it: 'Il gestore non ha indicato un contatto. Chiedi a chi ti ha dato questo indirizzo.',
    de: 'Der Betreiber hat keinen Kontakt angegeben. Frag, wer dir diese Adresse gegeben hat.',
  },
  notice: {
    en: 'Report content by its link',
    it: 'Segnala un contenuto con il suo link',
    de: 'Inhalt über seinen Link melden',
  },
});
