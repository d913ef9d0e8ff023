import { defineTexts } from '../../i18n';

export const useText = defineTexts('profile', {
  profile: { en: 'Profile', it: 'Profilo', de: 'Profil' },
  gifts: { en: 'My gifts', it: 'I miei regali', de: 'Meine Geschenke' },
  reservations: { en: 'My reservations', it: 'Le mie prenotazioni', de: 'Meine Reservierungen' },
  noGifts: {
    en: 'Nothing here. Tap Give on the first screen to offer something.',
    it: 'Ancora nulla. Tocca Regala nella prima schermata per offrire qualcosa.',
    de: 'Noch nichts. Tipp auf der Startseite auf Verschenken, um etwas anzubieten.',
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
  settings: { en: 'Settings', it: 'Impostazioni', de: 'Einstellungen' },
  account: { en: 'Account', it: 'Account', de: 'Konto' },
  changeName: { en: 'Change display name', it: 'Cambia nome visibile', de: 'Anzeigenamen ändern' },
  changeEmail: { en: 'Change e-mail', it: 'Cambia e-mail', de: 'E-Mail ändern' },
  changePassword: { en: 'Change password', it: 'Cambia password', de: 'Passwort ändern' },
  currentPassword: { en: 'Current password', it: 'Password attuale', de: 'Bisheriges Passwort' },
  passwordConsequence: {
    en: 'Your other devices are signed out.',
    it: 'Gli altri tuoi dispositivi vengono disconnessi.',
    de: 'Deine anderen Geräte werden abgemeldet.',
  },
  saved: { en: 'Saved.', it: 'Salvato.', de: 'Gespeichert.' },
  export: { en: 'Download my data', it: 'Scarica i miei dati', de: 'Meine Daten herunterladen' },
  signOutEverywhere: { en: 'Sign out everywhere', it: 'Esci ovunque', de: 'Überall abmelden' },
  signOutEverywhereQuestion: {
    en: 'Sign out on all devices?',
    it: 'Uscire da tutti i dispositivi?',
    de: 'Auf allen Geräten abmelden?',
  },
  signOutEverywhereConsequence: {
    en: 'This device too. Its drafts are deleted.',
    it: 'Anche da questo: le sue bozze vengono eliminate.',
    de: 'Auch auf diesem. Seine Entwürfe werden gelöscht.',
  },
  deleteMe: { en: 'Delete account', it: 'Elimina account', de: 'Konto löschen' },
  deleteMeQuestion: {
    en: 'Delete your account?',
    it: 'Eliminare il tuo account?',
    de: 'Dein Konto löschen?',
  },
  deleteMeConsequence: {
    en: "Your gifts, campaigns, photos and details are erased, and open reservations and pledges end. Your messages stay with the other person, without your name. This can't be undone.",
    it: 'Regali, campagne, foto e dati vengono cancellati; prenotazioni e offerte aperte decadono. I tuoi messaggi restano all’altra persona, senza il tuo nome. Non si può tornare indietro.',
    de: 'Deine Geschenke, Kampagnen, Fotos und Angaben werden gelöscht, offene Reservierungen und Zusagen enden. Deine Nachrichten bleiben ohne deinen Namen beim Gegenüber. Das lässt sich nicht zurücknehmen.',
  },
  legal: { en: 'Rules and privacy', it: 'Regole e privacy', de: 'Regeln und Datenschutz' },
  suspended: {
    en: 'Your account is suspended',
    it: 'Il tuo account è sospeso',
    de: 'Dein Konto ist gesperrt',
  },
  suspendedHint: {
    en: 'Meanwhile you can read why, download your data or delete your account.',
    it: 'Intanto puoi leggere il motivo, scaricare i tuoi dati o eliminare l’account.',
    de: 'Du kannst den Grund lesen, deine Daten herunterladen oder dein Konto löschen.',
  },
});
