import type { GiftInput } from '@free-goods/domain/gifts';
import { searchTermsOf } from '@free-goods/domain/text';
import type { Db, Tables } from '../../infra/database';
import { locationColumns } from '../../infra/locations';
import type { Write } from '../../infra/services';
import { announce } from '../live';
import { cellsOf, keyOf, placeOf } from './cells';

export type GiftRow = Tables['gifts'];
type NewGift = GiftInput & { id: string; ownerId: string; createdAt: number };

/** Keeps a statement below both databases' limit on parameters. */
const ROWS_PER_INSERT = 500;
/** No search is longer, and PostgreSQL limits the size of an index entry. */
const MAX_TERM_LENGTH = 200;

type Content = Pick<
  GiftRow,
  'photos' | 'description' | 'terms' | 'condition' | 'lat' | 'lng' | 'town' | 'street' | 'house_number'
>;

export function contentColumns({ photos, description, condition, location }: GiftInput): Content {
  const terms = new Set(
    searchTermsOf(description).map((term) => ` ${Array.from(term).slice(0, MAX_TERM_LENGTH).join('')}`),
  );
  return {
    photos: JSON.stringify(photos),
    description,
    terms: [...terms].join(''),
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
