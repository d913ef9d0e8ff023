import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { button, card, expect, test } from './support/fixtures';
import { screens, troubles } from './support/scenes';
import { visitScenes } from './support/stage';

const PARTS = 4;
// The screens share the parts that show waiting and failure, so a grid and a list stand for all.
const scenes = Object.entries({ ...screens, ...troubles(['home', 'messages']) });

test('every route has a scene', () => {
  // The module itself loads only inside the app.
  const [, table] = readFileSync('apps/mobile/src/navigation/linking.ts', 'utf8').split('screens: {');
  const routes = [...table.matchAll(/'([^']*)'/g)].map(([, path]) => `/app/${path}`);
  const shape = (address) => address.replace(/:\w+/g, ':id');
  const covered = scenes.map(([, { address }]) => shape(address));

  expect(routes).toContain('/app/gifts/:id');
  expect(routes.filter((route) => !covered.includes(shape(route)))).toEqual([]);
});

for (let part = 0; part < PARTS; part++)
  test(`axe finds nothing, light or dark, in part ${part + 1} of the scenes`, async ({ server, phone }) => {
    test.slow();
    const size = Math.ceil(scenes.length / PARTS);
    const found = [];
    await visitScenes(
      { server, phone },
      Object.fromEntries(scenes.slice(part * size, (part + 1) * size)),
      {},
      async (page, name) => {
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
          // Legacy mode only skips a helper page, which frames from other origins would need.
          const { violations } = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .setLegacyMode()
            .analyze();
          found.push(
            ...violations.map(
              ({ id, nodes }) => `${name}, ${colorScheme}: ${id} at ${nodes[0].html.slice(0, 200)}`,
            ),
          );
        }
      },
    );
    expect(found).toEqual([]);
  });

test('focus goes to a screen or sheet that opens, and back to what opened it', async ({ neighbour }) => {
  const { page, api } = await neighbour();
  await api.publish();
  await page.reload();
  const lamp = card(page, 'A brass reading lamp');
  await lamp.press('Enter');
  await expect(page.getByRole('heading', { name: 'Gift', exact: true })).toBeFocused();

  await button(page, 'Withdraw').press('Enter');
  await expect(page.getByRole('heading', { name: 'Withdraw this gift?' })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await expect(button(page, 'Close')).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Withdraw')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(lamp).toBeFocused();
});

test('Space ticks a checkbox, and the arrows move through radios', async ({ neighbour }) => {
  const { page } = await neighbour();
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  await button(page, 'Give').click();
  await radio('Working').press('ArrowRight');
  await expect(radio('Partly working')).toBeChecked();
  await expect(radio('Partly working')).toBeFocused();
  await radio('Working').press('ArrowLeft');
  await expect(radio('Not working')).toBeChecked();
  await radio('Working').press('Space');
  await expect(radio('Working')).toBeChecked();

  await page.goto('/app/campaigns');
  await page.getByRole('checkbox', { name: 'Ending soon' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Ending soon' })).toBeChecked();
});
