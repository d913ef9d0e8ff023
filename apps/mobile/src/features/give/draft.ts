import type { Condition, Gift, GiftInput } from '@free-goods/domain/gifts';
import { makeAutoObservable, observableRef } from 'mobx';
import { photoFiles } from '../../platform/photo-files';
import type { DraftPhoto } from '../photos';
import { type LocationDraft, locationDraftOf } from '../places';
import { namesStoredFor, type Stored, session, storedFor } from '../session';

export interface GiftValues {
  photos: DraftPhoto[];
  description: string;
  condition: Condition;
  location: LocationDraft;
}

/** A request to publish whose outcome is not known. */
export interface Attempt {
  key: string;
  body: GiftInput;
}

interface Saved {
  values: GiftValues;
  attempt?: Attempt;
}

const NAME_PREFIX = 'draft/';

export function valuesOf(gift: Gift | undefined): GiftValues {
  return {
    photos: gift?.photos.map((key) => ({ key })) ?? [],
    description: gift?.description ?? '',
    condition: gift?.condition ?? 'working',
    location: locationDraftOf(gift?.location),
  };
}

async function erase(storage: Stored<Saved>): Promise<void> {
  const saved = await storage.read();
  await storage.write(undefined);
  for (const { file } of saved?.values.photos ?? []) if (file) await photoFiles.remove(file);
}

session.erasers.push(async (userId) => {
  for (const name of await namesStoredFor(userId))
    if (name.startsWith(NAME_PREFIX)) await erase(storedFor(userId, name));
});

/** The form of a new gift, or of an edit, kept on the device until it is sent or discarded. */
export class Draft {
  /** What the form opens with. It is set once the draft is read, and again when that is discarded. */
  opening: { values: GiftValues | undefined; round: number } | undefined = undefined;
  attempt: Attempt | undefined = undefined;
  readonly storage: Stored<Saved>;

  constructor(userId: string, giftId = 'new') {
    this.storage = storedFor(userId, NAME_PREFIX + giftId);
    makeAutoObservable(this, { opening: observableRef, attempt: false, storage: false });
    void this.storage.read().then((saved) => this.open(saved));
  }

  save(values: GiftValues): Promise<void> {
    return this.storage.write({ values, attempt: this.attempt });
  }

  erase(): Promise<void> {
    return erase(this.storage);
  }

  async startAgain(): Promise<void> {
    await this.erase();
    this.open(undefined);
  }

  private open(saved: Saved | undefined): void {
    this.attempt = saved?.attempt;
    this.opening = { values: saved?.values, round: (this.opening?.round ?? 0) + 1 };
  }
}
