import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { clientFor, PASSWORD } from '../apps/server/src/testing/client';
import { contentsOf } from '../apps/server/src/testing/contents';
import { EMBEDDED, SHARED, useBackends } from './support/backends';
import { expectPhotos } from './support/load';
import { query } from './support/postgres';
import { freeGoods, scratchFolder, serve } from './support/processes';

// Each file holds what that commit's own server wrote. releases/record.ts makes them.
const releases = readdirSync('operations/releases').filter((name) => name.endsWith('.json.gz'));
const backends = useBackends();

async function unpack({ files, dump }) {
  const DATA_DIR = await scratchFolder();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(DATA_DIR, name)), { recursive: true });
    writeFileSync(join(DATA_DIR, name), content, 'base64');
  }
  if (!dump) return { DATA_DIR };
  const DATABASE_URL = await backends.postgres.newDatabase();
  await query(DATABASE_URL, dump);
  return { DATA_DIR, DATABASE_URL };
}

async function expectWorking({ url }) {
  const signIn = async (email) =>
    clientFor(url, (await clientFor(url).post('/auth/login', { email, password: PASSWORD })).body.token);
  const [giver, taker] = [await signIn('giver@example.org'), await signIn('taker@example.org')];
  const [chair] = (await taker.get('/gifts?lat=46.01&lng=8.96&q=sedia')).body.items;
  expect(chair.description).toBe('A wooden chair');
  await expectPhotos(url, chair.photos);
  expect((await taker.post(`/gifts/${chair.id}/reserve`)).body.state).toBe('reserved');

  const lamp = (await taker.get('/me/reservations')).body.items.find(({ id }) => id !== chair.id);
  expect((await giver.get(`/threads/${lamp.threadId}/messages`)).body.items.at(-1).text).toBe(
    'Is Friday good?',
  );
  expect((await giver.post(`/gifts/${lamp.id}/give`)).body.state).toBe('given');
  expect((await taker.get('/me/pledges')).body.items).toMatchObject([{ quantity: 2 }]);
  expect((await giver.get('/me/campaigns')).body.items).toMatchObject([
    { items: [{ name: 'Desk', quantityNeeded: 3 }] },
  ]);
}

describe.each(releases)('data from %s', (name) => {
  const release = JSON.parse(String(gunzipSync(readFileSync(join('operations/releases', name)))));

  test.each(['sqlite', 'postgres'])('opens in %s', async (backend) => {
    await expectWorking(await serve(await unpack(release[backend])));
  });

  test.each([
    ['sqlite', SHARED],
    ['postgres', EMBEDDED],
  ])('is archived from %s as it is, and restored in %s', async (backend, kind) => {
    const [source, target] = [await unpack(release[backend]), await backends.empty(kind)];
    const before = await contentsOf(source);
    const file = join(source.DATA_DIR, 'backup.tar.gz');
    expect((await freeGoods(source, ['backup', file])).code).toBe(0);
    expect(await contentsOf(source)).toEqual(before);
    expect((await freeGoods(target, ['restore', file])).code).toBe(0);
    expect(await contentsOf(target)).toMatchObject(before);
    await expectWorking(await serve(target));
  });
});
