import type { Endpoint, Output, ValidInput } from '@free-goods/domain/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { type RateLimit, spend } from '../rate-limits';
import type { Services, Write } from '../services';
import { admit, type Caller } from './callers';
import { writeOnce } from './idempotency';

/** A validated request. Only a signed-in route has a caller. */
export type Call<E extends Endpoint> = ValidInput<E> &
  (E['access'] extends 'public' ? unknown : Caller) & { request: FastifyRequest; reply: FastifyReply };

export type Route = (app: FastifyInstance, services: Services) => void;

function schemaOf({ summary, access, params, query, body, output }: Endpoint): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: output },
  };
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (services: Services, call: Call<E>) => Promise<Output<E>>,
): Route {
  return (app, services) => {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      onRequest: endpoint.access === 'public' ? [] : [admit(endpoint.access)],
      preValidation: async (request) => {
        request.body ??= {};
      },
      handler: (request, reply) => {
        const { caller, params, query, body } = request;
        // Fastify has checked each part against the endpoint's schema.
        return handle(services, { params, query, body, request, reply, ...caller } as Call<E>);
      },
    });
  };
}

interface Command<E extends Endpoint> {
  /** Counted for each account. */
  limit?: RateLimit;
  /** Makes the change, with the caller's row locked, and returns the id of its result. */
  run(write: Write, call: Call<E>): Promise<string>;
  /** Shows that result as the caller may see it now. A repeated request gets only this. */
  present(services: Services, call: Call<E>, resultId: string): Promise<Output<E>>;
}

/** A signed-in write: one transaction, which acts once for each `Idempotency-Key`. */
export function command<E extends Endpoint & { access: Exclude<Endpoint['access'], 'public'> }>(
  endpoint: E,
  { limit, run, present }: Command<E>,
): Route {
  return route(endpoint, async (services, call) => {
    // A body that the route does not take has not been validated, and may be nested too deep to write out.
    const content = JSON.stringify(endpoint.body ? call.request.body : {});
    const resultId = await writeOnce(services, call.request, content, async (write) => {
      if (limit) await spend(write, limit, (call as unknown as Caller).userId);
      return run(write, call);
    });
    return present(services, call, resultId);
  });
}

/** The `present` of a command that has no result to show. */
export const showNothing = async (): Promise<Record<string, never>> => ({});

interface File {
  /** Ours, never a user's text. */
  name: string;
  type: string;
  content: string | NodeJS.ReadableStream;
}

/** A route that answers with a file to save. */
export function download<E extends Endpoint>(
  endpoint: E,
  make: (services: Services, call: Call<E>) => Promise<File>,
): Route {
  return route(endpoint, async (services, call) => {
    const { name, type, content } = await make(services, call);
    return call.reply
      .type(type)
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(content) as never;
  });
}
