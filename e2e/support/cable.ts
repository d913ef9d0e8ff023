import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a browser and a server, and can cut the line or let it hang. */
export async function startCable(serverUrl: string) {
  let state = 'up';
  const sockets = new Set();
  const listener = createServer((near) => {
    if (state === 'down') return near.destroy();
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (data) => state === 'up' && to.write(data));
      from.on('error', () => undefined).on('close', () => to.end());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  function set(next: 'up' | 'down' | 'hanging') {
    state = next;
    if (next !== 'hanging') for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    set,
    stop() {
      set('down');
      listener.close();
    },
  };
}
