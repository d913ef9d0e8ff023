import { defineTexts } from '../../i18n';

export const useText = defineTexts('share', {
  share: { en: 'Share', it: 'Condividi', de: 'Teilen' },
  link: { en: 'Link', it: 'Link', de: 'Link' },
  copy: { en: 'Copy link', it: 'Copia il link', de: 'Link kopieren' },
  copied: { en: 'Copied', it: 'Copiato', de: 'Kopiert' },
  hint: {
    en: 'Anyone with the link sees the photo, the text and the town, but no name or street.',
    it: 'Chi ha il link vede foto, testo e località, ma né nome né via.',
    de: 'Wer den Link hat, sieht Foto, Text und Ort, aber weder Namen noch Straße.',
  },
});
