// The app's inbox, pushes and mails all word a notification from here. None holds an address or a message's text.
import type { Language } from '../accounts';

interface Wording extends Record<Language, string> {
  /** What the notification's `refId` names. */
  about: 'thread' | 'gift' | 'campaign' | 'decision';
}

function about(subject: Wording['about']): (en: string, it: string, de: string) => Wording {
  return (en, it, de) => ({ about: subject, en, it, de });
}

const thread = about('thread');
const gift = about('gift');
const campaign = about('campaign');

const wordings = {
  message: thread('{name} wrote to you', '{name} ti ha scritto', '{name} hat dir geschrieben'),
  reserved: thread(
    '{name} reserved your gift',
    '{name} ha prenotato il tuo regalo',
    '{name} hat dein Geschenk reserviert',
  ),
  cancelled: thread(
    '{name} cancelled the reservation',
    '{name} ha annullato la prenotazione',
    '{name} hat die Reservierung aufgehoben',
  ),
  collected: thread(
    '{name} collected your gift. Mark it as given',
    '{name} ha ritirato il tuo regalo. Segnalo come regalato',
    '{name} hat dein Geschenk abgeholt. Markier es als verschenkt',
  ),
  given: thread(
    '{name} marked the gift as given',
    '{name} ha segnato il regalo come consegnato',
    '{name} hat das Geschenk als verschenkt markiert',
  ),
  withdrawn: thread(
    '{name} withdrew the gift that you reserved',
    '{name} ha tolto il regalo che avevi prenotato',
    '{name} hat das reservierte Geschenk zurückgezogen',
  ),
  edited: thread(
    '{name} changed the gift that you reserved',
    '{name} ha modificato il regalo che hai prenotato',
    '{name} hat das reservierte Geschenk geändert',
  ),
  pledged: thread(
    '{name} pledged to your campaign',
    '{name} ha fatto un’offerta alla tua campagna',
    '{name} hat deiner Kampagne eine Spende zugesagt',
  ),
  accepted: thread(
    '{name} accepted your pledge',
    '{name} ha accettato la tua offerta',
    '{name} hat deine Zusage angenommen',
  ),
  declined: thread(
    '{name} declined your pledge',
    '{name} ha rifiutato la tua offerta',
    '{name} hat deine Zusage abgelehnt',
  ),
  received: thread(
    '{name} received your donation',
    '{name} ha ricevuto la tua donazione',
    '{name} hat deine Spende erhalten',
  ),
  unpledged: thread(
    'The pledge with {name} was cancelled',
    'L’offerta con {name} è stata annullata',
    'Die Zusage mit {name} wurde aufgehoben',
  ),
  closed: thread(
    'A campaign is over, so your pledge is cancelled',
    'Una campagna è finita e la tua offerta è annullata',
    'Eine Kampagne ist vorbei, deine Zusage entfällt',
  ),
  proposed: thread(
    '{name} proposes a pickup: {time}',
    '{name} propone un ritiro: {time}',
    '{name} schlägt eine Abholung vor: {time}',
  ),
  agreed: thread(
    '{name} agreed to the pickup: {time}',
    '{name} ha confermato il ritiro: {time}',
    '{name} hat der Abholung zugestimmt: {time}',
  ),
  reminder: thread(
    'Your pickup with {name} is soon: {time}',
    'Il ritiro con {name} è tra poco: {time}',
    'Die Abholung mit {name} ist bald: {time}',
  ),
  overdue: thread(
    'Has {name} not come? You can release your gift',
    '{name} non si vede? Puoi liberare il tuo regalo',
    'Ist {name} nicht gekommen? Du kannst dein Geschenk freigeben',
  ),
  free: gift(
    'A gift that you wanted is free again',
    'Un regalo che ti interessava è di nuovo libero',
    'Ein Geschenk, das du wolltest, ist wieder frei',
  ),
  stillThere: gift('Is your gift still there?', 'Il tuo regalo c’è ancora?', 'Ist dein Geschenk noch da?'),
  alert: gift(
    'A new gift fits your saved search',
    'Un nuovo regalo corrisponde alla tua ricerca salvata',
    'Ein neues Geschenk passt zu deiner gespeicherten Suche',
  ),
  completed: campaign(
    'A campaign has reached its goal',
    'Una campagna ha raggiunto l’obiettivo',
    'Eine Kampagne hat ihr Ziel erreicht',
  ),
  over: campaign('A campaign has come to its end', 'Una campagna si è conclusa', 'Eine Kampagne ist zu Ende'),
  decision: about('decision')(
    'The moderators have decided something that concerns you',
    'La moderazione ha preso una decisione che ti riguarda',
    'Die Moderation hat etwas entschieden, das dich betrifft',
  ),
};

export type NotificationKind = keyof typeof wordings;
export const notificationKinds = Object.keys(wordings) as NotificationKind[];

export const deletedUser: Record<Language, string> = {
  en: 'Deleted user',
  it: 'Utente eliminato',
  de: 'Gelöschtes Konto',
};
export const locales: Record<Language, string> = { en: 'en-GB', it: 'it-IT', de: 'de-DE' };

/** Without a time, as after the pickup was dropped, the sentence ends before it. */
export function notificationText(
  kind: NotificationKind,
  language: Language,
  name: string,
  time?: string,
): string {
  return wordings[kind][language]
    .replace(': {time}', () => (time ? `: ${time}` : ''))
    .replace('{name}', () => name || deletedUser[language]);
}

/** The screen that a tap opens, under `/app/`. */
export function screenOf(kind: NotificationKind, refId: string): string {
  const screens = {
    thread: `messages/${refId}`,
    gift: `gifts/${refId}`,
    campaign: `campaigns/${refId}`,
    decision: 'decisions',
  };
  return screens[wordings[kind].about];
}
