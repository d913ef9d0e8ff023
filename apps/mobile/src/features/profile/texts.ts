import { defineTexts } from '../../i18n';

export const useText = defineTexts('profile', {
  profile: { en: 'Profile', it: 'Profilo', de: 'Profil' },
  gifts: { en: 'My gifts', it: 'I miei regali', de: 'Meine Geschenke' },
  reservations: { en: 'My reservations', it: 'Le mie prenotazioni', de: 'Meine Reservierungen' },
  noGifts: {
    en: 'Nothing here. Tap Give on the first screen to offer something.',
    it: 'Qui non c’è nulla. Tocca Regala nella prima schermata per offrire qualcosa.',
    de: 'Hier ist nichts. Tipp auf der Startseite auf Verschenken, um etwas anzubieten.',
  },
  noReservations: {
    en: 'You hold no reservations. Open a gift nearby to reserve it.',
    it: 'Non hai prenotazioni. Apri un regalo vicino a te per prenotarlo.',
    de: 'Du hast nichts reserviert. Öffne ein Geschenk in der Nähe, um es zu reservieren.',
  },
  signOut: { en: 'Sign out', it: 'Esci', de: 'Abmelden' },
  signOutQuestion: { en: 'Sign out?', it: 'Vuoi uscire?', de: 'Abmelden?' },
  signOutConsequence: {
    en: 'Drafts on this device are deleted.',
    it: 'Le bozze su questo dispositivo vengono eliminate.',
    de: 'Entwürfe auf diesem Gerät werden gelöscht.',
  },
});
