import { availableParallelism } from 'node:os';
import { Refusal } from '@free-goods/domain/api';
import { type PhotoSize, photoLimits } from '@free-goods/domain/photos';
import pLimit from 'p-limit';
import sharp, { type JpegOptions, type Sharp } from 'sharp';

// Allow only the decoders that we need: SVG and the rest never see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);
sharp.concurrency(1);

// Each takes a core and one of libuv's four threads, which file reads and password hashes need too.
const rendering = pLimit(availableParallelism() > 4 ? 2 : 1);

const THUMBNAIL_SIDE = 400;
const FULL_ENCODINGS = [80, 65, 50, 35, 20, 5].map((quality) => ({ quality }));

/** Home shows a dozen at once, so each should be light. mozjpeg is slower, which so few pixels can afford. */
const THUMBNAIL_ENCODINGS = [60, 45, 30, 5].map((quality) => ({ quality, mozjpeg: true }));

function fitted(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

async function jpegWithin(image: Sharp, maxBytes: number, encodings: JpegOptions[]): Promise<Buffer> {
  for (const encoding of encodings) {
    const jpeg = await image.jpeg(encoding).toBuffer();
    if (jpeg.length <= maxBytes) return jpeg;
  }
  throw new Refusal('TOO_LARGE');
}

/** Upright, in sRGB and on white. sharp writes no metadata unless it is asked to. */
async function renderFull(upload: Buffer): Promise<Buffer> {
  const { longSide, uploadPixels, storedBytes } = photoLimits;
  // Cameras write small flaws that every viewer passes over, so a warning is no reason to refuse.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > uploadPixels) throw new Refusal('TOO_LARGE');
  const upright = fitted(image.autoOrient(), longSide).flatten({ background: 'white' }).toColourspace('srgb');
  return jpegWithin(upright, storedBytes, FULL_ENCODINGS);
}

async function render(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const full = await renderFull(upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('PHOTO_UNREADABLE');
  });
  const small = fitted(sharp(full), THUMBNAIL_SIDE);
  return { full, thumb: await jpegWithin(small, photoLimits.thumbnailBytes, THUMBNAIL_ENCODINGS) };
}

export function renderPhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  return rendering(render, upload);
}
