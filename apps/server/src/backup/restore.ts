import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { photoKey } from '@free-goods/domain/photos';
import { sql } from 'kysely';
import { connectDatabase, type Db, databasePlace, sqlitePath } from '../infra/database';
import { changeSchema, isKnownVersion, migrate, RECORDS, versionOf } from '../infra/database/versions';
import { findFile, openPhotoStore, type PhotoStore } from '../infra/photo-store';
import {
  type Entry,
  FORMAT,
  MANIFEST,
  type Manifest,
  PHOTOS,
  ROWS,
  readArchive,
  UNFINISHED,
} from './archive';
import { tablesAt } from './schema';
import { untyped } from './snapshot';
import { type Counts, FILES_AT_ONCE, type Task } from './task';

export interface RestoreResult extends Counts {
  createdAt: string;
}

interface Run extends Task {
  file: string;
  manifest: Manifest;
  store: PhotoStore;
  /** How many of the archive's files may have reached the store. */
  filesSent: number;
  /** The store had some of them before, as when only the database moves. Then none is ever taken back. */
  isStoreShared: boolean;
}

// SQLite takes 32,766 values in one statement.
const MAX_VALUES = 30_000;
const isThumbnail = (name: string): boolean => name.endsWith('.thumb.jpg');

function photoName({ name }: Entry): string | undefined {
  if (!name.startsWith(PHOTOS)) return undefined;
  const path = name.slice(PHOTOS.length);
  if (photoKey.safeParse(path.replace(/\.thumb\.jpg$/, '.jpg')).success) return path;
  throw new Error(`The archive holds ${name}, which is no photo's name.`);
}

/** Reads the whole archive before anything is touched. */
async function check({ report }: Task, file: string): Promise<Manifest> {
  let first: Entry | undefined;
  const counts = { rows: 0, photos: 0 };
  for await (const entry of readArchive(file)) {
    first ??= entry;
    if (photoName(entry) && !isThumbnail(entry.name)) counts.photos++;
    report('Checking the archive', counts);
  }
  if (first?.name !== MANIFEST) throw new Error(`${file} is damaged, or is no backup: it has no manifest`);
  const manifest: Manifest = JSON.parse(String(first.content));
  if (manifest.format !== FORMAT || !isKnownVersion(manifest.version))
    throw new Error(`${file} is from a newer release. Upgrade this server, then restore.`);
  return manifest;
}

/** A server that was started and never used leaves tables without accounts. They make way for the archive's. */
async function clearUnused(db: Db, { settings }: Run): Promise<void> {
  const version = await versionOf(db);
  if (!version) return;
  if (settings.databaseUrl) await sql`lock table users in exclusive mode`.execute(db);
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
    throw new Error(
      `The database at ${databasePlace(settings)} already holds data. Restore needs an empty one.`,
    );
  for (const { name } of (await tablesAt(version)).reverse()) await db.schema.dropTable(name).execute();
  await db.schema.dropTable(RECORDS).execute();
}

async function insertRows(db: Db, { columns }: Manifest, { name, content }: Entry): Promise<number> {
  const [, table = ''] = name.split('/');
  const names = columns[table] ?? [];
  const lists: unknown[][] = JSON.parse(String(content));
  const rows = lists.map((values) =>
    Object.fromEntries(names.map((column, index) => [column, values[index]])),
  );
  while (rows.length > 0)
    await untyped(db)
      .insertInto(table)
      .values(rows.splice(0, MAX_VALUES / names.length))
      .execute();
  return lists.length;
}

async function putFiles(run: Run, files: Entry[]): Promise<void> {
  const present = await Promise.all(files.map(({ name }) => findFile(run.store, name)));
  run.isStoreShared ||= present.some(Boolean);
  run.filesSent += files.length;
  const puts = files
    .filter(({ content }, index) => !present[index]?.equals(content))
    .map(({ name, content }) => run.store.put(name, content));
  // All must have ended before a failure takes them back.
  await Promise.allSettled(puts);
  await Promise.all(puts);
}

async function load(db: Db, run: Run): Promise<Counts> {
  const { file, manifest, report } = run;
  await clearUnused(db, run);
  await migrate(db, manifest.version);
  // The archive also holds any rows that a migration inserts.
  for (const { name } of (await tablesAt(manifest.version)).reverse())
    await untyped(db).deleteFrom(name).execute();

  const counts = { rows: 0, photos: 0 };
  const files: Entry[] = [];
  for await (const entry of readArchive(file)) {
    const name = photoName(entry);
    if (name) {
      if (files.push({ ...entry, name }) === FILES_AT_ONCE) await putFiles(run, files.splice(0));
      if (!isThumbnail(name)) counts.photos++;
    } else if (entry.name.startsWith(ROWS)) counts.rows += await insertRows(db, manifest, entry);
    else if (entry.name.startsWith(UNFINISHED))
      await db.deleteFrom('photos').where('key', '=', entry.name.slice(UNFINISHED.length)).execute();
    report('Restoring', counts);
  }
  await putFiles(run, files);
  await migrate(db);
  // Without statistics, PostgreSQL would plan its first queries as for empty tables.
  if (run.settings.databaseUrl) await sql`analyze`.execute(db);
  report('Committing', counts);
  return counts;
}

async function takeFilesBack({ file, store, filesSent, isStoreShared }: Run): Promise<void> {
  if (isStoreShared || filesSent === 0) return;
  let left = filesSent;
  for await (const entry of readArchive(file)) {
    const name = photoName(entry);
    if (!name) continue;
    await store.remove(name);
    if (--left === 0) return;
  }
}

/** The schema and all rows come in one transaction, which commits after the last photo is stored. */
export async function restore(task: Task, file: string): Promise<RestoreResult> {
  const { settings, log } = task;
  const manifest = await check(task, file);
  const run: Run = {
    ...task,
    file,
    manifest,
    store: openPhotoStore(settings),
    filesSent: 0,
    isStoreShared: false,
  };
  const createsFile = !settings.databaseUrl && !existsSync(sqlitePath(settings));
  const db = await connectDatabase(settings, log, { create: true });
  let isUndone = false;
  try {
    const counts = await changeSchema(db, (transaction) =>
      // Not after a failed commit, which may have gone through all the same.
      load(transaction, run).catch(async (error: unknown) => {
        isUndone = true;
        await takeFilesBack(run).catch((err: unknown) => log.warn({ err }, 'could not take the photos back'));
        throw error;
      }),
    );
    return { ...counts, createdAt: manifest.createdAt };
  } finally {
    const isBlank = isUndone && createsFile && !(await versionOf(db).catch(() => 'unknown'));
    await db.destroy();
    if (isBlank) await rm(sqlitePath(settings));
  }
}
