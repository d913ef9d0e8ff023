import { defineTexts } from '../../i18n';

export const useText = defineTexts('photos', {
  enlarge: {
    en: 'Enlarge photo {{number}} of {{total}}',
    it: 'Ingrandisci la foto {{number}} di {{total}}',
    de: 'Foto {{number}} von {{total}} vergrößern',
  },
});
