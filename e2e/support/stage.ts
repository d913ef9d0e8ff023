import type { Page } from '@playwright/test';
import { LUGANO } from '../../apps/server/src/testing/client';
import { drawing } from './drawings';
import { expect, field, signIn } from './fixtures';
import type { Scene } from './scenes';
import { fillTown } from './town';

const SCREEN_DATA =
  /^\/(gifts|campaigns|threads|notifications|moderation|alerts|me\/(gifts|res|camp|pledges|dec))/;

const answers = {
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 500, json: { code: 'INTERNAL' } }),
  offline: (route) => route.abort(),
  garbled: (route) => route.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
};

/** No scene inherits another's drafts or lists, and the browser has not yet been asked about pushes. */
function startAfresh(userId) {
  for (const key of Object.keys(localStorage)) if (key.startsWith(`${userId}/`)) localStorage.removeItem(key);
  if (window.Notification) Object.defineProperty(Notification, 'permission', { value: 'default' });
}

async function settle(page, { server }: Scene) {
  await page.getByRole('heading').or(page.getByRole('dialog')).first().waitFor();
  const skeletons = page.getByRole('progressbar', { name: /^(Loading|Wird geladen|Caricamento)$/ });
  if (server === 'loading') await skeletons.first().waitFor();
  else await expect(skeletons).toHaveCount(0);
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy') &&
      document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
}

async function play(page, scene: Scene, ids) {
  await page.unrouteAll();
  if (scene.server)
    await page.route(
      ({ pathname }) =>
        SCREEN_DATA.test(pathname) || (scene.server === 'offline' && pathname.includes('health')),
      answers[scene.server],
    );
  await page
    .context()
    .setGeolocation(scene.unlocated ? null : { latitude: LUGANO.lat, longitude: LUGANO.lng });
  await page.goto('about:blank');
  await page.goto(scene.address.replace(/:(\w+)/, (_, name) => ids[name].id ?? ids[name]));
  await settle(page, scene);
  if (scene.photos) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /Choose photos|Fotos wählen|Scegli foto/ }).click();
    const files = scene.photos.map(async (name) => ({
      name: `${name}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawing(name),
    }));
    await (await chooser).setFiles(await Promise.all(files));
  }
  if (scene.typed) {
    const answer = page.waitForResponse((response) =>
      response.url().includes(`=${scene.typed.split(' ')[0]}`),
    );
    await page.locator('input, textarea').filter({ visible: true }).first().fill(scene.typed);
    await answer;
  }
  for (const label of scene.taps ?? []) {
    const name = new RegExp(`^(${label})`);
    await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).last().click();
    await settle(page, scene);
  }
  await settle(page, scene);
}

/** Fills a town, and shows each scene to `look` in turn. */
export async function visitScenes(
  { server, phone },
  scenes: Record<string, Scene>,
  { language = 'en', ...browser },
  look: (page: Page, name: string) => Promise<void>,
) {
  const { users, gifts, campaigns, threads } = await fillTown(server, language);
  const pages = {};

  async function open(user) {
    const page = await phone({ ...browser, ...(!user && { locale: language }) });
    if (!user) return page;
    await page.goto('/');
    await signIn(page, user.email);
    await expect(field(page, 'Password')).toBeHidden();
    await page.addInitScript(`if (location.origin !== 'null') (${startAfresh})('${user.id}')`);
    return page;
  }

  for (const [name, scene] of Object.entries(scenes)) {
    const { as = 'member' } = scene;
    pages[as] ??= await open(users[as]);
    await play(pages[as], scene, { ...gifts, ...campaigns, ...threads });
    await look(pages[as], name);
  }
}
