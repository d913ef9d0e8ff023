import {
  type Location,
  type LocationInput,
  labelOf,
  type Point,
  publicPoint,
  toVector,
  type Vector,
} from '@free-goods/domain/geo';
import { type RawBuilder, sql } from 'kysely';
import type { LocationColumns } from './database/tables';

export function locationColumns({ lat, lng, town, street, houseNumber }: LocationInput): LocationColumns {
  return { lat, lng, town, street: street || null, house_number: houseNumber || null };
}

/** The exact point is for the owner alone, and the address for those whom the rules name. */
export function locationView(
  row: LocationColumns,
  sees: { exactPoint: boolean; address: boolean },
): Location {
  const { lat, lng } = sees.exactPoint ? row : publicPoint(row);
  const street = sees.address ? row.street : null;
  const houseNumber = sees.address ? row.house_number : null;
  return { lat, lng, town: row.town, street, houseNumber, label: labelOf(row.town, street, houseNumber) };
}

/** For a table that keeps its public points in the columns x, y and z. */
export function squaredChordFrom(centre: Point): RawBuilder<number> {
  return squaredChordTo(toVector(centre));
}

export function squaredChordTo({ x, y, z }: Vector): RawBuilder<number> {
  return sql`((x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}))`;
}
