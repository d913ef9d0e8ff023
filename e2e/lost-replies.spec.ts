import { signUp } from '../apps/server/src/testing/client';
import { launch, pledge } from './support/campaigns';
import { button, choosePhotos, confirm, expect, field, loseReply, shown, test } from './support/fixtures';

/**
 * Lets the next write act, drops its reply, and taps Retry. Reads wait meanwhile,
 * because a poll that brings the news makes Retry needless.
 */
async function dropAndRetry(page, write) {
  const isApi = ({ pathname }) => /^\/(gifts|campaigns|pledges)\b/.test(pathname);
  let dropped = false;
  let release = () => {};
  const retried = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(isApi, async (route) => {
    if (route.request().method() === 'GET') {
      if (dropped) await retried;
    } else if (!dropped) {
      dropped = true;
      await route.fetch();
      return route.abort();
    }
    await route.fallback();
  });
  await write();
  const answer = page.waitForResponse(
    (response) => response.request().method() !== 'GET' && isApi(new URL(response.url())),
  );
  await button(page, 'Retry').click();
  expect((await answer).status()).toBe(200);
  release();
  await expect(button(page, 'Retry')).toHaveCount(0);
  await page.unrouteAll({ behavior: 'wait' });
}

async function inSheet(page, opener, action, values) {
  await button(page, opener).click();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page.getByRole('dialog'), action).click();
}

async function save(page, label, text) {
  await button(page, 'Edit').click();
  await field(page, label).fill(text);
  await button(page, 'Save').click();
}

// Each row: whose gift it is, whether it is reserved, the write, and the gift afterwards. Each write raises the version by one.
const giftWrites = {
  edit: [
    'own',
    false,
    (page) => save(page, 'Description', 'A lamp, no bulb'),
    { description: 'A lamp, no bulb', version: 2 },
  ],
  withdraw: ['own', false, (page) => confirm(page, 'Withdraw'), { state: 'withdrawn', version: 2 }],
  give: ['own', true, (page) => confirm(page, 'Mark as given'), { state: 'given', version: 3 }],
  reserve: ['other', false, (page) => button(page, 'Reserve').click(), { state: 'reserved', version: 2 }],
  cancel: ['other', true, (page) => confirm(page, 'Cancel reservation'), { state: 'available', version: 3 }],
  collect: [
    'other',
    true,
    (page) => confirm(page, 'I collected it'),
    { collectedAt: expect.any(String), version: 3 },
  ],
};

test('Retry after a lost reply acts once, for each write to a gift', async ({ neighbour, server }) => {
  const { page, api } = await neighbour();
  const other = await signUp(server.url);
  await test.step('publish', async () => {
    await button(page, 'Give').click();
    await choosePhotos(page);
    await field(page, 'Description').fill('A brass reading lamp');
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await dropAndRetry(page, () => button(page, 'Publish').click());
    expect((await api.get('/me/gifts')).body.items).toMatchObject([{ version: 1 }]);
  });
  for (const [name, [whose, isReserved, write, expected]] of Object.entries(giftWrites))
    await test.step(name, async () => {
      const [giver, taker] = whose === 'own' ? [api, other] : [other, api];
      const path = `/gifts/${(await giver.publish()).id}`;
      if (isReserved) await taker.post(`${path}/reserve`);
      await page.goto(`/app${path}`);
      await dropAndRetry(page, () => write(page));
      expect((await giver.get(path)).body).toMatchObject(expected);
    });
});

const campaignWrites = {
  edit: [(page) => save(page, 'Title', 'A room for study'), { title: 'A room for study' }],
  'add item': [
    (page) => inSheet(page, 'Add item', 'Add item', { Item: 'Lamp' }),
    { items: [{}, { name: 'Lamp' }] },
  ],
  reduce: [
    (page) => inSheet(page, 'Reduce: Chair', 'Reduce', { Quantity: '3' }),
    { items: [{ quantityNeeded: 3 }] },
  ],
  end: [(page) => confirm(page, 'End campaign'), { state: 'ended' }],
};

