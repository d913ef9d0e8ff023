import { parseSearch, type Search, searchTermsOf } from '@free-goods/domain/text';
import { isLink, isName, type Phrase } from './phrases';
import { readDescription, readQuery } from './reading';
import type { Role, Sense } from './senses';

function modifierRole({ role }: Phrase): Role {
  return role === 'without' ? role : 'for';
}

export function tokensGivenBy(phrase: Phrase): string[] {
  const tokens: string[] = [];
  for (const sense of phrase.senses) tokens.push(...sense.gives[phrase.role]);
  for (const senses of phrase.modifiers)
    for (const sense of senses) tokens.push(...sense.gives[modifierRole(phrase)]);
  return tokens;
}

/** Every term under which a text can be found: its words, and a token for each thing that it names. */
export function termsOf(text: string): string[] {
  const terms = new Set(searchTermsOf(text));
  for (const phrase of readDescription(text).phrases)
    for (const token of tokensGivenBy(phrase)) terms.add(token);
  return [...terms];
}

/** The search that a text fits if it fits any one of these. */
export function anyOf(searches: Search[]): Search {
  if (searches.length === 0) return [];
  return searches.reduce((joined, search) =>
    joined.flatMap((left) => search.map((right) => [...new Set([...left, ...right])])),
  );
}

export function withoutRepeats(search: Search): Search {
  return [...new Map(search.map((alternatives) => [alternatives.join(), alternatives])).values()];
}

function askedBy(senses: Sense[], role: Role): Search {
  return anyOf(senses.filter(isName).map((sense) => sense.asks[role]));
}

/** Empty for a guessed compound: who asks for a "Melkstuhl" wants no other chair. */
export function tokensAskedBy(phrase: Phrase): Search {
  if (phrase.isGuess) return [];
  const head = askedBy(phrase.senses, phrase.role);
  if (head.length === 0) return [];
  return [...head, ...phrase.modifiers.flatMap((senses) => askedBy(senses, modifierRole(phrase)))];
}

export function plainSearchOf({ words }: Phrase): Search {
  return words.flatMap((word) => parseSearch(word.text));
}

/** The phrases of a query that a text must answer. */
export function askingPhrases(query: string): Phrase[] {
  const { phrases } = readQuery(query);
  const asking = phrases.filter(({ senses }) => senses.length === 0 || !senses.every(isLink));
  return asking.length > 0 ? asking : phrases;
}

/** `parseSearch`, widened: each phrase may be answered by its words or by its tokens. */
export function searchOf(query: string): Search {
  return withoutRepeats(
    askingPhrases(query).flatMap((phrase) => {
      const tokens = tokensAskedBy(phrase);
      return tokens.length > 0 ? anyOf([plainSearchOf(phrase), tokens]) : plainSearchOf(phrase);
    }),
  );
}

/** For every word of the search, one alternative begins a term. One that ends in a space must be the whole term. */
export function fits(search: Search, terms: string[]): boolean {
  return search.every((alternatives) =>
    alternatives.some((alternative) =>
      alternative.endsWith(' ')
        ? terms.includes(alternative.trimEnd())
        : terms.some((term) => term.startsWith(alternative)),
    ),
  );
}
