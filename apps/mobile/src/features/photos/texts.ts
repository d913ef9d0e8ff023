import { defineTexts } from '../../i18n';

export const useText = defineTexts('photos', {
  enlarge: {
    en: 'Enlarge photo {{number}} of {{total}}',
    it: 'Ingrandisci la foto {{number}} di {{total}}',
    de: 'Foto {{number}} von {{total}} vergrößern',
  },
  photo: { en: 'Photo', it: 'Foto', de: 'Foto' },
  libraryOne: { en: 'Choose a photo', it: 'Scegli una foto', de: 'Foto wählen' },
  library: { en: 'Choose photos', it: 'Scegli foto', de: 'Fotos wählen' },
  camera: { en: 'Take photo', it: 'Scatta foto', de: 'Foto machen' },
  remove: {
    en: 'Remove photo {{number}}',
    it: 'Rimuovi la foto {{number}}',
    de: 'Foto {{number}} entfernen',
  },
  cover: { en: 'Cover', it: 'Copertina', de: 'Titelbild' },
  earlier: {
    en: 'Move photo {{number}} earlier',
    it: 'Sposta indietro la foto {{number}}',
    de: 'Foto {{number}} nach vorn schieben',
  },
  later: {
    en: 'Move photo {{number}} later',
    it: 'Sposta avanti la foto {{number}}',
    de: 'Foto {{number}} nach hinten schieben',
  },
  order: {
    en: 'The arrows change the order.',
    it: 'Con le frecce cambi l’ordine.',
    de: 'Die Pfeile ändern die Reihenfolge.',
  },
  moved: {
    en: 'It is now photo {{number}} of {{total}}.',
    it: 'Ora è la foto {{number}} di {{total}}.',
    de: 'Es ist jetzt Foto {{number}} von {{total}}.',
  },
  movedToCover: { en: 'It is now the cover.', it: 'Ora è la copertina.', de: 'Es ist jetzt das Titelbild.' },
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
    de: 'Mehr als {{max}} gehen nicht, die übrigen fehlen deshalb.',
  },
  noCamera: {
    en: "The camera isn't available. Choose a photo instead.",
    it: 'La fotocamera non è disponibile. Scegli una foto.',
    de: 'Die Kamera ist nicht verfügbar. Wähl stattdessen ein Foto.',
  },
  refused: {
    en: 'To take a photo, allow the camera. Or choose a photo.',
    it: 'Per scattare, consenti l’uso della fotocamera. Oppure scegli una foto.',
    de: 'Erlaub die Kamera, um ein Foto zu machen. Oder wähl ein Foto.',
  },
  blocked: {
    en: 'The camera is off for this app. Allow it in the settings, or choose a photo.',
    it: 'La fotocamera è disattivata per questa app. Consentila nelle impostazioni o scegli una foto.',
    de: 'Die Kamera ist für diese App gesperrt. Erlaub sie in den Einstellungen oder wähl ein Foto.',
  },
  openSettings: { en: 'Open settings', it: 'Apri le impostazioni', de: 'Einstellungen öffnen' },
});
