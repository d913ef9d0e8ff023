import { photoLimits } from '@free-goods/domain/photos';
import { del, get, set } from 'idb-keyval';
import type { PhotoFiles } from './photo-files';
import { fitted, JPEG_QUALITIES } from './photo-size';

async function drawOnWhite(uri: string): Promise<HTMLCanvasElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), fitted(image));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

// Bytes, not a Blob, which Safari refuses to store in a private window.
async function read(name: string): Promise<Blob> {
  return new Blob([(await get<ArrayBuffer>(name)) ?? ''], { type: 'image/jpeg' });
}

const previews = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(name, { uri }) {
    const canvas = await drawOnWhite(uri);
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      if (jpeg && jpeg.size <= photoLimits.storedBytes) return set(name, await jpeg.arrayBuffer());
    }
    throw new Error('The photo could not be made small enough.');
  },
  async previewUri(name) {
    const uri = previews.get(name) ?? URL.createObjectURL(await read(name));
    previews.set(name, uri);
    return uri;
  },
  read,
  remove(name) {
    URL.revokeObjectURL(previews.get(name) ?? '');
    previews.delete(name);
    return del(name);
  },
};
