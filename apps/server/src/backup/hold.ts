// A backup copies the photos after its snapshot of the rows, so no server may remove a file in between.
import { type Clock, MINUTE } from '../infra/clock';
import type { Db } from '../infra/database';
import { newId } from '../infra/ids';
import type { PhotoStore } from '../infra/photo-store';

// Holds lie among the rate limits' records, which expire by themselves and which no archive includes.
const PREFIX = 'backup ';
const LIFETIME = 10 * MINUTE;

/** Holds removals off until the returned function is called, or until soon after this process dies. */
export async function holdRemovals(db: Db, clock: Clock): Promise<() => Promise<void>> {
  const key = PREFIX + newId();
  // On a full disk, or with a read-only login, a backup goes ahead without a hold and notices what it misses.
  const tolerate = (): void => undefined;
  const renew = (): Promise<unknown> =>
    db
      .insertInto('rate_uses')
      .values({ key, expires_at: clock.now() + LIFETIME })
      .execute()
      .catch(tolerate);
  await renew();
  const timer = setInterval(renew, MINUTE);
  return async () => {
    clearInterval(timer);
    await db.deleteFrom('rate_uses').where('key', '=', key).execute().catch(tolerate);
  };
}

/** The same store, whose removals fail during a backup. The outbox tries them again afterwards. */
export function sparingBackups(store: PhotoStore, db: Db, clock: Clock): PhotoStore {
  return {
    ...store,
    async remove(name) {
      const hold = await db
        .selectFrom('rate_uses')
        .select('key')
        .where('key', '>', PREFIX)
        .where('key', '<', `${PREFIX}~`)
        .where('expires_at', '>', clock.now())
        .executeTakeFirst();
      if (hold) throw Object.assign(new Error('A backup is under way.'), { code: 'BACKUP_UNDER_WAY' });
      await store.remove(name);
    },
  };
}
