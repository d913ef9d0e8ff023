// What becomes of gifts when a user leaves, is suspended or blocks another, and when their time is up.
import { lockRow } from '../../infra/database';
import type { Write } from '../../infra/services';
import { describeThreads } from '../chat';
import { attachPhotos, sanctionPhotos } from '../photos';
import { applyStep, subjectOf } from './commands';
import { contentOf, type GiftRow, updateGift } from './storage';

/** The giver may have left, or the gift's time run out, since its id was read. */
async function lockIfThere({ db }: Write, id: string): Promise<GiftRow | undefined> {
  await lockRow(db, 'gifts', id);
  return db.selectFrom('gifts').selectAll().where('id', '=', id).executeTakeFirst();
}

async function idsWhere(
  { db }: Write,
  column: 'owner_id' | 'reserved_by',
  userId: string,
  state?: 'reserved',
): Promise<string[]> {
  const gifts = db.selectFrom('gifts').select('id').where(column, '=', userId).orderBy('id');
  return (await (state ? gifts.where('state', '=', state) : gifts).execute()).map(({ id }) => id);
}

/** A gift that was already collected is not listed again. */
async function endReservation(write: Write, id: string, actorId: string, otherId = actorId): Promise<void> {
  const gift = await lockIfThere(write, id);
  if (gift?.state !== 'reserved') return;
  const parties = [gift.owner_id, gift.reserved_by];
  if (!parties.includes(actorId) || !parties.includes(otherId)) return;
  if (gift.collected_at === null) await applyStep(write, gift, 'cancel', actorId);
  else await applyStep(write, gift, 'give', gift.owner_id);
}

/** Ends the reservations that a user holds or has granted: all, or those with one other user. */
export async function endReservations(write: Write, userId: string, otherId?: string): Promise<void> {
  for (const column of ['owner_id', 'reserved_by'] as const)
    for (const id of await idsWhere(write, column, userId, 'reserved'))
      await endReservation(write, id, userId, otherId);
}

export async function eraseGift(write: Write, id: string): Promise<void> {
  const gift = await lockIfThere(write, id);
  if (!gift) return;
  if (gift.state === 'available' || gift.state === 'reserved')
    await applyStep(write, gift, 'withdraw', gift.owner_id);
  await describeThreads(write, { refId: id, title: '', photo: null });
  await attachPhotos(write, gift.owner_id, id, []);
  await write.db.deleteFrom('gifts').where('id', '=', id).execute();
}

export async function eraseGiftsOf(write: Write, userId: string): Promise<void> {
  for (const id of await idsWhere(write, 'owner_id', userId)) await eraseGift(write, id);
}

/** Hides a gift from all but its giver, or with -1 takes that back. */
export async function sanctionGift(write: Write, id: string, change: 1 | -1): Promise<void> {
  const gift = await lockIfThere(write, id);
  if (!gift) return;
  const changed = await updateGift(write, gift, { sanctions: gift.sanctions + change });
  await endReservation(write, id, gift.owner_id);
  await sanctionPhotos(write, contentOf(gift).photos, change);
  await describeThreads(write, subjectOf(changed));
}

export async function sanctionGiftsOf(write: Write, userId: string, change: 1 | -1): Promise<void> {
  for (const id of await idsWhere(write, 'owner_id', userId)) await sanctionGift(write, id, change);
}
