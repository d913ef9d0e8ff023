import type { Location, Point } from '@free-goods/domain/geo';
import type { GeoService } from './geo-service';
import { nameKey, type Town } from './town-rows';

export interface LocationDraft extends Partial<Point> {
  town: string;
  street: string;
  houseNumber: string;
  /** The town's name when the pin was last placed. If it still stands, the pin is the better guide. */
  pinnedTown: string;
}

export function locationDraftOf(location: Location | undefined): LocationDraft {
  const { lat, lng, town = '', street, houseNumber } = location ?? {};
  return { lat, lng, town, pinnedTown: town, street: street ?? '', houseNumber: houseNumber ?? '' };
}

export function pointOf({ lat, lng }: LocationDraft): Point | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function atTown(draft: LocationDraft, { name, lat, lng }: Town): LocationDraft {
  return { ...draft, lat, lng, town: name, pinnedTown: name };
}

/** A typed town that is on the list counts as picked. Any other is kept, with the pin where it is. */
export async function withTypedTown(draft: LocationDraft, geo: GeoService): Promise<LocationDraft> {
  if (nameKey(draft.town) === nameKey(draft.pinnedTown)) return draft;
  const [best] = await geo.searchTown(draft.town, pointOf(draft)).catch(() => []);
  return best?.exact ? atTown(draft, best) : draft;
}
