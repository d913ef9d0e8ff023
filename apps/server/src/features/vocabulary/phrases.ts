// Cuts a text into the longest runs of words that the vocabulary knows.
import { fold, parseSearch } from '@free-goods/domain/text';
import { splitCompound } from './compounds';
import { type Entry, ITALIAN_JOINTS, lexicon } from './lexicon';
import type { Role, Sense } from './senses';

/** The words of `wordsOf`, and the marks that end a clause. A hyphen inside a name ends none. */
const WORD_OR_MARK = /([\p{L}\p{N}]+)|[,.;:!?()[\]/|+&\n•–—]|\s-|-\s/gu;
const SPELLED_OUT_UMLAUT = /[aou]e./;
/** Two shorter words form another by chance too often. */
const MIN_JOINED_LENGTH = 3;
const MAX_JOINTS = 2;

interface Word {
  text: string;
  /** Its place in the folded text. */
  start: number;
  opensClause: boolean;
}

export interface Phrase {
  words: Word[];
  opensClause: boolean;
  entry: Entry | undefined;
  /** Of a German compound, the senses of each part before the last. */
  modifiers: Sense[][];
  /** A compound of which only the last part is known. */
  isGuess: boolean;
  /** Its meanings in this text; none if it is unknown. */
  senses: Sense[];
  role: Role;
}

function wordsIn(text: string): Word[] {
  const words: Word[] = [];
  let opensClause = true;
  for (const match of fold(text).matchAll(WORD_OR_MARK)) {
    if (match[1]) words.push({ text: match[1], start: match.index, opensClause });
    opensClause = !match[1];
  }
  return words;
}

/** "Stuehle" is looked up as "Stühle". */
function withUmlauts(word: string): string | undefined {
  return SPELLED_OUT_UMLAUT.test(word) ? parseSearch(word)[0]?.[1] : undefined;
}

function phraseOf(words: Word[], entry: Entry | undefined): Phrase {
  const opensClause = words[0]?.opensClause ?? true;
  return { words, opensClause, entry, modifiers: [], isGuess: false, senses: [], role: 'thing' };
}

function longestName(words: Word[], first: number, firstText: string): Phrase | undefined {
  let phrase: Phrase | undefined;
  let key = firstText;
  let joints = 0;
  for (let index = first + 1; lexicon.beginnings.has(key) && joints <= MAX_JOINTS; index++) {
    const word = words[index];
    if (!word || word.opensClause) break;
    const longer = `${key} ${word.text}`;
    const entry = lexicon.entries.get(longer);
    if (entry && (joints === 0 || entry.it)) phrase = phraseOf(words.slice(first, index + 1), entry);
    if (!lexicon.beginnings.has(longer) && ITALIAN_JOINTS.has(word.text)) joints++;
    else key = longer;
  }
  return phrase;
}

/** "Book case" and "Roll-Stuhl" are one word, written apart. */
function joinedName(word: Word, next: Word | undefined): Phrase | undefined {
  if (!next || next.opensClause || Math.min(word.text.length, next.text.length) < MIN_JOINED_LENGTH)
    return undefined;
  const entry = lexicon.entries.get(word.text + next.text);
  return entry && phraseOf([word, next], entry);
}

function singleWord(word: Word): Phrase {
  const entry = lexicon.entries.get(word.text);
  if (entry) return phraseOf([word], entry);

  const respelled = withUmlauts(word.text);
  const german = respelled && lexicon.entries.get(respelled)?.de;
  if (german) return phraseOf([word], { de: german });

  const asWritten = splitCompound(word.text);
  const compound = (respelled && !asWritten?.modifiers && splitCompound(respelled)) || asWritten;
  const phrase = phraseOf([word], compound && { de: compound.head });
  phrase.modifiers = compound?.modifiers ?? [];
  phrase.isGuess = compound !== undefined && !compound.modifiers;
  return phrase;
}

export function phrasesOf(text: string): Phrase[] {
  const words = wordsIn(text);
  const phrases: Phrase[] = [];
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const phrase =
      longestName(words, index, word.text) ?? joinedName(word, words[index + 1]) ?? singleWord(word);
    phrases.push(phrase);
    index += phrase.words.length;
  }
  return phrases;
}

export function kindOf(phrase: Phrase | undefined): Sense['kind'] | undefined {
  const senses = phrase?.senses ?? [];
  return senses.some(({ kind }) => kind === 'good') ? 'good' : senses[0]?.kind;
}

export function isName({ kind }: Sense): boolean {
  return kind === 'good' || kind === 'qualifier' || kind === 'remark';
}

export function isLink(sense: Sense): boolean {
  return !isName(sense) && sense.kind !== 'ordinary';
}

export function isNumber({ words }: Phrase): boolean {
  return /^\d/.test(words[0]?.text ?? '');
}
