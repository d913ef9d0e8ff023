import { launch } from './support/campaigns';
import { button, choosePhotos, expect, field, loseReply, shown, test } from './support/fixtures';

async function filledForm(neighbour) {
  const { page, api } = await neighbour('Owner');
  await page.goto('/app/campaigns/new');
  await field(page, 'Title').fill('A room for homework');
  await field(page, 'Item 1').fill('Chair');
  await expect(field(page, 'Town')).toHaveValue('Lugano');
  async function ownCampaigns() {
    await expect(button(page, 'End campaign')).toBeVisible();
    return (await api.get('/me/campaigns')).body.items;
  }
  return { page, ownCampaigns };
}

async function paste(page, text) {
  await button(page, 'Paste a list').click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await button(page, 'Add to the list').click();
}

test('a pasted list becomes rows to check, and a double tap launches once', async ({ neighbour }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await paste(page, 'Stühle; 4\r\n\r\n• 2x tavolo\n2-3 lamps\n150 plates');
  await expect(shown(page, "The quantity in this line isn't clear")).toBeVisible();
  await expect(shown(page, 'Enter a whole number from 1 to 99')).toBeVisible();
  await button(page, 'Launch').click();
  await expect(field(page, 'Quantity 4')).toBeFocused();
  await expect(field(page, 'Item 4')).toHaveValue('2-3 lamps');
  await field(page, 'Item 4').fill('lamps');
  await field(page, 'Quantity 4').fill('3');
  await field(page, 'Quantity 5').fill('99');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Launch').dblclick();
  const campaigns = await ownCampaigns();
  expect(campaigns.map(({ items }) => items.map((item) => `${item.quantityNeeded} ${item.name}`))).toEqual([
    ['1 Chair', '4 Stühle', '2 tavolo', '3 lamps', '99 plates'],
  ]);
});

test('more than 30 rows are all kept, until the owner removes some', async ({ neighbour }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await paste(page, Array.from({ length: 30 }, (_, index) => `Book no. ${index + 1}\t2`).join('\n'));
  await button(page, 'Launch').click();
  await expect(shown(page, 'at most 30 items, and this list has 31')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Item 31')).toHaveValue('Book no. 30');
  await button(page, 'Remove item 1').click();
  await button(page, 'Launch').click();
  const [{ items }] = await ownCampaigns();
  expect([items.length, items[0].name]).toEqual([30, 'Book no. 1']);
});

test('a lost reply, a reload and a change make one campaign, with the change', async ({ neighbour }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await loseReply(page, (url) => url.pathname === '/campaigns');
  await button(page, 'Launch').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await field(page, 'Title').fill('A room for study');
  await button(page, 'Launch').click();
  expect(await ownCampaigns()).toMatchObject([{ title: 'A room for study' }]);
});

test('items that were changed after a lost reply are shown as too late', async ({ neighbour }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await loseReply(page, (url) => url.pathname === '/campaigns');
  await button(page, 'Launch').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Item 1').fill('Stool');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Your first try had already launched')).toBeVisible();
  await expect(shown(page, '1 × Stool')).toBeVisible();
  await button(page, 'Open campaign').click();
  expect(await ownCampaigns()).toMatchObject([{ items: [{ name: 'Chair' }] }]);
});

test('a launch that never arrived leaves the items free to change', async ({ neighbour }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await page.route(
    (url) => url.pathname === '/campaigns',
    (route) => route.abort(),
    { times: 1 },
  );
  await button(page, 'Launch').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Item 1').fill('Stool');
  await button(page, 'Retry').click();
  expect(await ownCampaigns()).toMatchObject([{ items: [{ name: 'Stool' }] }]);
});

test('a cover that the server has cleared away is uploaded again', async ({ neighbour, server }) => {
  const { page, ownCampaigns } = await filledForm(neighbour);
  await choosePhotos(page);
  await page.route(
    (url) => url.pathname === '/campaigns',
    (route) => route.abort(),
    { times: 1 },
  );
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Launch').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(server.sql('delete from photos').changes).toBe(1);
  await page.reload();
  await button(page, 'Launch').click();
  const [{ coverPhoto }] = await ownCampaigns();
  expect((await page.request.get(`/photos/${coverPhoto}`)).status()).toBe(200);
});

test('an unsaved edit is kept, and a cover that is gone for good is named', async ({ neighbour, server }) => {
  const { page, api } = await neighbour('Owner');
  const [coverPhoto] = (await api.giftInput()).photos;
  const { path } = await launch(server, { coverPhoto }, api);
  await page.goto(`/app${path}`);
  await button(page, 'Edit').click();
  await field(page, 'Goal').fill('Quiet desks for twelve children');
  await button(page, 'Back').click();
  await api.patch(path, { version: 1, coverPhoto: null });
  server.sql('delete from photos');
  await page.reload();
  await button(page, 'Edit').click();
  await expect(field(page, 'Goal')).toHaveValue('Quiet desks for twelve children');
  await button(page, 'Save').click();
  await expect(shown(page, 'A photo is no longer on the server')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await button(page, 'Save').click();
  await expect(button(page, 'End campaign')).toBeVisible();
  expect((await api.get(path)).body.goal).toBe('Quiet desks for twelve children');
});
