import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, LUGANO, signUp } from '../apps/server/src/testing/client';
import { tally } from '../apps/server/src/testing/server';
import { startSmtp } from '../apps/server/src/testing/smtp';
import { EMBEDDED, SHARED, useBackends } from './support/backends';
import { expectPhotos } from './support/load';
import { query } from './support/postgres';
import { eventually, freeGoods, scratchFolder, serve, times } from './support/processes';

const backends = useBackends();

/** Two processes that start at once on an empty database, each in a folder of its own. */
async function startPair(settings = {}) {
  const env = { ...(await backends.empty(SHARED)), ...settings };
  const folders = await times(2, scratchFolder);
  const servers = await Promise.all(folders.map((DATA_DIR) => serve({ ...env, DATA_DIR })));
  const urlOf = (turn) => servers[turn % 2].url;
  return {
    env,
    folders,
    urlOf,
    user: (turn = 0) => signUp(urlOf(turn)),
    on: (turn, user?) => clientFor(urlOf(turn), user?.token),
  };
}

test('the races for a gift, for five reservations and for a need have the right winners', async () => {
  const { folders, urlOf, user, on } = await startPair();
  const [giver, hoarder, ...takers] = await times(14, user);
  const [wanted, ...gifts] = await times(13, () => giver.publish());
  await expectPhotos(urlOf(1), wanted.photos);

  const forOne = await times(12, (turn) => on(turn, takers[turn]).post(`/gifts/${wanted.id}/reserve`));
  expect(tally(forOne)).toEqual({ ok: 1, ALREADY_RESERVED: 11 });
  const forFive = await times(12, (turn) => on(turn, hoarder).post(`/gifts/${gifts[turn].id}/reserve`));
  expect(tally(forFive)).toEqual({ ok: 5, RESERVATION_LIMIT: 7 });

  const { body: campaign } = await giver.post('/campaigns', {
    title: 'A room for homework',
    goal: '',
    durationDays: 10,
    location: { ...LUGANO, town: 'Lugano' },
    items: [{ name: 'Chair', quantityNeeded: 3 }],
  });
  const pledge = { campaignItemId: campaign.items[0].id, quantity: 1 };
  const pledges = await times(12, (turn) =>
    on(turn, takers[turn]).post(`/campaigns/${campaign.id}/pledges`, pledge),
  );
  const decide = (turn, { body }, action) => on(turn, giver).post(`/pledges/${body.id}/${action}`);
  const accepts = await times(12, (turn) => decide(turn, pledges[turn], 'accept'));
  expect(tally(accepts)).toEqual({ ok: 3, ONLY_N_NEEDED: 9 });
  const accepted = accepts.find(({ status }) => status === 200);
  expect(tally(await times(6, (turn) => decide(turn, accepted, 'receive')))).toEqual({
    ok: 1,
    WRONG_STATE: 5,
  });
  expect(folders.flatMap((folder) => readdirSync(folder))).toEqual([]);
});

test('an Idempotency-Key, a rate limit and a job each count once for both', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const { env, user, on } = await startPair({
    RATE_LIMITS: 'on',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'goods@example.org',
  });
  const users = await times(12, user);
  const [giver] = users;

  const input = await giver.giftInput();
  const repeats = await times(8, (turn) =>
    on(turn, giver).post('/gifts', input, { 'idempotency-key': 'tap' }),
  );
  const { items } = (await giver.get('/me/gifts')).body;
  expect([items.length, new Set(repeats.map(({ body }) => body.id))]).toEqual([1, new Set([items[0].id])]);

  const guesses = await times(16, (turn) =>
    on(turn).post('/auth/login', { email: giver.email, password: 'a wrong guess' }),
  );
  expect(tally(guesses)).toEqual({ WRONG_CREDENTIALS: 10, RATE_LIMITED: 6 });

  await times(12, (turn) => on(turn).post('/auth/reset', { email: users[turn].email }));
  await eventually(async () =>
    expect(await query(env.DATABASE_URL, `select id from jobs where kind like '%mail%'`)).toEqual([]),
  );
  const resets = smtp.mails.filter(({ text }) => text.includes('/reset#'));
  expect(resets.map(({ to }) => to).sort()).toEqual(users.map(({ email }) => email).sort());
});

test('four processes can start at once on one new SQLite file', async () => {
  const env = await backends.empty(EMBEDDED);
  const servers = await times(4, () => serve(env));
  const { token, id } = await signUp(servers[0].url);
  for (const { url } of servers) expect((await clientFor(url, token).get('/me')).body.id).toBe(id);
});

test('an empty PostgreSQL database is not filled by a backup, and a newer one is refused', async () => {
  const env = { ...(await backends.empty(SHARED)), PORT: '0' };
  const backup = await freeGoods(env, ['backup', 'archive']);
  expect([backup.code, backup.stderr]).toEqual([
    1,
    expect.stringContaining(new URL(env.DATABASE_URL).pathname),
  ]);
  expect(await query(env.DATABASE_URL, `select 1 from pg_tables where schemaname = 'public'`)).toEqual([]);

  await (await serve(env)).stop();
  await query(env.DATABASE_URL, `insert into kysely_migration values ('9999-later', '')`);
  expect(await freeGoods(env, ['serve'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('newer release'),
  });
});
