import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY } from '../../infra/clock';
import { digest } from '../../infra/ids';
import { LUGANO } from '../../testing/client';
import { startHandover, startServer } from '../../testing/server';
import { REBUILT_AT_ONCE_BYTES } from './scrubbing';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function filesOf({ services }) {
  const entries = await readdir(services.settings.dataDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

async function everyRow({ services: { db } }) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
  );
}

test("a giver's gifts and photos go, and their messages stay under no name", async () => {
  const { server, giver, taker, gift, path, thread } = await startHandover();
  await giver.post(`${thread}/messages`, { text: 'Ring twice' });
  expect((await giver.delete('/me')).status).toBe(200);

  for (const gone of [path, `/photos/${gift.photos[0]}`]) expect((await taker.get(gone)).status).toBe(404);
  expect((await filesOf(server)).filter((file) => file.endsWith('.jpg'))).toEqual([]);
  expect(await taker.list('/me/reservations')).toEqual([]);
  expect((await taker.get(thread)).body).toMatchObject({
    other: { displayName: '', deleted: true },
    subject: { title: '', photo: null },
    actions: [],
  });
  expect((await taker.list(`${thread}/messages`)).map(({ kind, text }) => text || kind)).toEqual([
    'reserved',
    'Ring twice',
    'withdrawn',
  ]);
  expect((await taker.post(`${thread}/messages`, { text: 'Hello?' })).status).toBe(403);
});

test('its sign-ins end, another device learns why, and the address can sign up afresh', async () => {
  const { server, giver } = await startHandover();
  await giver.delete('/me');
  expect((await giver.get('/me')).status).toBe(401);
  const { body } = await server.nobody.post('/auth/refresh', {
    refreshToken: giver.refreshToken,
    userId: giver.id,
  });
  expect(body).toMatchObject({ code: 'UNAUTHORIZED', data: { accountDeleted: true } });
  expect((await giver.signInAgain()).body.code).toBe('WRONG_CREDENTIALS');
  const again = await server.user({ email: giver.email });
  expect([await again.list('/threads'), await again.list('/me/gifts')]).toEqual([[], []]);
});

test("a taker's reservations are freed, but what they had collected is not listed again", async () => {
  const { giver, taker, stranger, gift } = await startHandover();
  const collected = await giver.publish();
  for (const step of ['reserve', 'collect']) await taker.post(`/gifts/${collected.id}/${step}`);
  await taker.delete('/me');
  const listed = await stranger.list(`/gifts?lat=${LUGANO.lat}&lng=${LUGANO.lng}`);
  expect(listed.map(({ id }) => id)).toEqual([gift.id]);
  expect((await giver.get(`/gifts/${collected.id}`)).body.state).toBe('given');
});

test("a donor's open pledges end and their donations stay counted; an owner's campaigns go", async () => {
  const server = await startServer();
  const [owner, donor, other] = await server.users(3);
  const campaign = await owner.launch();
  const path = `/campaigns/${campaign.id}`;
  for (const steps of [['accept', 'receive'], ['accept'], []]) {
    const { id } = await donor.pledge(campaign);
    for (const step of steps) await owner.post(`/pledges/${id}/${step}`);
  }
  await donor.delete('/me');
  expect((await owner.get(path)).body).toMatchObject({ progress: 25, items: [{ quantityOpen: 3 }] });
  const pledges = await owner.list(`${path}/pledges`);
  expect(pledges.map(({ state, donor }) => state + donor.displayName).sort()).toEqual([
    'cancelled',
    'cancelled',
    'received',
  ]);

  await other.pledge(campaign);
  await owner.delete('/me');
  for (const gone of [path, `${path}/pledges`, `/photos/${campaign.coverPhoto}`])
    expect((await other.get(gone)).status).toBe(404);
  expect(await other.list('/me/pledges')).toMatchObject([
    { state: 'cancelled', campaignTitle: '', itemName: '' },
  ]);
});

test('photo files that the store fails to remove go later', async () => {
  const { server, giver } = await startHandover();
  const { photoStore } = server.services;
  const { remove } = photoStore;
  photoStore.remove = () => Promise.reject(new Error('The store is down'));
  const photos = async () => (await filesOf(server)).filter((file) => file.endsWith('.jpg'));
  expect((await giver.delete('/me')).status).toBe(200);
  expect(await photos()).toHaveLength(2);
  photoStore.remove = remove;
  server.wait(DAY);
  await server.worker.runJobs();
  expect(await photos()).toEqual([]);
});

