import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../clock';

export function postgresDialect(url: string, log: Logger): Dialect {
  // Times, counts and squared distances all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
  });
  // A lost connection is an event on the client and on the pool. Unheard, either would end the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
  );
  pool.on('error', () => log.warn('dropped an idle database connection'));
  return new PostgresDialect({ pool });
}
