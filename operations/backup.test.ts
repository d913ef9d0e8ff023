import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { clientFor, signUp } from '../apps/server/src/testing/client';
import { contentsOf } from '../apps/server/src/testing/contents';
import { EMBEDDED, SHARED, useBackends } from './support/backends';
import { prepareLoad } from './support/load';
import { eventually, freeGoods, scratchFolder, serve } from './support/processes';

const backends = useBackends();

async function move(from, to) {
  const file = join(await scratchFolder(), 'backup.tar.gz');
  expect(await freeGoods(from, ['backup', file])).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('so far'),
  });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await freeGoods(to, ['restore', file])).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Accounts deleted since'),
  });
  return file;
}

test.each([
  [EMBEDDED, SHARED],
  [SHARED, EMBEDDED],
])('a backup under load moves a community from %s to %s', async (from, to) => {
  const [source, target, later] = [
    await backends.empty(from),
    await backends.empty(to),
    await backends.empty(to),
  ];
  const server = await serve(source);
  const load = await prepareLoad(server.url);
  const { token } = await signUp(server.url);
  const stop = load.start();
  await eventually(() => expect(load.acknowledged.messages.length).toBeGreaterThan(15));
  const before = structuredClone(load.acknowledged);
  const file = await move(source, target);
  await stop();
  expect(load.acknowledged.messages.length).toBeGreaterThan(before.messages.length);
  expect(load.refusals).toEqual([]);

  // The source has moved on. What never changes must match it exactly, and the tables must agree with each other.
  await server.stop();
  const [copy, original] = [await contentsOf(target), await contentsOf(source)];
  expect(original.files).toMatchObject(copy.files);
  for (const table of ['users', 'messages', 'photo_uses'])
    expect(original.tables[table]).toEqual(expect.arrayContaining(copy.tables[table]));
  expect(copy.tables.photo_uses.map((use) => use.used_by).sort()).toEqual(
    copy.tables.gifts.map(({ id }) => id).sort(),
  );
  for (const thread of copy.tables.threads)
    expect(copy.tables.messages.filter((message) => message.thread_id === thread.id)).toHaveLength(
      thread.last_seq,
    );

  const restored = await serve(target);
  expect((await clientFor(restored.url, token).get('/me')).body.code).toBe('UNAUTHORIZED');
  await load.verify(restored.url, before);
  expect(await freeGoods(target, ['restore', file])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already holds data'),
  });

  // At rest, every row and every file is equal.
  await move(source, later);
  expect(await contentsOf(later)).toEqual(original);
});

test('a restore whose photo store refuses it leaves the database empty, and can be run again', async () => {
  const [source, target] = [await backends.empty(EMBEDDED), await backends.empty(SHARED)];
  await (await signUp((await serve(source)).url)).publish();
  const file = join(source.DATA_DIR, 'backup.tar.gz');
  await freeGoods(source, ['backup', file]);
  const failed = await freeGoods({ ...target, S3_SECRET_ACCESS_KEY: 'mistyped' }, ['restore', file]);
  expect(failed).toMatchObject({ code: 1, stderr: expect.stringContaining('S3_URL') });
  await expect(contentsOf(target)).rejects.toThrow('there is none');
  expect((await freeGoods(target, ['restore', file])).code).toBe(0);
  expect((await contentsOf(target)).tables.gifts).toHaveLength(1);
});
