import type { Logger } from 'pino';
import type { Settings } from '../infra/settings';

export interface Counts {
  rows: number;
  photos: number;
}

/** What a backup and a restore work with. */
export interface Task {
  settings: Settings;
  log: Logger;
  /** Called often. If it throws, the task ends and undoes its work. */
  report(stage: string, counts: Counts): void;
}

/** Calls to the photo store that run side by side. */
export const FILES_AT_ONCE = 16;
