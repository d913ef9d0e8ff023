import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { createServer } from './app';
import { MINUTE } from './infra/clock';
import { serveMetrics } from './infra/metrics';
import { startServer } from './testing/server';

/** Another server on a test's data, which has not begun to listen. */
async function sibling({ services: { settings, clock } }, log = []) {
  return createServer(settings, { clock, logStream: { write: (line) => log.push(line) } });
}

test('a request is logged by its id and its route, and by nothing that it carried', async () => {
  const server = await startServer();
  const { headers } = await (await server.user()).get('/gifts/lamp1?lat=46.0123&lng=9');
  const line = await vi.waitUntil(() =>
    server.log.find((text) => text.includes(headers.get('x-request-id'))),
  );
  const { level, time, reqId, ms, ...rest } = JSON.parse(line);
  expect(rest).toEqual({ method: 'GET', route: '/gifts/:id', status: 404, msg: 'request' });
  expect([level, typeof time, reqId, typeof ms]).toEqual([
    30,
    'number',
    headers.get('x-request-id'),
    'number',
  ]);
});

test('metrics count by route, on their own port only', async () => {
  const log = [];
  const server = await sibling(await startServer(), log);
  await serveMetrics(server.app, server.services, { host: '127.0.0.1', port: 0 });
  await server.app.inject('/gifts/lamp1');
  expect((await server.app.inject('/metrics')).statusCode).toBe(404);
  const metrics = await (await fetch(`http://127.0.0.1:${JSON.parse(log[0]).port}/metrics`)).text();
  await server.close();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/gifts/:id",status="401"} 1',
  );
  expect(metrics).toContain('free_goods_database_up 1');
});

test('a stop finishes a request under way, and outlasts no stalled client, socket or job', async () => {
  const first = await startServer();
  const [user, leaver] = await first.users(2);
  await leaver.publish();
  first.services.photoStore.remove = () => Promise.reject(new Error('The store is down'));
  await leaver.delete('/me');
  first.wait(MINUTE);
  const server = await sibling(first);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  await new Promise((hasBegun) => {
    server.services.photoStore.remove = () => new Promise(() => hasBegun());
    server.worker.start();
  });
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const [finishing, stalled] = [1, 2].map(() => request(`${url}/me`, { method: 'PATCH', headers }));
  await Promise.all([once(finishing, 'continue'), once(stalled, 'continue')]);

  const cut = Promise.all([once(socket, 'close'), once(stalled, 'error')]);
  const closed = server.close(2000);
  await vi.waitUntil(() => !server.app.server.listening);
  const [response] = await once(finishing.end('{"displayName":"Renamed"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  await Promise.all([closed, cut]);
  expect((await user.get('/me')).body.displayName).toBe('Renamed');
  expect(await first.services.db.selectFrom('jobs').select('kind').execute()).toContainEqual({
    kind: 'remove photo files',
  });
});

test('a database from a newer release is refused', async () => {
  const server = await startServer();
  await sql`insert into kysely_migration values ('9999-later', '')`.execute(server.services.db);
  await expect(sibling(server)).rejects.toThrow('newer release');
});

test('the docs name every setting', () => {
  const names = [
    ...readFileSync('apps/server/src/infra/settings.ts', 'utf8').matchAll(/^ {4}([A-Z][A-Z\d_]+):/gm),
  ];
  const docs = readFileSync('docs/running.md', 'utf8');
  expect(names.length).toBeGreaterThan(20);
  expect(names.map(([, name]) => name).filter((name) => !docs.includes(`\`${name}\``))).toEqual([]);
});
