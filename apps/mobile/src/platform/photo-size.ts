import { photoLimits } from '@free-goods/domain/photos';

export const JPEG_QUALITIES = [0.8, 0.6, 0.4];

interface Size {
  width: number;
  height: number;
}

export function fitted({ width, height }: Size): Size {
  const scale = Math.min(1, photoLimits.longSide / Math.max(width, height));
  return { width: Math.ceil(width * scale - 0.001), height: Math.ceil(height * scale - 0.001) };
}
