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
import { type Db, isAnyOf, prepared, type Tables } from '../../infra/database';
import { squaredChordTo } from '../../infra/locations';
import { type Cursor, readCursor } from '../../infra/paging';
import { blockBetween, type Onlooker } from '../blocks';
import { anchorOf, holdsAll, isLikeAny, keyOf } from '../search';
import { type Box, boxAround, EVERY_GIFT } from './cells';

const FIRST_RING_M = 500;

export type Circle = Point & { radiusKm: number };
type Cells = SelectQueryBuilder<Tables, 'gift_cells', object>;

/** One condition is looked up in the index. The others are checked on the gift. */
function matching(db: Db, search: Search): Cells {
  const anchor = anchorOf(search);
  const cells: Cells = db.selectFrom('gift_cells');
  const candidates = anchor
    ? cells.where('key', 'in', [...new Set(anchor.map(keyOf))]).where(
        isLikeAny(
          sql`term || ' '`,
          anchor.map((one) => `${one}%`),
        ),
      )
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
  return { ...boxAround(centre, metres), ...toVector(centre), reach: squaredChordOfMetres(metres), userId };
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
  return Math.min(3, Math.max(1.5, 1.2 * Math.sqrt(wanted / found)));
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

  for (let width = FIRST_RING_M; ; ) {
    const reach = Math.min(radius, start + width);
    const found = await nearestIn(
      db,
      { ...ringAround(query, reach, viewer.userId), rank, id, wanted },
      filter,
    );
    if (found.length === wanted || reach === radius) return found;
    width *= growthFor(wanted, found.length);
  }
}
