import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, toIso } from '../../infra/clock';
import { kindsInInbox, launchCampaign, startNeighbours, stayFor } from '../../testing/notices';
import { startWebPush } from '../../testing/push';
import { startHandover, tally } from '../../testing/server';

const [FIRST, SECOND] = ['2027-01-02T17:00:00.000Z', '2027-01-03T09:30:00.000Z'];

function planning(thread: string) {
  const propose = (user, at, timeZone = 'Europe/Zurich') => user.post(`${thread}/pickup`, { at, timeZone });
  const accept = (user, { body }) => user.post(`${thread}/pickup/accept`, { seq: body.pickup.seq });
  return { propose, accept };
}

test.each(['gift', 'pledge'])(
  "a %s's pickup is proposed, countered and agreed, and ends with it",
  async (kind) => {
    const { giver, taker, stranger, gift, path } = await startHandover();
    const pledge = await (await launchCampaign(giver)).pledge(taker);
    const thread = `/threads/${(kind === 'gift' ? gift : pledge).threadId}`;
    const { propose, accept } = planning(thread);
    const first = await propose(taker, '2027-01-02T18:00:00+01:00');
    expect(first.body).toMatchObject({ pickup: { at: FIRST, agreed: false }, actions: ['write', 'plan'] });
    expect((await giver.get(thread)).body.actions).toEqual(['write', 'plan', 'agree']);
    expect(
      tally([await accept(taker, first), await accept(stranger, first), await propose(stranger, FIRST)]),
    ).toEqual({ WRONG_STATE: 1, NOT_FOUND: 2 });
    const counter = await propose(giver, SECOND);
    expect((await accept(taker, first)).body.code).toBe('STALE');
    expect(tally(await Promise.all([accept(taker, counter), accept(taker, counter)]))).toEqual({
      ok: 1,
      WRONG_STATE: 1,
    });
    expect((await giver.get(thread)).body).toMatchObject({
      pickup: { at: SECOND, agreed: true },
      lastMessage: { kind: 'agreed', pickupAt: SECOND, text: '' },
    });
    await giver.post(kind === 'gift' ? `${path}/cancel` : `/pledges/${pledge.id}/decline`);
    expect((await taker.get(thread)).body).toMatchObject({ pickup: null, actions: ['write'] });
    expect((await propose(taker, FIRST)).body.code).toBe('WRONG_STATE');
  },
);

test('a time must lie in the next 60 days, in a known zone, and cannot be accepted once past', async () => {
  const { server, giver, taker, thread } = await startHandover();
  const { propose, accept } = planning(thread);
  const now = server.services.clock.now();
  for (const [at, zone, fields] of [
    [now, 'UTC', { at: 'out_of_range' }],
    [now + 60 * DAY + 1, 'UTC', { at: 'out_of_range' }],
    [now + DAY, 'Europe/Nowhere', { timeZone: 'invalid' }],
  ])
    expect((await propose(taker, toIso(at), zone)).body.data.fields).toEqual(fields);
  const proposal = await propose(taker, toIso(now + MINUTE));
  server.wait(MINUTE);
  expect((await accept(giver, proposal)).body.code).toBe('WRONG_STATE');
});

test("nothing is planned past a campaign's time, even before a chore has closed it", async () => {
  const { server, giver, taker } = await startHandover();
  const thread = `/threads/${(await (await launchCampaign(giver)).pledge(taker)).threadId}`;
  await planning(thread).propose(taker, '2027-02-01T10:00:00Z');
  await stayFor(server, 10 * DAY);
  expect((await giver.get(thread)).body).toMatchObject({ pickup: null, actions: ['write'] });
});

test('no notice says that a new time was agreed when an earlier one was', async () => {
  const { giver, taker, thread } = await startHandover();
  const { propose, accept } = planning(thread);
  await accept(giver, await propose(taker, FIRST));
  expect(await kindsInInbox(taker)).toEqual(['agreed']);
  await propose(giver, SECOND);
  expect([await kindsInInbox(giver), await kindsInInbox(taker)]).toEqual([['reserved'], ['proposed']]);
});

