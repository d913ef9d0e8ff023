// German compounds: the last part names the thing, and the parts before it qualify it.
import { lexicon } from './lexicon';
import type { Sense } from './senses';

const MIN_PART_LENGTH = 3;
/** Short endings turn up by chance, so beside an unknown part both must be this long: "entdecken" is no "Decke". */
const MIN_GUESSED_LENGTH = 4;
const MAX_LENGTH = 48;
const MAX_MODIFIERS = 3;
const JOINING_LETTERS = /(e?s|e?n|er|e)$/;
const NAMING_KINDS = new Set<Sense['kind']>(['good', 'qualifier', 'remark', 'ordinary', 'lot']);

export interface Compound {
  head: Sense[];
  /** The senses of each part before the head, or nothing if those parts are unknown. */
  modifiers: Sense[][] | undefined;
}

function germanSensesOf(part: string): Sense[] | undefined {
  const senses = lexicon.entries.get(part)?.de;
  return senses?.every(({ kind }) => NAMING_KINDS.has(kind)) ? senses : undefined;
}

function modifiersOf(start: string, room: number): Sense[][] | undefined {
  const senses =
    germanSensesOf(start) ??
    germanSensesOf(start.replace(JOINING_LETTERS, '')) ??
    germanSensesOf(`${start}e`);
  if (senses) return [senses];
  const inner = room > 1 ? split(start, room - 1) : undefined;
  return inner?.modifiers && [...inner.modifiers, inner.head];
}

function split(word: string, room: number): Compound | undefined {
  let guess: Compound | undefined;
  for (let cut = MIN_PART_LENGTH; cut <= word.length - MIN_PART_LENGTH; cut++) {
    const head = germanSensesOf(word.slice(cut));
    if (!head) continue;
    const modifiers = modifiersOf(word.slice(0, cut), room);
    if (modifiers) return { head, modifiers };
    if (head[0]?.kind === 'lot') guess ??= split(word.slice(0, cut), room);
    else if (Math.min(cut, word.length - cut) >= MIN_GUESSED_LENGTH) guess ??= { head, modifiers };
  }
  return guess;
}

export function splitCompound(word: string): Compound | undefined {
  const compound = word.length <= MAX_LENGTH ? split(word, MAX_MODIFIERS) : undefined;
  if (!compound) return undefined;
  const { head, modifiers } = compound;
  // Only a thing is worth a guess: "insgesamt" is no "Samt".
  if (!modifiers) return head.some(({ kind }) => kind === 'good') ? compound : undefined;
  // A "Topfset" is pots.
  if (head[0]?.kind === 'lot') return { head: modifiers.at(-1) ?? [], modifiers: modifiers.slice(0, -1) };
  return compound;
}
