import { createReadStream, statSync } from 'node:fs';
import { appendFile, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileName } from '../features/photos';
import { systemClock, toIso } from '../infra/clock';
import { connectDatabase, type Db } from '../infra/database';
import { versionOf } from '../infra/database/versions';
import { findFile, openPhotoStore, syncFolder } from '../infra/photo-store';
import {
  type Entry,
  FORMAT,
  jsonEntry,
  MANIFEST,
  type Manifest,
  PHOTOS,
  ROWS,
  readArchive,
  UNFINISHED,
  writeArchive,
} from './archive';
import { holdRemovals } from './hold';
import { tablesAt } from './schema';
import { fromSnapshot, type Snapshot } from './snapshot';
import { type Counts, FILES_AT_ONCE, type Task } from './task';

export interface BackupResult extends Counts {
  /** Photos in use whose files the store had lost before the backup. */
  lostPhotos: number;
}

type ListedPhoto = [key: string, isUsed: boolean];

interface Run extends Task {
  live: Db;
  result: BackupResult;
  /** A file that lists the snapshot's photos, so that the snapshot can end before they are copied. */
  photoList: string;
}

async function* rowEntries(
  { db, read }: Snapshot,
  { result, report, photoList }: Run,
): AsyncGenerator<Entry> {
  const version = (await versionOf(db)) ?? '';
  const tables = (await tablesAt(version)).filter((table) => table.isArchived);
  yield jsonEntry(MANIFEST, {
    format: FORMAT,
    version,
    createdAt: toIso(systemClock.now()),
    columns: Object.fromEntries(tables.map(({ name, columns }) => [name, columns])),
  } satisfies Manifest);

  for (const { name, columns } of tables) {
    let number = 0;
    for await (const rows of read(name, columns)) {
      yield jsonEntry(
        `${ROWS}${name}/${++number}.json`,
        rows.map((row) => columns.map((column) => row[column])),
      );
      result.rows += rows.length;
      report(`Saving ${name}`, result);
    }
  }
  for await (const rows of read('photos', ['key', 'unused_since']))
    await appendFile(
      photoList,
      `${JSON.stringify(rows.map((row) => [row.key, row.unused_since === null]))}\n`,
    );
}

async function* photoEntries({ settings, live, result, report, photoList }: Run): AsyncGenerator<Entry> {
  const store = openPhotoStore(settings);

  async function entriesOf([key, isUsed]: ListedPhoto): Promise<Entry[]> {
    const names = [fileName(key, 'full'), fileName(key, 'thumb')];
    const files = await Promise.all(names.map((name) => findFile(store, name)));
    const found = files.flatMap((content, index) =>
      content ? [{ name: PHOTOS + names[index], content }] : [],
    );
    if (found.length === names.length) result.photos++;
    else if (!isUsed) return [{ name: UNFINISHED + key, content: Buffer.alloc(0) }];
    else if (await live.selectFrom('photos').select('key').where('key', '=', key).executeTakeFirst())
      result.lostPhotos++;
    else throw new Error('A photo was removed while the backup could not hold removals off. Run it again.');
    return found;
  }

  for await (const line of createInterface({ input: createReadStream(photoList) })) {
    const photos: ListedPhoto[] = JSON.parse(line);
    while (photos.length > 0) {
      yield* (await Promise.all(photos.splice(0, FILES_AT_ONCE / 2).map(entriesOf))).flat();
      report('Saving photos', result);
    }
  }
}

async function* allEntries(run: Run): AsyncGenerator<Entry> {
  // On SQLite the snapshot takes up its connection, and the hold needs one too.
  const db = await connectDatabase(run.settings, run.log);
  try {
    yield* fromSnapshot(db, Boolean(run.settings.databaseUrl), (snapshot) => rowEntries(snapshot, run));
  } finally {
    await db.destroy();
  }
  yield* photoEntries(run);
}

async function refuseToReplaceOtherFile(file: string): Promise<void> {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (!existing || (existing.isFile() && existing.size === 0)) return;
  const entries = readArchive(file);
  const first = existing.isFile() ? await entries.next().catch(() => undefined) : undefined;
  await entries.return(undefined);
  if (first?.value?.name !== MANIFEST)
    throw new Error(`${file} exists and is no backup, so it is not replaced.`);
}

/** Writes the archive beside `file`, and gives it that name only once it is whole. The database is not migrated. */
export async function backUp(task: Task, file: string): Promise<BackupResult> {
  await refuseToReplaceOtherFile(file);
  const live = await connectDatabase(task.settings, task.log);
  const release = await holdRemovals(live, systemClock);
  let folder: string | undefined;
  try {
    folder = await mkdtemp(`${file}.unfinished-`);
    const run = {
      ...task,
      live,
      photoList: join(folder, 'photos'),
      result: { rows: 0, photos: 0, lostPhotos: 0 },
    };
    await writeFile(run.photoList, '');
    await writeArchive(join(folder, 'archive'), allEntries(run));
    await rename(join(folder, 'archive'), file);
    await syncFolder(dirname(file));
    return run.result;
  } finally {
    if (folder) await rm(folder, { recursive: true });
    await release();
    await live.destroy();
  }
}
