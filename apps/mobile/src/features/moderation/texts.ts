import { defineTexts } from '../../i18n';

export const useModerationText = defineTexts('moderation', {
  moderation: { en: 'Moderation', it: 'Moderazione', de: 'Moderation' },
  queue: { en: 'Reports', it: 'Segnalazioni', de: 'Meldungen' },
  log: { en: 'Log', it: 'Registro', de: 'Protokoll' },
  emptyQueue: {
    en: 'No report is waiting.',
    it: 'Nessuna segnalazione in attesa.',
    de: 'Keine offenen Meldungen.',
  },
  emptyLog: {
    en: 'Nothing has been decided yet.',
    it: 'Non è ancora stato deciso nulla.',
    de: 'Noch keine Entscheidungen.',
  },
  author: {
    en: 'By {{name}} · earlier sanctions: {{number}}',
    it: 'Di {{name}} · sanzioni precedenti: {{number}}',
    de: 'Von {{name}} · frühere Sanktionen: {{number}}',
  },
  reporter: {
    en: 'Reported by {{name}} · open reports of this: {{number}}',
    it: 'Segnalato da {{name}} · segnalazioni aperte: {{number}}',
    de: 'Gemeldet von {{name}} · offene Meldungen dazu: {{number}}',
  },
  visitor: { en: 'someone without an account', it: 'una persona senza account', de: 'jemandem ohne Konto' },
  photo: { en: 'Reported photo', it: 'Foto segnalata', de: 'Gemeldetes Foto' },
  dismiss: { en: 'Dismiss', it: 'Archivia', de: 'Abweisen' },
  remove: { en: 'Remove', it: 'Rimuovi', de: 'Entfernen' },
  suspend: { en: 'Suspend', it: 'Sospendi', de: 'Sperren' },
  undo: { en: 'Undo', it: 'Revoca', de: 'Aufheben' },
  dismissHint: {
    en: 'Nothing changes. Whoever reported it reads your reason.',
    it: 'Non cambia nulla. Chi ha segnalato legge il tuo motivo.',
    de: 'Nichts ändert sich. Wer gemeldet hat, liest deinen Grund.',
  },
  removeHint: {
    en: 'It is hidden from everyone else. Its author reads your reason.',
    it: 'Viene nascosto a tutti gli altri. Chi l’ha scritto legge il tuo motivo.',
    de: 'Es wird für alle anderen verborgen. Wer es verfasst hat, liest deinen Grund.',
  },
  suspendHint: {
    en: "This is removed, and its author can't use the app for a time. They read your reason.",
    it: 'Viene rimosso e chi l’ha scritto non può usare l’app per un periodo. Leggerà il tuo motivo.',
    de: 'Das wird entfernt, und die Person kann die App eine Zeit lang nicht nutzen. Sie liest deinen Grund.',
  },
  undoHint: {
    en: 'The decision is reversed, and its reports return to the queue. Ended reservations stay ended.',
    it: 'La decisione è revocata e le segnalazioni tornano in coda. Le prenotazioni decadute restano tali.',
    de: 'Die Entscheidung wird aufgehoben, ihre Meldungen kommen zurück. Beendete Reservierungen bleiben beendet.',
  },
  reason: { en: 'Reason', it: 'Motivo', de: 'Grund' },
  duration: { en: 'For how long', it: 'Per quanto tempo', de: 'Wie lange' },
  days: { en: '{{days}} days', it: '{{days}} giorni', de: '{{days}} Tage' },
  decidedBy: {
    en: 'About {{author}} · decided by {{moderator}}',
    it: 'Riguarda {{author}} · decisa da {{moderator}}',
    de: 'Betrifft {{author}} · entschieden von {{moderator}}',
  },
  undoneBy: { en: 'Undone by {{name}}', it: 'Revocata da {{name}}', de: 'Aufgehoben von {{name}}' },
});
