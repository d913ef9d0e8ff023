import { defineTexts } from '../../i18n';

export const useText = defineTexts('chat', {
  messages: { en: 'Messages', it: 'Messaggi', de: 'Nachrichten' },
  withUnread: {
    en: '{{label}}, {{number}} unread',
    it: '{{label}}, da leggere: {{number}}',
    de: '{{label}}, {{number}} ungelesen',
  },
  empty: {
    en: 'No messages yet. Reserve a gift, or give one, and you can agree on the pickup here.',
    it: 'Ancora nessun messaggio. Prenota o regala qualcosa: qui potrai accordarti per il ritiro.',
    de: 'Noch keine Nachrichten. Reservier oder verschenk etwas, dann sprecht ihr hier die Abholung ab.',
  },
  unavailable: {
    en: 'Messages unavailable',
    it: 'Messaggi non disponibili',
    de: 'Nachrichten nicht verfügbar',
  },
  write: { en: 'Write a message', it: 'Scrivi un messaggio', de: 'Nachricht schreiben' },
  send: { en: 'Send', it: 'Invia', de: 'Senden' },
  sending: { en: 'Sending…', it: 'Invio…', de: 'Wird gesendet …' },
  earlier: { en: 'Earlier messages', it: 'Messaggi precedenti', de: 'Frühere Nachrichten' },
  reservedOwn: {
    en: 'You reserved this gift',
    it: 'Hai prenotato questo regalo',
    de: 'Du hast das Geschenk reserviert',
  },
  reservedOther: {
    en: '{{name}} reserved this gift',
    it: '{{name}} ha prenotato questo regalo',
    de: '{{name}} hat das Geschenk reserviert',
  },
  cancelledOwn: {
    en: 'You cancelled the reservation',
    it: 'Hai annullato la prenotazione',
    de: 'Du hast die Reservierung aufgehoben',
  },
  cancelledOther: {
    en: '{{name}} cancelled the reservation',
    it: '{{name}} ha annullato la prenotazione',
    de: '{{name}} hat die Reservierung aufgehoben',
  },
  collectedOwn: {
    en: 'You confirmed the pickup',
    it: 'Hai confermato il ritiro',
    de: 'Du hast die Abholung bestätigt',
  },
  collectedOther: {
    en: '{{name}} confirmed the pickup',
    it: '{{name}} ha confermato il ritiro',
    de: '{{name}} hat die Abholung bestätigt',
  },
  givenOwn: {
    en: 'You marked it as given',
    it: 'L’hai segnato come regalato',
    de: 'Du hast es als verschenkt markiert',
  },
  givenOther: {
    en: '{{name}} marked it as given',
    it: '{{name}} l’ha segnato come regalato',
    de: '{{name}} hat es als verschenkt markiert',
  },
  withdrawnOwn: {
    en: 'You withdrew this gift',
    it: 'Hai tolto questo regalo',
    de: 'Du hast das Geschenk zurückgezogen',
  },
  withdrawnOther: {
    en: '{{name}} withdrew this gift',
    it: '{{name}} ha tolto questo regalo',
    de: '{{name}} hat das Geschenk zurückgezogen',
  },
  editedOwn: {
    en: 'You changed the details',
    it: 'Hai modificato i dettagli',
    de: 'Du hast die Angaben geändert',
  },
  editedOther: {
    en: '{{name}} changed the details',
    it: '{{name}} ha modificato i dettagli',
    de: '{{name}} hat die Angaben geändert',
  },
});
