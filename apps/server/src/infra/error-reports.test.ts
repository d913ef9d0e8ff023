import { hostname } from 'node:os';
import { expect, test, vi } from 'vitest';
import { LUGANO } from '../testing/client';
import { startRecorder } from '../testing/recorder';
import { startServer } from '../testing/server';

const SEARCH = '/gifts?lat=46.0123&lng=8.9456&q=wheelchair';

async function startBroken(env) {
  const server = await startServer(env);
  const user = await server.user({ displayName: 'Giver by the lake' });
  await server.services.db.schema.dropTable('gift_cells').execute();
  return { server, user };
}

test("an event holds the route, the stack and the user's id, and nothing that the user sent", async () => {
  const sentry = await startRecorder();
  const { server, user } = await startBroken({ SENTRY_DSN: `http://key@${sentry.host}/7` });
  expect((await user.get('/gifts/unknown')).status).toBe(404);
  expect((await user.get(SEARCH)).status).toBe(500);
  expect((await user.publish()).code).toBe('INTERNAL');
  server.services.log.error({ err: new Error(`No mailbox for\n    at ${user.email}`) }, 'chore failed');
  await expect.poll(() => sentry.requests).toHaveLength(3);

  const events = sentry.requests.map(({ body }) => JSON.parse(body.split('\n')[2]));
  const event = events.find(({ user }) => user?.id);
  expect(sentry.requests[0].url).toMatch(/^\/api\/7\/envelope\/.*sentry_key=key/);
  expect(event.user).toEqual({ id: user.id });
  expect(event.tags.route).toBe('/gifts');
  expect(event.exception.values[0].value).toBe('request failed');
  expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  for (const field of ['request', 'breadcrumbs', 'extra', 'server_name'])
    expect(event[field]).toBeUndefined();
  const sent = sentry.requests.map(({ body }) => body).join();
  const typed = ['46.0123', String(LUGANO.lat), 'wheelchair', 'Via Nassa', 'brass', 'Giver by the lake'];
  for (const secret of [...typed, user.email, user.token, '127.0.0.1', `"${hostname()}"`])
    expect(sent).not.toContain(secret);
});

test('without a DSN, a fault makes no request', async () => {
  const { server, user } = await startBroken({});
  const requests = vi.spyOn(globalThis, 'fetch');
  expect((await user.get(SEARCH)).status).toBe(500);
  expect((await user.get('/server')).body.sentryDsn).toBeNull();
  expect(requests.mock.calls.map(([url]) => new URL(url).origin)).toEqual([server.url, server.url]);
  requests.mockRestore();
});

test('an unreachable Sentry adds no line to the log, and harms no request', async () => {
  const sentry = await startRecorder();
  sentry.stop();
  const { server, user } = await startBroken({ SENTRY_DSN: `http://key@${sentry.host}/7` });
  const requests = vi.spyOn(globalThis, 'fetch');
  server.log.length = 0;
  expect((await user.get(SEARCH)).status).toBe(500);
  await expect.poll(() => requests.mock.settledResults.map(({ type }) => type)).toContain('rejected');
  expect((await user.get('/me')).status).toBe(200);
  await expect
    .poll(() => server.log.map((line) => JSON.parse(line).msg))
    .toEqual(['request failed', 'request', 'request']);
  requests.mockRestore();
});
