import { invalidField, Refusal } from '@free-goods/domain/api';
import { openQuantity, type PledgeAction, pledgeTransitions } from '@free-goods/domain/campaigns';
import type { Db } from '../../infra/database';
import { newId } from '../../infra/ids';
import type { Write } from '../../infra/services';
import { recordHandover } from '../accounts';
import { ensureVisible } from '../blocks';
import { addEvent, openThread } from '../chat';
import { announce } from '../live';
import { completeIfFull, ensureActive, lockCampaign } from './commands';
import { loadPledge } from './pledge-queries';
import { loadItems } from './queries';
import { type ItemRow, pledgeRoleOf, pledgeView } from './views';

const events = { accept: 'accepted', decline: 'declined', receive: 'received', cancel: 'unpledged' } as const;

async function itemWithRoomFor(
  db: Db,
  campaignId: string,
  itemId: string,
  quantity: number,
): Promise<ItemRow> {
  const item = (await loadItems(db, [campaignId])).find(({ id }) => id === itemId);
  if (!item) throw invalidField('campaignItemId', 'invalid');
  if (quantity > openQuantity(item)) throw new Refusal('ONLY_N_NEEDED', { open: openQuantity(item) });
  return item;
}

export async function makePledge(
  write: Write,
  userId: string,
  campaignId: string,
  itemId: string,
  quantity: number,
): Promise<string> {
  const { db, now } = write;
  const campaign = await lockCampaign(db, campaignId);
  await ensureVisible(db, { userId }, campaign);
  if (campaign.owner_id === userId) throw new Refusal('OWN_CAMPAIGN');
  ensureActive(campaign, now);
  const item = await itemWithRoomFor(db, campaignId, itemId, quantity);
  const id = newId();
  const threadId = await openThread(
    write,
    { kind: 'pledge', refId: id, title: `${quantity} × ${item.name}`, photo: null },
    campaign.owner_id,
    userId,
  );
  await db
    .insertInto('pledges')
    .values({
      id,
      campaign_id: campaignId,
      item_id: itemId,
      donor_id: userId,
      quantity,
      state: 'pending',
      thread_id: threadId,
      created_at: now,
    })
    .execute();
  await addEvent(write, threadId, userId, 'pledged');
  return id;
}

export async function decidePledge(
  write: Write,
  userId: string,
  id: string,
  action: PledgeAction,
): Promise<string> {
  const { db, now } = write;
  const campaign = await lockCampaign(db, (await loadPledge(db, userId, id)).campaign_id);
  // Read again under the lock.
  const pledge = await loadPledge(db, userId, id);
  const { by, to } = pledgeTransitions[action];
  if (pledgeRoleOf(pledge, userId) !== by) throw new Refusal('FORBIDDEN');
  if (!pledgeView(pledge, { userId, now }).actions.includes(action)) throw new Refusal('WRONG_STATE');
  if (action === 'accept') await itemWithRoomFor(db, campaign.id, pledge.item_id, pledge.quantity);

  await db.updateTable('pledges').set({ state: to }).where('id', '=', id).execute();
  await addEvent(write, pledge.thread_id, userId, events[action]);
  announce(write, { changed: 'campaign', id: campaign.id });
  if (action === 'receive') {
    await db
      .updateTable('campaign_items')
      .set((eb) => ({ received: eb('received', '+', pledge.quantity) }))
      .where('id', '=', pledge.item_id)
      .execute();
    await recordHandover(write, pledge.donor_id, userId, pledge.quantity);
    await completeIfFull(write, campaign);
  }
  return id;
}
