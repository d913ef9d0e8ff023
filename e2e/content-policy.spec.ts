import { resolve } from 'node:path';
import { drawing } from './support/drawings';
import { button, card, choosePhotos, expect, test } from './support/fixtures';

async function watchPolicy(page) {
  const violations = [];
  await page.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      reportViolation(`${event.effectiveDirective} ${event.blockedURI}`),
    ),
  );
  return violations;
}

test('the app breaks no rule of its content policy, which stops scripts and images from elsewhere', async ({
  neighbour,
  server,
}) => {
  const { page, api } = await neighbour('Neighbour', { serviceWorkers: 'allow' });
  await api.publish({}, await drawing());
  const violations = await watchPolicy(page);
  const socket = page.waitForEvent('websocket').then((opened) => opened.waitForEvent('framereceived'));
  await page.reload();
  await expect(card(page, 'A brass')).toBeVisible();
  await socket;
  await page.evaluate(() => navigator.serviceWorker.ready);
  const worker = page.waitForEvent('worker');
  await page.getByRole('radio', { name: 'Map' }).click();
  await worker;
  await expect(page.locator('.maplibregl-marker').first()).toBeVisible();
  await page.goto('/app/give');
  await choosePhotos(page);
  await page.waitForFunction(() =>
    [...document.images].some(({ src, naturalWidth }) => /^(blob|data):/.test(src) && naturalWidth > 0),
  );
  expect(violations).toEqual([]);

  const elsewhere = `${server.url.replace('127.0.0.1', 'goods.test')}/image.png`;
  await page.evaluate((src) => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }));
    document.body.append(Object.assign(new Image(), { src }));
  }, elsewhere);
  await expect.poll(() => violations.toSorted()).toEqual([`img-src ${elsewhere}`, 'script-src-elem inline']);
});

// Map data is other people's work, so it is not part of the project. This needs a folder that covers Monaco.
const mapDir = process.env.TEST_MAP_DIR;
test.describe('with MAP_DIR', () => {
  test.skip(!mapDir, 'TEST_MAP_DIR is not set');
  test.use({ settings: { MAP_DIR: resolve(mapDir ?? '.'), MAP_STYLE_URL: '' } });

  test('the streets come from this server alone', async ({ neighbour, server }, testInfo) => {
    const { page, api } = await neighbour('Neighbour', {
      geolocation: { latitude: 43.738, longitude: 7.424 },
    });
    await api.publish({ location: { lat: 43.737, lng: 7.421, town: 'Monaco' } });
    const origins = new Set();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    await button(page, '10 km').click();
    await page.getByRole('radio', { name: '1 km', exact: true }).click();
    const loaded = ['tiles', 'fonts', 'sprites'].map((part) =>
      page
        .context()
        .waitForEvent(
          'response',
          (answer) => answer.url().includes(`/map/${part}/`) && answer.status() === 200,
        ),
    );
    await page.getByRole('radio', { name: 'Map' }).click();
    await Promise.all(loaded);
    await expect(page.getByText('© OpenStreetMap contributors')).toBeAttached();
    await page.screenshot({ path: testInfo.outputPath('streets.png') });
    expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
  });
});
