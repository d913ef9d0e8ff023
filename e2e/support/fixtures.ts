import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import Database from 'better-sqlite3';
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
  await button(page, /^Choose (a photo|photos)$/).click();
  const files = buffers.length > 0 ? buffers : [await drawing()];
  await (await chooser).setFiles(
    files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Lets the next write to an address reach the server, and drops its reply. */
export async function loseReply(page, address) {
  let lost = false;
  await page.route(address, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** The bytes of the file that a click saves. */
export async function saved(page, target) {
  const download = page.waitForEvent('download');
  await target.click();
  return readFile(await (await download).path());
}

/** Everything that the app keeps in this browser's storage, as text. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** A lamp that one new user has reserved from another, each on their own phone. */
export async function handover(neighbour, { giver: giverOptions = {}, taker: takerOptions = {} } = {}) {
  const [giver, taker] = await Promise.all([
    neighbour('Giver', giverOptions),
    neighbour('Taker', takerOptions),
  ]);
  const { id } = await giver.api.publish({}, await drawing());
  const { threadId } = (await taker.api.post(`/gifts/${id}/reserve`)).body;
  return {
    giver,
    taker,
    gift: `/gifts/${id}`,
    thread: `/threads/${threadId}`,
    chat: `/app/messages/${threadId}`,
  };
}

export const test = base.extend({
  /** A spec that needs other settings replaces this. */
  settings: {},

  /** It has `sql`, for what only an operator or the passing of days would bring about. */
  async server({ settings }, use) {
    const tiles = createServer((_, response) =>
      response.setHeader('access-control-allow-origin', '*').end(JSON.stringify(mapStyle)),
    );
    await once(tiles.listen(0, '127.0.0.1'), 'listening');
    const dataDir = await mkdtemp(join(tmpdir(), 'free-goods-'));
    const server = await startServerProcess(dataDir, {
      MAP_STYLE_URL: `http://127.0.0.1:${tiles.address().port}/style.json`,
      ...settings,
    });
    const database = new Database(join(dataDir, 'free-goods.sqlite'));
    await use({ ...server, sql: (statement, ...values) => database.prepare(statement).run(...values) });
    database.close();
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
        // A page that a service worker takes over can slip past `page.route`.
        serviceWorkers: 'block',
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
