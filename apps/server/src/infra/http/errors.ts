import { type ErrorBody, errors, invalidField, Refusal } from '@free-goods/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../outages';

const RETRY_AFTER_SECONDS = 5;

/** Fastify and its plugins refuse malformed requests with a status of their own. */
function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal('UNAVAILABLE');
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('TOO_LARGE');
  if (status === 403 || status === 404 || status === 414) return new Refusal('NOT_FOUND');
  return status < 500 ? invalidField('body', 'invalid') : new Refusal('INTERNAL');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, data } = asRefusal(error);
  if (code === 'INTERNAL')
    request.log.error(
      { err: error, route: request.routeOptions.url, userId: request.caller?.userId },
      'request failed',
    );
  if (code === 'UNAVAILABLE') {
    // A warning, so that an outage does not send one error report for each request.
    request.log.warn(
      { err: error, route: request.routeOptions.url },
      'request met an outage or a full queue',
    );
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  if (data?.retryAfterSeconds) reply.header('retry-after', data.retryAfterSeconds);
  const body: ErrorBody = { code, message, ...(data && { data }) };
  reply.status(errors[code][0]).header('cache-control', 'no-store').send(body);
}
