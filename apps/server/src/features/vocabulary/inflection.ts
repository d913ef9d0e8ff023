// The regular forms of a name. Words are folded, so a German plural's umlaut needs no rule. A form
// that no one writes does no harm, and one that is another line's name gives way to that line.
import type { Language } from './goods-file';

const GERMAN_PLURAL_IN_ER =
  /(buch|rad|kleid|glas|tuch|bild|brett|haus|band|fass|blatt|schloss|kind|licht|mann|^ei)$/;

const ITALIAN_ENDINGS: [RegExp, string[]][] = [
  [/io$/, ['i']],
  [/(?<=[cg])ia$/, ['e', 'ie']],
  [/(?<=[cg])o$/, ['hi', 'i']],
  [/(?<=[cg])a$/, ['he']],
  [/[oe]$/, ['i']],
  [/a$/, ['e']],
];

function english(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [word.replace(/y$/, 'ies')];
  if (/([sxz]|[cs]h)$/.test(word)) return [`${word}es`];
  if (/(fe?|o)$/.test(word)) return [`${word}s`, word.replace(/fe?$/, 'ves').replace(/o$/, 'oes')];
  return [`${word}s`];
}

function italianPlurals(word: string): string[] {
  const [ending, plurals] = ITALIAN_ENDINGS.find(([pattern]) => pattern.test(word)) ?? [];
  return ending && plurals && word.length > 3 ? plurals.map((plural) => word.replace(ending, plural)) : [];
}

function italian(word: string, isAdjective: boolean): string[] {
  const feminine = isAdjective && word.endsWith('o') ? [word.replace(/o$/, 'a')] : [];
  return [...feminine, ...[word, ...feminine].flatMap(italianPlurals)];
}

function german(word: string, isAdjective: boolean): string[] {
  if (word.endsWith('e')) return [`${word}n`, `${word}s`];
  const endings = ['e', 'en', 's'];
  if (/e[lr]$/.test(word)) endings.push('n');
  if (isAdjective) endings.push('er', 'es', 'em');
  else endings.push('chen', 'li');
  if (GERMAN_PLURAL_IN_ER.test(word)) endings.push('er', 'ern');
  return endings.map((ending) => word + ending);
}

function formsOfWord(word: string, language: Language, isAdjective: boolean, isLast: boolean): string[] {
  if (language === 'it') return italian(word, isAdjective);
  if (language === 'de') return german(word, isAdjective || !isLast);
  return isLast ? english(word) : [];
}

/** Every form of a name, with spaces between its words. The first is the name itself. */
export function formsOf(words: string[], language: Language, isAdjective: boolean): string[] {
  return words.reduce<string[]>(
    (starts, word, index) => {
      const forms = [word, ...formsOfWord(word, language, isAdjective, index === words.length - 1)];
      return starts.flatMap((start) => forms.map((form) => (start ? `${start} ${form}` : form)));
    },
    [''],
  );
}
