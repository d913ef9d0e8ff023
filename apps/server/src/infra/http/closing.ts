import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../clock';
import { endsWithin } from '../deadline';

const SWEEP_MS = 50;

/** Makes the function that stops listening, lets requests finish for a while, and then cuts what is left. */
export function gracefulClose(app: FastifyInstance): (graceMs: number) => Promise<void> {
  // Node's own list lacks the sockets that became WebSockets.
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function dropIdle(): void {
    app.server.closeIdleConnections();
    // Browsers open connections ahead of need.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async (graceMs) => {
    const sweep = setInterval(dropIdle, SWEEP_MS);
    const closed = app.close().finally(() => clearInterval(sweep));
    if (await endsWithin(graceMs, closed)) return;
    app.log.warn({ connections: sockets.size }, 'cut the connections that did not finish');
    for (const socket of sockets) socket.destroy();
    await endsWithin(SECOND / 2, closed);
  };
}
