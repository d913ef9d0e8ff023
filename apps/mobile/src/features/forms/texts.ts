import { defineTexts } from '../../i18n';

export const useText = defineTexts('forms', {
  notSent: {
    en: "This couldn't be sent. Your draft is kept.",
    it: 'Invio non riuscito. La bozza è al sicuro.',
    de: 'Das Senden hat nicht geklappt. Dein Entwurf bleibt erhalten.',
  },
  photoGone: {
    en: 'A photo is no longer on the server. Remove it and add it again.',
    it: 'Una foto non è più sul server. Toglila e aggiungila di nuovo.',
    de: 'Ein Foto liegt nicht mehr auf dem Server. Entferne es und füg es neu hinzu.',
  },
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
