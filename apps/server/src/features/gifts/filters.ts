// Which rows of the nearby index a viewer's search leads to.
import { type Point, squaredChordOfMetres, toVector, type Vector } from '@free-goods/domain/geo';
import type { Search } from '@free-goods/domain/text';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Db, isAnyOf, prepared, type Tables } from '../../infra/database';
import { squaredChordTo } from '../../infra/locations';
import { blockBetween, type Onlooker } from '../blocks';
import { anchorOf, hasKey, holdsAll, isLikeAny, keyOf } from '../search';
import { type Box, boxAround, EVERY_GIFT } from './cells';

/** A beginning with more keys than this is so common that the nearest gifts soon fill a page. */
const MAX_KEYS = 40;

/** Hops from key to key, without reading the rows under them. */
const keysBeginning = prepared((db, { start }: { start: string }) =>
  db
    .withRecursive(
      'hops(key)',
      () => sql<{ key: string }>`(
        select min(key) from gift_cells where key > ${start}
        union all
        select (select min(key) from gift_cells where key > hops.key) from hops where key like (${start} || '%')
      )`,
    )
    .selectFrom('hops')
    .select('key')
    .where(sql<boolean>`key like (${start} || '%')`)
    .limit(MAX_KEYS),
);

export interface Filter {
  search: Search;
  /** The one condition that is looked up in the index. The others are checked on the gift. */
  anchor?: { condition: string[]; keys: string[] };
  hasBlocks: boolean;
}

export async function filterFor(db: Db, { hasBlocks = true }: Onlooker, search: Search): Promise<Filter> {
  const condition = anchorOf(search) ?? search[0];
  if (!condition) return { search, hasBlocks };
  const keys = new Set(condition.map(keyOf));
  for (const start of condition.filter((beginning) => !hasKey(beginning))) {
    const longer = await keysBeginning(db, { start });
    if (longer.length === MAX_KEYS) return { search, hasBlocks };
    for (const { key } of longer) keys.add(key);
  }
  return { search, anchor: { condition, keys: [...keys] }, hasBlocks };
}

type Cells = SelectQueryBuilder<Tables, 'gift_cells', object>;

function matching(db: Db, { search, anchor }: Filter): Cells {
  const cells: Cells = db.selectFrom('gift_cells');
  const candidates = anchor
    ? cells.where('key', 'in', anchor.keys).where(isLikeAny(sql`term || ' '`, anchor.condition))
    : cells.where('key', '=', EVERY_GIFT);
  const others = search.filter((condition) => condition !== anchor?.condition);
  return others.length === 0
    ? candidates
    : candidates.where(sql<boolean>`(select ${holdsAll(others)} from gifts where id = gift_id)`);
}

/** A circle in the index's terms, and who is looking. */
export type Ring = Box & Vector & { reach: number; userId: string };

export function ringAround(centre: Point, metres: number, userId: string): Ring {
  return { userId, reach: squaredChordOfMetres(metres), ...boxAround(centre, metres), ...toVector(centre) };
}

/** The index rows of the gifts that pass a filter within a circle. A gift can have several. */
export function cellsWithin(db: Db, ring: Ring, filter: Filter): Cells {
  const owner = sql<string>`(select owner_id from gifts where id = gift_id)`;
  return matching(db, filter)
    .where(isAnyOf(db, 'band', ring.bands))
    .where('east', '>=', ring.west)
    .where('east', '<=', ring.east)
    .where(squaredChordTo(ring), '<=', ring.reach)
    .$if(filter.hasBlocks, (cells) => cells.where((eb) => eb.not(blockBetween(ring.userId, owner))));
}
