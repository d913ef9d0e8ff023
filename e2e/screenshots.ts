// Not a test. `npm run screenshots` remakes the pictures in docs/images.
// With SCREENS set to a pattern, such as `.` or `^gift`, it saves those scenes in every look instead.
import sharp from 'sharp';
import { test } from './support/fixtures';
import { screens, troubles } from './support/scenes';
import { visitScenes } from './support/stage';

const FOLDER = 'test-results/screens';
/** A map's canvas does not say when it is drawn. */
const PAINT_MS = 400;

const pictures = {
  overview: ['home', 'gift', 'thread', 'campaigns'],
  giving: ['give-filled', 'gift-own'],
  pickups: ['thread-pickup', 'thread'],
  campaigns: ['campaign', 'campaign-own'],
};

const looks = {
  phone: { scenes: { ...screens, ...troubles() } },
  narrow: { language: 'de', viewport: { width: 320, height: 568 } },
  wide: { language: 'it', viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
  large: { textScale: 2 },
};

/** Enlarges the text alone, as a phone's setting does. */
function scaleText(scale) {
  const sizes = [...document.querySelectorAll('[dir=auto], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, ...values } of sizes)
    for (const [name, value] of Object.entries(values)) element.style[name] = `calc(${value} * ${scale})`;
}

async function capture(page, path?) {
  await page.waitForTimeout(PAINT_MS);
  return page.screenshot({ path });
}

const pick = (scenes, isWanted) =>
  Object.fromEntries(Object.entries(scenes).filter(([name]) => isWanted(name)));
const wanted = process.env.SCREENS;

if (wanted)
  for (const [look, { scenes = screens, textScale, ...options }] of Object.entries(looks))
    test(look, ({ server, phone }) =>
      visitScenes(
        { server, phone },
        pick(scenes, (name) => name.match(wanted)),
        options,
        async (page, name) => {
          if (textScale) await page.evaluate(scaleText, textScale);
          await capture(page, `${FOLDER}/${look}-${name}.png`);
        },
      ),
    );
else
  test('pictures for the docs', async ({ server, phone }) => {
    const shots = {};
    const scenes = pick(screens, (name) => Object.values(pictures).flat().includes(name));
    await visitScenes({ server, phone }, scenes, { deviceScaleFactor: 1.5 }, async (page, name) => {
      shots[name] = await capture(page);
    });
    for (const [picture, names] of Object.entries(pictures))
      await sharp(
        names.map((name) => shots[name]),
        { join: { across: names.length, shim: 36, background: 'white' } },
      )
        .png({ palette: true })
        .toFile(`docs/images/${picture}.png`);
  });
