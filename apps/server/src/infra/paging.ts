import { invalidField, type Page } from '@free-goods/domain/api';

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

export function mapPage<Row, Item>(page: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(view), nextCursor: page.nextCursor };
}
