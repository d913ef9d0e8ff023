import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../infra/clock';
import { clientFor, PASSWORD } from '../../testing/client';
import { jobsLeft, runIntoDeadline, startNeighbours } from '../../testing/notices';
import { startWebPush } from '../../testing/push';

/** The giver has a browser, and a push about the reservation is due. */
async function startWithPushDue() {
  const service = await startWebPush();
  const scene = await startNeighbours(service.env);
  const browser = await service.subscribe(scene.giver);
  await scene.taker.post(`${scene.path}/reserve`);
  const write = (text = 'Hello') => scene.taker.post(`${scene.thread}/messages`, { text });
  return { ...scene, service, browser, write };
}

test("a push is signed, encrypted and in its reader's language, and holds no message or address", async () => {
  const { server, browser, write, pass, id } = await startWithPushDue();
  await write('I live at Via Nassa 7');
  await pass(0);
  const path = `messages/gift-${id}`;
  expect(browser.pushes.toSorted((a, b) => a.body.localeCompare(b.body))).toEqual([
    { title: 'Free Goods', body: 'Jonas ha prenotato il tuo regalo', path },
    { title: 'Free Goods', body: 'Jonas ti ha scritto', path },
  ]);
  expect(await jobsLeft(server)).toEqual([]);
});

test.each([404, 410])('a %i ends the subscription', async (status) => {
  const { service, write, pass } = await startWithPushDue();
  service.script.push({ status });
  await pass(0);
  await write();
  await pass(HOUR);
  expect(service.requests).toHaveLength(1);
});

test.each([
  [429, { 'retry-after': '600' }, 10 * MINUTE],
  [503, { 'retry-after': 'Fri, 01 Jan 2027 02:00:00 GMT' }, 2 * HOUR],
  [429, { 'retry-after': 'soon' }, 30 * SECOND],
  [500, {}, 5 * SECOND],
])('a %i with %o is tried again, and not too early', async (status, headers, wait) => {
  const { service, browser, pass } = await startWithPushDue();
  service.script.push({ status, headers });
  await pass(0);
  await pass(wait - 1);
  expect(service.requests).toHaveLength(1);
  await pass(1);
  expect(browser.pushes).toHaveLength(1);
});

test('a redirect is not followed, and a refusal is not repeated', async () => {
  const { service, browser, write, pass } = await startWithPushDue();
  service.script.push({ status: 307, headers: { location: browser.target.endpoint } }, { status: 400 });
  await write();
  await pass(0);
  await pass(HOUR);
  expect([service.requests.length, browser.pushes]).toEqual([2, []]);
});

test('a service that hangs is left, and tried again', async () => {
  const { server, service, browser, pass } = await startWithPushDue();
  await runIntoDeadline(server, service);
  await pass(5 * SECOND);
  expect(browser.pushes).toHaveLength(1);
});

test('after an outage, a day-old notice gets no push and a run of messages gets one', async () => {
  const { server, browser, write, pass } = await startWithPushDue();
  await Promise.all([write(), write(), write()]);
  await server.services.db
    .updateTable('notifications')
    .set({ created_at: server.services.clock.now() - DAY })
    .where('kind', '=', 'reserved')
    .execute();
  await pass(0);
  expect(browser.pushes.map(({ body }) => body)).toEqual(['Jonas ti ha scritto']);
});

test.each([
  ['the switch is off', ({ giver }) => giver.patch('/me', { notifyByPush: false })],
  ['the reader has blocked the sender', ({ giver, taker }) => giver.put(`/blocks/${taker.id}`)],
  ['the thread is read', ({ giver, thread }) => giver.post(`${thread}/read`, { upTo: 1 })],
  ['the sign-in has ended', ({ giver }) => giver.post('/auth/logout')],
])('a waiting push is dropped once %s', async (_, change) => {
  const scene = await startWithPushDue();
  expect((await change(scene)).status).toBe(200);
  await scene.pass(0);
  expect([scene.service.requests.length, await jobsLeft(scene.server)]).toEqual([0, []]);
});

test("a device moves to its next user, and the first user's other devices stay", async () => {
  const { server, service, browser, giver, taker, thread, pass } = await startWithPushDue();
  const { token } = (await server.nobody.post('/auth/login', { email: giver.email, password: PASSWORD }))
    .body;
  const laptop = await service.subscribe(clientFor(server.url, token));
  await taker.put('/me/push', browser.target);
  for (const user of [giver, taker]) await user.post(`${thread}/phrases`, { phrase: 'thanks' });
  await pass(0);
  expect([browser, laptop].map(({ pushes }) => pushes.map(({ body }) => body))).toEqual([
    ['Giulia hat dir geschrieben'],
    ['Jonas ti ha scritto'],
  ]);
});

test('only an admitted service and a real key can be registered', async () => {
  const { service, browser, taker } = await startWithPushDue();
  const other = await startWebPush();
  const faults = async (changes) =>
    (await taker.put('/me/push', { ...browser.target, ...changes })).body.data?.fields;
  for (const endpoint of [
    `${other.url}/x`,
    `blob:${service.url}/x`,
    service.url.replace('//', '//name:word@'),
    'https://fcm.googleapis.com.example.invalid/x',
    'https://fcm.googleapis.com@example.invalid/x',
    'https://example.invalid/.push.apple.com',
  ])
    expect(await faults({ endpoint }), endpoint).toEqual({ endpoint: 'invalid' });
  const keys = { ...browser.target.keys, p256dh: `B${'A'.repeat(86)}` };
  expect(await faults({ keys })).toEqual({ 'keys.p256dh': 'invalid' });
});

test('an origin that the operator has since removed is not called', async () => {
  const { server, service, pass } = await startWithPushDue();
  server.services.settings.webPushOrigins = [];
  await pass(0);
  expect(service.requests).toHaveLength(0);
});
