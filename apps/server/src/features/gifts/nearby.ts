import type { PageQuery } from '@free-goods/domain/api';
import { metresOfSquaredChord, type Point, squaredChordOfMetres } from '@free-goods/domain/geo';
import type { Search } from '@free-goods/domain/text';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Db, isAnyOf, type Tables } from '../../infra/database';
import { squaredChordFrom } from '../../infra/locations';
import { type Cursor, readCursor } from '../../infra/paging';
import { blockBetween, type Onlooker } from '../blocks';
import { anchorOf, holdsAll, isLikeAny, keyOf } from '../search';
import { boxAround, EVERY_GIFT } from './cells';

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

/** The index rows of the gifts that fit a search within a circle. A gift can have several. */
export function cellsWithin(
  db: Db,
  { userId, hasBlocks = true }: Onlooker,
  search: Search,
  centre: Point,
  metres: number,
): Cells {
  const box = boxAround(centre, metres);
  const owner = sql<string>`(select owner_id from gifts where id = gift_id)`;
  return matching(db, search)
    .$if(hasBlocks, (cells) => cells.where((eb) => eb.not(blockBetween(userId, owner))))
    .where(isAnyOf(db, 'band', box.bands))
    .where('east', '>=', box.west)
    .where('east', '<=', box.east)
    .where(squaredChordFrom(centre), '<=', squaredChordOfMetres(metres));
}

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
  const after = readCursor(query.cursor);
  const rank = squaredChordFrom(query);
  const start = after ? metresOfSquaredChord(after.rank) : 0;
  const radius = query.radiusKm * 1000;
  const wanted = query.limit + 1;

  for (let width = FIRST_RING_M; ; ) {
    const reach = Math.min(radius, start + width);
    let ring = cellsWithin(db, viewer, search, query, reach).select([rank.as('rank'), 'gift_id as id']);
    if (search.length > 0) ring = ring.distinct();
    if (after) ring = ring.where(sql<boolean>`(${rank}, gift_id) > (${after.rank}, ${after.id})`);
    const found = await ring.orderBy('rank').orderBy('id').limit(wanted).execute();
    if (found.length === wanted || reach === radius) return found;
    width *= growthFor(wanted, found.length);
  }
}
