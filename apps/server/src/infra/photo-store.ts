import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from './settings';

export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  put(name: string, content: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

async function syncFolder(path: string): Promise<void> {
  // Windows can't open a folder for syncing.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function diskPhotoStore(root: string): PhotoStore {
  return {
    async put(name, content) {
      const path = join(root, name);
      const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, content, { mode: 0o600, flush: true });
      await syncFolder(dirname(path));
      if (firstCreated) await syncFolder(dirname(firstCreated));
    },
    get: (name) => readFile(join(root, name)),
    remove: (name) => rm(join(root, name), { force: true }),
  };
}

export function openPhotoStore({ dataDir }: Settings): PhotoStore {
  return diskPhotoStore(join(dataDir, 'photos'));
}
