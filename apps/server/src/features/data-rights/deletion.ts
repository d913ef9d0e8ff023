import { lockUser } from '../../infra/database';
import { enqueue, runDue } from '../../infra/outbox';
import { type Services, type Write, write } from '../../infra/services';
import { endSignIns } from '../accounts';
import { cancelPledgesBy, eraseCampaignsOf } from '../campaigns';
import { endReservations, eraseGiftsOf } from '../gifts';
import { erasePhotosOf, removeFiles } from '../photos';
import { scrubDisk } from './scrubbing';

const ownTables = [
  'mail_links',
  'idempotency_keys',
  'jobs',
  'blocks',
  'notifications',
  'gift_watches',
  'alerts',
  'track_records',
] as const;

async function erase(current: Write, userId: string): Promise<void> {
  const { db, now } = current;
  if (!(await lockUser(db, userId))) return;
  await eraseGiftsOf(current, userId);
  await endReservations(current, userId);
  await eraseCampaignsOf(current, userId);
  await cancelPledgesBy(current, userId, userId);
  await endSignIns(current, userId);
  for (const table of ownTables) await db.deleteFrom(table).where('user_id', '=', userId).execute();
  await db.deleteFrom('blocks').where('other_id', '=', userId).execute();
  await erasePhotosOf(current, userId);
  await db
    .updateTable('users')
    // The address must stay unique, and the id is no address that anyone could sign in with.
    .set({
      email: userId,
      password_hash: '',
      display_name: '',
      language: 'en',
      role: 'member',
      mail_key: null,
      deleted_at: now,
    })
    .where('id', '=', userId)
    .execute();
  await enqueue(current, scrubDisk, {});
}

/** Answers once the files are gone too. Where the store fails, the outbox tries again. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await write(services, (current) => erase(current, userId));
  await runDue(services, removeFiles);
  await runDue(services, scrubDisk);
}
