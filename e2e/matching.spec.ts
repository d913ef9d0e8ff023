import jsQR from 'jsqr';
import sharp from 'sharp';
import { PASSWORD, signUp } from '../apps/server/src/testing/client';
import { launch, pledge } from './support/campaigns';
import { drawing } from './support/drawings';
import { button, card, expect, field, saved, shown, test } from './support/fixtures';

const CHAIR = 'Alter Holzstuhl, stabil';

test('an empty search is saved, a gift in another language answers it, and the list says why', async ({
  neighbour,
  server,
}) => {
  const { page } = await neighbour();
  await field(page, 'Search gifts').fill('sedie');
  await button(page, 'Tell me when there is one').click();
  await expect(shown(page, 'We will tell you when a new gift fits.')).toBeVisible();
  const giver = await signUp(server.url);
  await giver.publish({ description: 'Handschuhe aus Wolle' });
  await giver.publish({ description: CHAIR });
  await button(page, 'Notifications, 1 unread').click();
  await card(page, 'A new gift fits your saved search').click();
  await expect(shown(page, CHAIR)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Holzstuhl = sedie')).toBeVisible();
  await button(page, 'Profile').click();
  await expect(shown(page, /Lugano · 10\skm/)).toBeVisible();
  await button(page, 'Remove “sedie”').click();
  await expect(shown(page, 'Search for something on the first screen')).toBeVisible();
});

test('a giver sees the campaign that needs their thing, and pledges instead', async ({
  neighbour,
  server,
}) => {
  const { owner, path } = await launch(server);
  const { page } = await neighbour();
  await button(page, 'Give').click();
  await field(page, 'Description').fill(CHAIR);
  await expect(shown(page, '“A room for homework” in Lugano needs this: Chair')).toBeVisible();
  await button(page, 'Pledge it').click();
  await button(page.getByRole('dialog'), 'Donate').click();
  await expect(shown(page, 'You made this pledge')).toBeVisible();
  expect((await owner.get(`${path}/pledges`)).body.items).toHaveLength(1);
});

test("a campaign's owner finds it by search, sees the gifts that fit, and saves the pledges", async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour('Owner');
  const { campaign } = await launch(server, {}, api);
  await launch(server, { title: 'Warm for the winter', items: [{ name: 'Blankets', quantityNeeded: 9 }] });
  await pledge(server, api, campaign, 1);
  const giver = await signUp(server.url);
  await giver.publish();
  await giver.publish({ description: CHAIR });
  await button(page, 'Campaigns').click();
  await expect(card(page, 'Warm for the winter')).toBeVisible();
  await field(page, 'Search campaigns').fill('Stühle');
  await expect(card(page, 'Warm for the winter')).toBeHidden();
  await card(page, 'A room for homework').click();
  expect(String(await saved(page, button(page, 'Pledges as a spreadsheet')))).toContain(
    'Chair,Donor,1,Pending,',
  );
  await button(page, 'Gifts nearby that fit, 1').click();
  await card(page, CHAIR).click();
  await expect(button(page, 'Reserve')).toBeVisible();
});

test('a shared link shows a visitor the gift, and leads back to it after signing up', async ({
  neighbour,
  phone,
}) => {
  const giver = await neighbour('Giver');
  const { id } = await giver.api.publish({}, await drawing());
  await giver.page.goto(`/app/gifts/${id}`);
  await button(giver.page, 'Share').click();
  const link = await field(giver.page, 'Link').inputValue();

  const page = await phone();
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Free to collect · Lugano' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Free Goods' })).toHaveCSS(
    'background-color',
    'rgb(27, 127, 75)',
  );
  await page.getByRole('link', { name: 'Open in Free Goods' }).click();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await field(page, 'E-mail').fill('visitor@example.org');
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Display name').fill('Visitor');
  await button(page, 'Create account').click();
  await expect(button(page, 'Reserve')).toBeVisible();

  await giver.api.post(`/gifts/${id}/withdraw`);
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'This is no longer available.' })).toBeVisible();
});

test("the fullest poster fits one sheet, and its code leads to the campaign's page", async ({
  phone,
  server,
}) => {
  const items = Array.from({ length: 30 }, (_, index) => ({
    name: `Winter jacket for a child, size ${index}`,
    quantityNeeded: 99,
  }));
  const { path } = await launch(server, {
    title: 'Warm clothes '.repeat(6),
    goal: 'We need help. '.repeat(71),
    items,
  });
  const page = await phone({ viewport: { width: 794, height: 1123 } });
  await page.goto(`/share${path}/poster`);
  const { data, info } = await sharp(await page.getByRole('img').first().screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(new URL(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).pathname).toBe(
    `/share${path}`,
  );
  expect(String(await page.pdf({ format: 'A4' })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});
