import { z } from 'zod';
import { languages } from '../accounts';
import type { Endpoint } from '../api';

export const serverApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
  legal: {
    method: 'GET',
    path: '/share/legal',
    summary: "Read the community's rules and the privacy notice",
    access: 'public',
    query: z.object({ language: z.enum(languages).default('en') }),
    output: z.object({ rules: z.string(), privacy: z.string() }),
  },
  info: {
    method: 'GET',
    path: '/server',
    summary: 'Read the settings that an app needs',
    access: 'public',
    output: z.object({
      mapStyleUrl: z.string(),
      /** Whether the server can send e-mail. */
      hasMail: z.boolean(),
      operatorContact: z.string().nullable(),
      sentryDsn: z.string().nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
