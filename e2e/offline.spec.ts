import { clientFor } from '../apps/server/src/testing/client';
import { startCable } from './support/cable';
import { drawing } from './support/drawings';
import {
  test as base,
  button,
  card,
  confirm,
  expect,
  field,
  handover,
  shown,
  storedText,
} from './support/fixtures';

const LAMP = 'A brass reading lamp';
const banner = (page) => shown(page, "You're offline.");

const test = base.extend({
  async cable({ server }, use) {
    const cable = await startCable(server.url);
    await use(cable);
    cable.stop();
  },
});

test('after a restart with the server down, lists, the address and the chat are there, and the app recovers', async ({
  neighbour,
  cable,
}) => {
  const { giver, taker, thread } = await handover(neighbour, {
    taker: { baseURL: cable.url, serviceWorkers: 'allow' },
  });
  await giver.api.publish({ description: 'A blue armchair' }, await drawing('chair'));
  await giver.api.post(`${thread}/messages`, { text: 'Ring at the green door' });
  // Neither the gift nor the chat is ever opened while online.
  await taker.page.reload();
  await expect
    .poll(() => storedText(taker.page))
    .toMatch(/(?=.*Via Nassa)(?=.*"messages[^\]]*\],\[[^\]]*green door)(?=.*armchair)/);
  await taker.page.evaluate(() => navigator.serviceWorker.ready);
  const context = taker.page.context();
  await taker.page.close();

  cable.set('down');
  await context.setGeolocation({ latitude: 46.02, longitude: 8.97 });
  const page = await context.newPage();
  await page.goto('/app/');
  await expect(banner(page)).toBeVisible();
  await expect
    .poll(() =>
      card(page, 'A blue armchair')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(400);
  await expect(button(page, 'Give')).toBeDisabled();
  await button(page, 'Profile').click();
  await expect(button(page, 'Delete account')).toBeDisabled();
  await card(page, LAMP).click();
  await expect(shown(page, /Via Nassa 5, Lugano ·/)).toBeVisible();
  await expect(button(page, 'Cancel reservation')).toBeDisabled();
  await button(page, 'Message').click();
  await expect(shown(page, 'Ring at the green door')).toBeVisible();
  await expect(shown(page, 'Messages unavailable')).toBeVisible();
  await field(page, 'Write a message').fill('I am at the door');
  await expect(button(page, 'Send')).toBeDisabled();
  await page.reload();
  await expect(field(page, 'Write a message')).toHaveValue('I am at the door');

  cable.set('up');
  await button(page, 'Send').click();
  await expect(banner(page)).toBeHidden();
  await expect.poll(async () => (await giver.api.get(thread)).body.lastMessage.text).toBe('I am at the door');
  const cached = await page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => new URL(url).pathname),
  );
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test('a server that hangs counts as offline, and a screen with nothing stored says so', async ({
  neighbour,
  cable,
}) => {
  const { page } = await neighbour('Taker', { baseURL: cable.url });
  await expect(shown(page, 'No gifts nearby yet')).toBeVisible();
  cable.set('hanging');
  await expect(banner(page)).toBeVisible({ timeout: 45_000 });
  await button(page, 'Campaigns').click();
  await expect(shown(page, 'This will show once you are back online.')).toBeVisible();
  cable.set('up');
  await expect(shown(page, 'No campaigns here yet')).toBeVisible();
});

test('an address whose reservation ended while the app was closed leaves the device', async ({
  neighbour,
}) => {
  const { giver, taker, gift } = await handover(neighbour);
  await taker.page.goto(`/app${gift}`);
  await expect.poll(() => storedText(taker.page)).toContain('Via Nassa');
  await taker.page.goto('/health');
  await giver.api.post(`${gift}/cancel`);
  await taker.page.goto('/app/');
  await expect.poll(() => storedText(taker.page)).not.toContain('Via Nassa');
});

test('a sign-out made offline reaches the server once it is back', async ({ neighbour, cable, server }) => {
  const { page } = await neighbour('Taker', { baseURL: cable.url });
  const [{ value: refreshToken }] = await page.context().cookies();
  await button(page, 'Profile').click();
  cable.set('down');
  await confirm(page, 'Sign out');
  await expect(field(page, 'Password')).toBeVisible();
  await expect(banner(page)).toBeVisible();
  cable.set('up');
  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect((await clientFor(server.url).post('/auth/refresh', { refreshToken })).status).toBe(401);
});
