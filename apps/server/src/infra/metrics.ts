import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from './clock';
import { endsWithin } from './deadline';
import type { Services } from './services';

const DATABASE_TIMEOUT = 3 * SECOND;

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request, by its route pattern.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    durations.observe(
      { method, route: routeOptions.url ?? 'none', status: statusCode },
      elapsedTime / SECOND,
    );
    done();
  });
}

/** Makes the function that reads the outbox's figures afresh. */
function watchDatabase({ db }: Services, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `free_goods_${name}`, help, labelNames, registers: [registry] });
  const up = gauge('database_up', 'Whether the database answered this scrape.');
  const waiting = gauge('jobs', 'Jobs in the outbox, of all servers together.', ['kind']);
  const attempts = gauge('job_attempts', 'The most attempts that a job in the outbox has had.', ['kind']);

  async function readOutbox(): Promise<void> {
    const kinds = await db
      .selectFrom('jobs')
      .select(({ fn }) => ['kind', fn.countAll<number>().as('count'), fn.max('attempts').as('most')])
      .groupBy('kind')
      .execute();
    waiting.reset();
    attempts.reset();
    for (const { kind, count, most } of kinds) {
      waiting.set({ kind }, count);
      attempts.set({ kind }, most);
    }
  }
  return async () => up.set(Number(await endsWithin(DATABASE_TIMEOUT, readOutbox()).catch(() => false)));
}

/** Serves /metrics on a port of its own, which the public proxy does not reach. Call it before the app listens. */
export async function serveMetrics(
  app: FastifyInstance,
  services: Services,
  address: { host: string; port: number },
): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);
  const readDatabase = watchDatabase(services, registry);

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    await readDatabase();
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  await once(server.listen(address), 'listening');
  services.log.info({ port: (server.address() as AddressInfo).port }, 'serving metrics');
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
