import sharp from 'sharp';
import { expect } from 'vitest';
import { clientFor, PASSWORD, signUp } from '../../apps/server/src/testing/client';
import { times } from './processes';

/** Pairs of neighbours who give, reserve and write without pause, and note what the server acknowledged. */
export async function prepareLoad(url: string, pairCount = 3) {
  const pairs = await times(pairCount, () => times(2, () => signUp(url)));
  const acknowledged = { gifts: [], reservations: [], messages: [] };
  const refusals = [];
  const accepted = ({ status, body }) => {
    if (status === 200) return body;
    refusals.push(body.code);
    throw new Error(body.code);
  };

  async function handOver([giver, taker]) {
    const input = await giver.giftInput();
    // A refused upload leaves no key. It is tried once more, to learn the reason.
    if (!input.photos[0]) input.photos = [accepted(await giver.upload(await pixel())).key];
    const { id } = accepted(await giver.post('/gifts', input));
    acknowledged.gifts.push(id);
    const { threadId } = accepted(await taker.post(`/gifts/${id}/reserve`));
    acknowledged.reservations.push(id);
    const message = accepted(await taker.post(`/threads/${threadId}/messages`, { text: `Grüezi 🪑 ${id}` }));
    acknowledged.messages.push({ threadId, id: message.id });
    accepted(await giver.post(`/gifts/${id}/give`));
  }

  return {
    acknowledged,
    refusals,
    /** Returns the function that stops it. */
    start() {
      let isOn = true;
      const loops = pairs.map(async (pair) => {
        while (isOn)
          await finishHeld(pair)
            .then(() => handOver(pair))
            .catch(pause);
      });
      return () => {
        isOn = false;
        return Promise.all(loops);
      };
    },
    /** Every one of `expected` is on that server, and every gift there has its photos. */
    async verify(serverUrl: string, expected = acknowledged) {
      const stored = { gifts: [], reservations: [], messages: [] };
      for (const [{ email }] of pairs) {
        const { body } = await clientFor(serverUrl).post('/auth/login', { email, password: PASSWORD });
        const giver = clientFor(serverUrl, body.token);
        for (const gift of await wholeList(giver, '/me/gifts')) {
          await expectPhotos(serverUrl, gift.photos);
          stored.gifts.push(gift.id);
          if (!gift.threadId) continue;
          stored.reservations.push(gift.id);
          const { items } = (await giver.get(`/threads/${gift.threadId}/messages`)).body;
          stored.messages.push(...items.map(({ id }) => ({ threadId: gift.threadId, id })));
        }
      }
      for (const [kind, list] of Object.entries(expected)) {
        expect(list.length).toBeGreaterThan(0);
        expect(stored[kind]).toEqual(expect.arrayContaining(list));
      }
    },
  };
}

const pixel = () =>
  sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
const pause = () => new Promise((resolve) => setTimeout(resolve, 50));

/** Reservations that a fault cut short would add up to the limit of five. */
async function finishHeld([giver]) {
  for (const { id } of (await giver.get('/me/gifts?state=reserved')).body.items ?? [])
    await giver.post(`/gifts/${id}/give`);
}

async function wholeList(client, path, cursor = '') {
  const { items, nextCursor } = (await client.get(`${path}?limit=100${cursor}`)).body;
  return nextCursor ? [...items, ...(await wholeList(client, path, `&cursor=${nextCursor}`))] : items;
}

export async function expectPhotos(url: string, keys: string[]) {
  expect(keys.length).toBeGreaterThan(0);
  for (const path of keys.flatMap((key) => [key, `${key}?size=thumb`])) {
    const response = await fetch(`${url}/photos/${path}`);
    expect(response.status).toBe(200);
    // Decoding fails on a file that was cut short.
    await sharp(Buffer.from(await response.arrayBuffer()))
      .raw()
      .toBuffer();
  }
}
