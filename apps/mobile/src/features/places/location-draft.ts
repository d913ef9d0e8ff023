import { distanceMetres, type Location, type Point } from '@free-goods/domain/geo';
import type { GeoService } from './geo-service';
import { nameKey, type Town } from './town-rows';

/** A remembered street still holds for a pin that is corrected by this much. */
const SAME_ADDRESS_METRES = 200;

export interface LocationDraft extends Partial<Point> {
  town: string;
  street: string;
  houseNumber: string;
  /** The town's name when the pin was last placed. If it still stands, the pin is the better guide. */
  pinnedTown: string;
  /** The street and number come from the last time, and have not been typed here. */
  isRemembered?: boolean;
}

export function locationDraftOf(location: Location | undefined, fallback?: LocationDraft): LocationDraft {
  if (!location && fallback) return fallback;
  const { lat, lng, town = '', street, houseNumber } = location ?? {};
  return { lat, lng, town, pinnedTown: town, street: street ?? '', houseNumber: houseNumber ?? '' };
}

export function pointOf({ lat, lng }: LocationDraft): Point | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Moves the pin. A remembered address stays behind, so that no taker is sent to the wrong door. */
export function movedTo(draft: LocationDraft, { lat, lng }: Point): LocationDraft {
  const from = pointOf(draft);
  const leaves = draft.isRemembered && from && distanceMetres(from, { lat, lng }) > SAME_ADDRESS_METRES;
  return { ...draft, lat, lng, ...(leaves && { street: '', houseNumber: '', isRemembered: false }) };
}

export function atTown(draft: LocationDraft, town: Town): LocationDraft {
  return { ...movedTo(draft, town), town: town.name, pinnedTown: town.name };
}

/** A typed town that is on the list counts as picked. Any other is kept, with the pin where it is. */
export async function withTypedTown(draft: LocationDraft, geo: GeoService): Promise<LocationDraft> {
  if (nameKey(draft.town) === nameKey(draft.pinnedTown)) return draft;
  const [best] = await geo.searchTown(draft.town, pointOf(draft)).catch(() => []);
  return best?.exact ? atTown(draft, best) : draft;
}
