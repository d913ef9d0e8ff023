import { LUGANO } from '../apps/server/src/testing/client';
import {
  button,
  card,
  choosePhotos,
  confirm,
  expect,
  field,
  loseReply,
  shown,
  test,
} from './support/fixtures';

async function donate(page, item, quantity) {
  await button(page, `Donate: ${item}`).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Donate').click();
}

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
  await donate(donor, 'Chair', '2');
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

test('pledge limit, and a lost reply makes one pledge', async ({ neighbour }) => {
  const [owner, { page }] = [await neighbour('Owner'), await neighbour('Donor')];
  const input = {
    title: 'A room for homework',
    goal: '',
    durationDays: 7,
    location: { ...LUGANO, town: 'Lugano' },
    items: [{ name: 'Chair', quantityNeeded: 1 }],
  };
  const path = `/campaigns/${(await owner.api.post('/campaigns', input)).body.id}`;
  await page.goto(`/app${path}`);
  await donate(page, 'Chair', '2');
  await expect(shown(page, 'Only 1 still needed')).toBeVisible();
  await loseReply(page, '**/pledges');
  await field(page, 'Quantity').fill('1');
  await button(page, 'Donate').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await button(page, 'Donate').click();
  await expect(field(page, 'Write a message')).toBeVisible();
  expect((await owner.api.get(`${path}/pledges`)).body.items).toMatchObject([{ quantity: 1 }]);
});
