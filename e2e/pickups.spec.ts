import { drawing } from './support/drawings';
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
  test,
} from './support/fixtures';

const LAMP = 'A brass reading lamp';

test('a German and an Italian speaker hand a lamp over without typing, each in their own time zone', async ({
  neighbour,
}) => {
  const giver = await neighbour('Giver', { language: 'it', timezoneId: 'Europe/Rome' });
  await giver.api.publish({}, await drawing());
  const { page } = await neighbour('Taker', { language: 'de', timezoneId: 'Europe/London' });
  await card(page, LAMP).click();
  await button(page, 'Reservieren').click();
  await expect(shown(page, /Giver · Dabei seit .* · 0\sverschenkt/)).toBeVisible();
  await button(page, 'Zeit vorschlagen').click();
  await page.getByRole('radio', { name: '17', exact: true }).click();
  await page.getByRole('radio', { name: '17:30' }).click();
  await page.getByRole('button', { name: /17:30 vorschlagen$/ }).click();

  await giver.page.getByRole('button', { name: /^Notifiche, da leggere/ }).click();
  await expect(card(giver.page, 'Taker ha prenotato il tuo regalo')).toBeVisible();
  await card(giver.page, 'Taker propone un ritiro: .*18:30').click();
  await button(giver.page, 'Accetta').click();
  await expect(shown(page, /Abholung vereinbart: .*17:30/)).toBeVisible();
  const calendar = String(await saved(giver.page, button(giver.page, 'Aggiungi al calendario')));
  expect(calendar).toMatch(/DTSTART:\d{8}T1[67]3000Z/);
  expect(calendar).not.toContain('Nassa');

  await button(page, 'Bin unterwegs').click();
  await expect(giver.page.getByText('Sto arrivando', { exact: true })).toHaveCount(2);
  await confirm(page, 'Abgeholt');
  await expect(shown(giver.page, 'Taker ha confermato il ritiro')).toBeVisible();
  await confirm(giver.page, 'Segna come regalato');
  await expect(shown(page, /1\sverschenkt/)).toBeVisible();
  await page.goto('/app/profile');
  await expect(shown(page, /0\sverschenkt · 1\sabgeholt/)).toBeVisible();
});

test('after a no-show one tap releases the gift, and whoever waited for it is told', async ({
  neighbour,
  server,
}) => {
  const { giver, gift, chat } = await handover(neighbour);
  const { page } = await neighbour('Waiter');
  await page.goto(`/app${gift}`);
  await button(page, 'Tell me if it is free again').click();
  await expect(shown(page, 'We will tell you if it is free again.')).toBeVisible();
  await button(page, 'Back').click();

  server.sql('update handovers set release_at = 0');
  await giver.page.goto(chat);
  await button(giver.page, 'Release').click();
  await button(page, 'Notifications, 1 unread').click();
  await card(page, 'A gift that you wanted is free again').click();
  await expect(button(page, 'Reserve')).toBeVisible();

  server.sql('update gifts set asked_at = 1');
  await giver.page.goto(`/app${gift}`);
  await button(giver.page, 'Still there').click();
  await expect(shown(giver.page, 'Is it still there?')).toBeHidden();
});

test('with a socket, a message and a reservation show although no poll is due', async ({ neighbour }) => {
  const { giver, taker, thread, chat } = await handover(neighbour);
  const other = await giver.api.publish();
  async function openFrozen(page, address, watched) {
    const sent = [];
    page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
    // Polls are intervals, so without these only the socket can bring news.
    await page.addInitScript(() => Object.assign(window, { setInterval: () => 0 }));
    await page.goto(address);
    await expect.poll(() => sent.join()).toContain(watched);
  }
  await openFrozen(taker.page, chat, 'watch');
  await expect(shown(taker.page, 'You reserved this gift')).toBeVisible();
  await giver.api.post(`${thread}/messages`, { text: 'Pickup at 6pm?' });
  await expect(shown(taker.page, 'Pickup at 6pm?')).toBeVisible();

  const { page } = await neighbour('Onlooker');
  await openFrozen(page, `/app/gifts/${other.id}`, other.id);
  await expect(button(page, 'Reserve')).toBeVisible();
  await taker.api.post(`/gifts/${other.id}/reserve`);
  await expect(button(page, 'Reserve')).toBeHidden();
});

test('without a socket, polling alone shows the badge within five seconds', async ({ neighbour }) => {
  const { giver, taker, thread } = await handover(neighbour);
  await taker.page.routeWebSocket('**/live', (socket) => socket.close());
  await taker.page.reload();
  await expect(shown(taker.page, 'No gifts nearby yet')).toBeVisible();
  await giver.api.post(`${thread}/messages`, { text: 'Pickup at 6pm?' });
  await expect(button(taker.page, 'Messages, 1 unread')).toBeVisible({ timeout: 5000 });
});

test('the badge shows on every screen of a member', async ({ neighbour }) => {
  const { giver, gift } = await handover(neighbour);
  const campaign = `/campaigns/${(await giver.api.launch()).id}`;
  const lists = ['/', '/campaigns', '/profile', '/notifications', '/decisions', '/moderation', '/rules'];
  const forms = ['/give', '/campaigns/new', `${gift}/edit`, `${campaign}/edit`, '/notice'];
  for (const path of [...lists, ...forms, gift, campaign, `${campaign}/matches`]) {
    await giver.page.goto(`/app${path}`);
    await expect(button(giver.page, 'Messages, 1 unread'), path).toBeVisible();
  }
});

test('a proposal and a phrase whose replies were lost are each sent once', async ({ neighbour }) => {
  const { taker, thread, chat } = await handover(neighbour);
  const { page, api } = taker;
  await page.goto(chat);
  await button(page, 'Propose a time').click();
  for (const [address, target] of [
    ['**/pickup', page.getByRole('button', { name: /^Propose .*18:00$/ })],
    ['**/phrases', button(page, 'On my way')],
  ]) {
    await loseReply(page, address);
    await target.click();
    await expect(shown(page, "Can't reach the server")).toBeVisible();
    await target.click();
    await expect(shown(page, "Can't reach the server")).toBeHidden();
    await expect(field(page, 'Write a message')).toBeEditable();
  }
  expect((await api.get(`${thread}/messages`)).body.items.map(({ kind }) => kind)).toEqual([
    'reserved',
    'proposed',
    'phrase',
  ]);
});

test('the service worker shows a push, and its tap opens the screen', async ({ neighbour }) => {
  const { page } = await neighbour('Giver', { permissions: ['notifications'], serviceWorkers: 'allow' });
  const origin = new URL(page.url()).origin;
  const devTools = await page.context().newCDPSession(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const registered = new Promise((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [one] }) => one && resolve(one)),
  );
  await devTools.send('ServiceWorker.enable');
  const data = JSON.stringify({ title: 'Free Goods', body: 'Taker reserved your gift', path: 'decisions' });
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin,
    registrationId: (await registered).registrationId,
    data,
  });
  const [worker] = page.context().serviceWorkers();
  await expect
    .poll(() => worker.evaluate(async () => (await registration.getNotifications()).map(({ body }) => body)))
    .toEqual(['Taker reserved your gift']);
  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(page).toHaveURL(/\/app\/decisions$/);
});
