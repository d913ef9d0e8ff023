import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../infra/clock';
import { createWorker, enqueue, job } from '../../infra/outbox';
import { write } from '../../infra/services';
import { clientFor } from '../../testing/client';
import { eventually, jobsLeft, notifyMany, startNeighbours, startTwin, stayFor } from '../../testing/notices';
import { startWebPush } from '../../testing/push';
import { startServer } from '../../testing/server';

async function startWithBrowser() {
  const service = await startWebPush();
  const scene = await startNeighbours(service.env);
  return { ...scene, service, browser: await service.subscribe(scene.giver) };
}

/** `free-goods serve` as a process of its own, on a server's database. */
async function serveApart({ services: { settings } }, env) {
  const cli = fileURLToPath(new URL('../../cli.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), cli, 'serve'], {
    cwd: settings.dataDir,
    env: { PORT: '0', DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const crash = () => child.kill('SIGKILL') && once(child, 'exit');
  onTestFinished(crash);
  for await (const [line] of on(createInterface(child.stdout), 'line', { close: ['close'] })) {
    const port = /localhost:(\d+)/.exec(line)?.[1];
    if (port) return { url: `http://127.0.0.1:${port}`, crash };
  }
  throw new Error('The server did not start.');
}

test('a process that is killed with one push under way and one only committed loses neither', async () => {
  const { server, service, browser, taker, path, thread, pass } = await startWithBrowser();
  const catchUp = () => stayFor(server, Date.now() - server.services.clock.now());
  await catchUp();
  const { url, crash } = await serveApart(server, service.env);
  service.script.push('hang');
  await clientFor(url, taker.token).post(`${path}/reserve`);
  await eventually(() => expect(service.requests).toHaveLength(1));
  await clientFor(url, taker.token).post(`${thread}/messages`, { text: 'Hello' });
  await crash();
  await catchUp();
  await pass(0);
  expect(browser.pushes.map(({ body }) => body)).toEqual(['Jonas ti ha scritto']);
  await pass(2 * MINUTE);
  expect(browser.pushes.map(({ body }) => body)).toEqual([
    'Jonas ti ha scritto',
    'Jonas ha prenotato il tuo regalo',
  ]);
});

test('two workers on one database send each push once', async () => {
  const { server, service, browser, giver } = await startWithBrowser();
  const twin = await startTwin(server, service.env);
  await notifyMany(server, giver, 60);
  await Promise.all([server, twin].map(({ worker }) => worker.runJobs()));
  expect([browser.pushes.length, new Set(browser.pushes.map(({ path }) => path)).size]).toEqual([60, 60]);
});

test('a stop finishes the batch in hand and leaves the backlog', async () => {
  const server = await startServer();
  const done = [];
  let stopped: Promise<void>;
  const kind = job('count', async (_, payload) => {
    stopped ??= worker.stop();
    done.push(payload);
  });
  const worker = createWorker(server.services, [kind]);
  await write(server.services, async (current) => {
    for (let index = 0; index < 30; index++) await enqueue(current, kind, { index });
  });
  await worker.runJobs();
  await stopped;
  expect([done.length, (await jobsLeft(server)).length]).toEqual([kind.batchSize, 30 - kind.batchSize]);
});

test('a write that fails leaves no job', async () => {
  const server = await startServer();
  const failing = write(server.services, async (current) => {
    await enqueue(
      current,
      job('never', async () => undefined),
      {},
    );
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await jobsLeft(server)).toEqual([]);
});
