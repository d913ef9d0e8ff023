import { defineTexts } from '../../i18n';

export const useText = defineTexts('give', {
  newGift: { en: 'New gift', it: 'Nuovo regalo', de: 'Neues Geschenk' },
  editGift: { en: 'Edit gift', it: 'Modifica regalo', de: 'Geschenk bearbeiten' },
  photos: { en: 'Photos', it: 'Foto', de: 'Fotos' },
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
    en: 'A gift can have {{max}} photos, so the others were left out.',
    it: 'Un regalo può avere {{max}} foto: le altre sono state escluse.',
    de: 'Ein Geschenk kann {{max}} Fotos haben, die übrigen wurden weggelassen.',
  },
  noCamera: {
    en: "The camera isn't available. Allow it in the settings, or choose a photo.",
    it: 'La fotocamera non è disponibile. Consentila nelle impostazioni o scegli una foto.',
    de: 'Die Kamera ist nicht verfügbar. Erlaub sie in den Einstellungen oder wähl ein Foto.',
  },
  uploadFailed: {
    en: "This couldn't be sent. Your draft is kept.",
    it: 'Invio non riuscito. La bozza è al sicuro.',
    de: 'Das Senden hat nicht geklappt. Dein Entwurf bleibt erhalten.',
  },
  description: { en: 'Description', it: 'Descrizione', de: 'Beschreibung' },
  descriptionExample: {
    en: 'What is it, and what should the next owner know?',
    it: 'Che cos’è, e cosa deve sapere chi lo prende?',
    de: 'Was ist es, und was sollte man darüber wissen?',
  },
  condition: { en: 'Condition', it: 'Condizioni', de: 'Zustand' },
  where: { en: 'Where is it?', it: 'Dove si trova?', de: 'Wo ist es?' },
  publish: { en: 'Publish', it: 'Pubblica', de: 'Veröffentlichen' },
  save: { en: 'Save', it: 'Salva', de: 'Speichern' },
  draftKept: {
    en: 'This is your saved draft.',
    it: 'Questa è la tua bozza salvata.',
    de: 'Das ist dein gespeicherter Entwurf.',
  },
  discard: { en: 'Start again', it: 'Ricomincia', de: 'Neu anfangen' },
  discardQuestion: { en: 'Discard the draft?', it: 'Eliminare la bozza?', de: 'Entwurf verwerfen?' },
  discardConsequence: {
    en: 'What you entered and its photos are lost.',
    it: 'Ciò che hai scritto e le foto vanno persi.',
    de: 'Deine Eingaben und Fotos gehen verloren.',
  },
});
