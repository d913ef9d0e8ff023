import { languages } from '@free-goods/domain/accounts';
import { notificationApi, notificationKinds, notificationText } from '@free-goods/domain/notifications';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../infra/clock';
import { kindsInInbox, launchCampaign, notifyMany, startNeighbours, stayFor } from '../../testing/notices';
import { startWebPush } from '../../testing/push';
import { startHandover } from '../../testing/server';

/** `told` gives what was pushed since its last call: the text and the screen, for the giver and for the taker. */
async function startListening() {
  const service = await startWebPush();
  const scene = await startNeighbours(service.env);
  const browsers = [await service.subscribe(scene.giver), await service.subscribe(scene.taker)];
  async function told() {
    await scene.pass(0);
    return browsers.map(({ pushes }) => pushes.splice(0).map(({ body, path }) => `${body} > ${path}`));
  }
  return { ...scene, told };
}

test('each step of a reservation is pushed to the other side', async () => {
  const { giver, taker, id, path, told } = await startListening();
  const other = await giver.publish();
  for (const [user, step, text] of [
    [taker, 'reserve', 'Jonas ha prenotato il tuo regalo'],
    [giver, 'cancel', 'Giulia hat die Reservierung aufgehoben'],
    [taker, 'reserve', 'Jonas ha prenotato il tuo regalo'],
    [taker, 'collect', 'Jonas ha ritirato il tuo regalo. Segnalo come regalato'],
    [giver, 'give', 'Giulia hat das Geschenk als verschenkt markiert'],
  ]) {
    await user.post(`${path}/${step}`);
    const push = [`${text} > messages/gift-${id}`];
    expect(await told()).toEqual(user === taker ? [push, []] : [[], push]);
  }
  await taker.post(`/gifts/${other.id}/reserve`);
  await giver.post(`/gifts/${other.id}/withdraw`);
  expect((await told())[1]).toEqual([
    `Giulia hat das reservierte Geschenk zurückgezogen > messages/gift-${other.id}`,
  ]);
});

test("each step of a pledge is pushed, and so is the campaign's end", async () => {
  const { server, giver: owner, taker: donor, told } = await startListening();
  const campaign = await launchCampaign(owner);
  const pledges = [];
  for (let count = 0; count < 4; count++) pledges.push(await campaign.pledge(donor));
  expect((await told())[0].map((push) => push.split(' > ')[0])).toEqual(
    Array(4).fill('Jonas ha fatto un’offerta alla tua campagna'),
  );
  for (const [index, user, step, text] of [
    [0, owner, 'accept', 'Giulia hat deine Zusage angenommen'],
    [0, owner, 'receive', 'Giulia hat deine Spende erhalten'],
    [1, owner, 'decline', 'Giulia hat deine Zusage abgelehnt'],
    [2, owner, 'accept', 'Giulia hat deine Zusage angenommen'],
    [2, donor, 'cancel', 'L’offerta con Jonas è stata annullata'],
  ]) {
    await user.post(`/pledges/${pledges[index].id}/${step}`);
    const push = [`${text} > messages/${pledges[index].threadId}`];
    expect(await told()).toEqual(user === donor ? [push, []] : [[], push]);
  }
  await stayFor(server, 10 * DAY);
  await server.runChores();
  expect((await told()).map((pushes) => pushes.sort())).toEqual([
    [`Una campagna si è conclusa > campaigns/${campaign.id}`],
    [
      `Eine Kampagne ist vorbei, deine Zusage entfällt > messages/${pledges[3].threadId}`,
      `Eine Kampagne ist zu Ende > campaigns/${campaign.id}`,
    ],
  ]);
});

test('the inbox pages, and is marked read up to a time', async () => {
  const { server, giver, taker, gift } = await startHandover();
  server.wait(MINUTE);
  await notifyMany(server, giver, 3);
  const first = (await giver.get('/notifications?limit=3')).body;
  const { items } = notificationApi.list.output.parse(
    (await giver.get(`/notifications?cursor=${first.nextCursor}`)).body,
  );
  expect(items).toMatchObject([
    { kind: 'reserved', refId: gift.threadId, actor: { id: taker.id }, photo: gift.photos[0], read: false },
  ]);
  await giver.post('/notifications/read', { upTo: items[0].createdAt });
  expect((await giver.get('/me/unread')).body.notifications).toBe(3);
});

test('the badge counts no notice that a block keeps out of the inbox', async () => {
  const { giver, taker, stranger, path } = await startHandover();
  await stranger.post(`${path}/watch`);
  await stranger.put(`/blocks/${giver.id}`);
  await taker.post(`${path}/cancel`);
  expect([await kindsInInbox(stranger), (await stranger.get('/me/unread')).body.notifications]).toEqual([
    [],
    0,
  ]);
});

test('every language fills the same placeholders', () => {
  for (const kind of notificationKinds) {
    const fillings = languages.map(
      (language) =>
        notificationText(kind, language, 'NAME', 'TIME')
          .match(/NAME|TIME|[{}]/g)
          ?.join() ?? '',
    );
    expect(new Set(fillings).size, kind).toBe(1);
    expect(fillings[0], kind).toMatch(/^(NAME(,TIME)?)?$/);
  }
});
