import type { PageQuery } from '@free-goods/domain/api';
import {
  metresOfSquaredChord,
  type Point,
  squaredChordOfMetres,
  toVector,
  type Vector,
} from '@free-goods/domain/geo';
import type { Search } from '@free-goods/domain/text';
import { type SelectQueryBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Db, isAnyOf, prepared, type Tables } from '../../infra/database';
import { squaredChordTo } from '../../infra/locations';
import { type Cursor, readCursor } from '../../infra/paging';
import { blockBetween, type Onlooker } from '../blocks';
import { anchorOf, holdsAll, isLikeAny, keyOf } from '../search';
import { type Box, boxAround, EVERY_GIFT } from './cells';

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
type Cells = SelectQueryBuilder<Tables, 'gift_cells', object>;

/** One condition is looked up in the index. The others are checked on the gift. */
function matching(db: Db, search: Search): Cells {
  const anchor = anchorOf(search);
  const cells: Cells = db.selectFrom('gift_cells');
  const candidates = anchor
    ? cells.where('key', 'in', [...new Set(anchor.map(keyOf))]).where(isLikeAny(sql`term || ' '`, anchor))
    : cells.where('key', '=', EVERY_GIFT);
  const others = search.filter((condition) => condition !== anchor);
  return others.length === 0
    ? candidates
    : candidates.where(sql<boolean>`(select ${holdsAll(others)} from gifts where id = gift_id)`);
}

/** A circle in the index's terms, and who is looking. */
export type Ring = Box & Vector & { reach: number; userId: string };

export interface Filter {
  search: Search;
  hasBlocks: boolean;
}

export function ringAround(centre: Point, metres: number, userId: string): Ring {
  return { userId, reach: squaredChordOfMetres(metres), ...boxAround(centre, metres), ...toVector(centre) };
}

/** The index rows of the gifts that pass a filter within a circle. A gift can have several. */
export function cellsWithin(db: Db, ring: Ring, { search, hasBlocks }: Filter): Cells {
  const owner = sql<string>`(select owner_id from gifts where id = gift_id)`;
  return matching(db, search)
    .where(isAnyOf(db, 'band', ring.bands))
    .where('east', '>=', ring.west)
    .where('east', '<=', ring.east)
    .where(squaredChordTo(ring), '<=', ring.reach)
    .$if(hasBlocks, (cells) => cells.where((eb) => eb.not(blockBetween(ring.userId, owner))));
}

const nearestIn = prepared((db, ring: Ring & Cursor & { wanted: number }, filter: Filter) =>
  cellsWithin(db, ring, filter)
    .select([squaredChordTo(ring).as('rank'), 'gift_id as id'])
    .$if(filter.search.length > 0, (cells) => cells.distinct())
    .where(sql<boolean>`(${squaredChordTo(ring)}, gift_id) > (${ring.rank}, ${ring.id})`)
    .orderBy('rank')
    .orderBy('id')
    .limit(ring.wanted),
);

/** Aims a little past the ring that would fill the page at the density found so far. */
function growthFor(wanted: number, found: number): number {
  return Math.min(MAX_GROWTH, Math.max(1.5, 1.2 * Math.sqrt(wanted / found)));
}

/**
 * Finds one gift more than the page holds. It searches in growing rings, so that the cost follows the size of the
 * page, not of the town. Ranks are squared chords.
 */
export async function findNearest(
  db: Db,
  viewer: Onlooker,
  search: Search,
  query: Circle & PageQuery,
): Promise<Cursor[]> {
  const { rank, id } = readCursor(query.cursor) ?? { rank: 0, id: '' };
  const filter = { search, hasBlocks: viewer.hasBlocks ?? true };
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
    const farthest = found[wanted - 1];
    if (farthest && search.length === 0 && !id)
      spacings.set(areaOf(query), Math.max(1, metresOfSquaredChord(farthest.rank) / Math.sqrt(wanted)));
    if (farthest || reach === radius) return found;
    width *= growthFor(wanted, found.length);
  }
}
