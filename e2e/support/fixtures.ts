import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { LUGANO, PASSWORD, signUp } from '../../apps/server/src/testing/client';
import { drawing } from './drawings';
import { startServerProcess } from './server-process';

const mapStyle = {
  version: 8,
  sources: {},
  layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#e4ead9' } }],
};

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const card = (page, description) => page.getByRole('button', { name: new RegExp(`^${description}`) });

export async function signIn(page, email) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

export async function confirm(page, label) {
  await button(page, label).click();
  await button(page.getByRole('dialog'), label).click();
}

export async function choosePhotos(page, ...buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  const files = buffers.length > 0 ? buffers : [await drawing()];
  await (await chooser).setFiles(
    files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Lets the next POST to an address reach the server, and drops its reply. */
export async function loseReply(page, address) {
  let lost = false;
  await page.route(address, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const tiles = createServer((_, response) =>
      response.setHeader('access-control-allow-origin', '*').end(JSON.stringify(mapStyle)),
    );
    await once(tiles.listen(0, '127.0.0.1'), 'listening');
    const dataDir = await mkdtemp(join(tmpdir(), 'free-goods-'));
    const server = await startServerProcess(dataDir, {
      MAP_STYLE_URL: `http://127.0.0.1:${tiles.address().port}/style.json`,
    });
    await use(server);
    await server.stop();
    tiles.close();
    await rm(dataDir, { recursive: true });
  },

  /** Opens a phone-sized browser of its own. A crash in any page fails the test. */
  async phone({ browser, server }, use) {
    const [contexts, crashes] = [[], []];
    await use(async ({ located = true, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        ...(located && {
          permissions: ['geolocation'],
          geolocation: { latitude: LUGANO.lat, longitude: LUGANO.lng },
        }),
        ...options,
      });
      contexts.push(context.on('weberror', (crash) => crashes.push(crash.error().stack)));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  /** A new account, signed in on its own phone, with an API client beside it. */
  async neighbour({ phone, server }, use) {
    await use(async (displayName = 'Neighbour', { language = 'en', ...options } = {}) => {
      const api = await signUp(server.url, { displayName, language });
      const page = await phone(options);
      await page.goto('/');
      await signIn(page, api.email);
      await expect(field(page, 'Password')).toBeHidden();
      return { page, api };
    });
  },
});

export { expect };
