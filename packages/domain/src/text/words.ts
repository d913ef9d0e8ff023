const LETTERS_WITHOUT_BASE: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Lower case without accents: `Zürich` gives `zurich`, and `Straße` gives `strasse`. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTERS_WITHOUT_BASE[letter] ?? letter);
}

/** The folded words of a text. Anything but a letter or a digit separates them. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Reads `ae`, `oe` and `ue` as umlauts: `zuerich` gives `zurich`. At the end of a word they are left
 * alone, or a search for `shoe` would find `shower`.
 */
function withoutUmlautE(word: string): string {
  return word.replace(/([aou])e(?=.)/g, '$1');
}

/** Every spelling under which a text's words can be found. */
export function searchTermsOf(text: string): string[] {
  const words = wordsOf(text);
  const spelledOut = wordsOf(text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'));
  return [...new Set([...words, ...spelledOut, ...words.map(withoutUmlautE)])];
}

/** For each word of a query, its spellings. A text fits if, for every word, one of them begins a term. */
export type Search = string[][];

export function parseSearch(query: string): Search {
  return [...new Set(wordsOf(query))].map((word) => [...new Set([word, withoutUmlautE(word)])]);
}
