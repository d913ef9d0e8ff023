import { invalidField, type Page, type PageQuery } from '@free-goods/domain/api';
import { type SelectQueryBuilder, type StringReference, sql } from 'kysely';

/** A place in a list that is ordered by a whole number, and then by id. */
export interface Cursor {
  rank: number;
  id: string;
}

export function readCursor(text: string | undefined): Cursor | undefined {
  if (!text) return undefined;
  const [, rank, id] = /^(\d{1,15})\.([\w-]+)$/.exec(text) ?? [];
  if (!id) throw invalidField('cursor', 'invalid');
  return { rank: Number(rank), id };
}

/** Makes a page from a query for `limit + 1` rows: the extra row only tells that there is more. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => Cursor): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (!last || rows.length <= limit) return { items, nextCursor: null };
  const { rank, id } = cursorOf(last);
  return { items, nextCursor: `${rank}.${id}` };
}

/** Reads one page of a query, by a time and then by an id. An index should hold both in that order. */
export async function newestFirst<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  columns: Record<'time' | 'id', StringReference<Schema, Table>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const [time, id] = [sql.ref(columns.time), sql.ref(columns.id)];
  const after = readCursor(cursor);
  const rest = after ? query.where(sql<boolean>`(${time}, ${id}) < (${after.rank}, ${after.id})`) : query;
  const rows = await rest
    .select([time.as('cursorRank'), id.as('cursorId')])
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .$castTo<Row & { cursorRank: number; cursorId: string }>()
    .execute();
  return toPage(rows, limit, (row) => ({ rank: row.cursorRank, id: row.cursorId }));
}

export function mapPage<Row, Item>(page: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(view), nextCursor: page.nextCursor };
}
