import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, button, expect, field, shown } from './support/fixtures';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async sentry({}, use) {
    const envelopes = [];
    const listener = createServer(async (request, response) => {
      envelopes.push({ body: await text(request), referer: request.headers.referer });
      response.setHeader('access-control-allow-origin', '*').end('{}');
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    const stop = () => listener.close().closeAllConnections();
    await use({ envelopes, stop, dsn: `http://key@127.0.0.1:${listener.address().port}/1` });
    stop();
  },
  settings: ({ sentry }, use) => use({ SENTRY_DSN: sentry.dsn }),
});

const eventsOf = ({ envelopes }) => envelopes.map(({ body }) => JSON.parse(body.split('\n')[2]));
const failGifts = (page) =>
  page.route('**/gifts?lat=*', (route) => route.fulfill({ status: 500, json: { code: 'INTERNAL' } }));

test('a failed call and a crash reach Sentry with the user id and nothing else personal', async ({
  neighbour,
  sentry,
}) => {
  const { page, api } = await neighbour('Lamp lover');
  await failGifts(page);
  await field(page, 'Search gifts').fill('wheelchair');
  await expect
    .poll(() => eventsOf(sentry))
    .toMatchObject([{ user: { id: api.id }, tags: { route: 'GET /gifts', code: 'INTERNAL' } }]);

  await page.route(
    '**/campaigns?*',
    (route) => route.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
    { times: 1 },
  );
  await button(page, 'Campaigns').click();
  await expect(shown(page, 'Something went wrong on this screen.')).toBeVisible();
  await expect.poll(() => eventsOf(sentry)[1]?.exception.values[0].type).toBe('TypeError');
  expect(eventsOf(sentry)[1].exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect(eventsOf(sentry).map(({ user }) => Object.keys(user))).toEqual([['id'], ['id']]);
  for (const secret of ['wheelchair', '46.01', api.email, 'Lamp lover', 'Bearer', '"infer_ip":"auto"'])
    expect(JSON.stringify(sentry.envelopes).replaceAll('\\"', '"')).not.toContain(secret);

  await button(page, 'Retry').click();
  await expect(shown(page, 'No campaigns here yet')).toBeVisible();
});

test('a Sentry that cannot be reached disturbs nothing', async ({ neighbour, sentry }) => {
  const { page } = await neighbour();
  sentry.stop();
  await failGifts(page);
  const attempt = page.waitForEvent('requestfailed', (request) => request.url().includes('/envelope/'));
  await field(page, 'Search gifts').fill('lamp');
  await attempt;
  await expect(shown(page, 'Something went wrong. Try again.')).toBeVisible();
  await expect(button(page, 'Give')).toBeEnabled();
});
