import { defineTexts } from '../../i18n';

export const useText = defineTexts('photos', {
  enlarge: {
    en: 'Enlarge photo {{number}} of {{total}}',
    it: 'Ingrandisci la foto {{number}} di {{total}}',
    de: 'Foto {{number}} von {{total}} vergrößern',
  },
  library: { en: 'Choose photos', it: 'Scegli foto', de: 'Fotos wählen' },
  camera: { en: 'Take photo', it: 'Scatta foto', de: 'Foto machen' },
  remove: {
    en: 'Remove photo {{number}}',
    it: 'Rimuovi la foto {{number}}',
    de: 'Foto {{number}} entfernen',
  },
  uploading: { en: 'Uploading…', it: 'Invio…', de: 'Lädt hoch …' },
  uploaded: { en: 'Uploaded', it: 'Caricata', de: 'Hochgeladen' },
  noPhoto: {
    en: 'Add at least one photo',
    it: 'Aggiungi almeno una foto',
    de: 'Füg mindestens ein Foto hinzu',
  },
  tooMany: {
    en: 'The limit is {{max}}, so the others were left out.',
    it: 'Il limite è {{max}}: le altre sono state escluse.',
    de: 'Das Limit ist {{max}}, die übrigen wurden weggelassen.',
  },
  noCamera: {
    en: "The camera isn't available. Allow it in the settings, or choose a photo.",
    it: 'La fotocamera non è disponibile. Consentila nelle impostazioni o scegli una foto.',
    de: 'Die Kamera ist nicht verfügbar. Erlaub sie in den Einstellungen oder wähl ein Foto.',
  },
});
