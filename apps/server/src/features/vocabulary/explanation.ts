// Why a search found a text. The text is read when it is stored, so that a page of results costs next to nothing.
import { fold } from '@free-goods/domain/text';
import { askingPhrases, fits, plainSearchOf, tokensAskedBy, tokensGivenBy } from './matching';
import type { Phrase } from './phrases';
import { readDescription } from './reading';

interface Equivalence {
  asked: string;
  found: string;
}

export interface IndexedText {
  description: string;
  /** Each after a space. */
  terms: string;
  /** From `namesIn`. */
  names: string;
}

/** A stretch of the text as written. */
type Span = [start: number, end: number];

/** Words this close are quoted with what lies between them: "sedia di legno". */
const MAX_GAP = ' della '.length;

/** Words know their place in the folded text, where a letter can have become two or none. */
function spanFinder(text: string): (phrase: Phrase) => Span {
  const places: number[] = [];
  let place = 0;
  for (const character of text) {
    for (let count = character < '\x7f' ? 1 : fold(character).length; count > 0; count--) places.push(place);
    place += character.length;
  }
  return ({ words }) => [
    places[words[0]?.start ?? 0] ?? 0,
    places[Math.max(...words.map((word) => word.start + word.text.length))] ?? place,
  ];
}

function quote(text: string, spans: Span[]): string {
  const runs: Span[] = [];
  for (const [start, end] of spans.toSorted((a, b) => a[0] - b[0])) {
    const run = runs.at(-1);
    if (run && start - run[1] <= MAX_GAP) run[1] = end;
    else runs.push([start, end]);
  }
  return runs.map((run) => text.slice(...run).replace(/\s+/g, ' ')).join(' … ');
}

/** A line for each phrase that names something: where it starts and ends, and its tokens. */
export function namesIn(text: string): string {
  const spanOf = spanFinder(text);
  return readDescription(text)
    .phrases.map((phrase) => ({ phrase, tokens: tokensGivenBy(phrase).join('') }))
    .filter(({ tokens }) => tokens)
    .map(({ phrase, tokens }) => `${spanOf(phrase).join(' ')} ${tokens}`)
    .join('\n');
}

function spanOfLine(line: string): Span {
  const [start, end] = line.split(' ');
  return [Number(start), Number(end)];
}

/** For texts that fit the query: the words that only the vocabulary connects, if there are any. */
export function explainerOf(query: string): (text: IndexedText) => Equivalence[] | undefined {
  const spanOf = spanFinder(query);
  const asking = askingPhrases(query)
    .map((phrase) => ({ span: spanOf(phrase), plain: plainSearchOf(phrase), needed: tokensAskedBy(phrase) }))
    .filter(({ needed }) => needed.length > 0);
  if (asking.length === 0) return () => undefined;

  return ({ description, terms, names }) => {
    const [words, lines] = [terms.split(' '), names.split('\n')];
    const groups: { asked: Span[]; found: string[] }[] = [];
    for (const { span, plain, needed } of asking) {
      if (fits(plain, words)) continue;
      const found = needed.flatMap(
        (tokens) => lines.find((line) => tokens.some((token) => line.includes(token))) ?? [],
      );
      // Several words of the query can be one of the text: "sedia di legno = Holzstuhl".
      const group = groups.find((other) => other.found.some((line) => found.includes(line)));
      group?.asked.push(span);
      group?.found.push(...found);
      if (!group && found.length > 0) groups.push({ asked: [span], found });
    }
    if (groups.length === 0) return undefined;
    return groups.map(({ asked, found }) => ({
      asked: quote(query, asked),
      found: quote(description, found.map(spanOfLine)),
    }));
  };
}
