import { signUp } from '../apps/server/src/testing/client';
import { button, card, confirm, expect, field, handover, shown, test } from './support/fixtures';

const LAMP = 'A brass reading lamp';

async function moderator(neighbour, server) {
  const { page, api } = await neighbour('Moderator');
  server.sql("update users set role = 'moderator' where id = ?", api.id);
  await page.reload();
  return page;
}

async function decide(page, action, reason) {
  await button(page, action).click();
  await field(page, 'Reason').fill(reason);
  await button(page.getByRole('dialog'), action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('from a report in two taps to the removal, its reason, and its undoing', async ({
  neighbour,
  server,
}) => {
  const giver = await neighbour('Giver');
  await giver.api.publish();
  const [{ page }, desk] = [await neighbour('Reporter'), await moderator(neighbour, server)];
  await card(page, LAMP).click();
  await button(page, 'Report this gift').click();
  await button(page, 'Asks for money, or a scam').click();
  await expect(shown(page, 'A moderator will look at it.')).toBeVisible();
  await button(page, 'Close').click();

  await button(desk, 'Profile, 1 unread').click();
  await button(desk, 'Moderation, 1').click();
  await expect(desk.getByAltText('Reported photo')).toBeVisible();
  await expect(desk.getByText('Via Nassa')).toHaveCount(0);
  await decide(desk, 'Remove', 'It asks for a delivery fee.');
  await expect(shown(desk, 'No report is waiting.')).toBeVisible();
  await expect(shown(page, "This doesn't exist, or not any more.")).toBeVisible();

  await button(giver.page, 'Notifications, 1 unread').click();
  await card(giver.page, 'The moderators have decided').click();
  await expect(shown(giver.page, 'Reason: It asks for a delivery fee.')).toBeVisible();

  await desk.getByRole('radio', { name: 'Log' }).click();
  await decide(desk, 'Undo', 'That was a misreading.');
  await expect(button(page, 'Reserve')).toBeVisible();
});

test('a reported message leads to a suspension, in which the reason and the data stay within reach', async ({
  neighbour,
  server,
}) => {
  const { giver, taker, thread, chat } = await handover(neighbour);
  await giver.api.post(`${thread}/messages`, { text: 'A private remark' });
  await taker.api.post(`${thread}/messages`, { text: 'Send me ten francs first' });
  await giver.page.goto(chat);
  await expect(shown(giver.page, 'Gifts are free.')).toBeVisible();
  await button(giver.page, 'Report this message').click();
  await button(giver.page, 'Asks for money, or a scam').click();
  await expect(shown(giver.page, 'A moderator will look at it.')).toBeVisible();

  const desk = await moderator(neighbour, server);
  await desk.goto('/app/moderation');
  await expect(shown(desk, 'Send me ten francs first')).toBeVisible();
  await expect(desk.getByText('A private remark')).toHaveCount(0);
  await decide(desk, 'Suspend', 'Asking for money.');
  await expect(shown(taker.page, 'Your account is suspended')).toBeVisible();
  await expect(shown(taker.page, 'Reason: Asking for money.')).toBeVisible();
  await expect(button(taker.page, 'Download my data')).toBeEnabled();
  await giver.page.reload();
  await expect(shown(giver.page, 'This message was removed')).toBeVisible();
  await confirm(taker.page, 'Delete account');
  await expect(field(taker.page, 'Password')).toBeVisible();
});

test('a block ends the reservation like any cancellation, and Profile undoes it', async ({ neighbour }) => {
  const { giver, taker, chat } = await handover(neighbour);
  await Promise.all([giver.page.goto(chat), taker.page.goto(chat)]);
  await button(giver.page, 'Report or block').click();
  await button(giver.page, 'Block Taker').click();
  await expect(shown(giver.page, 'They are not told.')).toBeVisible();
  await button(giver.page, 'Block Taker').click();
  await expect(shown(taker.page, 'Giver cancelled the reservation')).toBeVisible();
  await expect(field(taker.page, 'Write a message')).toBeHidden();
  await expect(taker.page.getByText(/block/i)).toHaveCount(0);
  await button(taker.page, 'Back').click();
  await expect(shown(taker.page, 'No gifts nearby yet')).toBeVisible();

  await giver.page.goto('/app/profile');
  await button(giver.page, 'Unblock: Taker').click();
  await expect(shown(giver.page, 'Blocked people')).toBeHidden();
  await taker.page.reload();
  await expect(card(taker.page, LAMP)).toBeVisible();
});

test('someone without an account files a notice from a shared page', async ({ neighbour, phone, server }) => {
  const { id } = await (await signUp(server.url)).publish();
  const page = await phone();
  await page.goto(`/share/gifts/${id}`);
  await page.getByRole('link', { name: 'Report this' }).click();
  await field(page, 'Why should it be removed?').fill('This model was recalled.');
  await button(page, 'Send report').click();
  await expect(shown(page, 'A moderator will look at it.')).toBeVisible();
  const desk = await moderator(neighbour, server);
  await desk.goto('/app/moderation');
  await expect(shown(desk, 'This model was recalled.')).toBeVisible();
});
