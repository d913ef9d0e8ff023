import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { Cron } from 'croner';
import { createServer } from './app';
import type { Settings } from './infra/settings';

function networkHosts({ address, family }: AddressInfo): string[] {
  if (address.startsWith('127.') || address === '::1') return [];
  if (address !== '0.0.0.0' && address !== '::') return [family === 'IPv6' ? `[${address}]` : address];
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
}

export function greeting({ publicUrl }: Settings, bound: AddressInfo): string {
  const address = new URL('/app/', publicUrl);
  // PORT=0 asks the system for a free port.
  if (address.port === '0') address.port = String(bound.port);
  const network = networkHosts(bound).map(
    (host) =>
      `On this network: http://${host}:${bound.port}/app/ (unencrypted: others on the network can read passwords and addresses)`,
  );
  return [`Free Goods Sharing is ready: ${address}`, ...network].join('\n');
}

/** Serves until the process is told to stop, then finishes the requests under way. */
export async function serve(settings: Settings): Promise<void> {
  const server = await createServer(settings, {
    readerScript: new URL('./reader-thread.js', import.meta.url),
  });
  const refuse = (names: string) => async (error: Error) => {
    await server.close();
    throw new Error(`${names}: can't listen there: ${error.message}`);
  };
  if (settings.metrics) {
    const { serveMetrics } = await import('./infra/metrics');
    await serveMetrics(server.app, server.services, settings.metrics).catch(
      refuse('METRICS_HOST, METRICS_PORT'),
    );
  }
  await server.app.ready();
  await server.app.listen({ host: settings.host, port: settings.port }).catch(refuse('HOST, PORT'));
  // Heard more than once, since a terminal and npm both pass a Ctrl-C on.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  server.worker.start();
  const chores = new Cron('*/10 * * * *', { protect: true }, server.runChores);
  console.log(greeting(settings, server.app.server.address() as AddressInfo));

  await stopAsked;
  server.services.log.info('stopping');
  chores.stop();
  await server.close();
  // A job that hangs on another service would keep the process alive.
  process.exit();
}
