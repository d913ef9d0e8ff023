import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { report } from '../../testing/moderation';
import { startHandover, startServer } from '../../testing/server';

async function exportOf(user) {
  const { body, headers } = await user.get('/me/export');
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'application/zip',
    'no-store',
  ]);
  const { 'data.json': json, ...photos } = unzipSync(body);
  const text = Buffer.from(json).toString();
  return { text, data: JSON.parse(text), photos };
}

test("an export holds the user's own data and photos, and nothing of others that they may not see", async () => {
  const { giver, taker, stranger, gift, path, thread } = await startHandover();
  const location = { lat: 46.012345, lng: 8.954321, town: 'Lugano', street: 'Via Pessina' };
  const own = await taker.publish({ location });
  await taker.post(`${thread}/messages`, { text: 'Grazie 🙂' });
  await taker.pledge(await giver.launch());
  await giver.post(`${path}/give`);
  await report(taker, 'user', stranger.id, { note: 'Asked for money' });
  await taker.put(`/blocks/${stranger.id}`);

  const { text, data, photos } = await exportOf(taker);
  expect(data).toMatchObject({
    user: { email: taker.email },
    gifts: [{ id: own.id, location }],
    reservations: [{ id: gift.id, state: 'given' }],
    pledges: [{ itemName: 'Chair' }],
    blocks: [{ id: stranger.id }],
    reports: [{ note: 'Asked for money' }],
  });
  expect(text).toContain('Grazie 🙂');
  for (const secret of [giver.email, stranger.email, 'Via Nassa', '$argon2', taker.token])
    expect(text).not.toContain(secret);
  const served = (await taker.get(`/photos/${own.photos[0]}`)).body;
  expect(photos).toEqual({ [`photos/${own.photos[0]}`]: new Uint8Array(served) });
});

test('an export goes past the first page of each list', async () => {
  const { giver, thread } = await startHandover();
  const input = await giver.giftInput();
  for (let count = 0; count < 105; count++)
    await Promise.all([
      giver.post('/gifts', input),
      giver.post(`${thread}/messages`, { text: `Line ${count}` }),
    ]);
  const { data } = await exportOf(giver);
  expect(new Set(data.gifts.map(({ id }) => id)).size).toBe(106);
  expect(data.threads[0].messages.map(({ seq }) => seq)).toEqual(
    Array.from({ length: 106 }, (_, at) => at + 1),
  );
});

test('a suspended user can export, and a missing file spoils nothing', async () => {
  const server = await startServer();
  const user = await server.user();
  const [lost, kept] = [await user.publish(), await user.publish()].map(({ photos }) => photos[0]);
  await rm(join(server.services.settings.dataDir, 'photos', lost));
  await (await server.moderator()).suspend(user);
  const { data, photos } = await exportOf(user);
  expect(data.decisions).toMatchObject([{ action: 'suspend' }]);
  expect(photos[`photos/${kept}`].length).toBeGreaterThan(0);
});
