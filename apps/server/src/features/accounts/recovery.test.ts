import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../infra/clock';
import { clientFor, PASSWORD } from '../../testing/client';
import { startServer, tally } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';

const NEW_PASSWORD = 'another long password';
const tokenOf = (link) => link.trim().split('#token=')[1];
const confirmReset = ({ nobody }, token, password = NEW_PASSWORD) =>
  nobody.post('/auth/reset/confirm', { token, password });
const signIn = async ({ url }, email, password) => (await clientFor(url).signIn(email, password)).status;
const queued = ({ services }) => services.db.selectFrom('jobs').select('kind').execute();

async function startWithMail(account = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const server = await startServer({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Free Goods <post@goods.example>',
    PUBLIC_URL: 'http://goods.example',
  });
  const user = await server.user(account);
  const delivered = () => server.worker.runJobs().then(() => smtp.mails.splice(0));
  const [welcome] = await delivered();
  const askReset = (email = user.email) => server.nobody.post('/auth/reset', { email });
  const resetToken = () => askReset().then(async () => tokenOf((await delivered())[0].links[0]));
  return { smtp, server, user, welcome, delivered, askReset, resetToken };
}

test.each([
  ['en', 'Set a new password', 'Confirm your address'],
  ['it', 'Scegli una nuova password', 'Conferma il tuo indirizzo'],
  ['de', 'Neues Passwort', 'Bestätige deine Adresse'],
])('mails come in the language %s, with a link from PUBLIC_URL', async (language, reset, confirm) => {
  const { user, welcome, askReset, delivered } = await startWithMail({ language });
  expect(welcome.subject).toContain(confirm);
  await askReset(` ${user.email.toUpperCase()}`);
  expect(await delivered()).toMatchObject([
    {
      to: user.email,
      from: 'post@goods.example',
      subject: expect.stringContaining(reset),
      links: [expect.stringMatching(/^http:\/\/goods\.example\/app\/reset#token=[\w-]{43}$/)],
    },
  ]);
});

test('a known and an unknown address get the same answers, the limit included', async () => {
  const { user, askReset, delivered } = await startWithMail();
  const answers = async (email) => {
    const all = [];
    for (let count = 0; count < 6; count++)
      all.push(await askReset(email).then(({ status, body }) => [status, body]));
    return all;
  };
  const known = await answers(user.email);
  expect(known.map(([status]) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await answers('nobody@example.org')).toEqual(known);
  expect((await delivered()).map(({ to }) => to)).toEqual(Array(5).fill(user.email));
});

test('a reset works once, voids the other links, ends every sign-in, and is neither logged nor stored', async () => {
  const { server, user, resetToken } = await startWithMail();
  const tokens = [await resetToken(), await resetToken()];
  const stored = JSON.stringify(await server.services.db.selectFrom('mail_links').selectAll().execute());
  expect((await confirmReset(server, tokens[0], 'password1')).body.data.fields).toEqual({
    password: 'too_common',
  });
  const together = await Promise.all([...tokens, ...tokens].map((token) => confirmReset(server, token)));
  expect(tally(together)).toEqual({ ok: 1, VALIDATION: 3 });
  expect((await user.get('/me')).status).toBe(401);
  expect((await server.nobody.post('/auth/refresh', { refreshToken: user.refreshToken })).status).toBe(401);
  expect(await signIn(server, user.email, PASSWORD)).toBe(401);
  expect(await signIn(server, user.email, NEW_PASSWORD)).toBe(200);
  for (const token of tokens) expect(stored + server.log).not.toContain(token);
});

test('a reset link lasts an hour, and a link to confirm is none', async () => {
  const { server, welcome, resetToken } = await startWithMail();
  expect((await confirmReset(server, tokenOf(welcome.links[0]))).status).toBe(400);
  const early = await resetToken();
  server.wait(SECOND);
  const late = await resetToken();
  server.wait(HOUR - SECOND);
  expect((await confirmReset(server, early)).body.data.fields).toEqual({ token: 'invalid' });
  expect((await confirmReset(server, late)).status).toBe(200);
});

test('someone who has used up their guesses can sign in straight after a reset', async () => {
  const { server, user, resetToken } = await startWithMail();
  await Promise.all(Array.from({ length: 10 }, () => signIn(server, user.email, 'forgotten')));
  expect(await signIn(server, user.email, PASSWORD)).toBe(429);
  await confirmReset(server, await resetToken());
  expect(await signIn(server, user.email, NEW_PASSWORD)).toBe(200);
});

test('a mail waits out a mail server that is down and a restart, and its hour starts when it goes', async () => {
  const { smtp, server, user, askReset } = await startWithMail();
  await smtp.stop();
  expect((await askReset()).status).toBe(200);
  await server.worker.runJobs();
  const restarted = await server.restart();
  restarted.wait(2 * HOUR);
  await restarted.worker.runJobs();
  const revived = await startSmtp(Number(new URL(smtp.url).port));
  onTestFinished(revived.stop);
  restarted.wait(MINUTE);
  await restarted.worker.runJobs();
  expect(revived.mails).toHaveLength(1);
  expect(await queued(restarted)).toEqual([]);
  const token = tokenOf(revived.mails[0].links[0]);
  expect((await confirmReset(restarted, token)).status).toBe(200);
  expect(server.log.join()).toContain('job failed');
  for (const secret of [token, user.email]) expect(server.log.join()).not.toContain(secret);
});

test('a mail that is refused for good is not tried again', async () => {
  const { server, welcome } = await startWithMail({ email: 'unknown@example.org' });
  expect([welcome, await queued(server)]).toEqual([undefined, []]);
});

test('an address in any script gets its mail, and one that a mail program would read as another is refused', async () => {
  const { welcome, askReset } = await startWithMail({ email: "jürg.d'arco+x@bücher.example" });
  expect(welcome.to).toBe("jürg.d'arco+x@bücher.example");
  for (const email of [
    'a(b)@example.org',
    'a<b@example.org',
    'a,b@example.org',
    'a@example..org',
    'a\u0001@example.org',
  ])
    expect((await askReset(email)).body.data.fields).toEqual({ email: 'invalid_email' });
});

test('deleting an account drops its queued mail and its links', async () => {
  const { server, user, askReset, resetToken, delivered } = await startWithMail();
  const token = await resetToken();
  await askReset();
  await user.delete('/me');
  expect(await queued(server)).toEqual([]);
  expect(await delivered()).toEqual([]);
  expect((await confirmReset(server, token)).status).toBe(400);
});

test('without a mail server the app is told, and the operator makes the link and the moderators', async () => {
  const server = await startServer();
  const user = await server.user();
  const { dataDir, databaseUrl = '' } = server.services.settings;
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://goods.example',
  };
  const run = (...words) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'apps/server/src/cli.ts', 'user', ...words], {
      env,
    });
  expect((await server.nobody.get('/server')).body.hasMail).toBe(false);
  expect((await server.nobody.post('/auth/reset', { email: user.email })).status).toBe(200);
  expect(await queued(server)).toEqual([]);

  await run('role', user.email.toUpperCase(), 'moderator');
  expect((await user.get('/moderation/reports')).status).toBe(200);
  const [{ stdout }] = await Promise.all([
    run('reset-link', user.email),
    run('role', user.email, 'member'),
    expect(run('reset-link', 'nobody@example.org')).rejects.toThrow('No account has the address'),
  ]);
  expect((await user.get('/moderation/reports')).status).toBe(403);
  expect(stdout).toMatch(/^http:\/\/goods\.example\/app\/reset#token=\S+\n$/);
  // The command goes by the real time.
  server.wait(Date.now() - server.services.clock.now());
  expect((await confirmReset(server, tokenOf(stdout))).status).toBe(200);
});

test('a new password needs the old one, ends the other sign-ins, and can be sent twice', async () => {
  const server = await startServer();
  const user = await server.user();
  const elsewhere = clientFor(server.url);
  await elsewhere.signIn(user.email);
  const change = (currentPassword, password = NEW_PASSWORD) =>
    user.post('/me/password', { currentPassword, password });
  expect((await change('wrong')).body.data.fields).toEqual({ currentPassword: 'wrong_password' });
  expect((await change(PASSWORD, 'iloveyou')).body.data.fields).toEqual({ password: 'too_common' });
  expect((await elsewhere.get('/me')).status).toBe(200);
  expect(tally([await change(PASSWORD), await change(PASSWORD)])).toEqual({ ok: 2 });
  expect([(await user.get('/me')).status, (await elsewhere.get('/me')).status]).toEqual([200, 401]);
  expect(await signIn(server, user.email, NEW_PASSWORD)).toBe(200);
});

test('signing out everywhere ends each sign-in of that account, and no other', async () => {
  const server = await startServer();
  const [user, other] = await server.users(2);
  const elsewhere = clientFor(server.url);
  await elsewhere.signIn(user.email);
  await user.post('/auth/logout/all');
  const answers = await Promise.all([user, elsewhere, other].map((client) => client.get('/me')));
  expect(answers.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test('a new name shows on earlier gifts, a new language in the next mail, and the role is not theirs to set', async () => {
  const { user, askReset, delivered } = await startWithMail();
  const { id } = await user.publish();
  const { body } = await user.patch('/me', { displayName: ' New  name ', language: 'de', role: 'moderator' });
  expect(body).toMatchObject({ displayName: 'New name', language: 'de', role: 'member' });
  expect((await user.get(`/gifts/${id}`)).body.owner.displayName).toBe('New name');
  await askReset();
  expect((await delivered())[0].subject).toContain('Neues Passwort');
});

test('a new address needs the password and its own confirmation, and voids the links to the old one', async () => {
  const { server, user, welcome, resetToken, delivered } = await startWithMail();
  const confirm = (mail) => server.nobody.post('/auth/email/confirm', { token: tokenOf(mail.links[0]) });
  const isConfirmed = async () => (await user.get('/me')).body.emailConfirmed;
  const change = (password) => user.post('/me/email', { email: 'New@example.org', password });
  await user.post('/me/email/resend');
  const [resent] = await delivered();
  expect([await isConfirmed(), (await confirm(welcome)).status, await isConfirmed()]).toEqual([
    false,
    200,
    true,
  ]);
  const oldReset = await resetToken();

  expect((await change('wrong')).body.data.fields).toEqual({ password: 'wrong_password' });
  expect((await change(PASSWORD)).body).toMatchObject({ email: 'new@example.org', emailConfirmed: false });
  expect(tally([await confirm(resent), await confirmReset(server, oldReset)])).toEqual({ VALIDATION: 2 });
  const [mail] = await delivered();
  expect(mail.to).toBe('new@example.org');
  expect(await signIn(server, user.email, PASSWORD)).toBe(401);
  server.wait(6 * DAY);
  await confirm(mail);
  expect((await user.signIn('new@example.org')).body.user.emailConfirmed).toBe(true);
});

test('of several who ask for one address at once, one gets it', async () => {
  const server = await startServer();
  const wanted = {
    email: 'wanted@example.org',
    password: PASSWORD,
    displayName: 'Neighbour',
    language: 'en',
  };
  const changes = (await server.users(6)).map((user) => user.post('/me/email', wanted));
  expect(tally(await Promise.all([...changes, server.nobody.post('/auth/signup', wanted)]))).toEqual({
    ok: 1,
    EMAIL_IN_USE: 6,
  });
});

test.each(['password', 'QwertyUiop', '12345678', 'zzzzzzzzzzzzz'])(
  'the password %s is refused',
  async (password) => {
    const { nobody } = await startServer();
    const account = { email: 'a@example.org', password, displayName: 'Neighbour', language: 'en' };
    expect((await nobody.post('/auth/signup', account)).body.data.fields).toEqual({ password: 'too_common' });
  },
);
