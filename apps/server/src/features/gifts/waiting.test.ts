import { expect, test } from 'vitest';
import { DAY } from '../../infra/clock';
import { LUGANO } from '../../testing/client';
import { kindsInInbox, startNeighbours, stayFor } from '../../testing/notices';
import { startHandover, tally } from '../../testing/server';
import { insertGifts } from './storage';

test('whoever waits for a reserved gift is told once when it is free', async () => {
  const { server, giver, taker, stranger, gift, path } = await startHandover();
  const fickle = await server.user();
  const watch = (user) => user.post(`${path}/watch`);
  expect(tally(await Promise.all([giver, taker, stranger, stranger, fickle].map(watch)))).toEqual({
    OWN_GIFT: 1,
    WRONG_STATE: 1,
    ok: 3,
  });
  expect([
    (await fickle.delete(`${path}/watch`)).body.watched,
    (await stranger.get(path)).body.watched,
  ]).toEqual([false, true]);
  await taker.post(`${path}/cancel`);
  expect((await stranger.get('/notifications')).body.items).toMatchObject([
    { kind: 'free', refId: gift.id, photo: gift.photos[0] },
  ]);
  expect([await kindsInInbox(fickle), (await watch(fickle)).body.code]).toEqual([[], 'WRONG_STATE']);
  await stranger.post('/notifications/read');
  for (const step of ['reserve', 'cancel']) await taker.post(`${path}/${step}`);
  expect((await stranger.get('/me/unread')).body.notifications).toBe(0);
});

test.each(['give', 'withdraw'])('after "%s" nobody is told that the gift is free', async (step) => {
  const { server, giver, stranger, path } = await startHandover();
  await stranger.post(`${path}/watch`);
  await giver.post(`${path}/${step}`);
  expect(await kindsInInbox(stranger)).toEqual([]);
  expect(await server.services.db.selectFrom('gift_watches').selectAll().execute()).toEqual([]);
});

test('a giver is asked after 30 days, and again only 30 days after answering', async () => {
  const { server, giver, taker, path } = await startNeighbours();
  async function unreadAfter(milliseconds: number) {
    await stayFor(server, milliseconds);
    await server.runChores();
    return (await giver.get('/me/unread')).body.notifications;
  }
  expect([await unreadAfter(30 * DAY - 1), await unreadAfter(1)]).toEqual([0, 1]);
  expect(await kindsInInbox(giver)).toEqual(['stillThere']);
  expect((await taker.post(`${path}/confirm`)).body.code).toBe('FORBIDDEN');
  await giver.post(`${path}/confirm`);
  expect([await unreadAfter(30 * DAY - 1), await unreadAfter(1)]).toEqual([0, 1]);
  await giver.post('/notifications/read');
  expect(await unreadAfter(35 * DAY)).toBe(0);
  expect((await taker.get(path)).body.state).toBe('available');
});

test('more old gifts than fit one write are all asked about', async () => {
  const { server, giver } = await startNeighbours();
  const location = { ...LUGANO, town: 'Lugano' };
  const old = {
    photos: ['key'],
    description: 'A lamp',
    condition: 'working',
    location,
    ownerId: giver.id,
    createdAt: 0,
  };
  await insertGifts(
    server.services.db,
    Array.from({ length: 201 }, (_, index) => ({ ...old, id: `${index}` })),
  );
  await server.runChores();
  expect((await giver.get('/me/unread')).body.notifications).toBe(201);
});
