import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The file stays in the cache, since on Android the receiving app reads it after the sheet has closed. */
export async function saveFile(name: string, mimeType: string, content: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, 'saved', name);
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
