import { fold } from '../text';

export interface PastedNeed {
  name: string;
  /** Null where the line can be read in more than one way. `name` is then the whole line. */
  quantity: number | null;
}

const pattern = (source: string): RegExp => new RegExp(source, 'iu');

const PIECES = '(?:[x×]|(?:pcs?|pieces?|stk|stück|pz|pezz[io])\\.?)';
const MEASURE =
  '(?:[mck]?m|k?g|m?l|w|v|gb|kilos?|chili|lit(?:er|re|r[io])s?|met(?:er|re|r[io])s?|inch(?:es)?|zoll|pollici|seater|sitzer|posti)';

const LIST_MARK = /^(?:[-–—•*·▪◦●‣☐]\s*)?(?:\[[ x]?\]\s*|\(?\d+\)\s*|\d+\.(?!\d)\s*)?/u;
/** An empty row of a CSV file, its `sep=` line, or a Markdown fence or rule. */
const NO_NEED = /^(?:[-,;|:\s]*|sep=.|```\w*)$/;
/** Not a decimal comma, and not one in a sentence. */
const CSV_COMMA = /(?<!\d),(?! )|,(?![\d ])/;
const COUNT_CELL = pattern(`^[x×]? ?(\\d+)(?:[.,]00?)? ?${PIECES}?$`);
const COUNT_HEADER =
  /^(?:quantity|qty|count|amount|number|anzahl|menge|stuck(?:zahl)?|quantita|q\.?ta|numero|pezzi)\.?$/;
const STARTS_WITH_MEASURE = pattern(`^${MEASURE}(?!\\p{L})`);
const ENDS_WITH_SIZE = pattern(
  '(?:^|[ ,(])(?:size|age|größe|grösse|gr|taglia|tg|misura|numero|n[or]?)[.:]?$',
);

/** An `x` between two numbers gives a size, as in `90 x 200`. */
const MARKED = [
  pattern(`^(\\d+)(?:[x×] | ?${PIECES}(?![\\p{L}\\d]| \\d+(?: |$)) ?)(.+)$`),
  pattern('^(.*\\D|.*\\d[x×]\\d+)(?: x| ?×) ?(\\d+)$'),
  pattern(`^(.+?)(?: ?[,:=–—]| -)? \\(?(\\d+) ?${PIECES}\\)?$`),
];
const SET_APART = /^(.+?)(?: ?[:=] ?|(?<!\d),|, | [-–—] | ?\((?=\d+\)$))(\d+)\)?$/u;
const LEADING = /^(\d+)(?: ?[,:] ?| [-–—] | )(?=[\p{L}"'])(.+)$/u;
const TRAILING = /^(.*\S) (\d+)$/u;
const ENDS_WITH_RANGE = /[:,] ?\d+ ?[-–] ?\d+$/;

const NUMBER_WORDS = [
  'one ein eine un uno una',
  'two zwei due',
  'three drei tre',
  'four vier quattro',
  'five funf cinque',
  'six sechs sei',
  'seven sieben sette',
  'eight acht otto',
  'nine neun nove',
  'ten zehn dieci',
].map((words) => words.split(' '));

const unclear = (name: string): PastedNeed => ({ name, quantity: null });
const need = (name = '', count = ''): PastedNeed => ({ name: name.trim(), quantity: Number(count) });

function tidied(parts: string[]): string[] {
  const cells = parts.map((part) =>
    part
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^"(.*)"$/, '$1')
      .trim(),
  );
  return cells.filter(Boolean);
}

function cellsOf(line: string): string[] {
  if (NO_NEED.test(line.trim())) return [];
  // Invisible characters come along from web pages and chats.
  const cells = tidied(
    line
      .replace(/[\u200b\u2060\ufeff]/g, '')
      .trim()
      .replace(LIST_MARK, '')
      .replace(/^"([^"]*)",(?=["\d])|^("?\d+"?),(?=")/, '$1$2\t')
      .split(/[\t;|]/),
  );
  const byComma = tidied(cells.length === 1 ? cells.join().split(CSV_COMMA) : []);
  return byComma.some((cell) => COUNT_CELL.test(cell)) ? byComma : cells;
}

function isHeader(cells: string[]): boolean {
  const titles = cells.flatMap((cell) => cell.split(/, ?/));
  return (
    titles.length > 1 && !/\d/.test(cells.join()) && titles.some((title) => COUNT_HEADER.test(fold(title)))
  );
}

function readCells(cells: string[]): PastedNeed {
  const counts = cells.flatMap((cell) => COUNT_CELL.exec(cell)?.[1] ?? []);
  if (counts.length !== 1) return unclear(cells.join('; '));
  return need(cells.filter((cell) => !COUNT_CELL.test(cell)).join(', '), counts[0]);
}

function readMarked(line: string): PastedNeed[] {
  return MARKED.flatMap((form, index) => {
    const [, first, second] = form.exec(line) ?? [];
    if (first === undefined) return [];
    return index === 0 ? need(second, first) : need(first, second);
  });
}

function readWords(line: string): PastedNeed {
  const [first = '', ...rest] = line.split(' ');
  const count = NUMBER_WORDS.findIndex((words) => words.includes(fold(first))) + 1;
  return count > 0 && rest.length > 0
    ? { name: rest.join(' '), quantity: count }
    : { name: line, quantity: 1 };
}

/** A bare number at the end may be part of the name, as in `iPhone 12`, unless most lines of the list end so. */
function readLine(line: string, countsComeLast: boolean): PastedNeed {
  const [marked, rival] = readMarked(line);
  if (marked) return rival ? unclear(line) : marked;

  const apart = SET_APART.exec(line);
  const [, before = '', last] = apart ?? TRAILING.exec(line) ?? [];
  const endsWithCount = last !== undefined && !ENDS_WITH_SIZE.test(before) && !/\d ?[x×]$/i.test(before);
  const [, first, after = ''] = LEADING.exec(line) ?? [];
  if (first !== undefined && !STARTS_WITH_MEASURE.test(after) && !/^x \d/i.test(after))
    return endsWithCount ? unclear(line) : need(after, first);
  if (endsWithCount) return apart || countsComeLast ? need(before, last) : unclear(line);
  return /^\d/.test(line) || ENDS_WITH_RANGE.test(line) ? unclear(line) : readWords(line);
}

/**
 * Reads a list of needs as people write it. Every line but a blank one or a header gives one row.
 * Limits are left to the form, so that a row which breaks one can be mended there.
 */
export function parseNeeds(text: string): PastedNeed[] {
  const lines = text
    .normalize('NFC')
    .split(/[\r\n\u2028]+/)
    .map(cellsOf)
    .filter((cells) => cells.length > 0);
  const rows = lines[0] && isHeader(lines[0]) ? lines.slice(1) : lines;
  const endingInNumber = rows.filter((cells) => /^\D.* \d+$/.test(cells.join('\t'))).length;
  const countsComeLast = endingInNumber > Math.max(1, rows.length / 2);
  return rows.map((cells) => (cells.length > 1 ? readCells(cells) : readLine(cells.join(), countsComeLast)));
}
