import { distanceMetres, type Point } from '@free-goods/domain/geo';
import { onlineManager } from '@tanstack/react-query';
import { makeAutoObservable } from 'mobx';
import { devicePosition } from '../../platform/position';
import { perAccount, type Stored, storedFor } from '../session';
import type { Town } from './town-rows';

/** A permission prompt may never be answered. After this long, Home offers the town box meanwhile. */
const PATIENCE_MS = 2500;
/** A device at rest reports positions this far apart. They are no reason for another list. */
const JITTER_M = 50;

/** Where the user looks from: a town that they chose, or else the device's position. */
class PlaceStore {
  town: Town | undefined = undefined;
  device: Point | undefined = undefined;
  /** Where the device last was. Home opens on that list at once, offline too. */
  lastPosition: Point | undefined = undefined;
  locating = true;
  readonly saved: { town: Stored<Town>; position: Stored<Point> };

  constructor(userId: string) {
    this.saved = { town: storedFor(userId, 'town'), position: storedFor(userId, 'position') };
    makeAutoObservable(this, { saved: false });
    setTimeout(() => this.stopWaiting(), PATIENCE_MS);
    void Promise.all([this.saved.town.read(), this.saved.position.read()]).then(([town, position]) => {
      this.restore(town, position);
      // Even beside a chosen town, because a new gift starts where the giver stands.
      return this.locate();
    });
  }

  get point(): Point | undefined {
    const place = this.town ?? this.lastPosition;
    return place && { lat: place.lat, lng: place.lng };
  }

  chooseTown(town: Town | undefined): void {
    this.town = town;
    this.locating = false;
    void this.saved.town.write(town);
  }

  async locate(): Promise<Point | undefined> {
    const position = await devicePosition();
    this.settle(position);
    return position;
  }

  private restore(town: Town | undefined, position: Point | undefined): void {
    this.town = town;
    this.lastPosition = position;
  }

  private stopWaiting(): void {
    this.locating = false;
  }

  private settle(position: Point | undefined): void {
    this.device = position;
    this.locating = false;
    const { lastPosition: last } = this;
    if (position && last && distanceMetres(position, last) < JITTER_M) return;
    // Offline, no other list could be fetched.
    if (!position && !onlineManager.isOnline()) return;
    this.lastPosition = position;
    void this.saved.position.write(position);
  }
}

export const usePlace = perAccount((userId) => new PlaceStore(userId));
