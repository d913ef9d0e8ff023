import { distanceMetres, fromVector, type Point, publicPoint } from '@free-goods/domain/geo';
import type { GiftArea, GiftPin } from '@free-goods/domain/gifts';
import type { Db } from '../../infra/database';
import { cellsWithin } from './nearby';

const MAX_PINS = 1000;
const FIRST_MERGE_DEGREES = 0.005;

type Spot = Point & { count: number };

function groupBySquare(spots: Spot[], degrees: number): Spot[][] {
  const squares = new Map<string, Spot[]>();
  for (const spot of spots) {
    const square = `${Math.floor(spot.lat / degrees)} ${Math.floor(spot.lng / degrees)}`;
    const group = squares.get(square);
    if (group) group.push(spot);
    else squares.set(square, [spot]);
  }
  return [...squares.values()];
}

/** A group's pin stands on its busiest public point, and reaches to its farthest. */
function pinOf(group: Spot[]): GiftPin {
  const busiest = group.reduce((best, spot) => (spot.count > best.count ? spot : best));
  const reach = group.reduce((farthest, spot) => Math.max(farthest, distanceMetres(busiest, spot)), 0);
  const count = group.reduce((sum, spot) => sum + spot.count, 0);
  return { lat: busiest.lat, lng: busiest.lng, count, radiusKm: Math.ceil(reach + 5) / 1000 };
}

/** One pin for each public point. Where those are too many, neighbours merge, so every gift is still counted. */
export async function findPins(db: Db, area: GiftArea): Promise<GiftPin[]> {
  const rows = await cellsWithin(db, area, area.radiusKm * 1000)
    .select((eb) => ['x', 'y', 'z', eb.fn.count<number>('gift_id').distinct().as('count')])
    .groupBy(['x', 'y', 'z'])
    .execute();
  const spots = rows.map((row) => ({ ...publicPoint(fromVector(row)), count: row.count }));

  let groups = spots.map((spot) => [spot]);
  for (let degrees = FIRST_MERGE_DEGREES; groups.length > MAX_PINS; degrees *= 1.5)
    groups = groupBySquare(spots, degrees);
  return groups.map(pinOf);
}
