import { afterAll, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../infra/clock';
import { jobsLeft, notifyMany, runIntoDeadline, startNeighbours } from '../../testing/notices';
import { startExpo } from '../../testing/push';

const expo = await startExpo();
beforeEach(() => void expo.reset());
afterAll(expo.stop);

const PHONE = 'ExponentPushToken[giver]';
const calls = (name) => expo.requests.filter(({ url }) => url.endsWith(name));
const reached = () => expo.pushes.map(({ to }) => to).sort();

/** The giver has a phone, and a push about the reservation is due. */
async function startWithPushDue(takersPhone?: string) {
  const scene = await startNeighbours({ EXPO_ACCESS_TOKEN: 'secret' });
  const { server, giver, taker, path, thread } = scene;
  await giver.put('/me/push', { expoToken: PHONE });
  await taker.post(`${path}/reserve`);
  if (takersPhone) {
    await taker.put('/me/push', { expoToken: takersPhone });
    await giver.post(`${thread}/messages`, { text: 'Hello' });
  }
  const phones = () => server.services.db.selectFrom('push_targets').select('address').execute();
  return { ...scene, phones };
}

test('a push goes out with the access token, and its receipt is fetched after 15 minutes', async () => {
  const { server, id, pass } = await startWithPushDue();
  await pass(0);
  expect(expo.pushes).toMatchObject([
    {
      to: PHONE,
      body: 'Jonas ha prenotato il tuo regalo',
      data: { path: `messages/gift-${id}` },
      ttl: 86_400,
    },
  ]);
  expect(calls('send')[0].headers.authorization).toBe('Bearer secret');
  await pass(15 * MINUTE - 1);
  expect(calls('getReceipts')).toHaveLength(0);
  await pass(1);
  expect([calls('getReceipts').length, await jobsLeft(server)]).toEqual([1, []]);
});

test('a backlog goes in compressed batches of 100, and never meets the limit of 600 a second', async () => {
  const { server, giver, pass } = await startWithPushDue();
  await notifyMany(server, giver, 699);
  await pass(0);
  expect(calls('send').map(({ headers }) => headers['content-encoding'])).toEqual(Array(7).fill('gzip'));
  expect(new Set(expo.pushes.map(({ data }) => data.path)).size).toBe(700);
  await pass(15 * MINUTE);
  expect([calls('getReceipts').length, await jobsLeft(server)]).toEqual([3, []]);
});

test.each([
  ['DeviceNotRegistered', [], 1],
  ['MessageRateExceeded', [PHONE], 2],
  ['InvalidCredentials', [], 2],
])('%s inside a 200 concerns only its own push', async (error, resent, phonesLeft) => {
  const { pass, phones } = await startWithPushDue('ExpoPushToken[taker]');
  expo.ticketErrors[PHONE] = error;
  await pass(0);
  expo.ticketErrors = {};
  await pass(5 * SECOND);
  expect(reached()).toEqual(['ExpoPushToken[taker]', ...resent]);
  expect(await phones()).toHaveLength(phonesLeft);
});

test.each([
  ['DeviceNotRegistered', 1, 0],
  ['MessageRateExceeded', 2, 1],
])('%s in a receipt is acted on', async (error, pushes, phonesLeft) => {
  const { pass, phones } = await startWithPushDue();
  expo.receiptErrors[PHONE] = error;
  await pass(0);
  await pass(15 * MINUTE);
  expect([expo.pushes.length, (await phones()).length]).toEqual([pushes, phonesLeft]);
});

test('a missing receipt is asked for again, for a day', async () => {
  const { server, pass } = await startWithPushDue();
  await pass(0);
  expo.script.push(...Array(3).fill({ status: 200, body: { data: {} } }));
  for (const wait of [15 * MINUTE, HOUR, DAY]) await pass(wait);
  expect([calls('getReceipts').length, await jobsLeft(server)]).toEqual([3, []]);
});

test.each([
  [{ status: 429 }, 1],
  [{ status: 503 }, 1],
  [{ status: 200, body: { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: '' }] } }, 1],
  [{ status: 400 }, 0],
])('after %j, %i push arrives', async (answer, count) => {
  const { pass } = await startWithPushDue();
  expo.script.push(answer);
  await pass(0);
  await pass(MINUTE);
  expect(expo.pushes).toHaveLength(count);
});

test("another project's token holds up nobody's push, even if the service then fails", async () => {
  const { pass } = await startWithPushDue('ExpoPushToken[foreign]');
  expo.script.push(undefined, { status: 503 });
  await pass(0);
  expect(calls('send')).toHaveLength(2);
  await pass(MINUTE);
  expect(reached()).toEqual(['ExpoPushToken[foreign]', PHONE]);
});

test('a service that hangs is left, and tried again', async () => {
  const { server, pass } = await startWithPushDue();
  await runIntoDeadline(server, expo);
  await pass(5 * SECOND);
  expect(reached()).toEqual([PHONE]);
});

test("after a sign-out, the phone gets only its next user's pushes", async () => {
  const { giver, taker, thread, pass, phones } = await startWithPushDue();
  await giver.post('/auth/logout');
  expect(await phones()).toEqual([]);
  await taker.put('/me/push', { expoToken: PHONE });
  await taker.post(`${thread}/messages`, { text: 'Hello' });
  await pass(0);
  expect(expo.pushes).toEqual([]);
});
