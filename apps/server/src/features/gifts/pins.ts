import { fromVector, mergePins, publicPoint } from '@free-goods/domain/geo';
import type { GiftArea, GiftPin } from '@free-goods/domain/gifts';
import type { Db } from '../../infra/database';
import type { Onlooker } from '../blocks';
import { searchFor } from '../search';
import { cellsWithin, filterFor, ringAround } from './filters';

const MAX_PINS = 1000;
const FIRST_MERGE_DEGREES = 0.005;
/** Holds one public point and none of its neighbours. */
const POINT_RADIUS_KM = 0.005;

/** One pin for each public point. Where those are too many, neighbours merge, so every gift is still counted. */
export async function findPins(db: Db, viewer: Onlooker, area: GiftArea): Promise<GiftPin[]> {
  const search = searchFor(area.q);
  // Only a search can find several rows of one gift.
  const count = search.length > 0 ? db.fn.count<number>('gift_id').distinct() : db.fn.countAll<number>();
  const ring = ringAround(area, area.radiusKm * 1000, viewer.userId);
  const rows = await cellsWithin(db, ring, await filterFor(db, viewer, search))
    .select(['x', 'y', 'z', count.as('count')])
    .groupBy(['x', 'y', 'z'])
    .execute();
  const points = rows.map((row) => ({
    count: row.count,
    radiusKm: POINT_RADIUS_KM,
    ...publicPoint(fromVector(row)),
  }));

  let pins = points;
  for (let degrees = FIRST_MERGE_DEGREES; pins.length > MAX_PINS; degrees *= 1.5)
    pins = mergePins(points, degrees);
  return pins;
}
