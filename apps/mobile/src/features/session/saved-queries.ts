// Keeps the latest answers on the device, so that they can be read offline and show at once at the next start.
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../../api';
import { storedFor } from './device-storage';

/** Nothing else is stored. In particular, no moderator's queue is. */
const SAVED_SUBJECTS: unknown[] = [
  'server',
  'gifts',
  'campaigns',
  'threads',
  'notifications',
  'alerts',
  'blocks',
];
const SAVE_DELAY_MS = 400;
const MAX_QUERIES = 150;
/** Android reads no stored value over 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 600_000;
const MAX_PAGES = 2;
const MAX_MESSAGES = 200;
/** Raise it when the API's answers change their shape. What was saved before is then fetched anew. */
const FORMAT = 1;

type Entry = [key: QueryKey, data: unknown, updatedAt: number];

for (const subject of SAVED_SUBJECTS)
  queryClient.setQueryDefaults([subject], { gcTime: Number.POSITIVE_INFINITY });

let essentialIds = new Set<unknown>();

/** What has one of these ids in its key is the last to go when room is short. */
export function setEssentialIds(ids: string[]): void {
  essentialIds = new Set(ids);
}

function shortened({ queryKey, state: { data } }: Query): unknown {
  if (queryKey[1] === 'messages' && Array.isArray(data)) return data.slice(-MAX_MESSAGES);
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) }
    : data;
}

const isSaved = (query: Query): boolean =>
  SAVED_SUBJECTS.includes(query.queryKey[0]) && query.state.data !== undefined;
const rankOf = ({ queryKey, state }: Query): number =>
  state.dataUpdatedAt * (queryKey.some((part) => essentialIds.has(part)) ? 2 : 1);

function chooseEntries(): Entry[] {
  const cache = queryClient.getQueryCache();
  const entries: Entry[] = [];
  let room = MAX_CHARACTERS;
  for (const query of cache.findAll({ predicate: isSaved }).sort((a, b) => rankOf(b) - rankOf(a))) {
    const entry: Entry = [query.queryKey, shortened(query), query.state.dataUpdatedAt];
    const size = entries.length < MAX_QUERIES ? JSON.stringify(entry).length : Number.POSITIVE_INFINITY;
    if (size <= room) {
      entries.push(entry);
      room -= size;
    } else if (query.getObserversCount() === 0) cache.remove(query);
  }
  return entries;
}

const savedFor = (userId: string) => storedFor<{ format: number; entries: Entry[] }>(userId, 'queries');

/** Fills the cache with what was saved for a user, and saves it as it changes. Returns the function that erases it. */
export async function keepQueries(userId: string): Promise<() => Promise<void>> {
  const saved = savedFor(userId);
  const last = await saved.read();
  for (const [key, data, updatedAt] of last?.format === FORMAT ? last.entries : [])
    queryClient.setQueryData(key, data, { updatedAt });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const written = new WeakMap<Query, unknown>();
  const save = (): void => {
    timer = undefined;
    // Where the device is full, an older copy must not stay: it may hold an address that is no longer ours.
    saved.write({ format: FORMAT, entries: chooseEntries() }).catch(() => saved.write(undefined));
  };
  const stopWatching = queryClient.getQueryCache().subscribe(({ type, query }) => {
    // An answer that has not changed keeps its identity, so most polls write nothing.
    if (type !== 'removed' && written.get(query) === query.state.data) return;
    written.set(query, query.state.data);
    if (SAVED_SUBJECTS.includes(query.queryKey[0])) timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
    return saved.write(undefined);
  };
}
