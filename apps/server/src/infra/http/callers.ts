import { Refusal } from '@free-goods/domain/api';
import type { FastifyRequest } from 'fastify';

export interface Caller {
  userId: string;
  signInId: string;
}

/** Finds who holds a bearer token, or refuses it. */
export type Authenticate = (token: string) => Promise<Caller>;

declare module 'fastify' {
  interface FastifyInstance {
    authenticate: Authenticate;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export async function identifyCaller(request: FastifyRequest): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');
  request.caller = await request.server.authenticate(token);
}
