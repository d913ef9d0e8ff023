import { File, Paths } from 'expo-file-system';
import { photoFiles } from './photo-files';
import { pickedPicture, unreleased } from './testing/image-manipulator';

// The files are in expo-file-system's own in-memory stand-in.
jest.mock('expo-image-manipulator', () => require('./testing/image-manipulator'));

afterEach(async () => {
  await photoFiles.remove('a.jpg');
  expect(Paths.cache.list()).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test.each([
  ['a HEIC becomes a JPEG of 1600 px', {}, { width: 1200, height: 1600, format: 'jpeg', compress: 0.8 }],
  ['a small photo is not enlarged', { width: 640, height: 480 }, { width: 640, height: 480 }],
  ['a heavy one loses quality until it fits', { bytes: 3_000_000 }, { format: 'jpeg', compress: 0.6 }],
  ['a PNG stays one', { mimeType: 'image/png' }, { format: 'png' }],
  ['a heavy PNG does not', { mimeType: 'image/png', bytes: 2_100_000 }, { format: 'jpeg' }],
])('%s', async (_, picture, kept) => {
  await photoFiles.keep('a.jpg', pickedPicture(picture));
  expect(JSON.parse(await (await photoFiles.read('a.jpg')).text())).toMatchObject(kept);
  expect(await photoFiles.previewUri('a.jpg')).toContain(Paths.document.uri);
});

test('a photo that stays too heavy is refused', async () => {
  await expect(photoFiles.keep('a.jpg', pickedPicture({ bytes: 5_100_000 }))).rejects.toThrow('small enough');
  expect((await photoFiles.read('a.jpg')).size).toBe(0);
});

test('a file that is no picture is refused, and one outside the cache is left alone', async () => {
  const original = new File(Paths.document, 'letter.txt');
  original.write('Dear neighbour');
  await expect(photoFiles.keep('a.jpg', { uri: original.uri })).rejects.toThrow();
  expect(original.exists).toBe(true);
});
