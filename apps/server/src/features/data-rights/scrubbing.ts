// `secure_delete` blanks a row where it lies. Earlier copies stay in the gaps of SQLite's pages that have split or
// merged, and only a rebuild of the file drops those.
import { sql } from 'kysely';
import { DAY } from '../../infra/clock';
import { dropErasedPages } from '../../infra/database';
import { enqueue, type Job, job } from '../../infra/outbox';
import { write } from '../../infra/services';

/** Requests wait for a rebuild, so a larger file has one a day at most. */
export const REBUILT_AT_ONCE_BYTES = 32 * 1024 * 1024;

export function nextMidnight(now: number): number {
  return (Math.floor(now / DAY) + 1) * DAY;
}

export const scrubDisk: Job<{ isNight?: true }> = {
  ...job('scrub the disk', async (services, { isNight }) => {
    const { db, settings } = services;
    if (settings.databaseUrl) return;
    const { rows } = await sql<{
      bytes: number;
    }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.execute(db);
    if (isNight || rows.every(({ bytes }) => bytes <= REBUILT_AT_ONCE_BYTES)) await sql`vacuum`.execute(db);
    else
      await write(services, (current) =>
        enqueue(current, scrubDisk, { isNight: true }, { key: 'night', runAt: nextMidnight(current.now) }),
      );
    await dropErasedPages(db);
  }),
  isVital: true,
};
