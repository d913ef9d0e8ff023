import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@free-goods/domain/api';
import { AwsClient } from 'aws4fetch';
import { SECOND } from './clock';
import type { Settings } from './settings';

export interface PhotoStore {
  /** Resolves once the file would survive a power cut. Nobody ever reads half of it. */
  put(name: string, content: Buffer): Promise<void>;
  /** Refuses with NOT_FOUND if the store works and lacks the file. */
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

const S3_TIMEOUT = 20 * SECOND;

export async function syncFolder(path: string): Promise<void> {
  // Windows can't open a folder for syncing.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** The file, or nothing if the store lacks it. */
export function findFile(store: PhotoStore, name: string): Promise<Buffer | undefined> {
  return store.get(name).catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'NOT_FOUND') return undefined;
    throw error;
  });
}

function diskPhotoStore(root: string): PhotoStore {
  const draftOf = (name: string): string => join(root, `${name}.part`);
  const removeDraft = (name: string): Promise<void> => rm(draftOf(name), { force: true });
  return {
    async put(name, content) {
      const path = join(root, name);
      const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(draftOf(name), content, { mode: 0o600, flush: true }).catch(async (error: unknown) => {
        await removeDraft(name);
        throw error;
      });
      await rename(draftOf(name), path);
      for (let entry = path; entry.length >= (firstCreated ?? path).length; entry = dirname(entry))
        await syncFolder(dirname(entry));
    },
    get: (name) =>
      readFile(join(root, name)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new Refusal('NOT_FOUND') : error;
      }),
    async remove(name) {
      await removeDraft(name);
      await rm(join(root, name), { force: true });
    },
  };
}

function s3Failure(reason: string): Error {
  return Object.assign(new Error(`S3_URL: the photo store failed: ${reason}`), { code: `S3_${reason}` });
}

function s3PhotoStore({ url, ...credentials }: NonNullable<Settings['s3']>): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucket = url.replace(/\/+$/, '');

  async function send(method: string, name: string, content?: Buffer): Promise<Buffer> {
    const [response, answer] = await client
      .fetch(`${bucket}/${name}`, {
        method,
        body: content && new Uint8Array(content),
        headers: content && { 'content-type': 'image/jpeg' },
        signal: AbortSignal.timeout(S3_TIMEOUT),
      })
      .then(async (head) => [head, Buffer.from(await head.arrayBuffer())] as const)
      .catch((error: Error) => {
        throw s3Failure((error.cause as { code?: string } | undefined)?.code ?? error.name);
      });
    if (response.ok) return answer;
    // A missing bucket is a 404 too, and must not pass for a missing photo.
    const reason = /<Code>(\w+)</.exec(String(answer))?.[1] ?? String(response.status);
    if (reason !== 'NoSuchKey') throw s3Failure(reason);
    if (method === 'DELETE') return answer;
    throw new Refusal('NOT_FOUND');
  }

  return {
    put: async (name, content) => void (await send('PUT', name, content)),
    get: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}

export function openPhotoStore({ s3, dataDir }: Settings): PhotoStore {
  return s3 ? s3PhotoStore(s3) : diskPhotoStore(join(dataDir, 'photos'));
}
