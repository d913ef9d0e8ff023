// How the matcher's terms are stored, and asked for in SQL.
import { parseSearch, type Search } from '@free-goods/domain/text';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { isQuality, isToken, searchOf, termsOf } from '../vocabulary';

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

/** A long word is likely to be rare, unless it names a quality. */
function rarityOf(alternatives: string[]): number {
  if (alternatives.some(isQuality)) return 0;
  return Math.min(...alternatives.map((alternative) => Array.from(alternative).length));
}

/** Whether all terms that begin so have one key. A whole word's do. */
export function hasKey(beginning: string): boolean {
  return beginning.endsWith(' ') || Array.from(beginning).length >= KEY_LENGTH;
}

/** The condition that an index narrows most, if any is long enough to have keys. */
export function anchorOf(search: Search): string[] | undefined {
  return search
    .filter((alternatives) => alternatives.every(hasKey))
    .toSorted((a, b) => rarityOf(b) - rarityOf(a))[0];
}

/** Terms hold no wildcard. The pattern is put together in SQL, because SQLite plans a bare `like ?` anew at each use. */
export function isLikeAny(text: RawBuilder<string>, beginnings: string[]): Expression<SqlBool> {
  return sql`(${sql.join(
    beginnings.map((beginning) => sql`${text} like (${beginning} || '%')`),
    sql` or `,
  )})`;
}

/** The matcher's `fits`, for a row's `terms`. The search must not be empty. */
export function holdsAll(search: Search): RawBuilder<boolean> {
  const conditions = search.map((alternatives) =>
    isLikeAny(
      sql`terms || ' '`,
      alternatives.map((one) => `% ${one}`),
    ),
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
