import { afterAll, beforeAll } from 'vitest';
import { startPostgres } from './postgres';
import { freePorts, scratchFolder } from './processes';
import { startS3 } from './s3';

export const EMBEDDED = 'SQLite and disk';
export const SHARED = 'PostgreSQL and S3';

/** Starts PostgreSQL and S3 for one file of tests. */
export function useBackends() {
  const backends = {
    postgres: undefined,
    s3: undefined,
    /** The settings of a new, empty community. */
    async empty(kind) {
      const DATA_DIR = await scratchFolder();
      if (kind === EMBEDDED) return { DATA_DIR };
      return {
        DATA_DIR,
        DATABASE_URL: await backends.postgres.newDatabase(),
        ...(await backends.s3.newBucket()),
      };
    },
  };
  beforeAll(async () => {
    backends.postgres = await startPostgres((await freePorts(1))[0]);
    backends.s3 = await startS3();
  });
  afterAll(() => Promise.all([backends.postgres?.remove(), backends.s3?.remove()]));
  return backends;
}
