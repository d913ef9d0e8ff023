import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { DAY } from '../../infra/clock';
import { digest } from '../../infra/ids';
import { plainImage } from '../../testing/client';
import { startServer } from '../../testing/server';
import { uploadsInFlight } from './upload-queue';
import { MAX_PHOTOS_PER_ACCOUNT, uploadLimit } from './uploads';

const photo = await plainImage().jpeg().toBuffer();

test('a repeated upload is stored once, also when the repeats overlap', async () => {
  const server = await startServer();
  const user = await server.user();
  const upload = (file = photo) => user.upload(file, { 'idempotency-key': 'tap' });
  const answers = [...(await Promise.all([upload(), upload()])), await upload()];
  expect(new Set(answers.map(({ body }) => body.key)).size).toBe(1);
  expect((await upload(Buffer.from('another'))).body.code).toBe('KEY_REUSED');
  await server.worker.runJobs();
  expect(readdirSync(join(server.services.settings.dataDir, 'photos/gifts', user.id))).toHaveLength(2);
});

test('a file that the store lacks is not found', async () => {
  const server = await startServer();
  const { key } = (await (await server.user()).upload(photo)).body;
  await server.services.photoStore.remove(key);
  expect((await server.nobody.get(`/photos/${key}`)).body.code).toBe('NOT_FOUND');
});

test("the last upload of a day, and an account's last photo, are taken and the next are not", async () => {
  const server = await startServer();
  const { db, clock } = server.services;
  const [busy, full] = await server.users(2);
  const insert = async (table, count, row) => {
    const rows = Array.from({ length: count }, (_, index) => row(index));
    while (rows.length > 0) await db.insertInto(table).values(rows.splice(0, 2000)).execute();
  };
  const use = { key: digest(`${uploadLimit.name} ${busy.id}`), expires_at: clock.now() + DAY };
  await insert('rate_uses', uploadLimit.count - 1, () => use);
  await insert('photos', MAX_PHOTOS_PER_ACCOUNT - 1, (index) => ({ key: `key ${index}`, user_id: full.id }));
  for (const user of [busy, full]) expect((await user.upload(photo)).status).toBe(200);
  expect((await busy.upload(photo)).body.code).toBe('RATE_LIMITED');
  expect((await full.upload(photo)).body.data.fields).toEqual({ file: 'too_many' });
});

test("one account's stalled uploads hold up nobody else, and free their places when they break off", async () => {
  const server = await startServer();
  const [slow, other] = await server.users(2);
  const headers = {
    authorization: `Bearer ${slow.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const statuses = [];
  const stalled = Array.from({ length: uploadsInFlight.account.inAll + 1 }, () => {
    const upload = request(`${server.url}/photos`, { method: 'POST', headers }, ({ statusCode }) =>
      statuses.push(statusCode),
    );
    upload
      .on('error', () => undefined)
      .write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
    return upload;
  });
  await vi.waitFor(() => expect(statuses).toEqual([503]), 30_000);
  expect((await other.upload(photo)).status).toBe(200);
  for (const upload of stalled) upload.destroy();
  await vi.waitFor(async () => expect((await slow.upload(photo)).status).toBe(200), 30_000);
});
