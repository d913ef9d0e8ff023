import { Kysely, sql } from 'kysely';
import type { Db, Tables } from '../infra/database';
import { IN_MEMORY, sqliteDialect } from '../infra/database/sqlite';
import { migrate } from '../infra/database/versions';

export interface Table {
  name: string;
  columns: string[];
  isArchived: boolean;
}

/** An old archive must not bring a stolen token or link back to life. What refers to these stays out too. */
const LEFT_OUT = ['sign_ins', 'mail_links', 'rate_uses'];

async function parentsOf(db: Db, table: string): Promise<string[]> {
  const { rows } = await sql<{
    table: string;
  }>`select "table" from pragma_foreign_key_list(${table})`.execute(db);
  return rows.map((row) => row.table);
}

/**
 * The tables as they were at a version, each after those that it refers to. They are read from a scratch database,
 * so the answer is the same for both backends and never includes another program's tables.
 */
export async function tablesAt(version: string): Promise<Table[]> {
  const scratch = new Kysely<Tables>({ dialect: sqliteDialect(IN_MEMORY) });
  try {
    await migrate(scratch, version);
    const waiting = new Set(await scratch.introspection.getTables());
    const ordered = new Map<string, Table>();
    while (waiting.size > 0) {
      const before = waiting.size;
      for (const table of waiting) {
        const { name, columns } = table;
        const parents = (await parentsOf(scratch, name)).map((parent) => ordered.get(parent));
        if (parents.includes(undefined)) continue;
        const isArchived = !LEFT_OUT.includes(name) && parents.every((parent) => parent?.isArchived);
        ordered.set(name, { name, columns: columns.map((column) => column.name), isArchived });
        waiting.delete(table);
      }
      if (waiting.size === before)
        throw new Error('Foreign keys form a cycle, so no order can restore them.');
    }
    return [...ordered.values()];
  } finally {
    await scratch.destroy();
  }
}
