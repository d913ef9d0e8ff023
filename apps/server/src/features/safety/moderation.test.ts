import { logEntry, report as reportSchema } from '@free-goods/domain/safety';
import { expect, test } from 'vitest';
import { DAY, SECOND } from '../../infra/clock';
import { LUGANO, PASSWORD } from '../../testing/client';
import { REASON, report } from '../../testing/moderation';
import { startHandover, tally } from '../../testing/server';

const NEARBY = `/gifts?lat=${LUGANO.lat}&lng=${LUGANO.lng}`;
const statuses = (user, paths) => Promise.all(paths.map(async (path) => (await user.get(path)).status));

async function startCase() {
  const handover = await startHandover();
  const photo = `/photos/${handover.gift.photos[0]}`;
  return { ...handover, photo, moderator: await handover.server.moderator() };
}

test('reports hide nothing, count once each, and show on the badge of moderators alone', async () => {
  const { server, moderator, taker, stranger, giver, gift, path, photo } = await startCase();
  await Promise.all([taker, taker, stranger].map((user) => report(user, 'gift', gift.id)));
  expect(await statuses(await server.user(), [path, photo])).toEqual([200, 200]);
  expect((await moderator.get('/me/unread')).body.reports).toBe(2);
  expect((await giver.get('/me/unread')).body.reports).toBeUndefined();
  expect(reportSchema.strict().parse(await moderator.reportOf(gift.id))).toMatchObject({
    author: { id: giver.id },
    excerpt: 'A brass reading lamp\nLugano',
    reportCount: 2,
  });
  expect(tally([await report(giver, 'gift', gift.id), await report(taker, 'campaign', gift.id)])).toEqual({
    FORBIDDEN: 1,
    NOT_FOUND: 1,
  });
});

test('a report repeated under its key is not filed anew, even after the decision', async () => {
  const { moderator, taker, gift } = await startCase();
  const send = (reason) =>
    taker.post('/reports', { kind: 'gift', refId: gift.id, reason }, { 'idempotency-key': 'one' });
  await send('scam');
  await moderator.decide(gift.id, 'remove');
  expect((await send('scam')).status).toBe(200);
  expect((await send('spam')).body.code).toBe('KEY_REUSED');
  expect(await moderator.list('/moderation/reports')).toEqual([]);
});

test("a report's copy outlasts an edit and the author's deletion", async () => {
  const { moderator, taker, giver, gift, path } = await startCase();
  await report(taker, 'gift', gift.id);
  await giver.patch(path, { version: gift.version, description: 'Something harmless' });
  await giver.delete('/me');
  const { id, excerpt, actions } = await moderator.reportOf(gift.id);
  expect([excerpt, actions]).toEqual(['A brass reading lamp\nLugano', ['dismiss', 'remove']]);
  expect(await moderator.list(`/moderation/reports/${id}/photos`)).toEqual([
    expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
  ]);
  const answers = [await moderator.decide(gift.id, 'suspend'), await moderator.decide(gift.id, 'remove')];
  expect([...answers, await moderator.undo(gift.id)].map(({ status }) => status)).toEqual([409, 200, 200]);
});

test('anyone can file a notice by a link, and two senders of the same words are both kept', async () => {
  const { server, moderator, giver, gift } = await startCase();
  const notice = (link, contact = '') =>
    server.nobody.post('/share/notices', {
      link,
      contact,
      reason: 'prohibited',
      explanation: 'This was stolen',
    });
  const link = `https://goods.example/share/gifts/${gift.id}?from=chat`;
  for (const contact of ['one@example.org', 'one@example.org', 'two@example.org'])
    await notice(link, contact);
  await notice(`goods.example/app/campaigns/${(await giver.launch()).id}`);
  const queue = await moderator.list('/moderation/reports');
  expect(queue.map(({ kind, contact, reporter }) => `${kind} ${contact} ${reporter}`).sort()).toEqual([
    'campaign null null',
    'gift one@example.org null',
    'gift two@example.org null',
  ]);
  expect((await notice('a lamp in Lugano')).body.data.fields).toEqual({ link: 'invalid' });
});

