import { type Chore, type Write, write } from '../../infra/services';
import { vocabularyVersion } from '../vocabulary';

const ROWS_PER_WRITE = 500;

/**
 * Makes the task that reads a table's rows anew after the vocabulary has changed. It goes by short writes, so other
 * servers keep working, and it starts again if it was cut off.
 */
export function reindexer(
  table: 'gifts' | 'campaigns' | 'alerts',
  reindex: (write: Write, ids: string[]) => Promise<void>,
): Chore {
  return async (services) => {
    const { db } = services;
    const known = await db
      .selectFrom('index_versions')
      .select('version')
      .where('name', '=', table)
      .executeTakeFirst();
    if (known?.version === vocabularyVersion) return;
    for (let after: string | undefined = ''; after !== undefined; ) {
      const rows = await db
        .selectFrom(table)
        .select('id')
        .where('id', '>', after)
        .orderBy('id')
        .limit(ROWS_PER_WRITE)
        .execute();
      const ids: string[] = rows.map(({ id }) => id);
      await write(services, (current) => reindex(current, ids));
      after = ids.at(-1);
    }
    await db
      .insertInto('index_versions')
      .values({ name: table, version: vocabularyVersion })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ version: vocabularyVersion }))
      .execute();
  };
}
