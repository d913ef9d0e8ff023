import { unzipSync } from 'fflate';
import { PASSWORD, signUp } from '../apps/server/src/testing/client';
import { startSmtp } from '../apps/server/src/testing/smtp';
import {
  button,
  card,
  confirm,
  expect,
  field,
  handover,
  loseReply,
  saved,
  shown,
  signIn,
  storedText,
  test,
} from './support/fixtures';

const NEW_PASSWORD = 'another long password';

const withMail = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async smtp({}, use) {
    const smtp = await startSmtp();
    await use(smtp);
    await smtp.stop();
  },
  settings: ({ smtp }, use) => use({ SMTP_URL: smtp.url, MAIL_FROM: 'goods@example.org' }),
});

async function mailedLink(smtp, to, screen) {
  const find = () =>
    smtp.mails
      .filter((mail) => mail.to === to)
      .flatMap(({ links }) => links)
      .find((link) => link.includes(screen));
  await expect.poll(find).toBeTruthy();
  return find().replace(/^http:\/\/[^/]+/, '');
}

withMail(
  'a forgotten password is set anew through the mailed link, once',
  async ({ phone, server, smtp }) => {
    const { email } = await signUp(server.url);
    const page = await phone();
    await page.goto('/');
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await field(page, 'E-mail').last().fill(` ${email.toUpperCase()}`);
    await button(page, 'Send link').click();
    await expect(shown(page, 'a link is on its way')).toBeVisible();
    const link = await mailedLink(smtp, email, '/app/reset#');

    const opened = await phone();
    await opened.goto(link);
    await field(opened, 'New password').fill('Password123');
    await button(opened, 'Set a new password').click();
    await expect(shown(opened, 'too easy to guess')).toBeVisible();
    await field(opened, 'New password').fill(NEW_PASSWORD);
    await button(opened, 'Set a new password').click();
    await button(opened, 'Continue').click();
    await field(opened, 'E-mail').fill(email);
    await field(opened, 'Password').fill(NEW_PASSWORD);
    await button(opened, 'Sign in').click();
    await expect(button(opened, 'Give')).toBeVisible();

    await page.goto(link);
    await field(page, 'New password').fill(PASSWORD);
    await button(page, 'Set a new password').click();
    await expect(shown(page, 'This link has expired or was already used.')).toBeVisible();
  },
);

withMail(
  'the address is changed with the password and confirmed, and mails can be switched off',
  async ({ neighbour, smtp }) => {
    const { page, api } = await neighbour();
    await button(page, 'Profile').click();
    await button(page, 'Change e-mail').click();
    await field(page, 'E-mail').fill('new@example.org');
    await field(page, 'Password').fill('not my password');
    await button(page, 'Save').click();
    await expect(shown(page, 'This is not your password')).toBeVisible();
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Save').click();
    await expect(shown(page, 'open the link that we sent')).toBeVisible();
    await page.goto(await mailedLink(smtp, 'new@example.org', '/app/confirm#'));
    await button(page, 'Confirm my address').click();
    await button(page, 'Continue').click();
    await button(page, 'Profile').click();
    await field(page, 'E-mail for what I have not read').click();
    await expect
      .poll(async () => (await api.get('/me')).body)
      .toMatchObject({ emailConfirmed: true, notifyByMail: false });
  },
);

test('without a mail server, the app says whom to ask', async ({ phone }) => {
  const page = await phone();
  await page.goto('/app/forgot');
  await expect(shown(page, 'This server sends no e-mail.')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('link', { name: 'Rules and privacy' }).click();
  await page.getByRole('radio', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
});

test('the name, the language and the password change, the last despite a lost reply', async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour();
  await button(page, 'Profile').click();
  await button(page, 'Change display name').click();
  await field(page, 'Display name').fill('Lamp lover');
  await button(page, 'Save').click();
  await expect(shown(page, 'Lamp lover')).toBeVisible();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await loseReply(page, '**/me/password');
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await api.get('/me')).status).toBe(401);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(shown(page, 'Meine Geschenke')).toBeVisible();
  const login = await page.request.post(`${server.url}/auth/login`, {
    data: { email: api.email, password: NEW_PASSWORD },
  });
  expect((await login.json()).user).toMatchObject({ displayName: 'Lamp lover', language: 'de' });
});

test('after an export and a deletion, another device is empty, and the thread shows a deleted user', async ({
  neighbour,
  phone,
}) => {
  const { giver, taker, thread } = await handover(neighbour);
  await giver.api.post(`${thread}/messages`, { text: 'Ring at the green door' });
  const tablet = await phone();
  await tablet.goto('/app/give');
  await signIn(tablet, giver.api.email);
  await field(tablet, 'Description').fill('A draft about a teapot');
  await expect.poll(() => storedText(tablet)).toContain('teapot');

  await button(giver.page, 'Profile').click();
  const files = unzipSync(await saved(giver.page, button(giver.page, 'Download my data')));
  expect(JSON.parse(Buffer.from(files['data.json']).toString()).gifts[0].location.street).toBe('Via Nassa');
  await confirm(giver.page, 'Delete account');
  for (const page of [giver.page, tablet]) {
    await expect(field(page, 'Password')).toBeVisible();
    await expect.poll(() => storedText(page)).toBe('{}');
  }

  await taker.page.goto('/app/messages');
  await card(taker.page, 'Deleted user').click();
  await expect(shown(taker.page, 'Ring at the green door')).toBeVisible();
  await expect(shown(taker.page, 'This conversation is closed.')).toBeVisible();
  await expect.poll(() => storedText(taker.page)).not.toContain('Via Nassa');
});

test('signing out everywhere sends the other device to Welcome', async ({ neighbour, phone }) => {
  const { page, api } = await neighbour();
  const tablet = await phone();
  await tablet.goto('/app/profile');
  await signIn(tablet, api.email);
  await confirm(tablet, 'Sign out everywhere');
  await expect(field(page, 'Password')).toBeVisible();
});
