import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { clearCaches } from './caches';
import { saveFile } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const save = (text) => saveFile('pickup.ics', 'text/calendar', Uint8Array.from(Buffer.from(text)).buffer);

test('a file replaces the last of its name, is shared, and goes with the caches', async () => {
  await save('the first, and longer');
  await save('the second');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual([expect.stringMatching(/pickup\.ics$/), { mimeType: 'text/calendar' }]);
  expect(await new File(uri).text()).toBe('the second');

  await clearCaches();
  expect(new File(uri).exists).toBe(false);
  await clearCaches();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(2);
});
