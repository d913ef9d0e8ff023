import { resolve } from 'node:path';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);

const environment = z
  .object({
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
      .default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    DATA_DIR: z.string().default('./data'),
    PUBLIC_URL: webAddress.optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
      .optional(),
    MAP_STYLE_URL: webAddress.default('https://tiles.openfreemap.org/styles/liberty'),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .pipe(z.array(addressOrRange))
      .optional(),
    RATE_LIMITS: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['on', 'off'], 'must be on or off'))
      .default('on'),
  })
  .refine((values) => values.TRUST_PROXY || !/^https:/i.test(values.PUBLIC_URL ?? ''), {
    path: ['TRUST_PROXY'],
    error: 'is required with an https PUBLIC_URL, or all users would share the limits of one address',
  });

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  publicUrl: string;
  isHttps: boolean;
  databaseUrl: string | undefined;
  mapStyleUrl: string;
  trustedProxies: string[] | undefined;
  rateLimits: boolean;
}

/** Throws an error that names each bad setting. A blank value counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  const publicUrl = new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    publicUrl: publicUrl.origin,
    isHttps: publicUrl.protocol === 'https:',
    databaseUrl: data.DATABASE_URL,
    mapStyleUrl: data.MAP_STYLE_URL,
    trustedProxies: data.TRUST_PROXY,
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
