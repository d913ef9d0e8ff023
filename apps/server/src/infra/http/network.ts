import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who a limit counts where nobody is signed in. One IPv6 customer holds a whole /64. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
