import { type Point, RADIANS_PER_DEGREE } from './point';

/** Rows of 278 m. With cells no wider than that, a centre is at most 197 m from any point of its cell. */
const ROWS_PER_DEGREE = 400;
const ROWS = 180 * ROWS_PER_DEGREE;

export function gridRow(lat: number): number {
  return Math.min(ROWS - 1, Math.max(0, Math.floor((lat + 90) * ROWS_PER_DEGREE)));
}

function toSixPlaces(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/**
 * The centre of the fixed grid cell that holds a point: the only position that other people learn.
 * A random offset could be averaged away, and a true distance trilaterated; a grid allows neither.
 */
export function publicPoint(exact: Point): Point {
  const lat = (gridRow(exact.lat) + 0.5) / ROWS_PER_DEGREE - 90;
  const columns = Math.ceil(360 * ROWS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
  const column = Math.floor(((exact.lng + 180) / 360) * columns) % columns;
  return { lat: toSixPlaces(lat), lng: toSixPlaces(((column + 0.5) / columns) * 360 - 180) };
}
