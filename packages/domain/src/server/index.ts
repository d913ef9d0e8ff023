import { z } from 'zod';
import type { Endpoint } from '../api';

export const serverApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
  info: {
    method: 'GET',
    path: '/server',
    summary: 'Read the settings that an app needs',
    access: 'public',
    output: z.object({ mapStyleUrl: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
