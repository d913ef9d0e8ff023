import { busyCampaign, launch, pledge } from './support/campaigns';
import { button, card, choosePhotos, confirm, expect, field, shown, test } from './support/fixtures';

async function setQuantity(page, action, item, quantity) {
  await button(page, `${action}: ${item}`).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, action).click();
}

const pledgeCard = (page, name) => page.getByRole('group', { name });

test('campaign progress, from launch to 50%', async ({ neighbour }) => {
  const { page } = await neighbour('Owner');
  await button(page, 'Campaigns').click();
  await button(page, 'Launch campaign').click();
  await field(page, 'Title').fill('A room for homework');
  await button(page, 'Launch').click();
  await expect(shown(page, 'Add at least one item')).toBeVisible();
  for (const [index, name] of ['Chair', 'Table'].entries()) {
    await field(page, `Item ${index + 1}`).fill(name);
    await field(page, `Quantity ${index + 1}`).fill('2');
    await page.keyboard.press('Enter');
  }
  await expect(field(page, 'Item 3')).toBeFocused();
  await page.reload();
  await choosePhotos(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Street').fill('Via Nassa');
  await button(page, 'Launch').click();
  await expect(page.getByText('0 of 2 received')).toHaveCount(2);

  const donor = (await neighbour('Donor')).page;
  await button(donor, 'Campaigns').click();
  await card(donor, 'A room for homework').click();
  await setQuantity(donor, 'Donate', 'Chair', '2');
  await expect(shown(donor, 'You made this pledge')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(shown(donor, 'Owner accepted the pledge')).toBeVisible();
  await button(donor, 'Campaign').click();
  await expect(shown(donor, 'Via Nassa')).toBeVisible();
  await confirm(page, 'Mark as received');
  await expect(shown(donor, /^50%$/)).toBeVisible();
  await expect(donor.getByText('Via Nassa')).toHaveCount(0);

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('A room for study');
  await button(page, 'Save').click();
  await confirm(page, 'End campaign');
  await expect(shown(page, /^Ended$/)).toBeVisible();
  await expect(shown(page, 'A room for study')).toBeVisible();
});

test('pledge limit, on a screen that follows what others do', async ({ neighbour, server }) => {
  const { page } = await neighbour('Donor');
  const { owner, campaign, path } = await launch(server);
  await page.goto(`/app${path}`);
  await expect(button(page, 'Donate: Chair')).toBeVisible();
  await pledge(server, owner, campaign, 3, ['accept', 'receive']);
  await expect(shown(page, '3 of 4 received')).toBeVisible();
  await setQuantity(page, 'Donate', 'Chair', '2');
  await expect(shown(page, 'Only 1 still needed')).toBeVisible();
  expect((await owner.get(`${path}/pledges`)).body.items).toHaveLength(1);
});

test('campaign expiry', async ({ neighbour, server }) => {
  const { page } = await neighbour('Donor');
  const { campaign, path } = await launch(server);
  await launch(server, { title: 'Still running' });
  server.sql('update campaigns set end_at = ? where id = ?', Date.now() - 1, campaign.id);
  await button(page, 'Campaigns').click();
  await expect(card(page, 'Still running')).toBeVisible();
  await expect(card(page, campaign.title)).toHaveCount(0);
  await page.goto(`/app${path}`);
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await expect(shown(page, '0 of 4 received')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Donate/ })).toHaveCount(0);
});

test('Near me and Ending soon narrow the list, alone and together', async ({ neighbour, server }) => {
  const { page } = await neighbour();
  const location = { lat: 47.37, lng: 8.54, town: 'Zurich' };
  await launch(server, { title: 'Near, soon', durationDays: 7 });
  await launch(server, { title: 'Near, later' });
  await launch(server, { title: 'Far, soon', durationDays: 7, location });
  await launch(server, { title: 'Far, later', location });
  await button(page, 'Campaigns').click();
  const titles = page.getByText(/^(Near|Far), /);
  await expect(titles).toHaveCount(4);
  for (const [filter, expected] of [
    ['Near me', ['Near, later', 'Near, soon']],
    ['Ending soon', ['Near, soon']],
    ['Near me', ['Far, soon', 'Near, soon']],
  ]) {
    await page.getByRole('checkbox', { name: filter }).click();
    await expect
      .poll(async () => (await titles.filter({ visible: true }).allTextContents()).sort())
      .toEqual(expected);
  }
});

