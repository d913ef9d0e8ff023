import { distanceMetres, publicPoint } from '@free-goods/domain/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LUGANO } from '../../testing/client';
import { startServer } from '../../testing/server';
import { insertGifts } from './storage';

async function serverWith(gifts) {
  const server = await startServer();
  const user = await server.user();
  const rows = gifts.map(({ description = 'A lamp', ...point }, index) => ({
    id: `g${index}`,
    ownerId: user.id,
    createdAt: 0,
    photos: [],
    description,
    condition: 'working',
    location: { ...point, town: 'Town' },
  }));
  await insertGifts(server.services.db, rows);
  return { user, rows };
}

async function allPages(user, query) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await user.get(`/gifts?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const centres = [LUGANO, { lat: -17, lng: 179.99 }, { lat: 89.9, lng: 0 }, { lat: 0, lng: 0 }];
const shift = fc.integer({ min: -1000, max: 1000 }).map((step) => (step / 1000) ** 3 / 2);
const points = fc.tuple(fc.constantFrom(...centres), shift, shift).map(([{ lat, lng }, north, east]) => ({
  lat: Math.min(90, lat + north),
  lng: ((lng + east + 540) % 360) - 180,
}));
const words = fc.subarray(['lamp', 'lamps', 'lamb', 'oak', 'tv', 'table']);

test('pages and pins agree with a brute-force sort, across the date line and the pole', async () => {
  const gifts = fc
    .sample(fc.tuple(points, words), { seed: 1, numRuns: 800 })
    .map(([point, some], index) => ({ ...point, description: [...some, `z${index}`].join(' ') }));
  const { user, rows } = await serverWith(gifts);
  const query = fc.record({
    radiusKm: fc.constantFrom(1, 5, 10, 25, 50),
    limit: fc.integer({ min: 5, max: 100 }),
    q: fc.constantFrom('', '', 'lam', 'lamp', 't', 'z', 'z1', 'z2 t', 'oak tv', 'ta lamb'),
  });
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(points, query, async (point, rest) => {
      const expected = rows
        .filter(({ description }) =>
          rest.q.split(' ').every((start) => description.split(' ').some((word) => word.startsWith(start))),
        )
        .map(({ id, location }) => ({ id, metres: distanceMetres(point, publicPoint(location)) }))
        .filter(({ metres }) => metres <= rest.radiusKm * 1000)
        .sort((a, b) => a.metres - b.metres || (a.id < b.id ? -1 : 1));
      expect((await allPages(user, { ...point, ...rest })).map(({ id }) => id)).toEqual(
        expected.map(({ id }) => id),
      );
      const pins = (await user.get(`/gifts/pins?${new URLSearchParams({ ...point, ...rest })}`)).body.items;
      expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(expected.length);
      compared += expected.length;
    }),
    { seed: 2, numRuns: 80 },
  );
  expect(compared).toBeGreaterThan(1000);
});

test('past a thousand points, pins merge and still reach every gift', async () => {
  const { user } = await serverWith(
    Array.from({ length: 1600 }, (_, index) => ({
      lat: 46 + (index % 40) * 0.003,
      lng: 9 + Math.floor(index / 40) * 0.004,
    })),
  );
  const pins = (await user.get('/gifts/pins?lat=46&lng=9&radiusKm=50')).body.items;
  expect(pins.length).toBeLessThanOrEqual(1000);
  expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(1600);
  for (const pin of pins.slice(0, 10))
    expect((await allPages(user, pin)).length).toBeGreaterThanOrEqual(pin.count);
});

test('search ignores case, accents and punctuation, and has no wildcards', async () => {
  const descriptions = [
    'Ölradiator aus Zürich',
    'Tisch, Zuerich-Strasse',
    'Straße: l’armadio',
    'Shower curtain',
    'Running shoes',
  ];
  const { user } = await serverWith(descriptions.map((description) => ({ ...LUGANO, description })));
  const expected = {
    ölradiator: [0],
    OELRAD: [0],
    zurich: [0, 1],
    Zürich: [0, 1],
    zuerich: [0, 1],
    straße: [1, 2],
    'strasse tisch': [1],
    armadio: [2],
    shoe: [4],
    radiator: [],
    's_o%es': [],
  };
  for (const [q, indexes] of Object.entries(expected)) {
    expect(
      (await allPages(user, { ...LUGANO, q })).map(({ id }) => id),
      q,
    ).toEqual(indexes.map((index) => `g${index}`));
  }
});

test('a bad query names its fields', async () => {
  const { user } = await serverWith([]);
  expect((await user.get('/gifts?lat=91&lng=&limit=101')).body.data.fields).toEqual({
    lat: 'out_of_range',
    lng: 'invalid',
    limit: 'out_of_range',
  });
  expect((await user.get('/gifts?lat=1&lng=1&cursor=x')).body.data.fields).toEqual({ cursor: 'invalid' });
});
