import { drawing } from './support/drawings';
import { button, card, expect, field, shown, test } from './support/fixtures';

const MOST_TABS = 40;

async function tabTo(page, target) {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function press(page, target) {
  await tabTo(page, target);
  await page.keyboard.press('Enter');
}

async function type(page, label, text) {
  await tabTo(page, field(page, label));
  await page.keyboard.type(text);
}

test('a gift is given, reserved, discussed and marked as given by keyboard alone', async ({ neighbour }) => {
  const { page: giver, api } = await neighbour('Giver');
  await press(giver, button(giver, 'Give'));
  const chooser = giver.waitForEvent('filechooser');
  await press(giver, button(giver, 'Choose photos'));
  await (await chooser).setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: await drawing() });
  await type(giver, 'Description', 'A brass reading lamp');
  await press(giver, giver.getByRole('radio', { name: 'Partly working' }));
  await type(giver, 'Street', 'Via Nassa');
  await press(giver, button(giver, 'Publish'));
  await expect(button(giver, 'Withdraw')).toBeVisible();

  const taker = (await neighbour('Taker')).page;
  await press(taker, card(taker, 'A brass reading lamp'));
  await press(taker, button(taker, 'Reserve'));
  await type(taker, 'Write a message', 'Pickup at 6pm?\n');

  await press(giver, button(giver, 'Message'));
  await expect(shown(giver, 'Pickup at 6pm?')).toBeVisible();
  await press(giver, button(giver, 'Mark as given'));
  await press(giver, button(giver.getByRole('dialog'), 'Mark as given'));
  await expect(shown(taker, 'Giver marked it as given')).toBeVisible();
  expect((await api.get('/me/gifts')).body.items).toMatchObject([
    { state: 'given', condition: 'partial', location: { street: 'Via Nassa' } },
  ]);
});
