// What becomes of gifts when a user leaves, is suspended or blocks another, and when their time is up.
import type { Write } from '../../infra/services';
import { describeThreads } from '../chat';
import { attachPhotos, sanctionPhotos } from '../photos';
import { applyStep, subjectOf } from './commands';
import { lockGift } from './locks';
import { updateGift } from './storage';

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
  const gift = await lockGift(write.db, id);
  const parties = [gift.owner_id, gift.reserved_by];
  if (gift.state !== 'reserved' || !parties.includes(actorId) || !parties.includes(otherId)) return;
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
  const gift = await lockGift(write.db, id);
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
  if (!(await write.db.selectFrom('gifts').select('id').where('id', '=', id).executeTakeFirst())) return;
  const gift = await lockGift(write.db, id);
  const changed = await updateGift(write, gift, { sanctions: gift.sanctions + change });
  await endReservation(write, id, gift.owner_id);
  await sanctionPhotos(write, id, change);
  await describeThreads(write, subjectOf(changed));
}

export async function sanctionGiftsOf(write: Write, userId: string, change: 1 | -1): Promise<void> {
  for (const id of await idsWhere(write, 'owner_id', userId)) await sanctionGift(write, id, change);
}
