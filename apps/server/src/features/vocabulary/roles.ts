// Tells the things that a text offers from those that it only mentions.
import { isNumber, kindOf, type Phrase } from './phrases';
import { type Role, type Sense, tokenOf } from './senses';

/** A brand and a model can stand between "for" and the thing. */
const MAX_UNKNOWN_WORDS = 2;
const CONTAINER = tokenOf('container', 'thing');
const TOY = tokenOf('toy', 'thing');
const PET = tokenOf('pet', 'thing');
const MADE_FOR_PEOPLE = ['furniture', 'bedding', 'clothes', 'shoe', 'toiletries', 'food', 'rug'].map((id) =>
  tokenOf(id, 'thing'),
);
const AFTER_A_STATEMENT = new Set<Sense['kind'] | undefined>(['opening', 'and', 'at']);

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

function gives(senses: Sense[], token: string | undefined): boolean {
  return token !== undefined && senses.some((sense) => sense.gives.thing.includes(token));
}

/** A bed for dolls is no bed, and nor is the one that comes with a doll's house. A box for toys is a box. */
function takeForMiniature(phrase: Phrase): void {
  if (phrase.role === 'thing' && !gives(phrase.senses, TOY) && !gives(phrase.senses, CONTAINER))
    phrase.role = 'for';
}

/** A horse rug is no rug, but a hamster cage is a cage. */
function takeForPets(phrase: Phrase): void {
  if (phrase.role === 'thing' && MADE_FOR_PEOPLE.some((token) => gives(phrase.senses, token)))
    phrase.role = 'for';
}

/** "Barbie doll" names one thing twice. */
function isKindOf(phrase: Phrase, other: Phrase): boolean {
  return other.senses.some((sense) => gives(phrase.senses, sense.gives.thing[0]));
}

/** Of two things side by side, Italian means the first ("casco bici"), and the others the last ("bike helmet"). */
function relateNeighbours(first: Phrase, second: Phrase, isItalian: boolean): void {
  second.role = first.role;
  if (first.role === 'without' || isKindOf(first, second) || isKindOf(second, first)) return;
  const [head, modifier] = isItalian ? [first, second] : [second, first];
  modifier.role = 'for';
  if (gives(modifier.senses, TOY)) takeForMiniature(head);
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
    } else if (kind !== 'article' && kind !== 'definite' && kind !== 'and') return;
  }
}

/** What is known at one point of a clause. */
interface Clause {
  pending?: Pending;
  /** The last thing, and what was pending for it. */
  last?: { phrase: Phrase; pending: Pending | undefined; isNeighbour: boolean };
  /** A toy "with" something went before. */
  isInsideToy?: boolean;
}

function afterThing({ pending, last, isInsideToy }: Clause, phrase: Phrase, isItalian: boolean): Clause {
  if (last?.isNeighbour) relateNeighbours(last.phrase, phrase, isItalian);
  else phrase.role = pending?.role ?? 'thing';
  if (last && pending?.role === 'for' && gives(phrase.senses, TOY)) takeForMiniature(last.phrase);
  if (isInsideToy || phrase.modifiers.some((senses) => gives(senses, TOY))) takeForMiniature(phrase);
  return {
    last: { phrase, pending: last?.isNeighbour ? last.pending : pending, isNeighbour: true },
    isInsideToy,
  };
}

function afterUnknownWord(pending: Pending | undefined): Pending | undefined {
  return pending?.unknownWordsLeft
    ? { ...pending, unknownWordsLeft: pending.unknownWordsLeft - 1 }
    : undefined;
}

function afterOther(clause: Clause, phrase: Phrase): Clause {
  const { pending, last, isInsideToy } = clause;
  const parted = (next: Pending | undefined): Clause => ({
    pending: next,
    last: last && { ...last, isNeighbour: false },
    isInsideToy,
  });

  switch (kindOf(phrase)) {
    case 'for':
      return parted(FOR);
    case 'at':
      return parted(AT);
    case 'without':
    case 'missing':
      return parted(WITHOUT);
    case 'of':
      // "A box of books" is books.
      return parted(last && !gives(last.phrase.senses, CONTAINER) ? AT : pending);
    case 'and':
      return {
        pending: last?.isNeighbour && last.pending?.coversList ? last.pending : undefined,
        isInsideToy,
      };
    case 'with':
    case 'also':
    case 'lot':
      return { isInsideToy: isInsideToy || (last && gives(last.phrase.senses, TOY)) };
    case 'opening':
      return {};
    case 'ordinary':
      return parted(undefined);
    case undefined:
      return parted(isNumber(phrase) ? pending : afterUnknownWord(pending));
    default:
      return parted(pending);
  }
}

export function assignRoles(phrases: Phrase[], isItalian: boolean): void {
  let clause: Clause = {};
  for (const [index, phrase] of phrases.entries()) {
    if (phrase.opensClause) clause = {};
    const kind = kindOf(phrase);
    const isQualifier = kind === 'qualifier' || kind === 'remark';
    const next = phrases[index + 1];

    if (isQualifier && clause.pending?.role === 'without') phrase.role = 'without';
    if (kind === 'missing' && (!next || next.opensClause || AFTER_A_STATEMENT.has(kindOf(next))))
      denyBackwards(phrases, index);

    if (isQualifier && clause.last && clause.pending === FOR && gives(phrase.senses, PET))
      takeForPets(clause.last.phrase);

    if (kind === 'good') {
      clause = afterThing(clause, phrase, isItalian);
      const before = isItalian || phrase.opensClause ? undefined : phrases[index - 1];
      if ([before?.senses ?? [], ...phrase.modifiers].some((senses) => gives(senses, PET)))
        takeForPets(phrase);
    } else if (!(isQualifier && (isItalian || (kindOf(next) === 'good' && !next?.opensClause)))) {
      // An adjective after its Italian noun, or inside a name such as "TV wall bracket", parts nothing.
      clause = afterOther(clause, phrase);
    }
  }
}