test('a moderator sees only the message that was reported, and no street or e-mail address', async () => {
  const { moderator, giver, taker, stranger, gift, path, thread } = await startCase();
  await giver.post(`${thread}/messages`, { text: 'A private word' });
  const { body: message } = await giver.post(`${thread}/messages`, { text: 'Pay me first' });
  const campaign = await giver.launch();
  expect((await report(stranger, 'message', message.id)).status).toBe(404);
  const reported = { message, gift, campaign, user: giver };
  for (const [kind, { id }] of Object.entries(reported)) await report(taker, kind, id);
  const seen = [await moderator.list('/moderation/reports'), await moderator.get(path)];
  for (const { id } of Object.values(reported)) await moderator.decide(id, 'dismiss');
  const text = JSON.stringify([seen, await moderator.list('/moderation/decisions')]);
  expect(text).toContain('Pay me first');
  for (const secret of ['A private word', 'Via Nassa', giver.email, taker.email, String(LUGANO.lat)])
    expect(text).not.toContain(secret);
  expect(await statuses(moderator, [thread, `${thread}/messages`])).toEqual([404, 404]);
});

test('a dismissal tells the reporter why and the author nothing, and undoing it reopens the report', async () => {
  const { moderator, giver, stranger, gift } = await startCase();
  await report(stranger, 'gift', gift.id);
  await moderator.decide(gift.id, 'dismiss');
  expect(await stranger.list('/me/decisions')).toMatchObject([
    { concerns: 'myReport', action: 'dismiss', reason: REASON },
  ]);
  expect([await giver.list('/me/decisions'), await moderator.list('/moderation/reports')]).toEqual([[], []]);
  await moderator.undo(gift.id);
  expect(await moderator.list('/moderation/reports')).toHaveLength(1);
});

test('a removed gift and its photo are gone for all but the giver, who reads why, until it is undone', async () => {
  const { moderator, giver, taker, stranger, gift, path, thread, photo } = await startCase();
  await report(stranger, 'gift', gift.id);
  await moderator.decide(gift.id, 'remove');
  expect(await statuses(taker, [path, photo, `${photo}?size=thumb`])).toEqual([404, 404, 404]);
  expect([await stranger.list(NEARBY), await taker.list('/me/reservations')]).toEqual([[], []]);
  expect((await taker.get(thread)).body.subject).toEqual({ title: '', photo: null });
  const { body: own } = await giver.get(path);
  expect([own.hidden, own.actions]).toEqual([true, ['withdraw']]);
  expect((await giver.publish({ photos: gift.photos })).data.fields).toEqual({ 'photos.0': 'unknown_photo' });
  const reasons = await giver.list('/me/decisions');
  expect(reasons).toMatchObject([{ concerns: 'me', action: 'remove', reason: REASON }]);
  expect(JSON.stringify([reasons, await giver.list('/notifications')])).not.toContain(stranger.id);
  expect(await stranger.list('/me/decisions')).toMatchObject([{ action: 'remove', reason: null }]);

  await moderator.undo(gift.id);
  expect(await statuses(taker, [path, photo])).toEqual([200, 200]);
  expect(await stranger.list(NEARBY)).toMatchObject([{ id: gift.id }]);
  const log = await moderator.list('/moderation/decisions');
  expect(log.map((entry) => logEntry.strict().parse(entry))).toMatchObject([
    {
      moderator: { id: moderator.id },
      liftedBy: { id: moderator.id },
      reason: REASON,
      liftReason: 'A mistake of ours',
    },
  ]);
  const again = await moderator.post(`/moderation/decisions/${log[0].id}/undo`, { reason: REASON });
  expect(again.body.code).toBe('WRONG_STATE');
});

test('a reported photo is removed even if the giver has swapped it for another since', async () => {
  const { moderator, giver, stranger, gift, path, photo } = await startCase();
  await report(stranger, 'gift', gift.id);
  await giver.patch(path, { version: gift.version, photos: (await giver.giftInput()).photos });
  await giver.publish({ photos: gift.photos });
  await moderator.decide(gift.id, 'remove');
  expect(await statuses(stranger, [photo])).toEqual([404]);
  await moderator.undo(gift.id);
  expect(await statuses(stranger, [photo])).toEqual([200]);
});