test("the calendar file has the agreed time, in its reader's language, and no address", async () => {
  const { server, giver, taker, id, path, thread } = await startNeighbours();
  await giver.patch(path, { version: 1, description: 'A lamp; brass\nEND:VEVENT' });
  await taker.post(`${path}/reserve`);
  const { propose, accept } = planning(thread);
  const download = ({ token }) =>
    fetch(`${server.url}${thread}/pickup.ics`, { headers: { authorization: `Bearer ${token}` } });
  const proposal = await propose(taker, FIRST);
  expect((await download(taker)).status).toBe(409);
  await accept(giver, proposal);
  expect((await download(await server.user())).status).toBe(404);
  const response = await download(taker);
  const file = (await response.text()).replaceAll('\r\n ', '');
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:gift-${id}`,
      'SEQUENCE:2',
      'DTSTART:20270102T170000Z',
      'DTEND:20270102T173000Z',
      'SUMMARY:Abholung mit Giulia',
    ]),
  );
  expect(file.match(/^END:VEVENT/gm)).toHaveLength(1);
  expect(file).not.toContain('Nassa');
});

test.each([
  [
    '2027-03-28T03:30:00+02:00',
    '2027-03-28T01:30:00+01:00',
    /dom 28 marzo.* 03:30 CEST$/,
    /So\., 28\. März.* 03:30 MESZ$/,
  ],
  [
    '2027-10-31T02:30:00+01:00',
    '2027-10-31T02:30:00+02:00',
    /dom 31 ottobre.* 02:30 CET$/,
    /So\., 31\. Oktober.* 02:30 MEZ$/,
  ],
])('as the clocks change, a pickup at %s is recalled at %s', async (at, remindAt, italian, german) => {
  const service = await startWebPush();
  const { server, giver, taker, path, thread, pass } = await startNeighbours(service.env);
  const { propose, accept } = planning(thread);
  await pass(Date.parse(remindAt) - DAY - server.services.clock.now());
  await taker.post(`${path}/reserve`);
  await accept(giver, await propose(taker, at));
  const browsers = [await service.subscribe(giver), await service.subscribe(taker)];
  await pass(DAY - 1);
  expect(service.requests).toEqual([]);
  await pass(1);
  await pass(DAY);
  expect(browsers.map(({ pushes }) => pushes.map(({ body }) => body))).toEqual([
    [expect.stringMatching(italian)],
    [expect.stringMatching(german)],
  ]);
});

test.each([
  ['moved', ({ taker, thread }) => planning(thread).propose(taker, SECOND)],
  ['cancelled', ({ taker, path }) => taker.post(`${path}/cancel`)],
  ['over by the time the server is back', ({ server }) => stayFor(server, HOUR)],
])('no reminder comes for a pickup that was %s', async (_, change) => {
  const scene = await startHandover();
  const { server, giver, taker, thread } = scene;
  const { propose, accept } = planning(thread);
  await accept(giver, await propose(taker, FIRST));
  await stayFor(server, Date.parse(FIRST) - HOUR - server.services.clock.now());
  await change(scene);
  await server.worker.runJobs();
  expect(await kindsInInbox(giver)).not.toContain('reminder');
});

test('a phrase travels by its name, and a block stops phrases and plans', async () => {
  const { giver, taker, thread } = await startHandover();
  const say = (phrase) => taker.post(`${thread}/phrases`, { phrase });
  await say('onMyWay');
  expect((await giver.get(thread)).body).toMatchObject({
    unreadCount: 2,
    lastMessage: { kind: 'phrase', phrase: 'onMyWay', text: '' },
  });
  expect((await say('Hello')).body.code).toBe('VALIDATION');
  await giver.put(`/blocks/${taker.id}`);
  expect(tally([await say('arrived'), await planning(thread).propose(taker, FIRST)])).toEqual({
    FORBIDDEN: 2,
  });
});
