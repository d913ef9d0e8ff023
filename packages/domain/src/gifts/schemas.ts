import { z } from 'zod';
import { person } from '../accounts';
import { timestamp } from '../api';
import { locationInput, locationView } from '../geo';
import { photoKey } from '../photos';
import { paragraph } from '../text';
import { giftActions, giftStates } from './rules';

export const conditions = ['working', 'partial', 'broken'] as const;
export const radiusChoicesKm = [1, 5, 10, 25, 50] as const;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;

export const giftLimits = {
  photos: { min: 1, max: 4 },
  description: { min: 10, max: 500 },
  search: { min: 0, max: 100 },
} as const;

export const giftInput = z.object({
  photos: z.array(photoKey).min(giftLimits.photos.min, 'too_few').max(giftLimits.photos.max, 'too_many'),
  description: paragraph(giftLimits.description),
  condition: z.enum(conditions),
  location: locationInput,
});

export const gift = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: person,
  photos: z.array(z.string()),
  description: z.string(),
  condition: z.enum(conditions),
  location: locationView,
  distanceKm: z.number().nullable(),
  /** In a search: the words that only the vocabulary connects, as each side wrote them. */
  matchedAs: z.array(z.object({ asked: z.string(), found: z.string() })).optional(),
  /** Among a campaign's matches: the names of the items that it fits. */
  meets: z.array(z.string()).optional(),
  state: z.enum(giftStates),
  // The reservation is null for everyone but the giver and the taker.
  reservedBy: z.string().nullable(),
  taker: person.nullable(),
  reservedAt: timestamp.nullable(),
  collectedAt: timestamp.nullable(),
  threadId: z.string().nullable(),
  /** For the giver: the moderators have hidden it from everyone else. */
  hidden: z.boolean().optional(),
  /** For the giver: it has waited so long that they are asked whether it is still there. */
  needsConfirming: z.boolean().optional(),
  /** Where one reserved gift is read by someone else: whether they have asked to hear when it is free. */
  watched: z.boolean().optional(),
  version: z.number(),
  actions: z.array(z.enum(giftActions)),
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** The gifts within `radiusKm` of this point include those that the pin counts: ask the nearby list for them. */
export const giftPin = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  radiusKm: z.number(),
});

export type Condition = (typeof conditions)[number];
export type GiftInput = z.output<typeof giftInput>;
export type Gift = z.output<typeof gift>;
export type GiftPin = z.output<typeof giftPin>;
