import { fold, searchTermsOf } from '@free-goods/domain/text';
import {
  askingPhrases,
  fits,
  plainSearchOf,
  searchOf,
  termsOf,
  tokensAskedBy,
  tokensGivenBy,
} from './matching';
import type { Phrase, Word } from './phrases';
import { readDescription } from './reading';

export interface Equivalence {
  asked: string;
  found: string;
}

/** Words this close are quoted with what lies between them: "sedia di legno". */
const MAX_GAP = ' della '.length;

/** For each place in the folded text, the place in the text as written. */
function placesIn(text: string): number[] {
  const places: number[] = [];
  let place = 0;
  for (const character of text) {
    places.push(...Array<number>(fold(character).length).fill(place));
    place += character.length;
  }
  return [...places, place];
}

function quote(text: string, phrases: Phrase[]): string {
  const places = placesIn(text);
  const words: Word[] = [...new Set(phrases)].flatMap((phrase) => phrase.words);
  const runs: { start: number; end: number }[] = [];
  for (const word of words.toSorted((a, b) => a.start - b.start)) {
    const run = runs.at(-1);
    const end = word.start + word.text.length;
    if (run && word.start - run.end <= MAX_GAP) run.end = end;
    else runs.push({ start: word.start, end });
  }
  return runs
    .map(({ start, end }) => text.slice(places[start], places[end]).replace(/\s+/g, ' '))
    .join(' … ');
}

/** Why a text fits a query, for the words that only the vocabulary connects. Empty if it does not fit. */
export function explain(query: string, text: string): Equivalence[] {
  if (!fits(searchOf(query), termsOf(text))) return [];
  const plainTerms = searchTermsOf(text);
  const { phrases } = readDescription(text);
  const groups: { asked: Phrase[]; found: Phrase[] }[] = [];

  for (const asked of askingPhrases(query)) {
    if (fits(plainSearchOf(asked), plainTerms)) continue;
    const found = tokensAskedBy(asked).flatMap(
      (tokens) =>
        phrases.find((phrase) => tokensGivenBy(phrase).some((token) => tokens.includes(token))) ?? [],
    );
    // Several words of the query can be one of the text: "sedia di legno = Holzstuhl".
    const group = groups.find((other) => other.found.some((phrase) => found.includes(phrase)));
    group?.asked.push(asked);
    group?.found.push(...found);
    if (!group && found.length > 0) groups.push({ asked: [asked], found });
  }
  return groups.map(({ asked, found }) => ({ asked: quote(query, asked), found: quote(text, found) }));
}
