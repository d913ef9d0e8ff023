import { DEFAULT_RADIUS_KM } from '@free-goods/domain/gifts';
import { makeAutoObservable } from 'mobx';
import { perAccount, type Stored, storedFor } from '../session';

/** Home's settings. */
class BrowseStore {
  /** Undefined until the last one has been read. */
  chosenRadiusKm: number | undefined = undefined;
  typed = '';
  view: 'list' | 'map' = 'list';
  tilesFailed = false;
  readonly savedRadius: Stored<number>;

  constructor(userId: string) {
    this.savedRadius = storedFor(userId, 'radius');
    makeAutoObservable(this, { savedRadius: false });
    void this.savedRadius.read().then((km) => this.set({ chosenRadiusKm: km ?? DEFAULT_RADIUS_KM }));
  }

  get radiusKm(): number {
    return this.chosenRadiusKm ?? DEFAULT_RADIUS_KM;
  }

  chooseRadius(km: number): void {
    this.chosenRadiusKm = km;
    void this.savedRadius.write(km);
  }

  set(changes: Partial<Pick<BrowseStore, 'chosenRadiusKm' | 'view' | 'typed'>>): void {
    Object.assign(this, changes);
  }

  fallBackToList(): void {
    this.tilesFailed = true;
    this.view = 'list';
  }
}

export const useBrowse = perAccount((userId) => new BrowseStore(userId));
