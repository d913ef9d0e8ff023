import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNeeds } from './pasted-needs';

const read = (text) => parseNeeds(text).map(({ name, quantity }) => [name, quantity]);

test.each([
  ['4 chairs', 'chairs', 4],
  ['Stühle; 4', 'Stühle', 4],
  ['2x tavolo', 'tavolo', 2],
  ['Stühle,4,aus Holz', 'Stühle, aus Holz', 4],
  ['2 × tavolo', 'tavolo', 2],
  ['sedie x 4', 'sedie', 4],
  ['sedie x4', 'sedie', 4],
  ['Stühle 4x', 'Stühle', 4],
  ['Stühle (4 Stück)', 'Stühle', 4],
  ['4 Stk. Teller', 'Teller', 4],
  ['chairs, 4', 'chairs', 4],
  ['chairs,4', 'chairs', 4],
  ['4,chairs', 'chairs', 4],
  ['"chairs, wooden",4', 'chairs, wooden', 4],
  ['chairs: 4', 'chairs', 4],
  ['chairs - 4', 'chairs', 4],
  ['chairs (4)', 'chairs', 4],
  ['chairs\t4,00', 'chairs', 4],
  ['chairs\t4\twooden', 'chairs, wooden', 4],
  ['•\t4\u00a0chairs', 'chairs', 4],
  ['- [ ] chairs\u202fx\u00a04\u200b', 'chairs', 4],
  ['fünf Teller', 'Teller', 5],
  ['kettle', 'kettle', 1],
  ['2 xylophones', 'xylophones', 2],
  ['2 XL jackets', 'XL jackets', 2],
  ['2 lamps', 'lamps', 2],
  ['3 T-shirts', 'T-shirts', 3],
  ['MP3 player', 'MP3 player', 1],
  ['shoes size 42', 'shoes size 42', 1],
  ['2 Jacken Gr. 128', 'Jacken Gr. 128', 2],
  ['mattress 90 x 200', 'mattress 90 x 200', 1],
  ['2 Matratzen 90x200', 'Matratzen 90x200', 2],
  ['Matratze 90x200 x 2', 'Matratze 90x200', 2],
  ['2x 24 inch monitor', '24 inch monitor', 2],
  ['24 inch monitor; 2', '24 inch monitor', 2],
  ['150 plates', 'plates', 150],
  ['plates; 0', 'plates', 0],
])('%j is %j × %j', (line, name, quantity) => {
  expect(read(line)).toEqual([[name, quantity]]);
});

test.each([
  'iPhone 12',
  '2 bikes 26',
  '2-3 chairs',
  'chairs: 2-3',
  '10 kg rice',
  '24 inch monitor',
  '90 x 200 mattress',
  '1.5 l bottles',
  '2x chairs x 4',
  '4 chairs; 2 tables',
  'chairs; many',
  'chairs; -3',
  'plates; 1.000',
  'chairs; 4; 2',
  '12',
])('%j is unclear, and kept whole', (line) => {
  expect(read(line)).toEqual([[line, null]]);
});

test.each([
  'Item\tQuantity\r\nchairs\t4\r\n\t\r\ntables\t2\r\n',
  '\ufeffAnzahl;Gegenstand\n4;chairs\n2;tables',
  'Oggetto,Quantità\nchairs,4\ntables,2',
  'sep=,\nItem,Quantity,\nchairs,4,\n,,\ntables,2.0,',
  '```csv\nchairs,4\ntables,2\n```',
  '| Item | Quantity |\n|---|--:|\n| chairs | 4 |\n| tables | 2 |',
  '4\tchairs\n2\ttables',
  '1. 4 chairs\n\n2. tables x 2',
  '1)\tchairs; 4\r2)\t2 tables',
  '* chairs 4\n* tables 2',
])('the list %j has four chairs and two tables', (text) => {
  expect(read(text)).toEqual([
    ['chairs', 4],
    ['tables', 2],
  ]);
});

test('the numbers of a numbered list are no quantities', () => {
  expect(parseNeeds('1. chair\n2. table\n3. lamp').map(({ quantity }) => quantity)).toEqual([1, 1, 1]);
});

test('no line and no word of a name is lost, however long the list', () => {
  const part = fc.constantFrom('', ' ', '4', '12', ' x ', ';', '\t', ', ', ': ', '(', ')', '-', '"');
  const noise = fc.array(part, { maxLength: 4 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(fc.tuple(noise, noise), { maxLength: 50, size: 'max' }), (edges) => {
      const needs = parseNeeds(edges.map(([before, after]) => `${before}chair${after}`).join('\n'));
      expect(needs.map(({ name }) => name.includes('chair'))).toEqual(edges.map(() => true));
    }),
    { seed: 1 },
  );
});
