import { type Endpoint, Refusal } from '@free-goods/domain/api';
import type { FastifyRequest } from 'fastify';

export interface Caller {
  userId: string;
  signInId: string;
  isModerator: boolean;
  isSuspended: boolean;
  /** Whether they have blocked anyone or are blocked. Lists skip the check for everyone else. */
  hasBlocks: boolean;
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

/** The hook that lets in only those whom a route's access names. */
export function admit(access: Endpoint['access']): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('UNAUTHORIZED');
    const caller = await request.server.authenticate(token);
    if (caller.isSuspended && access !== 'anyAccount') throw new Refusal('SUSPENDED');
    if (access === 'moderator' && !caller.isModerator) throw new Refusal('FORBIDDEN');
    request.caller = caller;
  };
}