test('after launch an item is added, and reductions complete the campaign', async ({ neighbour, server }) => {
  const { page, api } = await neighbour('Owner');
  const { campaign, path } = await launch(server, {}, api);
  await pledge(server, api, campaign, 2, ['accept', 'receive']);
  await page.goto(`/app${path}`);
  await button(page, 'Add item').click();
  await field(page, 'Item').fill('Lamp');
  await field(page, 'Quantity').fill('3');
  await button(page.getByRole('dialog'), 'Add item').click();
  await expect(shown(page, '0 of 3 received')).toBeVisible();
  await pledge(server, api, (await api.get(path)).body, 1, ['accept', 'receive'], 1);
  await setQuantity(page, 'Reduce', 'Lamp', '1');
  await expect(shown(page, /^60%$/)).toBeVisible();
  await setQuantity(page, 'Reduce', 'Chair', '1');
  await expect(shown(page, 'Enter a whole number from 2 to 4')).toBeVisible();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Reduce').click();
  await expect(shown(page, /^Completed$/)).toBeVisible();
  await expect(shown(page, /^100%$/)).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('the owner declines one pledge, and the donor cancels another', async ({ neighbour, server }) => {
  const [owner, donor] = [await neighbour('Owner'), await neighbour('Donor')];
  const { campaign, path } = await launch(server, {}, owner.api);
  for (const quantity of [1, 2])
    await donor.api.post(`${path}/pledges`, { campaignItemId: campaign.items[0].id, quantity });
  for (const { page } of [owner, donor]) await page.goto(`/app${path}`);
  await button(pledgeCard(owner.page, '1 × Chair'), 'Decline').click();
  await button(owner.page.getByRole('dialog'), 'Decline').click();
  await expect(pledgeCard(donor.page, '1 × Chair')).toContainText('Declined');
  await confirm(donor.page, 'Cancel pledge');
  await expect(button(owner.page, 'To accept: 0')).toBeVisible();
  await expect(pledgeCard(owner.page, 'Chair')).toHaveCount(0);
  await card(owner.page, 'Chair, Pledges: 2').click();
  await expect(pledgeCard(owner.page, '2 × Chair')).toContainText('Cancelled');
});

test('an owner of 30 items and 300 pledges sees what waits, and few rows are drawn', async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour('Owner');
  await page.goto(`/app${await busyCampaign(server, api)}`);
  await expect(button(page, 'To accept: 120')).toBeInViewport();
  await expect(button(page, 'To receive: 60')).toBeInViewport();
  await button(page, 'Accept').first().click();
  await expect(button(page, 'To receive: 61')).toBeVisible();
  await button(page, 'Show all 119').click();
  await expect.poll(() => button(page, 'Accept').count()).toBeGreaterThan(3);
  expect(await button(page, 'Accept').count()).toBeLessThan(30);
  await button(page, 'To receive: 61').click();
  await expect(page.getByRole('heading', { name: 'To receive' })).toBeInViewport();
});

test('offline, the write in an open sheet is disabled too', async ({ neighbour, server }) => {
  const { page, api } = await neighbour('Owner');
  await page.goto(`/app${(await launch(server, {}, api)).path}`);
  for (const [opener, write] of [
    ['Reduce: Chair', 'Reduce'],
    ['End campaign', 'End campaign'],
  ]) {
    await button(page, opener).click();
    const dialog = page.getByRole('dialog');
    await page.context().setOffline(true);
    await expect(button(dialog, write)).toBeDisabled();
    await page.context().setOffline(false);
    await expect(button(dialog, write)).toBeEnabled();
    await button(dialog, 'Close').click();
  }
});
