import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);

const host = z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name');
const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const folder = z
  .string()
  .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), 'must be a folder')
  .transform((path) => resolve(path));

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(item));
}

const DEFAULT_MAP_STYLE = 'https://tiles.openfreemap.org/styles/liberty';
const companions = [
  ['S3_URL', 'S3_ACCESS_KEY_ID'],
  ['S3_URL', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
] as const;

const environment = z
  .object({
    HOST: host.default('127.0.0.1'),
    PORT: port.default(3000),
    DATA_DIR: z.string().default('./data'),
    PUBLIC_URL: webAddress.optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
      .optional(),
    S3_URL: webAddress.regex(/\/\/[^/]+\/[^/]/, 'must end in the name of the bucket').optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }).optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]+@[^\r\n]+$/, 'must hold an e-mail address')
      .optional(),
    MAP_STYLE_URL: webAddress.optional(),
    MAP_ORIGINS: listOf(webAddress).default([]),
    MAP_DIR: folder.optional(),
    LEGAL_DIR: folder.optional(),
    OPERATOR_CONTACT: z.string().optional(),
    SENTRY_DSN: webAddress.regex(/\/\/\w+(:\w*)?@.+\/\d+$/, 'must be a DSN from Sentry').optional(),
    METRICS_PORT: port.optional(),
    METRICS_HOST: host.default('127.0.0.1'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    WEB_PUSH_ORIGINS: listOf(webAddress).default([]),
    TRUST_PROXY: listOf(addressOrRange).optional(),
    RATE_LIMITS: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['on', 'off'], 'must be on or off'))
      .default('on'),
  })
  .superRefine((values, context) => {
    for (const [given, needed] of companions)
      if (values[given] && !values[needed])
        context.addIssue({ code: 'custom', path: [needed], message: `is required with ${given}` });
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
  s3: { url: string; accessKeyId: string; secretAccessKey: string; region: string | undefined } | undefined;
  mail: { smtpUrl: string; from: string } | undefined;
  mapStyleUrl: string;
  /** Where the style's tiles, fonts and sprites lie, if not at its own origin. */
  mapOrigins: string[];
  mapDir: string | undefined;
  legalDir: string | undefined;
  operatorContact: string | undefined;
  sentryDsn: string | undefined;
  metrics: { host: string; port: number } | undefined;
  expoAccessToken: string | undefined;
  webPushOrigins: string[];
  trustedProxies: string[] | undefined;
  rateLimits: boolean;
}

/** Throws an error that names each bad setting. A blank value counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = data;
  const publicUrl = new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    publicUrl: publicUrl.origin,
    isHttps: publicUrl.protocol === 'https:',
    databaseUrl: data.DATABASE_URL,
    s3:
      url && accessKeyId && secretAccessKey
        ? { url, accessKeyId, secretAccessKey, region: data.S3_REGION }
        : undefined,
    mail: data.SMTP_URL && data.MAIL_FROM ? { smtpUrl: data.SMTP_URL, from: data.MAIL_FROM } : undefined,
    mapStyleUrl:
      data.MAP_STYLE_URL ?? (data.MAP_DIR ? `${publicUrl.origin}/map/style.json` : DEFAULT_MAP_STYLE),
    mapOrigins: data.MAP_ORIGINS.map((address) => new URL(address).origin),
    mapDir: data.MAP_DIR,
    legalDir: data.LEGAL_DIR,
    operatorContact: data.OPERATOR_CONTACT,
    sentryDsn: data.SENTRY_DSN,
    metrics:
      data.METRICS_PORT === undefined ? undefined : { host: data.METRICS_HOST, port: data.METRICS_PORT },
    expoAccessToken: data.EXPO_ACCESS_TOKEN,
    webPushOrigins: data.WEB_PUSH_ORIGINS.map((address) => new URL(address).origin),
    trustedProxies: data.TRUST_PROXY,
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
