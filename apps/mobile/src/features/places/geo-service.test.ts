import { expect, test } from 'vitest';
import { bundledGeoService } from './geo-service';
import { withTypedTown } from './location-draft';

const geo = bundledGeoService('de');

test.each([
  ['zuerich', 'Zürich'],
  ['zurich', 'Zürich'],
  [' ZURIGO ', 'Zürich'],
  ['Milano', 'Mailand'],
  ['Munich', 'München'],
  ['Bolzano', 'Bozen'],
  ['Bienne', 'Biel'],
  ['Sterzing', 'Vipiteno'],
  ['lugan', 'Lugano'],
])('%s finds %s first', async (text, name) => {
  expect((await geo.searchTown(text))[0].name).toContain(name);
});

test('towns of one name show their regions', async () => {
  expect(new Set((await geo.searchTown('Neustadt')).map(({ region }) => region)).size).toBeGreaterThan(1);
});

test('a position gives its town, a district its city, and the open sea nothing', async () => {
  expect(await geo.reverse(46.0101, 8.96)).toEqual({ label: 'Lugano', town: 'Lugano' });
  expect((await geo.reverse(52.5511, 13.1992)).town).toBe('Berlin');
  await expect(geo.reverse(0, -30)).rejects.toThrow();
});

test('a typed town moves the pin only if it is on the list and new', async () => {
  const draft = { lat: 46, lng: 8.9, town: 'lugano', pinnedTown: 'Lugano', street: '', houseNumber: '' };
  expect((await withTypedTown(draft, geo)).lat).toBe(46);
  expect(await withTypedTown({ ...draft, town: 'Alpe Nascosta' }, geo)).toMatchObject({
    lat: 46,
    town: 'Alpe Nascosta',
  });
  expect((await withTypedTown({ ...draft, town: 'zurigo' }, geo)).lat).toBeCloseTo(47.37, 1);
});
