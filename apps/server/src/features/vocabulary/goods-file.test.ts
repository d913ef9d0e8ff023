import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { fits, searchOf, termsOf } from '.';
import { LANGUAGES, parseGoodsFile } from './goods-file';
import { buildLexicon, lexicon } from './lexicon';

const CHAIR = '[goods]\nchair | sedia | Stuhl\n';

describe('the format', () => {
  it('ignores a byte order mark, line ends, blank lines, comments and case', () => {
    const untidy = '\ufeff# A note\r\n\r\n[ Goods ]\r\n  CHAIR|Sedia |  stuhl,\r\n';
    expect(buildLexicon(untidy)).toEqual(buildLexicon(CHAIR));
  });

  it('gives a changed name a new version', () => {
    expect(buildLexicon(CHAIR.replace('Stuhl', 'Stuhl, Sessel')).version).not.toBe(
      buildLexicon(CHAIR).version,
    );
  });

  it.each([
    ['table | tavolo', 'write "English names'],
    ['table | | Tisch', 'each of the three languages'],
    ['stool | sgabello | Hocker < chair', '"<", "=" and "~" begin a further column'],
    ['stool | sgabello | Hocker | chair', 'a further column is'],
    ['stool | sgabello | Hocker | < chair | = chair', 'a line takes one'],
    ['stool | sgabello | Hocker | ~ bar', 'no line has "bar"'],
    ['stool | sgabello | Hocker | < seat', 'no line has "seat"'],
    ['stool | sgabello | Hocker | < stool', 'it refers to itself'],
    ['Chair | seggiola | Sessel', 'line 2 has the same first name'],
    ['[things]', 'a heading is one of'],
    ['door | porta | T\ufffdr', 'save the file as UTF-8'],
  ])('refuses "%s" and names the line', (line, problem) => {
    expect(() => buildLexicon(CHAIR + line)).toThrow(`goods.txt, line 3: ${problem}`);
  });

  it('refuses a line before the first heading', () => {
    expect(() => buildLexicon('chair | sedia | Stuhl')).toThrow('goods.txt, line 1: a heading');
  });
});

describe('goods.txt', () => {
  const goods = parseGoodsFile(readFileSync(new URL('./goods.txt', import.meta.url), 'utf8')).filter(
    ({ kind }) => kind === 'good',
  );

  it('has at least 800 distinct goods', () => {
    expect(goods.filter(({ parts }) => parts.length === 0).length).toBeGreaterThanOrEqual(800);
  });

  it('lets every name that needs no cue find the first name in each language', () => {
    const isShared = (name) =>
      Object.values(lexicon.entries.get(name.join(' ')) ?? {}).some((senses) => senses?.length > 1);
    const offers = { en: 'Giving away', it: 'Regalo', de: 'Verschenke' };
    const misses = goods.flatMap(({ names, cues }) =>
      LANGUAGES.flatMap((language) => {
        const offer = `${offers[language]} ${names[language][0].join(' ')}`;
        const terms = termsOf(offer);
        return Object.values(names)
          .flat()
          .filter((name) => cues.length === 0 || !isShared(name))
          .filter((name) => !fits(searchOf(name.join(' ')), terms))
          .map((name) => `${name.join(' ')} misses ${offer}`);
      }),
    );
    expect(misses).toEqual([]);
  });
});
