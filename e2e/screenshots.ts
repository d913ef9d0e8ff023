// Not a test: `npm run screenshots` remakes the README's picture, and leaves every screen in test-results/screens.
import sharp from 'sharp';
import { drawing } from './support/drawings';
import { button, choosePhotos, field, shown, test } from './support/fixtures';

const FOLDER = 'test-results/screens';
const goods = [
  ['lamp', 'Reading lamp with a yellow shade', 'working', 0.002],
  ['chair', 'Poltroncina blu, comoda e pulita', 'working', 0.007],
  ['books', 'Drei Kochbücher, kaum benutzt', 'working', -0.012],
  ['teapot', 'Red teapot, small chip in the lid', 'partial', 0.03],
];

const looks = {
  phone: {},
  narrow: { language: 'de', viewport: { width: 320, height: 640 } },
  wide: { language: 'it', viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
};

test('screens', async ({ neighbour, phone }) => {
  const save = async (page, name) => {
    await page.waitForTimeout(1200);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  };
  const giver = await neighbour('Giver');
  const gifts = [];
  for (const [name, description, condition, away] of goods) {
    const location = {
      lat: 46.0101 + away,
      lng: 8.96 - away,
      town: 'Lugano',
      street: 'Via Nassa',
      houseNumber: '5',
    };
    gifts.push(await giver.api.publish({ description, condition, location }, await drawing(name)));
  }

  const needs = [
    { name: 'Chairs', quantityNeeded: 4 },
    { name: 'Desk lamps', quantityNeeded: 2 },
  ];
  const campaign = (
    await giver.api.post('/campaigns', {
      title: 'A room for homework',
      goal: 'We are furnishing a quiet room for after school.',
      durationDays: 7,
      location: gifts[0].location,
      items: needs,
    })
  ).body;
  const pledge = (api) =>
    api.post(`/campaigns/${campaign.id}/pledges`, { campaignItemId: campaign.items[0].id, quantity: 1 });

  for (const [look, options] of Object.entries(looks)) {
    const { page, api } = await neighbour('Taker', options);
    await save(page, `${look}-home`);
    await page.getByRole('radio').last().click();
    await save(page, `${look}-map`);
    const pledgeId = (await pledge(api)).body.id;
    for (const action of ['accept', 'receive']) await giver.api.post(`/pledges/${pledgeId}/${action}`);
    await pledge(api);
    const path = `/gifts/${gifts[0].id}`;
    const { threadId } = (await api.post(`${path}/reserve`)).body;
    await api.post(`/threads/${threadId}/messages`, { text: 'Pickup at 6pm?' });
    await giver.api.post(`/threads/${threadId}/messages`, { text: 'Perfect. Ring at the green door.' });
    for (const [name, address] of Object.entries({
      gift: path,
      messages: '/messages',
      thread: `/messages/${threadId}`,
      profile: '/profile',
      campaigns: '/campaigns',
      campaign: `/campaigns/${campaign.id}`,
      launch: '/campaigns/new',
      give: '/give',
    })) {
      await page.goto(`/app${address}`);
      await save(page, `${look}-${name}`);
    }
    if (look === 'phone') {
      await giver.page.goto(`/app${path}`);
      await shown(giver.page, 'Reserved by').waitFor();
      await save(giver.page, 'phone-own-gift');
      await giver.page.goto(`/app/campaigns/${campaign.id}`);
      await save(giver.page, 'phone-own-campaign');
      await choosePhotos(page);
      await field(page, 'Description').fill('Lamp');
      await button(page, 'Publish').click();
      await save(page, 'phone-give-error');
      const visitor = await phone();
      await visitor.goto('/');
      await save(visitor, 'phone-welcome');
    }
    await api.post(`${path}/cancel`);
  }

  const overview = ['home', 'gift', 'thread'].map((name) => `${FOLDER}/phone-${name}.png`);
  await sharp(overview, { join: { across: 3, shim: 24, background: 'white' } })
    .png({ palette: true })
    .toFile('docs/images/overview.png');
});
