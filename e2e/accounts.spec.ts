import { signUp } from '../apps/server/src/testing/client';
import { button, card, confirm, expect, field, shown, signIn, test } from './support/fixtures';

test("errors stand by their fields, in the reader's language, and typed text stays", async ({ phone }) => {
  const page = await phone({ locale: 'de-CH' });
  await page.goto('/');
  await field(page, 'E-Mail').fill('keine Adresse');
  await button(page, 'Anmelden').click();
  await expect(shown(page, 'Gib eine Adresse wie')).toBeVisible();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(shown(page, 'Compila questo campo')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('keine Adresse');
});

test('a shared address opens after a wrong password, an outage and a sign-in', async ({ phone, server }) => {
  const giver = await signUp(server.url);
  const page = await phone();
  await page.goto(`/app/gifts/${(await giver.publish()).id}`);
  await signIn(page, 'nobody@example.org');
  await expect(shown(page, 'Wrong e-mail or password')).toBeVisible();
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await signIn(page, giver.email);
  await expect(shown(page, "Can't sign in right now, try again")).toBeVisible();
  await signIn(page, ` ${giver.email.toUpperCase()}`);
  await button(page, 'Edit').waitFor();
  await button(page, 'Back').click();
  await expect(button(page, 'Give')).toBeVisible();
});

test('requests that meet an expired token together share one renewal', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await api.publish();
  const [request] = await Promise.all([
    page.waitForRequest('**/gifts?*q=lamp*'),
    field(page, 'Search gifts').fill('lamp'),
  ]);
  const expired = request.headers().authorization;
  let renewals = 0;
  await page.route('**/*', (route) => {
    if (route.request().url().endsWith('/auth/refresh')) renewals++;
    return route.request().headers().authorization === expired
      ? route.fulfill({ status: 401, json: { code: 'TOKEN_EXPIRED' } })
      : route.fallback();
  });
  await button(page, 'Profile').click();
  await expect(card(page, 'A brass reading lamp, Available')).toBeVisible();
  await expect(shown(page, 'You hold no reservations')).toBeVisible();
  expect(renewals).toBe(1);
});

test('an expired sign-in keeps the draft; signing out leaves nothing for the next person', async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour();
  await api.publish();
  await button(page, 'Give').click();
  await field(page, 'Description').fill('A private draft');
  await page.context().clearCookies();
  await page.reload();
  await expect(field(page, 'Password')).toBeVisible();
  await signIn(page, api.email);
  await expect(field(page, 'Password')).toBeHidden();
  await page.goto('/app/give');
  await expect(field(page, 'Description')).toHaveValue('A private draft');

  await page.goto('/app/profile');
  await expect(card(page, 'A brass')).toBeVisible();
  await confirm(page, 'Sign out');
  await expect(field(page, 'Password')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await signIn(page, (await signUp(server.url)).email);
  await button(page, 'Profile').click();
  await expect(shown(page, 'Nothing here.')).toBeVisible();
});
