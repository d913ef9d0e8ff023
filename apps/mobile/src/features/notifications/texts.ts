import { defineTexts } from '../../i18n';

export const useText = defineTexts('notifications', {
  notifications: { en: 'Notifications', it: 'Notifiche', de: 'Mitteilungen' },
  empty: {
    en: 'Nothing yet. When someone reserves, writes or pledges, it shows here.',
    it: 'Ancora nulla. Quando qualcuno prenota, scrive o fa un’offerta, lo vedi qui.',
    de: 'Noch nichts. Wenn jemand reserviert, schreibt oder etwas zusagt, steht es hier.',
  },
  new: { en: 'New', it: 'Nuova', de: 'Neu' },
  offer: {
    en: 'Hear about it even when the app is closed?',
    it: 'Ti avvisiamo anche ad app chiusa?',
    de: 'Sollen wir dich benachrichtigen?',
  },
  allow: { en: 'Notify me', it: 'Sì, grazie', de: 'Ja, gern' },
  push: { en: 'Push notifications', it: 'Notifiche push', de: 'Push-Mitteilungen' },
  refused: {
    en: "They are switched off in this device's settings.",
    it: 'Sono disattivate nelle impostazioni di questo dispositivo.',
    de: 'Sie sind in den Einstellungen dieses Geräts ausgeschaltet.',
  },
  unsupported: {
    en: "This browser can't show them. On an iPhone, add the app to the home screen.",
    it: 'Questo browser non può mostrarle. Su iPhone, aggiungi l’app alla schermata Home.',
    de: 'Dieser Browser kann sie nicht zeigen. Leg die App auf dem iPhone auf den Home-Bildschirm.',
  },
  pushFailed: {
    en: 'This device could not be set up for notifications. Try again later.',
    it: 'Non è stato possibile attivare le notifiche su questo dispositivo. Riprova più tardi.',
    de: 'Dieses Gerät ließ sich nicht für Mitteilungen einrichten. Versuch es später noch mal.',
  },
  mail: {
    en: 'E-mail for what I have not read',
    it: 'E-mail per le novità non lette',
    de: 'E-Mail bei Ungelesenem',
  },
  unconfirmed: {
    en: 'To get them, open the link that we sent to your address.',
    it: 'Per riceverle, apri il link che abbiamo inviato al tuo indirizzo.',
    de: 'Öffne dafür den Link, den wir an deine Adresse geschickt haben.',
  },
  resend: { en: 'Send the link again', it: 'Invia di nuovo il link', de: 'Link erneut senden' },
  resent: { en: 'The link is on its way.', it: 'Il link è in arrivo.', de: 'Der Link ist unterwegs.' },
});
