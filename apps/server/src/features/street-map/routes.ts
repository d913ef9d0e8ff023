import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { languages } from '@free-goods/domain/accounts';
import { Refusal } from '@free-goods/domain/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { z } from 'zod';
import { DAY, SECOND } from '../../infra/clock';
import type { Route } from '../../infra/http/routes';
import type { Settings } from '../../infra/settings';
import { openTiles } from './tiles';

const STYLE_PATH = '/map/style.json';
const CACHING = `public, max-age=${DAY / SECOND}`;
const PROTOBUF = 'application/x-protobuf';
const compress = promisify(gzip);

const index = z
  .string()
  .regex(/^\d{1,8}$/)
  .transform(Number);
const tileParams = z
  .object({ zoom: index, x: index, y: index })
  .refine(({ zoom, x, y }) => zoom <= 26 && Math.max(x, y) < 2 ** zoom);
const fontParams = z.object({
  font: z.string().regex(/^\w[\w ,-]*$/),
  range: z.string().regex(/^\d+-\d+\.pbf$/),
});
const spriteParams = z.object({ name: z.string().regex(/^\w+(@2x)?\.(json|png)$/) });

/** Without TLS a server is opened under several names, such as localhost and its address on the Wi-Fi. */
function originFor({ isHttps, publicUrl }: Settings, { protocol, host }: FastifyRequest): string {
  return isHttps ? publicUrl : `${protocol}://${host}`;
}

export function mapStyleUrl(settings: Settings, request: FastifyRequest): string {
  const isOwn = settings.mapStyleUrl === settings.publicUrl + STYLE_PATH;
  return isOwn ? originFor(settings, request) + STYLE_PATH : settings.mapStyleUrl;
}

async function send(reply: FastifyReply, type: string, content: Buffer): Promise<FastifyReply> {
  reply.type(type).header('vary', 'accept-encoding');
  if (new Negotiator(reply.request.raw).encoding(['gzip']) !== 'gzip') return reply.send(content);
  return reply.header('content-encoding', 'gzip').send(await compress(content));
}

function readIfThere(path: string): Promise<Buffer | undefined> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
}

async function addMapRoutes(app: FastifyInstance, settings: Settings, folder: string): Promise<void> {
  const { styleFor } = await import('./style');
  const tiles = await openTiles(folder);
  app.addHook('onClose', tiles.close);

  function get<Params>(
    path: string,
    params: z.ZodType<Params>,
    find: (params: Params) => Promise<[type: string, content: Buffer | undefined]>,
  ): void {
    app.get(path, { schema: { hide: true, params } }, async (request, reply) => {
      const [type, content] = await find(request.params as Params);
      // MapLibre takes an empty tile or range of glyphs in its stride, but reports a missing one as an error.
      if (!content && type !== PROTOBUF) throw new Refusal('NOT_FOUND');
      reply.header('cache-control', CACHING);
      return content ? send(reply, type, content) : reply.status(204).send();
    });
  }

  app.get(STYLE_PATH, { schema: { hide: true } }, (request, reply) => {
    const language = new Negotiator(request.raw).language([...languages]) ?? 'en';
    const style = styleFor(`${originFor(settings, request)}/map`, tiles.header, language);
    return send(reply, 'application/json', Buffer.from(JSON.stringify(style)));
  });
  get('/map/tiles/:zoom/:x/:y', tileParams, async ({ zoom, x, y }) => [
    PROTOBUF,
    await tiles.read(zoom, x, y),
  ]);
  get('/map/fonts/:font/:range', fontParams, async ({ font, range }) => [
    PROTOBUF,
    await readIfThere(join(folder, 'fonts', font, range)),
  ]);
  get('/map/sprites/:name', spriteParams, async ({ name }) => [
    name.endsWith('.png') ? 'image/png' : 'application/json',
    await readIfThere(join(folder, 'sprites', name)),
  ]);
}

/** With MAP_DIR, this server draws the streets, and no third party learns where users look. */
export const streetMap: Route = (root, { settings }) => {
  const { mapDir } = settings;
  if (mapDir) root.register((app) => addMapRoutes(app, settings, mapDir));
};
