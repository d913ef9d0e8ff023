import { expect, test } from 'vitest';
import { DAY } from '../../infra/clock';
import { startServer } from '../../testing/server';

const MARKUP = '"><script>alert(1)</script>';

async function open(server, path, language = 'en') {
  const response = await fetch(`${server.url}/share/${path}`, { headers: { 'accept-language': language } });
  expect(response.headers.get('x-robots-tag')).toBe('noindex');
  return response.text();
}

test("a gift's page has a preview in the visitor's language, and no name, pin, street or markup", async () => {
  const server = await startServer();
  const [giver, taker] = [
    await server.user({ displayName: 'Lamp lover' }),
    await server.user({ displayName: 'Lamp seeker' }),
  ];
  const gift = await giver.publish({ description: `Lamp ${MARKUP}` });
  const path = `gifts/${gift.id}`;
  expect(await open(server, path, 'fr-CH, de-CH;q=0.8, en;q=0.5')).toContain('Zu verschenken · Lugano');
  await taker.post(`/${path}/reserve`);
  const page = await open(server, path);
  expect(page).toContain(
    `<meta property="og:image" content="http://localhost:3000/photos/${gift.photos[0]}">`,
  );
  for (const secret of ['Lamp lover', 'Lamp seeker', 'Nassa', '46.0', '<script'])
    expect(page).not.toContain(secret);

  await giver.post(`/${path}/give`);
  for (const closed of [await open(server, path), await open(server, 'gifts/unknown')]) {
    expect(closed).toContain('This is no longer available.');
    expect(closed).not.toMatch(/Lamp|photos\//);
  }
});

test("a campaign's page and poster show its progress until it expires", async () => {
  const server = await startServer();
  const owner = await server.user();
  const { location } = await owner.giftInput();
  const input = {
    title: `Room ${MARKUP}`,
    goal: MARKUP,
    durationDays: 7,
    location,
    items: [{ name: MARKUP, quantityNeeded: 4 }],
  };
  const path = `campaigns/${(await owner.post('/campaigns', input)).body.id}`;
  for (const page of [await open(server, path), await open(server, `${path}/poster`)]) {
    expect(page).toContain('Lugano · 0%');
    expect(page).not.toMatch(/<script|Nassa/);
  }
  server.wait(7 * DAY);
  for (const page of [await open(server, path), await open(server, `${path}/poster`)])
    expect(page).not.toContain('Room');
});
