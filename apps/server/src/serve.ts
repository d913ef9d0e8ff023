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
  const server = await createServer(settings);
  await server.app.listen({ host: settings.host, port: settings.port }).catch(async (error: Error) => {
    await server.close();
    throw new Error(`HOST, PORT: can't listen there: ${error.message}`);
  });
  server.worker.start();
  const chores = new Cron('*/10 * * * *', { protect: true }, server.runChores);
  console.log(greeting(settings, server.app.server.address() as AddressInfo));

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  chores.stop();
  await server.close();
}
