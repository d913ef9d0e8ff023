// The columns of a gift that its view needs, with the names of its people.
import type { Db } from '../../infra/database';
import type { GiftRow } from './storage';

/** Enough for an available gift. A list is much quicker for each column that it leaves out. */
const offerColumns = [
  'gifts.id',
  'owner_id',
  'photos',
  'description',
  'condition',
  'lat',
  'lng',
  'town',
  'street',
  'house_number',
  'state',
  'version',
  'gifts.sanctions',
  'asked_at',
  'gifts.created_at',
  'updated_at',
] as const;

export function offers(db: Db) {
  return db
    .selectFrom('gifts')
    .innerJoin('users as owner', 'owner.id', 'owner_id')
    .select([...offerColumns, 'owner.display_name as owner_name']);
}

const reservationColumns = ['reserved_by', 'reserved_at', 'collected_at', 'thread_id'] as const;

export function namedGifts(db: Db) {
  return offers(db)
    .leftJoin('users as taker', 'taker.id', 'reserved_by')
    .select([...reservationColumns, 'taker.display_name as taker_name']);
}

type ReservationRow = Pick<GiftRow, (typeof reservationColumns)[number]>;
type OfferRow = Omit<GiftRow, 'terms' | 'names' | keyof ReservationRow>;

export type BareGiftRow = OfferRow & Partial<ReservationRow>;
export type ViewedRow = BareGiftRow & { owner_name: string; taker_name?: string | null };
export type NamedGiftRow = Required<ViewedRow>;
