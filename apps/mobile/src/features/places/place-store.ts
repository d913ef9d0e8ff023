import type { Point } from '@free-goods/domain/geo';
import { makeAutoObservable } from 'mobx';
import { devicePosition } from '../../platform/position';
import { perAccount, type Stored, storedFor } from '../session';
import type { Town } from './town-rows';

/** A permission prompt may never be answered. After this long, Home offers the town box meanwhile. */
const PATIENCE_MS = 2500;

/** Where the user looks from: a town that they chose, or else the device's position. */
class PlaceStore {
  town: Town | undefined = undefined;
  device: Point | undefined = undefined;
  locating = true;
  readonly saved: Stored<Town>;

  constructor(userId: string) {
    this.saved = storedFor(userId, 'town');
    makeAutoObservable(this, { saved: false });
    setTimeout(() => this.settle(this.device), PATIENCE_MS);
    void this.saved.read().then((town) => town && this.chooseTown(town));
    // Even beside a chosen town, because a new gift starts where the giver stands.
    void this.locate();
  }

  get point(): Point | undefined {
    const place = this.town ?? this.device;
    return place && { lat: place.lat, lng: place.lng };
  }

  chooseTown(town: Town | undefined): void {
    this.town = town;
    this.locating = false;
    void this.saved.write(town);
  }

  async locate(): Promise<Point | undefined> {
    const position = await devicePosition();
    this.settle(position);
    return position;
  }

  private settle(position: Point | undefined): void {
    this.device = position;
    this.locating = false;
  }
}

export const usePlace = perAccount((userId) => new PlaceStore(userId));
