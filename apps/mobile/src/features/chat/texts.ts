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
  pledgedOwn: {
    en: 'You made this pledge',
    it: 'Hai fatto questa offerta',
    de: 'Du hast diese Spende zugesagt',
  },
  pledgedOther: {
    en: '{{name}} made this pledge',
    it: '{{name}} ha fatto questa offerta',
    de: '{{name}} hat diese Spende zugesagt',
  },
  acceptedOwn: {
    en: 'You accepted the pledge',
    it: 'Hai accettato l’offerta',
    de: 'Du hast die Zusage angenommen',
  },
  acceptedOther: {
    en: '{{name}} accepted the pledge',
    it: '{{name}} ha accettato l’offerta',
    de: '{{name}} hat die Zusage angenommen',
  },
  declinedOwn: {
    en: 'You declined the pledge',
    it: 'Hai rifiutato l’offerta',
    de: 'Du hast die Zusage abgelehnt',
  },
  declinedOther: {
    en: '{{name}} declined the pledge',
    it: '{{name}} ha rifiutato l’offerta',
    de: '{{name}} hat die Zusage abgelehnt',
  },
  receivedOwn: {
    en: 'You received the donation',
    it: 'Hai ricevuto la donazione',
    de: 'Du hast die Spende erhalten',
  },
  receivedOther: {
    en: '{{name}} received the donation',
    it: '{{name}} ha ricevuto la donazione',
    de: '{{name}} hat die Spende erhalten',
  },
  unpledgedOwn: {
    en: 'You cancelled the pledge',
    it: 'Hai annullato l’offerta',
    de: 'Du hast die Zusage zurückgezogen',
  },
  // It names nobody, so that a pledge that a block ends reads like any other.
  unpledgedOther: {
    en: 'The pledge was cancelled',
    it: 'L’offerta è stata annullata',
    de: 'Die Zusage wurde aufgehoben',
  },
  closed: {
    en: 'The campaign is over, so the pledge is cancelled',
    it: 'La campagna è finita e l’offerta è annullata',
    de: 'Die Kampagne ist vorbei, die Zusage entfällt',
  },
  proposedOwn: {
    en: 'You proposed a pickup: {{time}}',
    it: 'Hai proposto un ritiro: {{time}}',
    de: 'Du hast eine Abholung vorgeschlagen: {{time}}',
  },
  proposedOther: {
    en: '{{name}} proposed a pickup: {{time}}',
    it: '{{name}} ha proposto un ritiro: {{time}}',
    de: '{{name}} hat eine Abholung vorgeschlagen: {{time}}',
  },
  agreed: {
    en: 'Pickup agreed: {{time}}',
    it: 'Ritiro concordato: {{time}}',
    de: 'Abholung vereinbart: {{time}}',
  },
  removed: {
    en: 'This message was removed',
    it: 'Questo messaggio è stato rimosso',
    de: 'Diese Nachricht wurde entfernt',
  },
  onMyWay: { en: 'On my way', it: 'Sto arrivando', de: 'Bin unterwegs' },
  runningLate: { en: 'Running late', it: 'Sono in ritardo', de: 'Ich verspäte mich' },
  arrived: { en: "I'm here", it: 'Sono qui', de: 'Ich bin da' },
  thanks: { en: 'Thank you!', it: 'Grazie!', de: 'Danke!' },
  alwaysFree: {
    en: 'Gifts are free. Nobody should ask you for money or a delivery fee.',
    it: 'I regali sono gratis. Nessuno deve chiederti soldi o spese di consegna.',
    de: 'Geschenke sind gratis. Niemand darf Geld oder Lieferkosten von dir verlangen.',
  },
  readOnly: {
    en: 'This conversation is closed.',
    it: 'Questa conversazione è chiusa.',
    de: 'Diese Unterhaltung ist beendet.',
  },
  subjectGone: { en: 'No longer available', it: 'Non più disponibile', de: 'Nicht mehr verfügbar' },
  plan: { en: 'Propose a time', it: 'Proponi un orario', de: 'Zeit vorschlagen' },
  replan: { en: 'Another time', it: 'Altro orario', de: 'Andere Zeit' },
  day: { en: 'Day', it: 'Giorno', de: 'Tag' },
  hour: { en: 'Hour', it: 'Ora', de: 'Stunde' },
  minute: { en: 'Minute', it: 'Minuti', de: 'Minute' },
  today: { en: 'Today', it: 'Oggi', de: 'Heute' },
  tomorrow: { en: 'Tomorrow', it: 'Domani', de: 'Morgen' },
  laterDays: { en: 'Later days', it: 'Altri giorni', de: 'Spätere Tage' },
  propose: { en: 'Propose {{time}}', it: 'Proponi {{time}}', de: '{{time}} vorschlagen' },
  timePassed: {
    en: 'This time has passed. Choose a later one.',
    it: 'Questo orario è già passato. Scegline uno successivo.',
    de: 'Diese Zeit ist vorbei. Wähl eine spätere.',
  },
  pickupAsked: { en: 'Pickup {{time}}?', it: 'Ritiro {{time}}?', de: 'Abholung {{time}}?' },
  pickupWaiting: { en: 'Proposed: {{time}}', it: 'Proposto: {{time}}', de: 'Vorgeschlagen: {{time}}' },
  agree: { en: 'Accept', it: 'Accetta', de: 'Zusagen' },
  calendar: { en: 'Add to calendar', it: 'Aggiungi al calendario', de: 'In den Kalender' },
});