test('Retry after a lost reply acts once, for each write to a campaign', async ({ neighbour, server }) => {
  const { page, api } = await neighbour();
  await test.step('launch', async () => {
    await page.goto('/app/campaigns/new');
    await field(page, 'Title').fill('A room for homework');
    await field(page, 'Item 1').fill('Chair');
    await expect(field(page, 'Town')).toHaveValue('Lugano');
    await dropAndRetry(page, () => button(page, 'Launch').click());
    expect((await api.get('/me/campaigns')).body.items).toMatchObject([{ version: 1 }]);
  });
  for (const [name, [write, expected]] of Object.entries(campaignWrites))
    await test.step(name, async () => {
      const { path } = await launch(server, {}, api);
      await page.goto(`/app${path}`);
      await dropAndRetry(page, () => write(page));
      expect((await api.get(path)).body).toMatchObject({ ...expected, version: 2 });
    });
});

// Each row: the decisions so far, the write, and then the pledge's state and the number of lines in its thread.
const decisions = {
  accept: [[], (page) => button(page, 'Accept').click(), 'accepted', 2],
  decline: [[], (page) => confirm(page, 'Decline'), 'declined', 2],
  receive: [['accept'], (page) => confirm(page, 'Mark as received'), 'received', 3],
};

test('Retry after a lost reply acts once, for each write to a pledge', async ({ neighbour, server }) => {
  const { page, api } = await neighbour();
  async function check(path, write, state, lines) {
    await page.goto(`/app${path}`);
    await dropAndRetry(page, () => write(page));
    const pledges = (await api.get(`${path}/pledges`)).body.items;
    expect(pledges).toMatchObject([{ state }]);
    expect((await api.get(`/threads/${pledges[0].threadId}/messages`)).body.items).toHaveLength(lines);
    expect((await api.get(path)).body.items[0].quantityReceived).toBe(state === 'received' ? 1 : 0);
  }
  const { path } = await launch(server);
  await test.step('pledge', () =>
    check(path, () => inSheet(page, 'Donate: Chair', 'Donate', {}), 'pending', 1));
  await test.step('cancel', () => check(path, () => confirm(page, 'Cancel pledge'), 'cancelled', 2));
  for (const [name, [before, ...outcome]] of Object.entries(decisions))
    await test.step(name, async () => {
      const own = await launch(server, {}, api);
      await pledge(server, api, own.campaign, 1, before);
      await check(own.path, ...outcome);
    });
});

test('an alert, a report, a decision and a block whose replies were lost each act once', async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour();
  server.sql("update users set role = 'moderator' where id = ?", api.id);
  const { id } = await (await signUp(server.url, { displayName: 'Giver' })).publish();
  const sheet = page.getByRole('dialog');
  async function tapTwice(address, target, list) {
    await loseReply(page, address);
    await target.click();
    await expect(shown(page, "Can't reach the server")).toBeVisible();
    const answer = page.waitForResponse((response) => response.request().method() !== 'GET');
    await target.click();
    expect((await answer).status()).toBe(200);
    expect(await api.list(list)).toHaveLength(1);
  }

  await field(page, 'Search gifts').fill('piano');
  await tapTwice('**/alerts', button(page, 'Tell me when there is one'), '/alerts');

  await page.goto(`/app/gifts/${id}`);
  await button(page, 'Report this gift').click();
  await tapTwice('**/reports', button(sheet, 'Asks for money, or a scam'), '/moderation/reports');

  await page.goto('/app/moderation');
  await button(page, 'Dismiss').click();
  await field(page, 'Reason').fill('It asks for nothing.');
  await tapTwice('**/decide', button(sheet, 'Dismiss'), '/moderation/decisions');

  await page.goto(`/app/gifts/${id}`);
  await button(page, 'Report this gift').click();
  await button(sheet, 'Block Giver').click();
  await expect(shown(page, 'They are not told.')).toBeVisible();
  await tapTwice('**/blocks/*', button(sheet, 'Block Giver'), '/blocks');
});
