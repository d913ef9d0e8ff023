import sharp from 'sharp';
import { drawing } from './support/drawings';
import { button, choosePhotos, confirm, expect, field, loseReply, shown, test } from './support/fixtures';

async function filledForm(neighbour, options = {}, ...photos) {
  const { page, api } = await neighbour('Giver', options);
  await button(page, 'Give').click();
  await choosePhotos(page, ...photos);
  await field(page, 'Description').fill('A brass reading lamp');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  async function ownGifts() {
    await expect(button(page, 'Withdraw')).toBeVisible();
    return (await api.get('/me/gifts')).body.items;
  }
  return { page, api, ownGifts };
}

test('a draft survives a restart, is compressed, and a double tap publishes it once', async ({
  neighbour,
}) => {
  const { page, ownGifts } = await filledForm(neighbour, {}, await drawing('chair', 4000));
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('A brass reading lamp');
  const kept = await page.evaluate(async () =>
    Array.from(
      await (
        await fetch(
          await new Promise((found) =>
            setInterval(() => document.images[0] && found(document.images[0].src), 20),
          ),
        )
      ).bytes(),
    ),
  );
  expect((await sharp(Buffer.from(kept)).metadata()).width).toBe(1600);
  await button(page, 'Publish').dblclick();
  expect(await ownGifts()).toHaveLength(1);
  await page.goto('/app/give');
  await expect(field(page, 'Description')).toHaveValue('');
});

test('a failing upload is retried three times, and then Retry is offered', async ({ neighbour }) => {
  const { page, ownGifts } = await filledForm(neighbour);
  let tries = 0;
  await page.route('**/photos', (route) => (++tries <= 4 ? route.abort() : route.fallback()));
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(tries).toBe(4);
  await button(page, 'Retry').click();
  expect(await ownGifts()).toHaveLength(1);
});

test('a lost reply, a change and Retry make one gift, with the change', async ({ neighbour }) => {
  const { page, ownGifts } = await filledForm(neighbour);
  await loseReply(page, '**/gifts');
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.getByRole('radio', { name: 'Not working' }).click();
  await button(page, 'Retry').click();
  expect(await ownGifts()).toMatchObject([{ condition: 'broken' }]);
});

test('an unknown town needs a pin; a picked one moves the pin, which can be dragged', async ({
  neighbour,
}) => {
  const { page, ownGifts } = await filledForm(neighbour, { located: false });
  await field(page, 'Town').fill('Alpe Nascosta');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Pick a town from the list')).toBeVisible();
  await field(page, 'Town').fill('zurigo');
  await button(page, 'Zurich, ZH, CH').click();
  await page.getByRole('img', { name: 'Pin' }).hover();
  const { x, y } = await page.getByRole('img', { name: 'Pin' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 22, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Publish').click();
  const [{ location }] = await ownGifts();
  expect(location.town).toBe('Zurich');
  expect(location.lng).toBeGreaterThan(8.553);
});

test('a file that is no photo is named, and a fifth photo is left out', async ({ neighbour }) => {
  const { page } = await filledForm(neighbour);
  await choosePhotos(page, Buffer.from('not a photo'));
  await expect(shown(page, "This file can't be read as a photo")).toBeVisible();
  await choosePhotos(page, ...Array(4).fill(await drawing()));
  await expect(shown(page, 'The limit is 4')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(4);
});

test('an edit keeps the photo and the address', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  const { id, photos, location } = await api.publish();
  await page.goto(`/app/gifts/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Description').fill('A brass lamp, no bulb');
  await button(page, 'Save').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(shown(page, 'A brass lamp, no bulb')).toBeVisible();
  expect((await api.get(`/gifts/${id}`)).body).toMatchObject({ photos, location, version: 2 });
});

test('an edit of a gift that changed meanwhile is refused once, and what was typed stays', async ({
  neighbour,
}) => {
  const { page, api } = await neighbour();
  const { id, version } = await api.publish();
  await page.goto(`/app/gifts/${id}/edit`);
  await field(page, 'Description').fill('A brass lamp, no bulb');
  await api.patch(`/gifts/${id}`, { version, condition: 'broken' });
  const reread = page.waitForResponse(
    async (response) => response.url().endsWith(id) && (await response.json()).version === 2,
  );
  await button(page, 'Save').click();
  await expect(shown(page, 'This has just changed')).toBeVisible();
  await reread;
  await button(page, 'Save').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  expect((await api.get(`/gifts/${id}`)).body.description).toBe('A brass lamp, no bulb');
});

test('a returning giver needs at most six taps, and finds the last address', async ({ neighbour }) => {
  const { page, ownGifts } = await filledForm(neighbour);
  await field(page, 'Street').fill('Via Nassa');
  await field(page, 'House number').fill('5');
  await button(page, 'Publish').click();
  await button(page, 'Give another').click();
  await expect(field(page, 'Description')).toHaveValue('');
  await expect(field(page, 'Street')).toHaveValue('Via Nassa');

  await page.goto('/');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'Give').click();
  await choosePhotos(page);
  await field(page, 'Description').click();
  await page.keyboard.type('A radio that hums');
  await page.getByRole('radio', { name: 'Partly working' }).click();
  await button(page, 'Publish').click();
  expect((await ownGifts())[0]).toMatchObject({
    condition: 'partial',
    location: { label: 'Via Nassa 5, Lugano' },
  });
  // The sixth is the photo, in the system's picker.
  expect(await page.evaluate(() => window.taps)).toBe(5);

  await button(page, 'Give another').click();
  await field(page, 'Town').fill('zurigo');
  await button(page, 'Zurich, ZH, CH').click();
  await expect(field(page, 'Street')).toHaveValue('');
});

test('a withdrawn gift is offered again as a new one, and a saved draft stays', async ({ neighbour }) => {
  const { page, api, ownGifts } = await filledForm(neighbour);
  const { id, description, photos, location } = await api.publish({ description: 'A wooden kitchen chair' });
  await page.goto(`/app/gifts/${id}`);
  await confirm(page, 'Withdraw');
  await button(page, 'Offer again').click();
  await button(page, 'Publish').click();
  expect(await ownGifts()).toMatchObject([
    { state: 'available', description, photos, location },
    { state: 'withdrawn', id },
  ]);
  await page.goto('/app/give');
  await expect(field(page, 'Description')).toHaveValue('A brass reading lamp');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
});

test("a gift's screen shows its area on a map, without a pin", async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await page.goto(`/app/gifts/${(await api.publish()).id}`);
  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(shown(page, 'Approximate location')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Pin' })).toHaveCount(0);
});
