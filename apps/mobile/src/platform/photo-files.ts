import { photoLimits } from '@free-goods/domain/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { PickedPhoto } from './photo-picker';
import { fitted, JPEG_QUALITIES } from './photo-size';

/** Compressed photos that wait on the device for their upload, across restarts. */
export interface PhotoFiles {
  keep(name: string, picked: PickedPhoto): Promise<void>;
  previewUri(name: string): Promise<string>;
  /** A photo that is gone reads as empty. */
  read(name: string): Promise<Blob>;
  remove(name: string): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.document, 'draft-photos');
const fileOf = (name: string): File => new File(folder(), name);

function discard(file: File): void {
  if (file.exists) file.delete();
}

/** Decodes whatever the phone can, HEIC included, and turns it upright. */
async function shrunk(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    return await context.resize(fitted(original)).renderAsync();
  } finally {
    // A decoded 48-megapixel photo takes 190 MB, too much to leave to the garbage collector.
    original?.release();
    context.release();
  }
}

async function compressed(image: ImageRef, mimeType: string | undefined): Promise<File> {
  const jpegs = JPEG_QUALITIES.map((compress) => ({ format: SaveFormat.JPEG, compress }));
  // A PNG stays one if it fits, so that the server can put its transparency on white.
  for (const options of mimeType === 'image/png' ? [{ format: SaveFormat.PNG }, ...jpegs] : jpegs) {
    const saved = new File((await image.saveAsync(options)).uri);
    if (saved.size <= photoLimits.storedBytes) return saved;
    discard(saved);
  }
  throw new Error('The photo could not be made small enough.');
}

export const photoFiles: PhotoFiles = {
  async keep(name, { uri, mimeType }) {
    let image: ImageRef | undefined;
    try {
      image = await shrunk(uri);
      const saved = await compressed(image, mimeType);
      folder().create({ idempotent: true });
      await saved.move(fileOf(name));
    } finally {
      image?.release();
      // The picker's copy of the original can say where it was taken.
      if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
    }
  },
  previewUri: async (name) => fileOf(name).uri,
  // A phone's `fetch` takes this File as a form part, and refuses `{ uri, name, type }`.
  read: async (name) => fileOf(name),
  remove: async (name) => discard(fileOf(name)),
};
