import { thread as threadSchema } from '@free-goods/domain/chat';
import { expect, test } from 'vitest';
import { startHandover } from '../../testing/server';

const seqs = ({ body }) => body.items.map(({ seq }) => seq);

test('events and messages are unread for the other member until marked', async () => {
  const { giver, taker, gift, path, thread } = await startHandover();
  await taker.post(`${thread}/messages`, { text: 'Pickup at 6pm?' });
  await giver.patch(path, { version: gift.version, description: 'A brass lamp, no bulb' });
  const { items } = (await giver.get(`${thread}/messages`)).body;
  expect(items.map(({ kind }) => kind)).toEqual(['reserved', 'text', 'edited']);
  expect(threadSchema.parse((await giver.get('/threads')).body.items[0])).toMatchObject({
    id: `gift-${gift.id}`,
    unreadCount: 2,
    other: { id: taker.id },
    subject: { title: 'A brass lamp, no bulb' },
  });
  await giver.post(`${thread}/read`, { upTo: 1 });
  expect((await giver.get('/me/unread')).body.messages).toBe(1);
  await giver.post(`${thread}/read`, { upTo: 999 });
  await taker.post(`${thread}/messages`, { text: 'Thanks' });
  expect((await giver.get('/me/unread')).body.messages).toBe(1);
  expect((await taker.get(`${thread}/messages`)).body.items.map(({ read }) => read)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a later taker gets a new thread, and a returning one their own', async () => {
  const { taker, stranger, gift, path, thread } = await startHandover();
  await taker.post(`${path}/cancel`);
  expect((await stranger.post(`${path}/reserve`)).body.threadId).toBe(`gift-${gift.id}-2`);
  expect((await stranger.get(`${thread}/messages`)).status).toBe(404);
  expect((await stranger.post(`${thread}/messages`, { text: 'Hello' })).status).toBe(404);
  expect((await taker.post(`${thread}/messages`, { text: 'Sorry' })).status).toBe(200);
  await stranger.post(`${path}/cancel`);
  expect((await taker.post(`${path}/reserve`)).body.threadId).toBe(gift.threadId);
});

test('messages sent at once get unbroken numbers, and page both ways', async () => {
  const { giver, taker, thread } = await startHandover();
  const send = (user, key) => user.post(`${thread}/messages`, { text: 'Hello' }, { 'idempotency-key': key });
  await Promise.all([giver, taker].flatMap((user) => ['a', 'b', 'c', 'c'].map((key) => send(user, key))));
  const page = (query) => giver.get(`${thread}/messages?limit=3&${query}`);
  const [latest, first] = [await page(''), await page('after=0')];
  expect([latest, first, await page('before=3')].map(seqs)).toEqual([
    [5, 6, 7],
    [1, 2, 3],
    [1, 2],
  ]);
  expect(seqs(await page(`cursor=${latest.body.nextCursor}`))).toEqual([2, 3, 4]);
  expect(seqs(await page(`cursor=${first.body.nextCursor}`))).toEqual([4, 5, 6]);
});
