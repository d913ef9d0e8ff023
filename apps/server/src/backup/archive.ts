// An archive is a .tar.gz: a manifest, the rows in batches, the photos, and last a checksum of all before it.
import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

export interface Entry {
  name: string;
  content: Buffer;
}

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
/** Followed by `<table>/<number>.json`: a list of rows, each a list in the order of the manifest's columns. */
export const ROWS = 'rows/';
/** Followed by a file's name in the photo store. */
export const PHOTOS = 'photos/';
/** Followed by the key of a photo that had a row, and no files yet. */
export const UNFINISHED = 'unfinished/';
const CHECKSUM = 'checksum';
const MAX_ENTRY_BYTES = 256 * 2 ** 20;

export interface Manifest {
  format: number;
  /** The database's latest migration. */
  version: string;
  createdAt: string;
  columns: Record<string, string[]>;
}

export function jsonEntry(name: string, value: unknown): Entry {
  return { name, content: Buffer.from(JSON.stringify(value)) };
}

function addTo(hash: Hash, { name, content }: Entry): void {
  hash.update(`${name}\0${content.length}\0`).update(content);
}

export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const pack = tar.pack();
  const hash = createHash('sha256');
  const add = ({ name, content }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  // Most of the bytes are JPEGs, on which harder work gains nothing.
  const written = pipeline(
    pack,
    createGzip({ level: 1 }),
    createWriteStream(path, { mode: 0o600, flush: true }),
  );
  let writeFailure: unknown;
  const ended = written.catch((error: unknown) => {
    writeFailure = error;
  });
  try {
    for await (const entry of entries) {
      addTo(hash, entry);
      await add(entry);
    }
    await add({ name: CHECKSUM, content: Buffer.from(hash.digest('hex')) });
    pack.finalize();
  } catch (error) {
    const wasCutOff = pack.destroyed;
    pack.destroy();
    await ended;
    throw wasCutOff ? writeFailure : error;
  }
  await written;
}

/** Yields the entries, and throws at the latest after the last one if any byte is wrong or missing. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  const read = pipeline(createReadStream(path), createGunzip(), extract);
  // The loop below meets the same error.
  read.catch(() => undefined);
  const hash = createHash('sha256');
  let isSealed = false;
  try {
    for await (const stream of extract) {
      const { name, size = 0 } = stream.header;
      if (isSealed || size > MAX_ENTRY_BYTES) throw new Error(`${name} does not belong`);
      const chunks: Buffer[] = [];
      for await (const chunk of stream) chunks.push(chunk as Buffer);
      const entry = { name, content: Buffer.concat(chunks) };
      if (name === CHECKSUM) {
        if (String(entry.content) !== hash.digest('hex')) throw new Error('the checksum differs');
        isSealed = true;
      } else {
        addTo(hash, entry);
        yield entry;
      }
    }
    await read;
    if (!isSealed) throw new Error('it has no checksum');
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new Error(
      syscall ? `Can't read ${path}: ${message}` : `${path} is damaged, or is no backup: ${message}`,
    );
  }
}
