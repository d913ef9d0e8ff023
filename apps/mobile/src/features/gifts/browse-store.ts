import { DEFAULT_RADIUS_KM } from '@free-goods/domain/gifts';
import { makeAutoObservable } from 'mobx';
import { perAccount } from '../session';

const TYPING_PAUSE_MS = 250;

/** Home's settings. */
class BrowseStore {
  radiusKm: number = DEFAULT_RADIUS_KM;
  typed = '';
  search = '';
  view: 'list' | 'map' = 'list';
  tilesFailed = false;

  constructor() {
    makeAutoObservable(this);
  }

  set(changes: Partial<Pick<BrowseStore, 'radiusKm' | 'view' | 'search'>>): void {
    Object.assign(this, changes);
  }

  type(text: string): void {
    this.typed = text;
    setTimeout(() => this.typed === text && this.set({ search: text.trim() }), TYPING_PAUSE_MS);
  }

  fallBackToList(): void {
    this.tilesFailed = true;
    this.view = 'list';
  }
}

export const useBrowse = perAccount(() => new BrowseStore());
