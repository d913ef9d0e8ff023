import { z } from 'zod';
import type { Endpoint } from '../api';

export const photoLimits = {
  uploadBytes: 25 * 1024 * 1024,
  uploadPixels: 110_000_000,
  longSide: 1600,
  storedBytes: 2_000_000,
  thumbnailBytes: 40_000,
} as const;

export const photoKey = z.string().regex(/^gifts\/[\w-]{1,64}\/[\da-f-]{36}\.jpg$/, 'unknown_photo');

export type PhotoSize = 'thumb' | 'full';

export const photoApi = {
  upload: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a photo, as the multipart field `file`',
    access: 'signedIn',
    output: z.object({ key: photoKey }),
  },
} as const satisfies Record<string, Endpoint>;
