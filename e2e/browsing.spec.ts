import { button, card, expect, field, loseReply, shown, storedText, test } from './support/fixtures';

test('search, radius and town narrow the list', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await api.publish({ description: 'Ölradiator mit Rollen' });
  await api.publish({
    description: 'Sofa in Bellinzona',
    location: { lat: 46.19, lng: 9.02, town: 'Bellinzona' },
  });
  await page.reload();
  await expect(card(page, 'Ölradiator')).toBeVisible();
  await expect(card(page, 'Sofa')).toHaveCount(0);
  await button(page, '10 km').click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await expect(card(page, 'Sofa')).toBeVisible();
  await field(page, 'Search gifts').fill('oelrad');
  await expect(card(page, 'Sofa')).toHaveCount(0);
  await expect(card(page, 'Ölradiator')).toBeVisible();
  await button(page, 'Near me').click();
  await field(page, 'Search for a town').fill('zuerich');
  await button(page, 'Zurich, ZH, CH').click();
  await expect(shown(page, 'Nothing matches “oelrad”')).toBeVisible();
});

test('a finger scrolls Home, which keeps its place under a gift and catches up on the way back', async ({
  neighbour,
}) => {
  const giver = await neighbour('Giver');
  const publish = (number) =>
    giver.api.publish({
      description: `Vase ${number} from a flea market`,
      location: { lat: 46.01 + number * 0.005, lng: 8.96, town: 'Lugano' },
    });
  for (let number = 1; number <= 13; number++) await publish(number);
  const last = await publish(14);
  const { page } = await neighbour('Taker');
  await expect(card(page, 'Vase 1 from')).toBeInViewport();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const touch = (type, y) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 100, y }] : [] });
  await expect(async () => {
    await touch('touchStart', 650);
    for (let y = 600; y >= 300; y -= 50) await touch('touchMove', y);
    await touch('touchEnd');
    await expect(card(page, 'Vase 14')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await card(page, 'Vase 13').click();
  await expect(button(page, 'Reserve')).toBeVisible();
  await expect(card(page, 'Vase 14')).toHaveCount(0);
  await giver.api.patch(`/gifts/${last.id}`, {
    version: last.version,
    description: 'Jug from a flea market',
  });
  await button(page, 'Back').click();
  await expect(card(page, 'Vase 13')).toBeInViewport();
  await expect(card(page, 'Jug')).toBeInViewport({ timeout: 25_000 });
});

test('when tiles fail, Home shows the list, and the map still opens with pins and towns', async ({
  neighbour,
}) => {
  const { page, api } = await neighbour();
  await Promise.all([api.publish(), api.publish()]);
  await page.route('**/style.json', (route) => route.abort());
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(shown(page, "The street map can't be loaded")).toBeVisible();
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(shown(page, /^Lugano$/)).toBeVisible();
  await button(page, 'Gifts here: 2').click();
  await expect(card(page, 'A brass')).toHaveCount(2);
});

test("events read in each member's language, and a lost reply makes one message", async ({ neighbour }) => {
  const giver = await neighbour('Giver', { language: 'it' });
  const taker = await neighbour('Taker', { language: 'de' });
  await taker.page.goto(`/app/gifts/${(await giver.api.publish()).id}`);
  await button(taker.page, 'Reservieren').click();
  await expect(shown(taker.page, 'Du hast das Geschenk reserviert')).toBeVisible();
  await loseReply(taker.page, '**/messages');
  await field(taker.page, 'Nachricht schreiben').fill('<b>Morgen?</b>');
  await button(taker.page, 'Senden').click();
  await expect(shown(taker.page, 'Nachrichten nicht verfügbar')).toBeVisible();
  await expect(field(taker.page, 'Nachricht schreiben')).toHaveValue('<b>Morgen?</b>');
  await Promise.all([
    taker.page.waitForResponse(
      (response) => response.request().method() === 'POST' && response.url().endsWith('/messages'),
    ),
    button(taker.page, 'Senden').click(),
  ]);
  await giver.page.goto(taker.page.url());
  await expect(shown(giver.page, 'Taker ha prenotato questo regalo')).toBeVisible();
  await expect(giver.page.getByText('<b>Morgen?</b>')).toHaveCount(1);
});

test('offline, the list stays and Give is disabled', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await api.publish();
  await page.reload();
  await expect(card(page, 'A brass')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Give')).toBeDisabled();
  await expect(card(page, 'A brass')).toBeVisible();
});

test('when the giver cancels, the street leaves the screens that are not open too', async ({ neighbour }) => {
  const [giver, { page, api }] = [await neighbour('Giver'), await neighbour('Taker')];
  const path = `/gifts/${(await giver.api.publish()).id}`;
  await api.post(`${path}/reserve`);
  await button(page, 'Profile').click();
  await expect(shown(page, 'Via Nassa')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => storedText(page)).toContain('Via Nassa');
  await giver.api.post(`${path}/cancel`);
  await expect.poll(() => storedText(page)).not.toContain('Via Nassa');
  await page.context().setOffline(true);
  await button(page, 'Profile').click();
  await expect(shown(page, 'You hold no reservations')).toBeVisible();
  await expect(page.getByText('Via Nassa')).toHaveCount(0);
});
