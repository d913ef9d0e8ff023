import { button, card, choosePhotos, confirm, expect, field, shown, test } from './support/fixtures';

const LAMP = 'A brass reading lamp';
const EMPTY = 'No gifts nearby yet — be the first to give something.';

async function offer(neighbour) {
  const giver = await neighbour('Giver');
  const gift = await giver.api.publish();
  return { giver, gift, address: `/app/gifts/${gift.id}`, taker: await neighbour('Taker') };
}

test('publish a gift', async ({ neighbour }) => {
  const { page } = await neighbour('Giver');
  await expect(shown(page, EMPTY)).toBeVisible();
  await button(page, 'Give').click();
  await choosePhotos(page);
  await field(page, 'Description').fill(LAMP);
  await field(page, 'Town').fill('Lugano');
  await button(page, 'Publish').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Yours')).toBeVisible();
  await button(page, 'Profile').click();
  await expect(card(page, `${LAMP}, Available`)).toBeVisible();
  await expect(card((await neighbour()).page, `${LAMP}, Lugano`)).toBeVisible();
});

test('missing photo', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await button(page, 'Give').click();
  await field(page, 'Description').fill('Lamp');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Add at least one photo')).toBeVisible();
  await expect(shown(page, 'Use at least 10 characters')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Lamp');
  expect((await api.get('/me/gifts')).body.items).toEqual([]);
});

test('reserve a gift', async ({ neighbour }) => {
  const { giver, taker, gift, address } = await offer(neighbour);
  await card(taker.page, LAMP).click();
  await button(taker.page, 'Reserve').click();
  await expect(taker.page).toHaveURL(new RegExp(`/app/messages/gift-${gift.id}$`));
  await expect(button(taker.page, 'I collected it')).toBeVisible();
  await expect(button(taker.page, 'Mark as given')).toHaveCount(0);
  await giver.page.goto(address);
  await expect(shown(giver.page, 'Reserved by Taker')).toBeVisible();
});

test('reserve race', async ({ neighbour }) => {
  const { taker, address } = await offer(neighbour);
  const pages = [taker.page, (await neighbour('Rival')).page];
  // Both requests are held until both people have tapped.
  const held = [];
  for (const page of pages) {
    await page.route('**/reserve', (route) => held.push(route));
    await page.goto(address);
    await button(page, 'Reserve').click();
  }
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));
  await expect.poll(() => pages.filter((page) => page.url().includes('/messages/')).length).toBe(1);
  const loser = pages.find((page) => !page.url().includes('/messages/'));
  await expect(shown(loser, 'Already reserved')).toBeVisible();
  await expect(button(loser, 'Reserve')).toHaveCount(0);
});

test('own gift', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await page.goto(`/app/gifts/${(await api.publish()).id}`);
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(button(page, 'Reserve')).toHaveCount(0);
});

test('mark as given', async ({ neighbour }) => {
  const { giver, taker, gift, address } = await offer(neighbour);
  await taker.api.post(`/gifts/${gift.id}/reserve`);
  await giver.page.goto(address);
  await confirm(giver.page, 'Mark as given');
  await expect(shown(giver.page, 'Given to Taker')).toBeVisible();
  await button(giver.page, 'Back').click();
  await expect(shown(giver.page, EMPTY)).toBeVisible();
});

test('address privacy', async ({ neighbour }) => {
  const { page } = (await offer(neighbour)).taker;
  await card(page, LAMP).click();
  await expect(shown(page, /^Lugano · 0\.\d\skm$/)).toBeVisible();
  await expect(page.getByText('Via Nassa')).toHaveCount(0);
  await button(page, 'Reserve').click();
  await expect(field(page, 'Write a message')).toBeVisible();
  await page.goBack();
  await expect(shown(page, /Via Nassa 5, Lugano ·/)).toBeVisible();
  await confirm(page, 'Cancel reservation');
  await expect(page.getByText('Via Nassa')).toHaveCount(0);
});

test('messaging', async ({ neighbour }) => {
  const { giver, taker, gift } = await offer(neighbour);
  const { threadId } = (await taker.api.post(`/gifts/${gift.id}/reserve`)).body;
  await giver.page.goto(`/app/messages/${threadId}`);
  await field(giver.page, 'Write a message').fill('Pickup at 6pm?');
  await button(giver.page, 'Send').click();
  await button(taker.page, 'Messages, 1 unread').click({ timeout: 5000 });
  await expect(shown(taker.page, 'Pickup at 6pm?')).toBeVisible();
  await card(taker.page, 'Giver').click();
  await expect(button(taker.page, 'Messages')).toBeVisible();
});
