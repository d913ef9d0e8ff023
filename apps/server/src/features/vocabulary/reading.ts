// Decides what each phrase means, by the language of the text around it.
import { LANGUAGES, type Language } from './goods-file';
import { findMentions } from './mentions';
import { isName, type Phrase, phrasesOf } from './phrases';
import { assignRoles } from './roles';
import type { Sense } from './senses';

/** A shorter name from another language is more often a false friend than a loanword: "hat", "Rock", "pile". */
const MIN_FOREIGN_LENGTH = 6;

/** The languages that know the most of the text's phrases. A short text often leaves several. */
function languagesOf(phrases: Phrase[]): Language[] {
  const counts = LANGUAGES.map((language) =>
    phrases.reduce((count, { entry, isGuess }) => count + (entry?.[language] && !isGuess ? 1 : 0), 0),
  );
  const most = Math.max(...counts);
  return LANGUAGES.filter((_, index) => counts[index] === most);
}

/** Chooses among the senses that a phrase has in each of the text's possible languages. */
type Choice = (readings: Sense[][]) => Sense[];

/** Who searches for "boot" may mean the shoe or the boat. */
const anyReading: Choice = (readings) => {
  const senses = [...new Set(readings.flat())];
  return senses.some(isName) ? senses.filter(isName) : senses;
};

/** A description that could mean either is indexed under neither. */
const sharedReading: Choice = ([first = [], ...others]) =>
  first.filter((sense) => others.every((reading) => reading.includes(sense)));

function sensesIn(languages: Language[], { entry, isGuess, words }: Phrase, choose: Choice): Sense[] {
  if (!entry) return [];
  const readings = languages.map((language) => entry[language]).filter((senses) => senses !== undefined);
  if (readings.length > 0) return readings.length === 1 ? (readings[0] ?? []) : choose(readings);

  const length = words.reduce((sum, word) => sum + word.text.length, 0);
  if (isGuess || length < MIN_FOREIGN_LENGTH) return [];
  return choose(Object.values(entry).filter((senses) => senses !== undefined)).filter(isName);
}

/** It has cues, and in its language the name has another sense that needs none. */
function isRare(sense: Sense, { entry = {} }: Phrase): boolean {
  return (
    sense.cues.length > 0 &&
    Object.values(entry).some(
      (senses) => senses?.includes(sense) && senses.some(({ cues }) => cues.length === 0),
    )
  );
}

/** A "tenda" with pegs is a tent, and one for a window is a curtain. */
function narrowByCues(phrases: Phrase[]): void {
  const ambiguous = phrases.filter(({ senses }) => senses.length > 1);
  if (ambiguous.length === 0) return;
  const context = new Set(
    phrases
      .flatMap(({ senses, modifiers }) => [senses, ...modifiers])
      // What an unsettled sense is a kind of says nothing yet.
      .flatMap((senses) =>
        senses.flatMap(({ gives }) => gives.thing.slice(0, senses.length > 1 ? 1 : undefined)),
      ),
  );
  for (const phrase of ambiguous) {
    const backed = phrase.senses.filter(({ cues }) => cues.some((cue) => context.has(cue)));
    phrase.senses = backed.length > 0 ? backed : phrase.senses.filter((sense) => !isRare(sense, phrase));
  }
}

export interface Reading {
  phrases: Phrase[];
  isItalian: boolean;
}

function read(text: string, choose: Choice): Reading {
  const phrases = phrasesOf(text);
  const languages = languagesOf(phrases);
  for (const phrase of phrases) {
    phrase.senses = sensesIn(languages, phrase, choose);
    if (phrase.senses.length === 0) phrase.modifiers = [];
  }
  narrowByCues(phrases);
  const isItalian = languages.length === 1 && languages[0] === 'it';
  // "Doll's chair" reads as "doll chair".
  assignRoles(
    phrases.filter(({ words, opensClause }) => opensClause || words[0]?.text !== 's'),
    isItalian,
  );
  findMentions(phrases);
  return { phrases, isItalian };
}

export function readDescription(text: string): Reading {
  return read(text, sharedReading);
}

export function readQuery(text: string): Reading {
  return read(text, anyReading);
}
