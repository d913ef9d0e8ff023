import type { GiftInput } from '@free-goods/domain/gifts';

import { type Db, isAnyOf, lockRow, type Tables } from '../../infra/database';
import { locationColumns } from '../../infra/locations';
import type { Write } from '../../infra/services';
import { announce } from '../live';
import { keyOf, reindexer, storedTermsOf } from '../search';
import { namesIn } from '../vocabulary';
import { cellsOf, placeOf } from './cells';

export type GiftRow = Tables['gifts'];
type NewGift = GiftInput & { id: string; ownerId: string; createdAt: number };

/** Keeps a statement below both databases' limit on parameters. */
const ROWS_PER_INSERT = 500;

type Content = Pick<
  GiftRow,
  | 'photos'
  | 'description'
  | 'terms'
  | 'names'
  | 'condition'
  | 'lat'
  | 'lng'
  | 'town'
  | 'street'
  | 'house_number'
>;

function searchColumns(description: string): Pick<GiftRow, 'terms' | 'names'> {
  return { terms: storedTermsOf(description), names: namesIn(description) };
}

export function contentColumns({ photos, description, condition, location }: GiftInput): Content {
  return {
    photos: JSON.stringify(photos),
    description,
    ...searchColumns(description),
    condition,
    ...locationColumns(location),
  };
}

export function contentOf(row: GiftRow): GiftInput {
  const { description, condition, lat, lng, town, street } = row;
  return {
    photos: JSON.parse(row.photos),
    description,
    condition,
    location: { lat, lng, town, street, houseNumber: row.house_number },
  };
}

export const unreserved = {
  reserved_by: null,
  reserved_at: null,
  collected_at: null,
  thread_id: null,
} as const;

async function inBatches<Row>(rows: Row[], insert: (batch: Row[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT)
    await insert(rows.slice(start, start + ROWS_PER_INSERT));
}

function addToIndex(db: Db, gifts: GiftRow[]): Promise<void> {
  return inBatches(gifts.flatMap(cellsOf), (batch) => db.insertInto('gift_cells').values(batch).execute());
}

async function removeFromIndex(db: Db, gift: GiftRow): Promise<void> {
  const { band, east } = placeOf(gift);
  await db
    .deleteFrom('gift_cells')
    .where('key', 'in', gift.terms.split(' ').map(keyOf))
    .where('band', '=', band)
    .where('east', '=', east)
    .where('gift_id', '=', gift.id)
    .execute();
}

export async function insertGifts(db: Db, gifts: NewGift[]): Promise<void> {
  const rows = gifts.map(
    (gift): GiftRow => ({
      id: gift.id,
      owner_id: gift.ownerId,
      ...contentColumns(gift),
      state: 'available',
      ...unreserved,
      version: 1,
      sanctions: 0,
      asked_at: null,
      created_at: gift.createdAt,
      updated_at: gift.createdAt,
    }),
  );
  await inBatches(rows, (batch) => db.insertInto('gifts').values(batch).execute());
  await addToIndex(db, rows);
}

/** Every change of a gift goes through here, which raises its version and keeps the index in step. */
export async function updateGift(write: Write, gift: GiftRow, changes: Partial<GiftRow>): Promise<GiftRow> {
  const { db, now } = write;
  const changed = await db
    .updateTable('gifts')
    .set({ ...changes, version: gift.version + 1, updated_at: now, asked_at: null })
    .where('id', '=', gift.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (gift.state === 'available') await removeFromIndex(db, gift);
  await addToIndex(db, [changed]);
  announce(write, { changed: 'gift', id: gift.id });
  return changed;
}

export const reindexGifts = reindexer('gifts', async ({ db }, ids) => {
  const open = db.selectFrom('gifts').selectAll().where('state', 'in', ['available', 'reserved']);
  for (const { id, description, terms, names } of await open.where(isAnyOf(db, 'id', ids)).execute()) {
    const fresh = searchColumns(description);
    if (fresh.terms === terms && fresh.names === names) continue;
    await lockRow(db, 'gifts', id);
    // Read again under the lock.
    const gift = await open.where('id', '=', id).executeTakeFirst();
    if (gift?.description !== description) continue;
    await db.updateTable('gifts').set(fresh).where('id', '=', id).execute();
    await removeFromIndex(db, gift);
    await addToIndex(db, [{ ...gift, ...fresh }]);
  }
});