/** Hundreds of gifts among a neighbour's, edited and reserved, so that pages split and merge. Each text has a mark. */
async function startLongUse() {
  const server = await startServer({ RATE_LIMITS: 'off' });
  const neighbour = await server.user();
  const user = await server.user({ email: 'zqmail@example.org', displayName: 'Zqname' });
  const location = {
    lat: 46.012345,
    lng: 8.954321,
    town: 'Zqtown',
    street: 'Via Zqstreet',
    houseNumber: 'Zqnumber',
  };
  const [own, others] = [await user.giftInput({ location }), await neighbour.giftInput()];
  const words = (mark, seed) =>
    Array.from(
      { length: 2 + (seed % 11) },
      (_, at) =>
        digest(`${seed} ${at}`)
          .replace(/[^a-z]/g, '')
          .slice(0, 4) + mark,
    ).join(' ');
  for (let seed = 0; seed < 250; seed++) {
    const [{ body: gift }] = await Promise.all([
      user.post('/gifts', { ...own, description: words('zqword', seed) }),
      neighbour.post('/gifts', { ...others, description: words('other', seed + 1000) }),
    ]);
    if (seed % 3 === 0)
      await user.patch(`/gifts/${gift.id}`, { version: 1, description: words('zqedit', seed + 2000) });
    if (seed % 10 === 0)
      for (const step of ['reserve', 'cancel']) await neighbour.post(`/gifts/${gift.id}/${step}`);
  }
  const items = [{ name: 'Zqitem', quantityNeeded: 2 }];
  await neighbour.pledge(await user.launch({ title: 'Zqtitle', goal: 'Zqgoal', items, location }));
  await user.put('/me/push', { expoToken: 'ExpoPushToken[zqpush]' });
  const marksIn = (text) => [
    ...new Set(text.toLowerCase().match(/zq(mail|name|town|street|number|word|edit|item|title|goal|push)/g)),
  ];
  const marksOnDisk = async () =>
    marksIn((await Promise.all((await filesOf(server)).map((file) => readFile(file, 'latin1')))).join());
  return { server, user, neighbour, marksIn, marksOnDisk };
}

test('after long use, no row holds what the user entered and, on SQLite, no file', async () => {
  const { server, user, neighbour, marksIn, marksOnDisk } = await startLongUse();
  expect(marksIn(await everyRow(server))).toHaveLength(11);
  expect(await marksOnDisk()).toHaveLength(onPostgres ? 0 : 11);
  await user.delete('/me');
  const rows = await everyRow(server);
  expect(marksIn(rows)).toEqual([]);
  expect(rows).not.toContain('46.012345');
  expect(rows.match(/\$argon2id/g)).toHaveLength(1);
  expect(await marksOnDisk()).toEqual([]);
  expect(await neighbour.list(`/gifts?lat=${LUGANO.lat}&lng=${LUGANO.lng}&limit=100`)).toHaveLength(100);
});

test.skipIf(onPostgres).each([
  ['a small file at once', 0, false],
  ['a large file by the next midnight', REBUILT_AT_ONCE_BYTES, true],
])("stray copies in SQLite's pages leave %s", async (_, ballast, waits) => {
  const server = await startServer();
  const { db, settings } = server.services;
  // A page split leaves such a copy only by chance. This leaves one for certain.
  for (const statement of [
    `create table ballast as select zeroblob(${ballast})`,
    "create table strays as select 'a zqword' as text union select 'kept'",
    'pragma secure_delete = off',
    "delete from strays where text <> 'kept'",
    'pragma secure_delete = on',
  ])
    await sql.raw(statement).execute(db);
  const user = await server.user();
  await user.delete('/me');
  const isOnDisk = async () =>
    (await readFile(join(settings.dataDir, 'free-goods.sqlite'))).includes('zqword');
  expect(await isOnDisk()).toBe(waits);
  server.wait(DAY);
  await server.worker.runJobs();
  expect(await isOnDisk()).toBe(false);
});
