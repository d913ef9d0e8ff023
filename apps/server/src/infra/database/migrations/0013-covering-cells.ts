import { type Kysely, sql } from 'kysely';
import { isPostgres } from '../portable';

/** Lets PostgreSQL find nearby gifts in the index alone, as SQLite does in its clustered table. */
export async function coverCells(db: Kysely<unknown>): Promise<void> {
  if (!isPostgres(db)) return;
  await sql`
    alter table gift_cells
    drop constraint gift_cells_key,
    add constraint gift_cells_key primary key (key, band, east, gift_id, term) include (x, y, z)
  `.execute(db);
}
