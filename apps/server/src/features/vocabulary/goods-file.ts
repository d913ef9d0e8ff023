// Reads the format that the header of goods.txt describes.
import { wordsOf } from '@free-goods/domain/text';

export const LANGUAGES = ['en', 'it', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

const KINDS = { goods: 'good', qualifiers: 'qualifier', remarks: 'remark', ordinary: 'ordinary' } as const;
export type LineKind = (typeof KINDS)[keyof typeof KINDS];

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

function readLine(text: string, number: number, { kind, broader }: Section): Line {
  const columns = text.split('|').map((column) => column.trim());
  if (columns.length < 3 || columns.length > 4)
    throw lineError(number, 'write "English names | Italian names | German names"');

  const [en = '', it = '', de = '', relation] = columns;
  const names = { en: namesOf(en), it: namesOf(it), de: namesOf(de) };
  if (/[<=]/.test(en + it + de)) throw lineError(number, '"<" and "=" belong in a fourth column');
  if (kind !== 'ordinary' && LANGUAGES.some((language) => names[language].length === 0))
    throw lineError(number, 'each of the three languages needs a name');

  const references = referencesOf(relation ?? '');
  if (relation !== undefined && (!/^[<=]/.test(relation) || references.length === 0))
    throw lineError(number, 'the fourth column is "< another line" or "= one line, another line"');

  const line = { number, id: names.en[0]?.join('') ?? '', kind, names };
  return relation?.startsWith('=')
    ? { ...line, broader: [], parts: references }
    : { ...line, broader: [...broader, ...references], parts: [] };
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