test('a removed campaign loses its open pledges, and a removed message its text', async () => {
  const { moderator, giver, taker, thread } = await startCase();
  const campaign = await giver.launch();
  await taker.pledge(campaign);
  const { body: message } = await giver.post(`${thread}/messages`, { text: 'Pay me first' });
  const seen = async () => [
    await statuses(taker, [`/campaigns/${campaign.id}`, `/photos/${campaign.coverPhoto}`]),
    (await taker.list('/campaigns')).length,
    (await taker.list('/me/pledges'))[0].state,
    (await taker.get(thread)).body.lastMessage.text,
  ];
  for (const [kind, { id }] of Object.entries({ campaign, message })) {
    await report(taker, kind, id);
    await moderator.decide(id, 'remove');
    expect((await report(taker, kind, id)).status).toBe(404);
  }
  expect(await seen()).toEqual([[404, 404], 0, 'cancelled', '']);
  for (const { id } of [campaign, message]) await moderator.undo(id);
  expect(await seen()).toEqual([[200, 200], 1, 'cancelled', 'Pay me first']);
});

test('a suspension hides all that is theirs, ends their handovers, and lifts at its end but for what was reported', async () => {
  const { server, moderator, giver, taker, stranger, path, photo } = await startCase();
  const [reported, campaign, held] = [await giver.publish(), await giver.launch(), await stranger.publish()];
  await giver.post(`/gifts/${held.id}/reserve`);
  await giver.pledge(await stranger.launch());
  await report(taker, 'gift', reported.id);
  await moderator.decide(reported.id, 'suspend', { days: 2 });
  const paths = [path, photo, `/campaigns/${campaign.id}`, `/gifts/${reported.id}`];
  expect(await statuses(taker, paths)).toEqual([404, 404, 404, 404]);
  expect(await taker.list(NEARBY)).toMatchObject([{ id: held.id }]);

  const after = async (time) => {
    server.wait(time);
    await server.runChores();
    await taker.signInAgain();
    return (await giver.signInAgain()).body.user.suspended;
  };
  expect(await after(2 * DAY - SECOND)).toBe(true);
  expect(await giver.list('/me/decisions')).toMatchObject([
    { reason: REASON, endsAt: '2027-01-03T00:00:00.000Z' },
  ]);
  expect(await after(SECOND)).toBe(false);
  expect(await statuses(taker, paths)).toEqual([200, 200, 200, 404]);
  expect(await giver.list('/me/pledges')).toMatchObject([{ state: 'cancelled' }]);
  await moderator.signInAgain();
  await moderator.undo(reported.id);
  expect(await statuses(taker, paths)).toEqual([200, 200, 200, 200]);
  expect((await giver.publish()).state).toBe('available');
});

test('of two suspensions, undoing one leaves the other', async () => {
  const { moderator, giver, taker, path } = await startCase();
  await moderator.suspend(giver);
  await moderator.suspend(giver);
  await moderator.undo(giver.id);
  expect([await statuses(giver, ['/threads']), await statuses(taker, [path])]).toEqual([[403], [404]]);
  await moderator.undo(giver.id);
  expect([await statuses(giver, ['/threads']), await statuses(taker, [path])]).toEqual([[200], [200]]);
});

test('a suspended address stays barred after its account is deleted, until the suspension ends', async () => {
  const { server, moderator, giver, taker } = await startCase();
  await moderator.suspend(giver, 1);
  expect((await giver.delete('/me')).status).toBe(200);
  const account = {
    email: giver.email.toUpperCase(),
    password: PASSWORD,
    displayName: 'Again',
    language: 'en',
  };
  const attempts = [
    await server.nobody.post('/auth/signup', account),
    await taker.post('/me/email', account),
  ];
  expect(tally(attempts)).toEqual({ SUSPENDED: 2 });
  server.wait(DAY);
  await server.runChores();
  expect((await server.nobody.post('/auth/signup', account)).body.user.suspended).toBe(false);
});

test('moderators neither see nor decide their own case, and two at once decide once', async () => {
  const { server, moderator, taker, gift } = await startCase();
  const colleague = await server.moderator();
  const own = await colleague.publish();
  await report(taker, 'gift', own.id);
  const decide = (user, { id }) =>
    user.post(`/moderation/reports/${id}/decide`, { action: 'remove', reason: REASON });
  expect(await colleague.list('/moderation/reports')).toEqual([]);
  expect((await decide(colleague, await moderator.reportOf(own.id))).status).toBe(404);
  await moderator.decide(own.id, 'remove');
  const { id } = await moderator.decisionOn(own.id);
  expect((await colleague.post(`/moderation/decisions/${id}/undo`, { reason: REASON })).status).toBe(403);

  await report(taker, 'gift', gift.id);
  const open = await moderator.reportOf(gift.id);
  expect(tally(await Promise.all([decide(moderator, open), decide(colleague, open)]))).toEqual({
    ok: 1,
    WRONG_STATE: 1,
  });
});
