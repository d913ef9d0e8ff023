// The layout of the nearby index. An available gift has one row under the empty key, and one for each
// search term under the term's key. Rows hold the public point only, never the exact one.
import {
  EARTH_RADIUS_M,
  gridRow,
  type Point,
  publicPoint,
  RADIANS_PER_DEGREE,
  toVector,
} from '@free-goods/domain/geo';
import type { Tables } from '../../infra/database';

import { keyOf } from '../search';

export const EVERY_GIFT = '';

const GRID_ROWS_PER_BAND = 2;
const EAST_UNITS_PER_DEGREE = 1e6;
/** Covers the rounding of vectors to whole metres. */
const MARGIN_M = 5;

function bandOf(lat: number): number {
  return Math.floor(gridRow(lat) / GRID_ROWS_PER_BAND);
}

function eastOf(lng: number): number {
  return Math.round(lng * EAST_UNITS_PER_DEGREE);
}

export function placeOf(exact: Point): Pick<Tables['gift_cells'], 'band' | 'east' | 'x' | 'y' | 'z'> {
  const point = publicPoint(exact);
  return { band: bandOf(point.lat), east: eastOf(point.lng), ...toVector(point) };
}

export function cellsOf(gift: Tables['gifts']): Tables['gift_cells'][] {
  if (gift.state !== 'available' || gift.sanctions > 0) return [];
  const place = placeOf(gift);
  // `terms` is empty or begins with a space, so the first term is the empty one of EVERY_GIFT.
  return gift.terms.split(' ').map((term) => ({ key: keyOf(term), gift_id: gift.id, term, ...place }));
}

export interface Box {
  bands: number[];
  west: number;
  east: number;
}

/** The part of the index that holds a circle. Across the date line or a pole, it spans all longitudes. */
export function boxAround({ lat, lng }: Point, metres: number): Box {
  const angle = (metres + MARGIN_M) / EARTH_RADIUS_M;
  const first = bandOf(lat - angle / RADIANS_PER_DEGREE);
  const last = bandOf(lat + angle / RADIANS_PER_DEGREE);
  const bands = Array.from({ length: last - first + 1 }, (_, index) => first + index);

  const sine = Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE);
  const reach = sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 180;
  if (Math.abs(lng) + reach >= 180) return { bands, west: eastOf(-180), east: eastOf(180) };
  return { bands, west: eastOf(lng - reach), east: eastOf(lng + reach) };
}
