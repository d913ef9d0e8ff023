import { expect, test } from 'vitest';
import { createServer } from '../../app';
import { LUGANO } from '../../testing/client';
import { startServer } from '../../testing/server';

const search = async (user, q) =>
  (await user.get(`/gifts?${new URLSearchParams({ ...LUGANO, q })}`)).body.items;
const campaignInput = (...names) => ({
  title: 'A room for homework',
  goal: '',
  durationDays: 7,
  location: { ...LUGANO, town: 'Lugano' },
  items: names.map((name) => ({ name, quantityNeeded: 1 })),
});

test('a search finds a gift in another language, says why, and follows an edit', async () => {
  const user = await (await startServer()).user();
  const chair = await user.publish({ description: 'Größerer Holzstuhl 🪑, blau' });
  await user.publish({ description: 'Warme Handschuhe' });
  expect(await search(user, 'una sedia di legno')).toMatchObject([
    { id: chair.id, matchedAs: [{ asked: 'sedia di legno', found: 'Holzstuhl' }] },
  ]);
  expect((await search(user, 'holzst'))[0].matchedAs).toBeUndefined();
  expect(await search(user, 'shoes')).toEqual([]);
  await user.patch(`/gifts/${chair.id}`, { version: 1, description: 'Kleiner Tisch' });
  expect([await search(user, 'chair'), (await search(user, 'tavoli')).length]).toEqual([[], 1]);
  expect(
    await search(
      user,
      'tv pc cd bed cot hat cap mug pan pot toy bag box fan rug mat tap saw axe ski net jar cup tin',
    ),
  ).toEqual([]);
});

test('a changed vocabulary reaches gifts, campaigns and alerts at the next start', async () => {
  const server = await startServer();
  const [giver, asker] = await server.users(2);
  await giver.publish({ description: 'Alter Holzstuhl' });
  await giver.post('/campaigns', campaignInput('Chair'));
  await asker.post('/alerts', { ...LUGANO, q: 'sedia' });
  // As a vocabulary without chairs would have left it.
  const { db, settings, clock } = server.services;
  await db.updateTable('gifts').set({ terms: ' alter holzstuhl', names: '' }).execute();
  await db.updateTable('campaigns').set({ terms: ' chair' }).execute();
  await db.updateTable('index_versions').set({ version: 'earlier' }).execute();
  for (const table of ['gift_cells', 'alert_keys'])
    await db.deleteFrom(table).where('key', 'like', '#%').execute();
  await server.worker.runJobs();
  const found = async () => [
    (await search(asker, 'sedia')).length,
    (await asker.get('/campaigns?q=sedia')).body.items.length,
  ];
  expect(await found()).toEqual([0, 0]);

  await (await createServer(settings, { clock, logStream: { write: () => undefined } })).close();
  expect(await found()).toEqual([1, 1]);
  const { id } = await giver.publish({ description: 'Two garden chairs' });
  await server.worker.runJobs();
  expect((await asker.get('/notifications')).body.items).toMatchObject([{ refId: id }]);
});

test('gifts and open items meet in both directions, in order of distance and page by page', async () => {
  const server = await startServer();
  const [owner, giver] = await server.users(2);
  const campaign = (await owner.post('/campaigns', campaignInput('Sedie', 'Lampade (LED)', 'Zorb'))).body;
  const descriptions = [
    'Alter Holzstuhl',
    'A brass reading lamp',
    'A zorbing suit',
    'Chair and lamp',
    'One zorb, unused',
    'Chair, far away',
  ];
  for (const [index, description] of descriptions.entries())
    await giver.publish({
      description,
      location: { lat: LUGANO.lat + (index === 5 ? 1 : index / 100), lng: LUGANO.lng, town: 'Town' },
    });
  const path = `/campaigns/${campaign.id}`;
  const first = (await owner.get(`${path}/matches?limit=2`)).body;
  const rest = (await owner.get(`${path}/matches?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...rest.items].map(({ meets }) => meets)).toEqual([
    ['Sedie'],
    ['Lampade (LED)'],
    ['Sedie', 'Lampade (LED)'],
    ['Zorb'],
  ]);
  expect((await giver.get(`${path}/matches`)).body.code).toBe('FORBIDDEN');

  const needs = async (user) =>
    (await user.get(`/campaigns/needs?${new URLSearchParams({ ...LUGANO, description: 'Stuhl' })}`)).body
      .items;
  expect([await needs(giver), await needs(owner)]).toMatchObject([[{ itemId: campaign.items[0].id }], []]);
  const pledge = (await giver.post(`${path}/pledges`, { campaignItemId: campaign.items[0].id, quantity: 1 }))
    .body;
  await owner.post(`/pledges/${pledge.id}/accept`);
  expect(await needs(giver)).toEqual([]);
  expect((await owner.get(`${path}/matches`)).body.items).toHaveLength(3);
});
