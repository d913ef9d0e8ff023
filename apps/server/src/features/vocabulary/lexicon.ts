import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LANGUAGES, type Language, type Line, namesOf, parseGoodsFile } from './goods-file';
import { formsOf } from './inflection';
import { LINKS, type Link } from './links';
import { emptySense, type Sense, sensesOf, tokenOf } from './senses';

/** Raise it when a change of the code gives any text other terms. */
const RULES_VERSION = 2;

/** What a word, or a run of words, can mean in each language that has it. */
export type Entry = Partial<Record<Language, Sense[]>>;

export interface Lexicon {
  /** By the folded words, with spaces between them. */
  entries: Map<string, Entry>;
  /** The keys with which a longer key begins. */
  beginnings: Set<string>;
  /** The tokens of materials, colours and the like, which far more texts have than that of any one good. */
  qualities: Set<string>;
  version: string;
}

/** Italian names vary in these words ("macchina da caffè", "macchina per il caffè"), so keys leave them out. */
export const ITALIAN_JOINTS = new Set(
  'a ad al alla da di d del della dell dei degli delle in per il lo la l i gli le'.split(' '),
);

function keyWordsOf(name: string[], language: Language): string[] {
  if (language !== 'it') return name;
  return name.filter((word, index) => index === 0 || index === name.length - 1 || !ITALIAN_JOINTS.has(word));
}

/** Of the names that share a form, one that is written so wins, then the longest: "Schalen" are no "Schals". */
type Claims = Map<string, { rank: number; senses: Sense[] }>;

function claim(claims: Claims, key: string, rank: number, sense: Sense): void {
  const held = claims.get(key);
  if (!held || rank > held.rank) claims.set(key, { rank, senses: [sense] });
  else if (rank === held.rank && !held.senses.includes(sense)) held.senses.push(sense);
}

function claimsIn(language: Language, senses: Map<Line, Sense>, links: Map<Link, Sense>): Claims {
  const claims: Claims = new Map();
  for (const [link, sense] of links)
    for (const name of namesOf(LINKS[link][LANGUAGES.indexOf(language)] ?? ''))
      claim(claims, name.join(' '), Number.POSITIVE_INFINITY, sense);

  for (const [line, sense] of senses)
    for (const name of line.names[language]) {
      const forms = formsOf(keyWordsOf(name, language), language, line.kind !== 'good');
      for (const [index, form] of forms.entries()) {
        const rank = index === 0 ? Number.MAX_SAFE_INTEGER : name.join('').length;
        claim(claims, form, rank, sense);
        // "High chair" is also written "highchair".
        if (name.length > 1 && language !== 'it') claim(claims, form.replaceAll(' ', ''), rank, sense);
      }
    }
  return claims;
}

export function buildLexicon(content: string): Lexicon {
  const lines = parseGoodsFile(content);
  const senses = sensesOf(lines);
  const links = new Map((Object.keys(LINKS) as Link[]).map((link) => [link, emptySense(link)]));
  const entries = new Map<string, Entry>();
  const beginnings = new Set<string>();

  for (const language of LANGUAGES)
    for (const [key, held] of claimsIn(language, senses, links)) {
      const entry = entries.get(key) ?? { en: undefined, it: undefined, de: undefined };
      entry[language] = held.senses;
      entries.set(key, entry);
      for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1))
        beginnings.add(key.slice(0, end));
    }

  // Comments and line ends change no term, so they cause no new indexing.
  const data = JSON.stringify([LINKS, lines.map(({ number: _, ...line }) => line)]);
  const version = `${RULES_VERSION}-${createHash('sha256').update(data).digest('hex').slice(0, 16)}`;
  const qualities = lines
    .filter(({ kind }) => kind === 'qualifier' || kind === 'remark')
    .map(({ id }) => tokenOf(id, 'thing'));
  return { entries, beginnings, qualities: new Set(qualities), version };
}

export const lexicon: Lexicon = buildLexicon(readFileSync(new URL('./goods.txt', import.meta.url), 'utf8'));

export const vocabularyVersion: string = lexicon.version;

export function isQuality(term: string): boolean {
  return lexicon.qualities.has(term);
}
