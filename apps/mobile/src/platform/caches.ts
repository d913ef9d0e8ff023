import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Drops the photos that were shown and the files that were saved. */
export async function clearCaches(): Promise<void> {
  const saved = new Directory(Paths.cache, 'saved');
  if (saved.exists) saved.delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
