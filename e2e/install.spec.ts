import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

test('Chromium finds the web app installable, from any of its addresses', async ({
  server,
  launchOptions,
}) => {
  // The usual test contexts are incognito, where nothing can be installed.
  const context = await chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await context.newPage();
    await page.goto(`${server.url}/app/gifts/unknown`);
    const devTools = await context.newCDPSession(page);
    const { errors, manifest } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ scope: `${server.url}/app/`, startUrl: `${server.url}/app/` });
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

    await page.goto(`${server.url}/health`);
    expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).not.toEqual([]);
  } finally {
    await context.close();
  }
});

test('every icon is served in its size, and the page has no inline script', async ({ phone }) => {
  const page = await phone();
  await page.goto('/app/');
  const address = (rel) => page.locator(`link[rel="${rel}"]`).getAttribute('href');
  const { icons } = await (await page.request.get(await address('manifest'))).json();
  for (const { src, sizes } of [
    ...icons,
    { src: await address('icon'), sizes: '48x48' },
    { src: await address('apple-touch-icon'), sizes: '180x180' },
  ]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`, src).toBe(sizes);
  }
  await expect(page.locator('script:not([src])')).toHaveCount(0);
});
