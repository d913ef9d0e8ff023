import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '../infra/clock';
import { createLog } from '../infra/log';
import { readSettings } from '../infra/settings';
import { contentsOf } from '../testing/contents';
import { startHandover, startServer } from '../testing/server';
import { jsonEntry, MANIFEST, readArchive, writeArchive } from './archive';
import { backUp } from './back-up';
import { holdRemovals } from './hold';
import { restore } from './restore';

const log = createLog({ write: () => undefined });
const taskFor = (env, report = () => undefined) => ({ settings: readSettings(env), log, report });
const envOf = ({ services: { settings } }) => ({
  DATA_DIR: settings.dataDir,
  DATABASE_URL: settings.databaseUrl,
});
const filesUnder = (folder) => readdirSync(folder, { recursive: true }).filter((name) => name.includes('.'));

async function startCommunity() {
  const handover = await startHandover();
  const folder = mkdtempSync(join(tmpdir(), 'free-goods-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [source, file, target] = [
    envOf(handover.server),
    join(folder, 'archive'),
    { DATA_DIR: join(folder, 'new') },
  ];
  return {
    ...handover,
    folder,
    source,
    file,
    target,
    save: (report?) => backUp(taskFor(source, report), file),
  };
}

test('a restore brings back every row and photo, for its owner alone, and no sign-in', async () => {
  const { source, file, target, save, giver } = await startCommunity();
  await giver.post('/alerts', { q: 'bicycle', lat: 46, lng: 9, radiusKm: 10 });
  await save();
  await restore(taskFor(target), file);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
  const paths = readdirSync(target.DATA_DIR, { recursive: true }).map((name) => join(target.DATA_DIR, name));
  for (const path of [file, target.DATA_DIR, ...paths]) expect(statSync(path).mode & 0o077).toBe(0);
  const restored = await startServer({ ...target, DATABASE_URL: '' });
  const { body } = await restored.nobody.send('GET', '/me', undefined, {
    authorization: `Bearer ${giver.token}`,
  });
  expect(body.code).toBe('UNAUTHORIZED');
});

test('a server that was never used makes way, and one with an account does not', async () => {
  const { source, file, save } = await startCommunity();
  await save();
  const unused = await startServer();
  await unused.close();
  await restore(taskFor(envOf(unused)), file);
  await expect(restore(taskFor(envOf(unused)), file)).rejects.toThrow('already holds data');
  expect(await contentsOf(envOf(unused))).toEqual(await contentsOf(source));
});

test('a damaged archive, and one from a newer release, create nothing', async () => {
  const { file, target, save } = await startCommunity();
  await save();
  const whole = readFileSync(file);
  const flipped = (at) => whole.map((byte, index) => (index === at ? byte ^ 0xff : byte));
  const entries = [];
  for await (const entry of readArchive(file)) entries.push(entry);
  const damages = [
    flipped(40),
    flipped(whole.length >> 1),
    flipped(whole.length - 6),
    whole.subarray(0, -1),
    whole.subarray(0, 900),
    '',
    'text',
  ];
  for (const content of damages) {
    writeFileSync(file, content);
    await expect(restore(taskFor(target), file)).rejects.toThrow('is damaged');
  }
  const manifest = { ...JSON.parse(entries[0].content), version: '9999-later' };
  await writeArchive(file, [jsonEntry(MANIFEST, manifest), ...entries.slice(1)]);
  await expect(restore(taskFor(target), file)).rejects.toThrow('newer release');
  await writeArchive(file, [...entries, jsonEntry('photos/../outside.jpg', '')]);
  await expect(restore(taskFor(target), file)).rejects.toThrow("no photo's name");
  expect(existsSync(target.DATA_DIR)).toBe(false);
});

test('an interrupted backup or restore leaves nothing half done', async () => {
  const { folder, file, target, save } = await startCommunity();
  const stopAt = (last) => (stage) => {
    if (stage === last) throw new Error('Interrupted');
  };
  await expect(save(stopAt('Saving gifts'))).rejects.toThrow('Interrupted');
  expect(readdirSync(folder)).toEqual([]);
  await save();
  await expect(restore(taskFor(target, stopAt('Committing')), file)).rejects.toThrow('Interrupted');
  expect(filesUnder(target.DATA_DIR)).toEqual([]);
});

test('a backup from the wrong folder names it, and replaces only an earlier backup', async () => {
  const { file, target, save } = await startCommunity();
  await expect(backUp(taskFor(target), file)).rejects.toThrow(join(target.DATA_DIR, 'free-goods.sqlite'));
  expect([existsSync(target.DATA_DIR), existsSync(file)]).toEqual([false, false]);
  await save();
  await save();
  writeFileSync(file, 'something else');
  await expect(save()).rejects.toThrow('is no backup');
});

test('an upload under way is left out, and a photo that the store has lost is counted', async () => {
  const { server, giver, gift, file, target, save } = await startCommunity();
  const [uploading] = (await giver.giftInput()).photos;
  await server.services.photoStore.remove(uploading);
  expect(await save()).toMatchObject({ photos: 1, lostPhotos: 0 });
  await restore(taskFor(target), file);
  expect((await contentsOf(target)).tables.photos.map(({ key }) => key)).toEqual(gift.photos);
  await server.services.photoStore.remove(gift.photos[0]);
  expect(await save()).toMatchObject({ photos: 0, lostPhotos: 1 });
});

test("a deleted account's files stay while a backup runs, and go afterwards", async () => {
  const { server, giver, source } = await startCommunity();
  const files = () => filesUnder(join(source.DATA_DIR, 'photos'));
  const release = await holdRemovals(server.services.db, server.services.clock);
  await giver.delete('/me');
  await server.worker.runJobs();
  expect(files()).toHaveLength(2);
  await release();
  server.wait(DAY);
  await server.worker.runJobs();
  expect(files()).toEqual([]);
});
