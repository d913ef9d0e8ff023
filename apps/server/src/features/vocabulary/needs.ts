// Reads a campaign's item as a search that nobody typed: strict about the thing, lenient about the rest.
import type { Search } from '@free-goods/domain/text';
import { anyOf, plainSearchOf, tokensAskedBy, withoutRepeats } from './matching';
import { isNumber, kindOf, type Phrase } from './phrases';
import { readQuery } from './reading';

const BRACKETS = /\([^()]*\)|\[[^[\]]*\]/g;
/** Each further thing of a list multiplies the size of the search. */
const MAX_CONDITIONS = 16;
/** Shorter words are sizes and units: "XL", "cm". */
const MIN_WORD_LENGTH = 3;

/** The parts of "coats, hats or scarves", each without what follows a "with" or a "without". */
function listedIn(phrases: Phrase[]): Phrase[][] {
  const parts: Phrase[][] = [];
  let isClosed = false;
  for (const phrase of phrases) {
    const kind = kindOf(phrase);
    if (phrase.opensClause || (kind === 'and' && !isClosed)) {
      parts.push([]);
      isClosed = false;
    }
    const part = parts.at(-1) ?? [];
    if (kind === 'with' || kind === 'without') isClosed ||= part.some(isThing);
    if (!isClosed && phrase.role !== 'without') part.push(phrase);
  }
  return parts;
}

function isThing(phrase: Phrase): boolean {
  return kindOf(phrase) === 'good' && phrase.role === 'thing' && !phrase.isGuess;
}

function isUnknown(phrase: Phrase | undefined): phrase is Phrase {
  if (!phrase || isNumber(phrase) || (phrase.senses.length > 0 && !phrase.isGuess)) return false;
  return phrase.words.some(({ text }) => text.length >= MIN_WORD_LENGTH);
}

function wholeWordsOf(phrase: Phrase): Search {
  return plainSearchOf(phrase).map((spellings) => spellings.map((spelling) => `${spelling} `));
}

function conditionsOf(part: Phrase[], isItalian: boolean): Search {
  const thing = part.findIndex(isThing);
  // In "guitar capos" the unknown word is the thing. On the other side, as in "decent guitars", it is a remark.
  const unknown = (thing < 0 ? part : [part[isItalian ? thing - 1 : thing + 1]]).filter(isUnknown);
  if (thing < 0 && unknown.length === 0) return [];

  return part.flatMap((phrase) => {
    if (unknown.includes(phrase)) return wholeWordsOf(phrase);
    const isRemark = kindOf(phrase) === 'remark';
    return isRemark ? [] : tokensAskedBy(unknown.length > 0 ? { ...phrase, role: 'for' } : phrase);
  });
}

/** What a gift must fit to meet the item. Empty if the item names nothing, and then no gift meets it. */
export function needOf(itemName: string): Search {
  const { phrases, isItalian } = readQuery(itemName.replace(BRACKETS, ' '));
  // After the first part, only a known thing is another need. The rest are remarks.
  const needs = listedIn(phrases)
    .map((part) => ({ part, conditions: conditionsOf(part, isItalian) }))
    .filter(({ conditions }) => conditions.length > 0)
    .filter(({ part }, index) => index === 0 || part.some(isThing))
    .map(({ conditions }) => withoutRepeats(conditions));

  return needs.reduce<Search>((joined, need) => {
    if (joined.length === 0) return need;
    return joined.length * need.length > MAX_CONDITIONS ? joined : withoutRepeats(anyOf([joined, need]));
  }, []);
}
