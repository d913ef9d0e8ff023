import type { Page, PageQuery } from '@free-goods/domain/api';
import { metresOfSquaredChord, squaredChordOfMetres } from '@free-goods/domain/geo';
import type { GiftArea } from '@free-goods/domain/gifts';
import { parseSearch, type Search } from '@free-goods/domain/text';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { type Db, isAnyOf, type Tables } from '../../infra/database';
import { squaredChordFrom } from '../../infra/locations';
import { type Cursor, readCursor, toPage } from '../../infra/paging';
import { blockBetween, type Onlooker } from '../blocks';
import { boxAround, EVERY_GIFT, KEY_LENGTH, keyOf } from './cells';

const FIRST_RING_M = 500;

type Cells = SelectQueryBuilder<Tables, 'gift_cells', object>;

// Terms are letters and digits only, so none of them is a wildcard.
function isLikeAny(column: string, patterns: string[]): Expression<SqlBool> {
  return sql`(${sql.join(
    patterns.map((pattern) => sql`${sql.ref(column)} like ${pattern}`),
    sql` or `,
  )})`;
}

function shortestLength(spellings: string[]): number {
  return Math.min(...spellings.map((spelling) => Array.from(spelling).length));
}

/** The longest word is looked up in the index. The others, and words too short for a key, are checked on the gift. */
function matching(db: Db, search: Search): Cells {
  const [longest] = search.toSorted((a, b) => shortestLength(b) - shortestLength(a));
  const indexed = longest && shortestLength(longest) >= KEY_LENGTH ? longest : undefined;
  const cells: Cells = db.selectFrom('gift_cells');
  const candidates = indexed
    ? cells.where('key', 'in', indexed.map(keyOf)).where(
        isLikeAny(
          'term',
          indexed.map((word) => `${word}%`),
        ),
      )
    : cells.where('key', '=', EVERY_GIFT);

  const checks = search
    .filter((word) => word !== indexed)
    .map((spellings) =>
      isLikeAny(
        'terms',
        spellings.map((word) => `% ${word}%`),
      ),
    );
  if (checks.length === 0) return candidates;
  return candidates.where(
    sql<boolean>`(select ${sql.join(checks, sql` and `)} from gifts where id = gift_id)`,
  );
}

/** The index rows of the gifts that fit a search within a circle. A gift can have several. */
export function cellsWithin(
  db: Db,
  { userId, hasBlocks = true }: Onlooker,
  area: GiftArea,
  metres: number,
): Cells {
  const box = boxAround(area, metres);
  const owner = sql<string>`(select owner_id from gifts where id = gift_id)`;
  return matching(db, parseSearch(area.q))
    .$if(hasBlocks, (cells) => cells.where((eb) => eb.not(blockBetween(userId, owner))))
    .where(isAnyOf(db, 'band', box.bands))
    .where('east', '>=', box.west)
    .where('east', '<=', box.east)
    .where(squaredChordFrom(area), '<=', squaredChordOfMetres(metres));
}

/** Aims a little past the ring that would fill the page at the density found so far. */
function growthFor(wanted: number, found: number): number {
  return Math.min(3, Math.max(1.5, 1.2 * Math.sqrt(wanted / found)));
}

/** Searches in growing rings, so that the cost follows the size of the page, not of the town. Ranks are squared chords. */
export async function findNearest(
  db: Db,
  viewer: Onlooker,
  query: GiftArea & PageQuery,
): Promise<Page<Cursor>> {
  const after = readCursor(query.cursor);
  const rank = squaredChordFrom(query);
  const start = after ? metresOfSquaredChord(after.rank) : 0;
  const radius = query.radiusKm * 1000;
  const wanted = query.limit + 1;

  for (let width = FIRST_RING_M; ; ) {
    const reach = Math.min(radius, start + width);
    let ring = cellsWithin(db, viewer, query, reach).select([rank.as('rank'), 'gift_id as id']);
    if (query.q) ring = ring.distinct();
    if (after) ring = ring.where(sql<boolean>`(${rank}, gift_id) > (${after.rank}, ${after.id})`);
    const found = await ring.orderBy('rank').orderBy('id').limit(wanted).execute();
    if (found.length === wanted || reach === radius) return toPage(found, query.limit, (place) => place);
    width *= growthFor(wanted, found.length);
  }
}
