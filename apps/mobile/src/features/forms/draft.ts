import { makeAutoObservable, observableRef } from 'mobx';
import { useMemo } from 'react';
import { photoFiles } from '../../platform/photo-files';
import type { DraftPhoto } from '../photos';
import type { LocationDraft } from '../places';
import { namesStoredFor, type Stored, storedFor, useUserId } from '../session';

import { migrateDrafts } from './earlier-drafts';

/** What the forms of a gift and of a campaign both hold. */
export interface DraftValues {
  photos: DraftPhoto[];
  location: LocationDraft;
}

export interface Versioned {
  id: string;
  version: number;
}

/** Makes an item, or edits `base`. */
export interface SaveRequest {
  body: unknown;
  base?: Versioned;
}

/** The requests that were sent under one idempotency key, newest first. At most one of them has acted. */
interface Attempt {
  key: string;
  requests: SaveRequest[];
}

interface Saved<Values> {
  values: Values;
  attempt?: Attempt;
}

interface Opening<Values> {
  values: Values | undefined;
  /** Where this account's last item of the same kind was. */
  lastLocation: LocationDraft | undefined;
  round: number;
}

type Kind = 'gift' | 'campaign';

const NAME_PREFIX = 'draft/';

async function erase(storage: Stored<Saved<DraftValues>>): Promise<void> {
  const saved = await storage.read();
  await storage.write(undefined);
  for (const { file } of saved?.values.photos ?? []) if (file) await photoFiles.remove(file);
}

export async function eraseDrafts(userId: string): Promise<void> {
  for (const name of await namesStoredFor(userId))
    if (name.startsWith(NAME_PREFIX)) await erase(storedFor(userId, name));
}

/** A form's values, kept on the device until they are sent or discarded. */
export class Draft<Values extends DraftValues> {
  /** What the form opens with. It is set once the draft is read, and again when that is discarded. */
  opening: Opening<Values> | undefined = undefined;
  attempt: Attempt | undefined = undefined;
  readonly storage: Stored<Saved<Values>>;
  readonly lastLocation: Stored<LocationDraft>;

  constructor(userId: string, kind: Kind, name: string) {
    this.storage = storedFor(userId, `${NAME_PREFIX}${kind}/${name}`);
    this.lastLocation = storedFor(userId, `last-location/${kind}`);
    makeAutoObservable(this, { opening: observableRef, attempt: false, storage: false, lastLocation: false });
    void migrateDrafts(userId).then(() => this.load());
  }

  save(values: Values): Promise<void> {
    return this.storage.write({ values, attempt: this.attempt });
  }

  /** After the server has taken the values. */
  async finish({ location }: Values): Promise<void> {
    await this.lastLocation.write({ ...location, pinnedTown: location.town, isRemembered: true });
    await erase(this.storage);
  }

  async startAgain(): Promise<void> {
    await erase(this.storage);
    await this.load();
  }

  private async load(): Promise<void> {
    this.open(await this.storage.read(), await this.lastLocation.read());
  }

  private open(saved: Saved<Values> | undefined, lastLocation: LocationDraft | undefined): void {
    this.attempt = saved?.attempt;
    this.opening = { values: saved?.values, lastLocation, round: (this.opening?.round ?? 0) + 1 };
  }
}

/** Each name has a draft of its own, so that no form overwrites another's. */
export function useDraft<Values extends DraftValues>(kind: Kind, name: string): Draft<Values> {
  const userId = useUserId();
  return useMemo(() => new Draft<Values>(userId, kind, name), [userId, kind, name]);
}
