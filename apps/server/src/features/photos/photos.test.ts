import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY } from '../../infra/clock';
import { plainImage } from '../../testing/client';
import { startServer } from '../../testing/server';

/** Uploads a file, checks what holds for every stored photo, and returns it and its thumbnail. */
async function stored(file) {
  const server = await startServer();
  const { key } = (await (await server.user()).upload(file)).body;
  const images = [];
  for (const [query, maxBytes] of [
    ['', 2_000_000],
    ['?size=thumb', 40_000],
  ]) {
    const response = await fetch(`${server.url}/photos/${key}${query}`);
    expect(response.headers.get('cache-control')).toBe('private, max-age=86400');
    expect(response.headers.get('x-robots-tag')).toBe('noindex');
    const image = sharp(Buffer.from(await response.arrayBuffer()));
    const { format, space, size, width, height, exif, icc, xmp } = await image.metadata();
    expect({ format, space, metadata: exif ?? icc ?? xmp }).toEqual({
      format: 'jpeg',
      space: 'srgb',
      metadata: undefined,
    });
    expect(size).toBeLessThanOrEqual(maxBytes);
    expect(Math.max(width, height)).toBeLessThanOrEqual(1600);
    images.push({ width, height, means: (await image.stats()).channels.map(({ mean }) => Math.round(mean)) });
  }
  return images;
}

test('a sideways photo with GPS data is stored upright and bare', async () => {
  const file = await plainImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitude: '46/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await stored(file)).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 300, height: 400 },
  ]);
});

test.each(['png', 'webp', 'avif'])('transparency in %s lands on white', async (format) => {
  const [full] = await stored(await plainImage().ensureAlpha(0).toFormat(format).toBuffer());
  expect(full.means).toEqual([255, 255, 255]);
});

test('noise, the worst case for JPEG, keeps to the size limits', async () => {
  const noise = sharp(randomBytes(1600 * 1600 * 3), { raw: { width: 1600, height: 1600, channels: 3 } });
  expect((await stored(await noise.png().toBuffer()))[0].width).toBe(1600);
});

test('other files get a named refusal', async () => {
  const user = await (await startServer()).user();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const cutOff = (await plainImage(800, 800).jpeg().toBuffer()).subarray(0, 1500);
  for (const file of [svg, cutOff, Buffer.alloc(0), await plainImage().gif().toBuffer()])
    expect((await user.upload(file)).body.code).toBe('PHOTO_UNREADABLE');
  expect((await user.upload(Buffer.alloc(25 * 1024 * 1024 + 1))).body.code).toBe('TOO_LARGE');
  expect((await user.post('/photos', {})).body.data.fields).toEqual({ file: 'required' });
});

test('only the uploader attaches a photo, and an unused one goes after seven days', async () => {
  const server = await startServer();
  const [giver, stranger] = await server.users(2);
  const gift = await giver.publish();
  const [kept] = gift.photos;
  expect((await stranger.publish({ photos: [kept] })).data.fields).toEqual({ 'photos.0': 'unknown_photo' });
  const other = await giver.publish();
  await giver.patch(`/gifts/${other.id}`, { version: other.version, photos: [kept] });
  const statusesAfter = async (days) => {
    server.wait(days * DAY);
    await server.runChores();
    return Promise.all(
      [kept, other.photos[0]].map(
        async (key) => (await fetch(`${server.url}/photos/${key}`, { method: 'HEAD' })).status,
      ),
    );
  };
  expect(await statusesAfter(6)).toEqual([200, 200]);
  expect(await statusesAfter(1)).toEqual([200, 404]);
});

// Files from real cameras are other people's work, so they are not part of the project.
const folder = process.env.TEST_PHOTOS_DIR;
for (const name of folder ? readdirSync(folder).filter((file) => !file.endsWith('.md')) : []) {
  test(`a real photo: ${name}`, async () => {
    const file = readFileSync(join(folder, name));
    if (/\.heic$/i.test(name))
      return expect((await (await (await startServer()).user()).upload(file)).body.code).toBe(
        'PHOTO_UNREADABLE',
      );
    const { autoOrient: shown } = await sharp(file).metadata();
    for (const { width, height } of await stored(file))
      expect(width / height).toBeCloseTo(shown.width / shown.height, 1);
  });
}
