// People who wait for a reserved gift, and gifts that wait for a taker.
import { Refusal } from '@free-goods/domain/api';
import { roleOf } from '@free-goods/domain/gifts';
import { DAY } from '../../infra/clock';
import { type Chore, type Write, writeInBatches } from '../../infra/services';
import { markNotificationsRead, notify } from '../notifications';
import { lockVisibleGift } from './locks';
import { type GiftRow, updateGift } from './storage';
import { factsOf } from './views';

const UNCLAIMED_TIME = 30 * DAY;
const GIFTS_PER_WRITE = 200;

export async function watchGift({ db }: Write, userId: string, id: string): Promise<string> {
  const gift = await lockVisibleGift(db, userId, id);
  const role = roleOf(factsOf(gift), userId);
  if (role === 'giver') throw new Refusal('OWN_GIFT');
  if (role === 'taker' || gift.state !== 'reserved') throw new Refusal('WRONG_STATE');
  await db
    .insertInto('gift_watches')
    .values({ gift_id: id, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

export async function unwatchGift({ db }: Write, userId: string, id: string): Promise<string> {
  await db.deleteFrom('gift_watches').where('gift_id', '=', id).where('user_id', '=', userId).execute();
  return id;
}

/** For a gift whose reservation has just ended. */
export async function endWatches(current: Write, gift: GiftRow): Promise<void> {
  const watches = await current.db
    .deleteFrom('gift_watches')
    .where('gift_id', '=', gift.id)
    .returning('user_id')
    .execute();
  if (gift.state !== 'available' || gift.sanctions > 0) return;
  for (const { user_id } of watches)
    await notify(current, user_id, { kind: 'free', refId: gift.id, actorId: gift.owner_id });
}

export async function confirmGift(current: Write, userId: string, id: string): Promise<string> {
  const gift = await lockVisibleGift(current.db, userId, id);
  if (gift.owner_id !== userId) throw new Refusal('FORBIDDEN');
  if (gift.state !== 'available') throw new Refusal('WRONG_STATE');
  await updateGift(current, gift, {});
  await markNotificationsRead(current, userId, { refId: id });
  return id;
}

export const askAboutOldGifts: Chore = (services) =>
  writeInBatches(services, GIFTS_PER_WRITE, async (current) => {
    const { db, now } = current;
    const unclaimed = db
      .selectFrom('gifts')
      .select('id')
      .where('state', '=', 'available')
      .where('asked_at', 'is', null)
      .where('updated_at', '<=', now - UNCLAIMED_TIME);
    const asked = await db
      .updateTable('gifts')
      .set({ asked_at: now })
      .where('id', 'in', unclaimed.limit(GIFTS_PER_WRITE))
      .where('state', '=', 'available')
      .where('asked_at', 'is', null)
      .returning(['id', 'owner_id', 'sanctions'])
      .execute();
    for (const { id, owner_id, sanctions } of asked)
      if (sanctions === 0) await notify(current, owner_id, { kind: 'stillThere', refId: id });
    return asked.length;
  });
