import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, plainImage, signUp } from '../apps/server/src/testing/client';
import { startSmtp } from '../apps/server/src/testing/smtp';
import { builtCommand } from '../e2e/support/server-process';
import { EMBEDDED, SHARED, useBackends } from './support/backends';
import { prepareLoad } from './support/load';
import { eventually, freePorts, serve } from './support/processes';

const backends = useBackends();

/** Under load, the fault gives only UNAVAILABLE. The same process then takes writes again, and has lost none. */
async function survives(server, { begin, during, end }) {
  const load = await prepareLoad(server.url);
  const user = await signUp(server.url);
  const gift = await user.publish();
  const stop = load.start();
  onTestFinished(stop);
  const moreWrites = () => {
    const before = load.acknowledged.messages.length;
    return eventually(() => expect(load.acknowledged.messages.length).toBeGreaterThan(before + 3));
  };
  await moreWrites();
  await begin();
  try {
    await eventually(() => expect(load.refusals.length).toBeGreaterThan(5));
    await during(user, gift);
  } finally {
    await end();
  }
  await moreWrites();
  await stop();
  expect(new Set(load.refusals)).toEqual(new Set(['UNAVAILABLE']));
  expect((await user.get('/health')).status).toBe(200);
  await load.verify(server.url);
}

test('PostgreSQL crashes and starts again', async () => {
  await survives(await serve(await backends.empty(SHARED)), {
    begin: backends.postgres.crash,
    async during(user) {
      const { status, headers } = await user.get('/health');
      expect([status, headers.get('retry-after')]).toEqual([503, '5']);
    },
    end: backends.postgres.start,
  });
});

test('S3 stops and starts again', async () => {
  await survives(await serve(await backends.empty(SHARED)), {
    begin: backends.s3.crash,
    async during(user, gift) {
      expect((await user.get(`/photos/${gift.photos[0]}`)).body.code).toBe('UNAVAILABLE');
      expect((await user.get(`/gifts/${gift.id}`)).status).toBe(200);
    },
    end: backends.s3.start,
  });
});

test('the disk fills up and is cleared', async () => {
  const { DATA_DIR } = await backends.empty(EMBEDDED);
  // A small file system in the server's own mount namespace, which ends with the process.
  const mount = `mount -t tmpfs -o size=32m tmpfs "$DATA_DIR" && echo "pid $$" && exec "$@"`;
  const unshare = ['unshare', '--mount', ...(process.getuid() === 0 ? [] : ['--map-root-user'])];
  const server = await serve({ DATA_DIR, PATH: process.env.PATH }, [
    ...unshare,
    'sh',
    '-c',
    mount,
    'sh',
    ...builtCommand(),
  ]);
  const disk = `/proc/${/pid (\d+)/.exec(server.output())[1]}/root${DATA_DIR}`;
  expect(String(execFileSync('stat', ['-f', '-c', '%T', disk])).trim()).toBe('tmpfs');
  const ballast = join(disk, 'ballast');

  await survives(server, {
    begin: () => expect(() => writeFileSync(ballast, Buffer.alloc(33 * 2 ** 20))).toThrow('ENOSPC'),
    async during(user, gift) {
      expect((await user.upload(await plainImage().jpeg().toBuffer())).body.code).toBe('UNAVAILABLE');
      // SQLite's log may have room for some writes yet.
      let answer = { status: 200 };
      for (let count = 0; answer.status === 200 && count < 5000; count++)
        answer = await user.patch('/me', { displayName: `Name ${count}` });
      expect(answer.body.code).toBe('UNAVAILABLE');
      expect((await user.get(`/gifts/${gift.id}`)).status).toBe(200);
    },
    end: () => rmSync(ballast),
  });
  expect(server.output()).toContain('SQLITE_FULL');
});

test('a mail that was due while the mail server was down is sent once it is back', async () => {
  const [port] = await freePorts(1);
  const mail = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'goods@example.org' };
  const server = await serve({ ...(await backends.empty(SHARED)), ...mail });
  const { email } = await signUp(server.url);
  expect((await clientFor(server.url).post('/auth/reset', { email })).status).toBe(200);
  await eventually(() => expect(server.output()).toContain('job failed'));
  const smtp = await startSmtp(port);
  onTestFinished(smtp.stop);
  const link = await eventually(() => {
    const found = smtp.mails.flatMap(({ links }) => links).find((address) => address.includes('/reset#'));
    expect(found).toBeDefined();
    return found;
  });
  const reset = { token: link.split('token=')[1], password: 'another long password' };
  expect((await clientFor(server.url).post('/auth/reset/confirm', reset)).status).toBe(200);
});
