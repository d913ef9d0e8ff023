import { photoLimits } from '@free-goods/domain/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitted, JPEG_QUALITIES } from './photo-size';

/** Compressed photos that wait on the device for their upload, across restarts. */
export interface PhotoFiles {
  keep(name: string, picked: { uri: string; mimeType?: string }): Promise<void>;
  previewUri(name: string): Promise<string>;
  read(name: string): Promise<Blob>;
  remove(name: string): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.document, 'draft-photos');
const fileOf = (name: string): File => new File(folder(), name);

export const photoFiles: PhotoFiles = {
  async keep(name, { uri, mimeType }) {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const resized = await ImageManipulator.manipulate(original).resize(fitted(original)).renderAsync();
    const jpegs = JPEG_QUALITIES.map((compress) => ({ format: SaveFormat.JPEG, compress }));
    // A PNG stays one if it fits, so that the server can put its transparency on white.
    for (const options of mimeType === 'image/png' ? [{ format: SaveFormat.PNG }, ...jpegs] : jpegs) {
      const saved = new File((await resized.saveAsync(options)).uri);
      if (saved.size > photoLimits.storedBytes) continue;
      folder().create({ idempotent: true });
      return saved.move(fileOf(name));
    }
    throw new Error('The photo could not be made small enough.');
  },
  previewUri: async (name) => fileOf(name).uri,
  read: async (name) => fileOf(name),
  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
