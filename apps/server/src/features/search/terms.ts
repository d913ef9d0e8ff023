// How the matcher's terms are stored, and asked for in SQL.
import { parseSearch, type Search } from '@free-goods/domain/text';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { isToken, searchOf, termsOf } from '../vocabulary';

const KEY_LENGTH = 3;
/** No search is longer, and PostgreSQL limits the size of an index entry. */
const MAX_TERM_LENGTH = 200;
const MAX_CONDITIONS = 50;

/** A query that lists a great many things is searched by its plain words. */
export function searchFor(query: string): Search {
  const search = searchOf(query);
  return search.length > MAX_CONDITIONS ? parseSearch(query) : search;
}

/** Each after a space. */
export function storedTermsOf(...texts: string[]): string {
  const terms = texts
    .flatMap((text) => termsOf(text))
    .map((term) => ` ${Array.from(term).slice(0, MAX_TERM_LENGTH).join('')}`);
  return [...new Set(terms)].join('');
}

/** What an index files a term under: a token whole, and a word by its first letters. */
export function keyOf(term: string): string {
  return isToken(term) ? term : Array.from(term.trimEnd()).slice(0, KEY_LENGTH).join('');
}

function shortestLength(alternatives: string[]): number {
  return Math.min(...alternatives.map((alternative) => Array.from(alternative).length));
}

/** The condition that an index narrows most, if any is long enough to have keys. A whole word always is. */
export function anchorOf(search: Search): string[] | undefined {
  return search
    .filter((alternatives) =>
      alternatives.every((one) => one.endsWith(' ') || Array.from(one).length >= KEY_LENGTH),
    )
    .toSorted((a, b) => shortestLength(b) - shortestLength(a))[0];
}

// Terms are letters, digits and `#`, so none of them is a wildcard.
export function isLikeAny(text: RawBuilder<string>, patterns: string[]): Expression<SqlBool> {
  return sql`(${sql.join(
    patterns.map((pattern) => sql`${text} like ${pattern}`),
    sql` or `,
  )})`;
}

/** The matcher's `fits`, for a row's `terms`. The search must not be empty. */
export function holdsAll(search: Search): RawBuilder<boolean> {
  const conditions = search.map((alternatives) =>
    isLikeAny(
      sql`terms || ' '`,
      alternatives.map((one) => `% ${one}%`),
    ),
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
