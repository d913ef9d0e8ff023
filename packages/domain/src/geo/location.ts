import { z } from 'zod';
import { numberBetween } from '../api';
import { line } from '../text';

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);

export const locationLimits = {
  town: { min: 1, max: 100 },
  street: { min: 0, max: 120 },
  houseNumber: { min: 0, max: 20 },
} as const;

export const locationInput = z.object({
  lat: latitude,
  lng: longitude,
  town: line(locationLimits.town),
  street: line(locationLimits.street).nullish(),
  houseNumber: line(locationLimits.houseNumber).nullish(),
});

export type LocationInput = z.output<typeof locationInput>;

/** A location as one viewer may see it. Only the owner gets the exact coordinates. */
export const locationView = z.object({
  lat: z.number(),
  lng: z.number(),
  town: z.string(),
  street: z.string().nullable(),
  houseNumber: z.string().nullable(),
  label: z.string(),
});

export type Location = z.output<typeof locationView>;

export function labelOf(town: string, street: string | null, houseNumber: string | null): string {
  const address = [street, houseNumber].filter(Boolean).join(' ');
  return address ? `${address}, ${town}` : town;
}
