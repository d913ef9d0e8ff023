import { fileName } from '../features/photos';
import { connectDatabase } from '../infra/database';
import { digest } from '../infra/ids';
import { createLog } from '../infra/log';
import { openPhotoStore } from '../infra/photo-store';
import { readSettings } from '../infra/settings';

const NEVER_RESTORED = ['sign_ins', 'tokens', 'push_targets', 'mail_links', 'rate_uses'];

/** Every row that a backup must keep, and a hash of every photo, read without the backup's own code. */
export async function contentsOf(env) {
  const settings = readSettings(env);
  const db = await connectDatabase(settings, createLog({ write: () => undefined }));
  const [tables, files] = [{}, {}];
  for (const { name } of await db.introspection.getTables()) {
    if (NEVER_RESTORED.includes(name)) continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows
      .map((row) => JSON.stringify(row))
      .sort()
      .map((text) => JSON.parse(text));
  }
  await db.destroy();
  const store = openPhotoStore(settings);
  for (const name of tables.photos.flatMap(({ key }) => [key, fileName(key, 'thumb')]))
    files[name] = digest(await store.get(name));
  return { tables, files };
}
