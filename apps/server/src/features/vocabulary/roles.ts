// Tells the things that a text offers from those that it only mentions.
import { isNumber, kindOf, type Phrase } from './phrases';
import { type Role, tokenOf } from './senses';

/** A brand and a model can stand between "for" and the thing. */
const MAX_UNKNOWN_WORDS = 2;
const CONTAINER = tokenOf('container', 'thing');

/** The role that a linking word gives the next thing. */
interface Pending {
  role: Role;
  /** It also holds after "and" and "or". */
  coversList: boolean;
  unknownWordsLeft: number;
}

const FOR: Pending = { role: 'for', coversList: true, unknownWordsLeft: MAX_UNKNOWN_WORDS };
const AT: Pending = { role: 'for', coversList: false, unknownWordsLeft: 0 };
const WITHOUT: Pending = { role: 'without', coversList: true, unknownWordsLeft: 0 };

function gives(phrase: Phrase, token: string | undefined): boolean {
  return token !== undefined && phrase.senses.some((sense) => sense.gives.thing.includes(token));
}

/** "Barbie doll" names one thing twice. */
function isKindOf(phrase: Phrase, other: Phrase): boolean {
  return other.senses.some((sense) => gives(phrase, sense.gives.thing[0]));
}

/** Of two things side by side, Italian means the first ("casco bici"), and the others the last ("bike helmet"). */
function relateNeighbours(first: Phrase, second: Phrase, isItalian: boolean): void {
  second.role = first.role;
  if (first.role === 'without' || isKindOf(first, second) || isKindOf(second, first)) return;
  (isItalian ? second : first).role = 'for';
}

/** "Mattress and pillows not included". */
function denyBackwards(phrases: Phrase[], end: number): void {
  for (let index = end - 1; index >= 0; index--) {
    const phrase = phrases[index];
    const kind = kindOf(phrase);
    if (!phrase || phrases[index + 1]?.opensClause) return;
    if (kind === 'good') {
      phrase.role = 'without';
      if (kindOf(phrases[index - 1]) !== 'and') return;
    } else if (kind !== 'article' && kind !== 'and') return;
  }
}

export function assignRoles(phrases: Phrase[], isItalian: boolean): void {
  let pending: Pending | undefined;
  /** The last thing of this clause, and what was pending for it. */
  let last: { phrase: Phrase; pending: Pending | undefined; isNeighbour: boolean } | undefined;

  for (const [index, phrase] of phrases.entries()) {
    if (phrase.opensClause) pending = last = undefined;
    const kind = kindOf(phrase);
    const isQualifier = kind === 'qualifier' || kind === 'remark';

    if (kind === 'good') {
      if (last?.isNeighbour) relateNeighbours(last.phrase, phrase, isItalian);
      else phrase.role = pending?.role ?? 'thing';
      last = { phrase, pending: last?.isNeighbour ? last.pending : pending, isNeighbour: true };
      pending = undefined;
      continue;
    }

    if (isQualifier) {
      if (pending?.role === 'without') phrase.role = 'without';
    } else if (kind === 'for') pending = FOR;
    else if (kind === 'at') pending = AT;
    else if (kind === 'without') pending = WITHOUT;
    else if (kind === 'missing') {
      if (phrases[index + 1]?.opensClause ?? true) denyBackwards(phrases, index);
      pending = WITHOUT;
    } else if (kind === 'of') {
      // "A box of books" is books.
      if (last && !gives(last.phrase, CONTAINER)) pending = AT;
    } else if (kind === 'and') {
      pending = last?.isNeighbour && last.pending?.coversList ? last.pending : undefined;
      last = undefined;
    } else if (kind === 'with' || kind === 'lot') pending = last = undefined;
    else if (kind === 'ordinary') pending = undefined;
    else if (kind === undefined && pending && !isNumber(phrase))
      pending =
        pending.unknownWordsLeft > 0
          ? { ...pending, unknownWordsLeft: pending.unknownWordsLeft - 1 }
          : undefined;

    // Italian adjectives follow their noun, and so don't part it from the next.
    if (last && !(isItalian && isQualifier)) last.isNeighbour = false;
  }
}
