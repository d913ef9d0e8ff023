import type { PageQuery } from '@free-goods/domain/api';
import { metresOfSquaredChord, type Point } from '@free-goods/domain/geo';
import type { Search } from '@free-goods/domain/text';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Db, prepared } from '../../infra/database';
import { squaredChordTo } from '../../infra/locations';
import { type Cursor, readCursor } from '../../infra/paging';
import type { Onlooker } from '../blocks';
import type { IndexedText } from '../vocabulary';
import { cellsWithin, type Filter, filterFor, type Ring, ringAround } from './filters';
import { offers, type ViewedRow } from './rows';

const FIRST_RING_M = 500;
const MAX_GROWTH = 10;
/** About one gift in forty fits a common search. */
const SEARCH_WIDENING = 6;
const AREAS_PER_DEGREE = 50;

/** The radius that last held one gift in each area. It only decides where a search starts, never what it finds. */
const spacings = new LRUCache<number, number>({ max: 20_000 });

function areaOf({ lat, lng }: Point): number {
  return Math.round(lat * AREAS_PER_DEGREE) * 360 * AREAS_PER_DEGREE + Math.round(lng * AREAS_PER_DEGREE);
}

function firstWidth(centre: Point, wanted: number, isSearch: boolean): number {
  const spacing = spacings.get(areaOf(centre));
  return (spacing ? 1.3 * spacing * Math.sqrt(wanted) : FIRST_RING_M) * (isSearch ? SEARCH_WIDENING : 1);
}

export type Circle = Point & { radiusKm: number };

/** With its terms and names if a search found it. */
export type NearGift = ViewedRow & Cursor & Partial<IndexedText>;

const nearestIn = prepared((db, ring: Ring & Cursor & { wanted: number }, filter: Filter) => {
  const isSearch = filter.search.length > 0;
  const nearest = cellsWithin(db, ring, filter)
    .select([squaredChordTo(ring).as('rank'), 'gift_id'])
    .$if(isSearch, (cells) => cells.distinct())
    .where(sql<boolean>`(${squaredChordTo(ring)}, gift_id) > (${ring.rank}, ${ring.id})`)
    .orderBy('rank')
    .orderBy('gift_id')
    .limit(ring.wanted);
  return offers(db)
    .innerJoin(nearest.as('nearest'), 'gift_id', 'gifts.id')
    .select('rank')
    .$if(isSearch, (gifts) => gifts.select(['terms', 'names']));
});

/** Aims a little past the ring that would fill the page at the density found so far. */
function growthFor(wanted: number, found: number): number {
  return Math.min(MAX_GROWTH, Math.max(1.5, 1.2 * Math.sqrt(wanted / found)));
}

/**
 * Finds one gift more than the page holds, in no order. It searches in growing rings, so that the cost follows
 * the size of the page, not of the town. Ranks are squared chords.
 */
export async function findNearest(
  db: Db,
  viewer: Onlooker,
  search: Search,
  query: Circle & PageQuery,
): Promise<NearGift[]> {
  const { rank, id } = readCursor(query.cursor) ?? { rank: 0, id: '' };
  const filter = await filterFor(db, viewer, search);
  const start = metresOfSquaredChord(rank);
  const radius = query.radiusKm * 1000;
  const wanted = query.limit + 1;

  for (let width = firstWidth(query, wanted, search.length > 0); ; ) {
    const reach = Math.min(radius, start + width);
    const found = await nearestIn(
      db,
      { rank, id, wanted, ...ringAround(query, reach, viewer.userId) },
      filter,
    );
    const isFull = found.length === wanted;
    if (isFull && search.length === 0 && !id) {
      const farthest = metresOfSquaredChord(Math.max(...found.map((gift) => gift.rank)));
      spacings.set(areaOf(query), Math.max(1, farthest / Math.sqrt(wanted)));
    }
    if (isFull || reach === radius) return found;
    width *= growthFor(wanted, found.length);
  }
}
