import { type IncomingMessage, Server } from 'node:http';

function withoutUpgrade({ method, url, httpVersion, headersDistinct }: IncomingMessage): Buffer {
  const headers = Object.entries(headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}`),
  );
  return Buffer.from([`${method} ${url} HTTP/${httpVersion}`, ...headers, '', ''].join('\r\n'), 'latin1');
}

/**
 * Returns a server that hears only of WebSocket upgrades at one path. Once anything listens for upgrades, Node lets
 * go of every request that offers one, such as h2c: its body is lost and its connection never times out.
 * So those are read again, without the offer.
 */
export function upgradesAt(server: Server, path: string): Server {
  const gate = new Server();
  server.on('upgrade', (request, socket, head) => {
    const isOurs =
      request.method === 'GET' && request.url === path && /^websocket$/i.test(request.headers.upgrade ?? '');
    if (isOurs) {
      // Nothing listens while the server is stopping.
      if (!gate.emit('upgrade', request, socket, head)) socket.destroy();
      return;
    }
    socket.unshift(Buffer.concat([withoutUpgrade(request), head]));
    server.emit('connection', socket);
  });
  return gate;
}
