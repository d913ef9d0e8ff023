import sharp from 'sharp';
import { drawing } from './support/drawings';
import { button, choosePhotos, expect, field, test } from './support/fixtures';

// A photo is told from the others by its width.
const WIDTHS = [400, 600, 800];

async function formWithPhotos(neighbour) {
  const { page, api } = await neighbour('Giver');
  await button(page, 'Give').click();
  await choosePhotos(page, ...(await Promise.all(WIDTHS.map((width) => drawing('lamp', width)))));
  const shownWidths = () =>
    page.locator('img[src^="blob:"]').evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(shownWidths).toEqual(WIDTHS);
  return { page, api, shownWidths };
}

test('photos are published in the order that they were given, without the removed one', async ({
  neighbour,
}) => {
  const { page, api, shownWidths } = await formWithPhotos(neighbour);
  await button(page, 'Move photo 3 earlier').click();
  await button(page, 'Remove photo 1').click();
  await field(page, 'Description').fill('A brass reading lamp');
  await page.reload();
  await expect.poll(shownWidths).toEqual([800, 600]);

  await button(page, 'Publish').click();
  await expect.poll(async () => (await api.get('/me/gifts')).body.items).toHaveLength(1);
  const [{ id }] = (await api.get('/me/gifts')).body.items;
  const stored = (await api.get(`/gifts/${id}`)).body.photos.map(async (key) => {
    const jpeg = await (await page.request.get(`/photos/${key}`)).body();
    return (await sharp(jpeg).metadata()).width;
  });
  expect(await Promise.all(stored)).toEqual([800, 600]);
});

test('a keyboard moves a photo to the cover and back, and the focus follows it', async ({ neighbour }) => {
  const { page, shownWidths } = await formWithPhotos(neighbour);
  const cover = page.getByText('Cover', { exact: true }).locator('xpath=ancestor::*[.//img][1]//img');
  await expect(cover).toHaveJSProperty('naturalWidth', 400);

  await button(page, 'Move photo 3 earlier').focus();
  for (const [focused, news, order] of [
    ['Move photo 2 earlier', 'It is now photo 2 of 3.', [400, 800, 600]],
    ['Move photo 1 later', 'It is now the cover.', [800, 400, 600]],
    ['Move photo 2 later', 'It is now photo 2 of 3.', [400, 800, 600]],
    ['Move photo 3 earlier', 'It is now photo 3 of 3.', [400, 600, 800]],
  ]) {
    await page.keyboard.press('Enter');
    await expect(button(page, focused)).toBeFocused();
    await expect(page.getByRole('status').filter({ hasText: news })).toBeVisible();
    expect(await shownWidths()).toEqual(order);
    await expect(cover).toHaveJSProperty('naturalWidth', order[0]);
  }
});
