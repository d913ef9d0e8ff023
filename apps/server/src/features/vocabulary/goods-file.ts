// Reads the format that the header of goods.txt describes.
import { wordsOf } from '@free-goods/domain/text';

export const LANGUAGES = ['en', 'it', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

const KINDS = { goods: 'good', qualifiers: 'qualifier', remarks: 'remark', ordinary: 'ordinary' } as const;
export type LineKind = (typeof KINDS)[keyof typeof KINDS];

const RELATION_SIGN = /[<=~]/;

export interface Reference {
  id: string;
  /** The line is meant for that good, as a helmet is for a bicycle. */
  isFor: boolean;
}

export interface Line {
  number: number;
  id: string;
  kind: LineKind;
  /** Each name as its folded words. */
  names: Record<Language, string[][]>;
  /** What it is a kind of. */
  broader: Reference[];
  /** What it is another way to say, if it is no thing of its own. */
  parts: Reference[];
  /** What shows, in the same text, that a name of several lines means this one. */
  cues: Reference[];
}

type Section = Pick<Line, 'kind' | 'broader'>;

export function lineError(number: number, problem: string): Error {
  return new Error(`goods.txt, line ${number}: ${problem}`);
}

export function namesOf(list: string): string[][] {
  return list
    .split(',')
    .map(wordsOf)
    .filter((words) => words.length > 0);
}

function referencesOf(list: string): Reference[] {
  return namesOf(list).map((words) => {
    const isFor = words[0] === 'for';
    return { id: words.slice(isFor ? 1 : 0).join(''), isFor };
  });
}

function readHeading(text: string, number: number): Section {
  const [, title = '', broader = ''] = /^\[\s*(\w+)\s*(?:<(.*))?\]$/.exec(text.toLowerCase()) ?? [];
  const kind = Object.entries(KINDS).find(([name]) => name === title)?.[1];
  if (!kind) throw lineError(number, `a heading is one of [${Object.keys(KINDS).join('], [')}]`);
  return { kind, broader: referencesOf(broader) };
}

function readRelations(columns: string[], number: number): Map<string, Reference[]> {
  const relations = new Map(columns.map((column) => [column.charAt(0), referencesOf(column)]));
  const isSound = [...relations].every(
    ([sign, references]) => RELATION_SIGN.test(sign) && references.length > 0,
  );
  if (!isSound) throw lineError(number, 'a further column is "<", "=" or "~", and then names of other lines');
  if (relations.size < columns.length || (relations.has('<') && relations.has('=')))
    throw lineError(number, 'a line takes one "<" or "=", and one "~"');
  return relations;
}

function readLine(text: string, number: number, { kind, broader }: Section): Line {
  const [en = '', it = '', de, ...further] = text.split('|').map((column) => column.trim());
  if (de === undefined) throw lineError(number, 'write "English names | Italian names | German names"');
  if (RELATION_SIGN.test(en + it + de)) throw lineError(number, '"<", "=" and "~" begin a further column');

  const names = { en: namesOf(en), it: namesOf(it), de: namesOf(de) };
  if (kind !== 'ordinary' && LANGUAGES.some((language) => names[language].length === 0))
    throw lineError(number, 'each of the three languages needs a name');

  const relations = readRelations(further, number);
  return {
    number,
    id: names.en[0]?.join('') ?? '',
    kind,
    names,
    broader: relations.has('=') ? [] : [...broader, ...(relations.get('<') ?? [])],
    parts: relations.get('=') ?? [],
    cues: relations.get('~') ?? [],
  };
}

export function parseGoodsFile(content: string): Line[] {
  const lines: Line[] = [];
  let section: Section | undefined;
  for (const [index, untrimmed] of content.split(/\r\n?|\n/).entries()) {
    // `trim` takes a byte order mark for white space.
    const text = untrimmed.trim();
    const number = index + 1;
    if (text === '' || text.startsWith('#')) continue;
    if (text.includes('\ufffd')) throw lineError(number, 'save the file as UTF-8');
    if (text.startsWith('[')) section = readHeading(text, number);
    else if (section) lines.push(readLine(text, number, section));
    else throw lineError(number, 'a heading such as [goods] must come first');
  }
  return lines;
}
