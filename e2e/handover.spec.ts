import { PASSWORD } from '../apps/server/src/testing/client';
import { button, card, choosePhotos, confirm, expect, field, shown, test } from './support/fixtures';

const LAMP = 'A brass reading lamp';

for (const host of ['127.0.0.1', 'goods.test']) {
  test(`from sign-up to handover on http://${host}`, async ({ phone, server }) => {
    const isSecure = host === '127.0.0.1';
    async function join(name) {
      const page = await phone({ baseURL: server.url.replace('127.0.0.1', host), located: isSecure });
      await page.goto('/');
      expect(await page.evaluate(() => 'randomUUID' in crypto)).toBe(isSecure);
      await page.getByRole('radio', { name: 'Create account' }).click();
      await field(page, 'E-mail').fill(`${name}@example.org`);
      await field(page, 'Password').fill(PASSWORD);
      await field(page, 'Display name').fill(name);
      await button(page, 'Create account').click();
      return page;
    }

    const giver = await join('Giver');
    await button(giver, 'Give').click();
    await choosePhotos(giver);
    await field(giver, 'Description').fill(LAMP);
    if (isSecure) await expect(field(giver, 'Town')).toHaveValue('Lugano');
    else await field(giver, 'Town').fill('lugano ');
    await field(giver, 'Street').fill('Via Nassa');
    await button(giver, 'Publish').click();
    await expect(button(giver, 'Withdraw')).toBeVisible();

    const taker = await join('Taker');
    if (!isSecure) {
      await field(taker, 'Search for a town').fill('Lugano');
      await button(taker, 'Lugano, TI, CH').click();
    }
    await expect(card(taker, LAMP)).toBeVisible();
    await taker.getByRole('radio', { name: 'Map' }).click();
    await button(taker, 'Gifts here: 1').click();
    await card(taker, LAMP).click();
    await button(taker, 'Reserve').click();
    await expect(shown(taker, 'Via Nassa, Lugano')).toBeVisible();
    await field(taker, 'Write a message').fill('Pickup at 6pm?');
    await button(taker, 'Send').click();

    await button(giver, 'Messages, 2 unread').click();
    await card(giver, 'Taker').click();
    await field(giver, 'Write a message').fill('See you then');
    await giver.keyboard.press('Enter');
    await expect(shown(taker, 'See you then')).toBeVisible();
    await confirm(giver, 'Mark as given');
    await expect(shown(taker, 'Giver marked it as given')).toBeVisible();
    await taker.reload();
    await expect(shown(taker, 'Pickup at 6pm?')).toBeVisible();
    await expect(taker.getByText('Via Nassa')).toHaveCount(0);
  });
}
