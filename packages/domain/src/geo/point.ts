export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * A point in whole metres from the Earth's centre. The straight line between two of them orders places
 * as the distance on the ground does, in exact arithmetic that any database has, across the date line too.
 */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: Point): Vector {
  const ring = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: Math.round(ring * Math.cos(lng * RADIANS_PER_DEGREE)),
    y: Math.round(ring * Math.sin(lng * RADIANS_PER_DEGREE)),
    z: Math.round(EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

export function squaredChord(a: Vector, b: Vector): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2;
}

export function metresOfSquaredChord(squared: number): number {
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(squared) / (2 * EARTH_RADIUS_M)));
}

export function squaredChordOfMetres(metres: number): number {
  return Math.round((2 * EARTH_RADIUS_M * Math.sin(metres / (2 * EARTH_RADIUS_M))) ** 2);
}

export function distanceMetres(a: Point, b: Point): number {
  return metresOfSquaredChord(squaredChord(toVector(a), toVector(b)));
}

export function roundedKm(metres: number): number {
  return Math.round(metres / 100) / 10;
}

export function fromVector({ x, y, z }: Vector): Point {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}
