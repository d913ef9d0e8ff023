import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { Route } from '../../infra/http/routes';
import { contentPolicy } from './content-policy';

// The build puts the web app in dist/web, beside this code's bundle in dist/server.
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));
const NAMED_BY_CONTENT = /^(_expo\/static|assets)\//;
const hidden = { schema: { hide: true } };

export const webApp: Route = (app, { settings }) => {
  const policy = contentPolicy(settings);
  app.register(fastifyStatic, { root: WEB_ROOT, serve: false, preCompressed: true, cacheControl: false });
  for (const path of ['/', '/app']) app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    // An address without a file ending is a screen, and the app routes it.
    const file = extname(path) ? path : 'index.html';
    const caching = NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.headers({ 'cache-control': caching, 'content-security-policy': policy }).sendFile(file);
  });
};
