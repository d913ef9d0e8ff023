import { expect, test } from 'vitest';
import { DAY, HOUR, toIso } from '../../infra/clock';
import { kindsInInbox, launchCampaign, stayFor } from '../../testing/notices';
import { startHandover } from '../../testing/server';

async function startWaiting() {
  const scene = await startHandover();
  const { server, giver, thread } = scene;
  /** Whether, after that time, the giver has the button and the notice. */
  async function offeredAfter(milliseconds: number) {
    await stayFor(server, milliseconds);
    await server.runChores();
    return [
      (await giver.get(thread)).body.actions.includes('release'),
      (await kindsInInbox(giver)).includes('overdue'),
    ];
  }
  return { ...scene, offeredAfter };
}

const [OFFERED, NOT_OFFERED] = [
  [true, true],
  [false, false],
];

test('48 quiet hours offer the giver a release, once, and cancel nothing', async () => {
  const { giver, taker, path, thread, offeredAfter } = await startWaiting();
  expect(await offeredAfter(48 * HOUR - 1)).toEqual(NOT_OFFERED);
  await giver.post(`${thread}/messages`, { text: 'Are you coming?' });
  expect(await offeredAfter(1)).toEqual(OFFERED);
  await giver.post('/notifications/read');
  expect(await offeredAfter(60 * DAY)).toEqual(OFFERED);
  expect((await giver.get('/me/unread')).body.notifications).toBe(0);
  expect((await taker.get(thread)).body.actions).toEqual(['write', 'plan']);
  expect((await taker.get(path)).body).toMatchObject({ state: 'reserved', reservedBy: taker.id });
});

test('a word from the taker takes the offer back and restarts the wait', async () => {
  const { taker, thread, offeredAfter } = await startWaiting();
  expect(await offeredAfter(48 * HOUR)).toEqual(OFFERED);
  await taker.post(`${thread}/phrases`, { phrase: 'runningLate' });
  expect(await offeredAfter(48 * HOUR - 1)).toEqual(NOT_OFFERED);
  expect(await offeredAfter(1)).toEqual(OFFERED);
});

test('an agreed pickup holds the offer back until an hour after its time', async () => {
  const { server, giver, taker, thread, offeredAfter } = await startWaiting();
  const { body } = await taker.post(`${thread}/pickup`, { at: toIso(server.services.clock.now() + 5 * DAY) });
  expect(await offeredAfter(48 * HOUR)).toEqual(OFFERED);
  await giver.post(`${thread}/pickup/accept`, { seq: body.pickup.seq });
  await taker.post(`${thread}/phrases`, { phrase: 'thanks' });
  expect(await offeredAfter(3 * DAY + HOUR - 1)).toEqual(NOT_OFFERED);
  expect(await offeredAfter(1)).toEqual(OFFERED);
});

test('a returning taker starts afresh, with no pickup from before', async () => {
  const { server, giver, taker, path, thread, offeredAfter } = await startWaiting();
  await taker.post(`${thread}/pickup`, { at: toIso(server.services.clock.now() + 5 * DAY) });
  expect(await offeredAfter(48 * HOUR)).toEqual(OFFERED);
  await giver.post(`${path}/cancel`);
  await taker.post(`${path}/reserve`);
  expect((await giver.get(thread)).body.pickup).toBeNull();
  expect(await offeredAfter(48 * HOUR - 1)).toEqual(NOT_OFFERED);
  expect(await offeredAfter(1)).toEqual(OFFERED);
});

test('neither a collected gift nor a pledge is offered for release', async () => {
  const { server, giver, taker, path, offeredAfter } = await startWaiting();
  const thread = `/threads/${(await (await launchCampaign(giver)).pledge(taker)).threadId}`;
  const { body } = await taker.post(`${thread}/pickup`, { at: toIso(server.services.clock.now() + DAY) });
  await giver.post(`${thread}/pickup/accept`, { seq: body.pickup.seq });
  await taker.post(`${path}/collect`);
  expect(await offeredAfter(5 * DAY)).toEqual(NOT_OFFERED);
  expect((await giver.get(thread)).body.actions).toEqual(['write', 'plan']);
});

test('a track record counts what changed hands, for the other member and for oneself', async () => {
  const { giver, taker, path, thread } = await startHandover();
  const memberSince = '2027-01-01T00:00:00.000Z';
  await taker.post(`${path}/collect`);
  expect((await giver.get(thread)).body.record).toEqual({ memberSince, given: 0, collected: 0 });
  await Promise.all([giver.post(`${path}/give`), giver.post(`${path}/give`)]);
  const { id } = await (await launchCampaign(giver)).pledge(taker, 2);
  for (const step of ['accept', 'receive']) await giver.post(`/pledges/${id}/${step}`);
  expect((await giver.get(thread)).body.record).toEqual({ memberSince, given: 2, collected: 1 });
  expect((await giver.get('/me')).body.record).toEqual({ memberSince, given: 1, collected: 2 });
});
