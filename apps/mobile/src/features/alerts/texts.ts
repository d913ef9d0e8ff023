import { defineTexts } from '../../i18n';

export const useText = defineTexts('alerts', {
  offer: {
    en: 'Tell me when there is one',
    it: 'Avvisami quando c’è',
    de: 'Sag mir Bescheid, wenn es das gibt',
  },
  offerMore: {
    en: 'Tell me when there are more',
    it: 'Avvisami se ne arrivano altri',
    de: 'Bei neuen Treffern Bescheid geben',
  },
  offerAny: {
    en: 'Tell me about new gifts here',
    it: 'Avvisami dei nuovi regali qui',
    de: 'Sag mir Bescheid bei neuen Geschenken',
  },
  saved: {
    en: 'Saved. We will tell you when a new gift fits.',
    it: 'Ricerca salvata. Ti avvisiamo appena arriva qualcosa.',
    de: 'Gespeichert. Wir melden uns, wenn ein neues Geschenk passt.',
  },
  tooMany: {
    en: 'You have {{max}} saved searches. Remove one in Profile first.',
    it: 'Hai {{max}} ricerche salvate. Prima eliminane una dal Profilo.',
    de: 'Du hast {{max}} gespeicherte Suchen. Lösch erst eine im Profil.',
  },
  alerts: { en: 'Saved searches', it: 'Ricerche salvate', de: 'Gespeicherte Suchen' },
  none: {
    en: 'Search for something on the first screen, and ask to be told when it turns up.',
    it: 'Cerca qualcosa nella prima schermata e fatti avvisare quando arriva.',
    de: 'Such auf der Startseite nach etwas und lass dir Bescheid sagen, wenn es auftaucht.',
  },
  anything: { en: 'Any gift', it: 'Qualsiasi regalo', de: 'Alle Geschenke' },
  remove: { en: 'Remove “{{search}}”', it: 'Elimina «{{search}}»', de: '„{{search}}“ löschen' },
});
