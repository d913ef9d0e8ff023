import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { Refusal } from '@free-goods/domain/api';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { MINUTE } from '../clock';
import type { Services } from '../services';
import type { Authenticate } from './callers';
import { answerError } from './errors';
import { zodValidator } from './validation';

const MAX_JSON_BYTES = 64 * 1024;

/** An action without arguments may come with an empty body, which Fastify's own parser refuses. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}

/** The HTTP server with everything but its routes. */
export async function createApp(
  { settings, log }: Services,
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's request lines hold the address and the query string, and so a user's position.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    // A request that arrives on an open connection during a stop is still answered.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 5 * MINUTE,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: answerError,
  });
  app.decorate('authenticate', authenticate);
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(zodValidator);
  // Views name each field that they send, so answers need no second pass through their schema.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('NOT_FOUND'), request, reply));
  acceptEmptyJson(app);
  // Made once: @fastify/helmet would make it again for each request.
  const addSecurityHeaders = helmet({
    contentSecurityPolicy: false,
    frameguard: { action: 'deny' },
    strictTransportSecurity: settings.isHttps && { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-request-id', request.id);
    // Pages replace this policy with their own.
    reply.header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
    addSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime * 10) / 10;
    log.info({ method, route: routeOptions.url, status: statusCode, ms }, 'request');
    done();
  });

  await app.register(cookie);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Free Goods Sharing', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
