// What becomes of campaigns and pledges when a user leaves, is suspended, or blocks another.
import { campaignStateAt, openPledgeStates } from '@free-goods/domain/campaigns';
import { type Db, lockRow } from '../../infra/database';
import type { Write } from '../../infra/services';
import { addEvent, describeThreads } from '../chat';
import { announce } from '../live';
import { attachPhotos, sanctionPhotos } from '../photos';
import { close } from './commands';
import { ERASED_TITLE, loadCampaign } from './queries';

async function campaignsOf(db: Db, userId: string): Promise<string[]> {
  const own = await db
    .selectFrom('campaigns')
    .select('id')
    .where('owner_id', '=', userId)
    .where('title', '<>', ERASED_TITLE)
    .orderBy('id')
    .execute();
  return own.map(({ id }) => id);
}

async function cancelOpenPledges(
  write: Write,
  campaignId: string,
  actorId: string,
  donorId?: string,
): Promise<void> {
  await lockRow(write.db, 'campaigns', campaignId);
  const open = write.db
    .updateTable('pledges')
    .set({ state: 'cancelled' })
    .where('campaign_id', '=', campaignId)
    .where('state', 'in', openPledgeStates)
    .returning('thread_id');
  for (const pledge of await (donorId ? open.where('donor_id', '=', donorId) : open).execute())
    await addEvent(write, pledge.thread_id, actorId, 'unpledged');
  announce(write, { changed: 'campaign', id: campaignId });
}

/** Cancels the open pledges that a user has made: all, or those to one other user. */
export async function cancelPledgesBy(
  write: Write,
  donorId: string,
  actorId: string,
  ownerId?: string,
): Promise<void> {
  const pledged = write.db
    .selectFrom('pledges')
    .innerJoin('campaigns', 'campaigns.id', 'campaign_id')
    .select('campaign_id')
    .distinct()
    .where('donor_id', '=', donorId)
    .where('pledges.state', 'in', openPledgeStates)
    .orderBy('campaign_id');
  for (const { campaign_id } of await (ownerId ? pledged.where('owner_id', '=', ownerId) : pledged).execute())
    await cancelOpenPledges(write, campaign_id, actorId, donorId);
}

/** The rows stay, blank, because donors' pledges refer to them. */
export async function eraseCampaign(write: Write, id: string): Promise<void> {
  const { db } = write;
  await lockRow(db, 'campaigns', id);
  const { title } = await db
    .selectFrom('campaigns')
    .select('title')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // Its owner's deletion and its time running out can meet.
  if (title === ERASED_TITLE) return;
  const campaign = await loadCampaign(db, id);
  const state = campaignStateAt(write.now, campaign.state, campaign.end_at);
  if (campaign.state === 'active') await close(write, campaign, state === 'active' ? 'ended' : state);
  const nowhere = { lat: 0, lng: 0, x: 0, y: 0, z: 0, town: '', street: null, house_number: null };
  await db
    .updateTable('campaigns')
    .set({ title: ERASED_TITLE, goal: '', terms: '', cover_photo: null, ...nowhere })
    .where('id', '=', id)
    .execute();
  await db.updateTable('campaign_items').set({ name: '' }).where('campaign_id', '=', id).execute();
  await attachPhotos(write, campaign.owner_id, id, []);
  for (const pledge of await db.selectFrom('pledges').select('id').where('campaign_id', '=', id).execute())
    await describeThreads(write, { refId: pledge.id, title: '', photo: null });
}

export async function eraseCampaignsOf(write: Write, userId: string): Promise<void> {
  for (const id of await campaignsOf(write.db, userId)) await eraseCampaign(write, id);
}

/** Hides a campaign from all but its owner, or with -1 takes that back. */
export async function sanctionCampaign(write: Write, id: string, change: 1 | -1): Promise<void> {
  const { owner_id, cover_photo } = await write.db
    .updateTable('campaigns')
    .set((eb) => ({ sanctions: eb('sanctions', '+', change), version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returning(['owner_id', 'cover_photo'])
    .executeTakeFirstOrThrow();
  await sanctionPhotos(write, cover_photo ? [cover_photo] : [], change);
  await cancelOpenPledges(write, id, owner_id);
}

export async function sanctionCampaignsOf(write: Write, userId: string, change: 1 | -1): Promise<void> {
  for (const id of await campaignsOf(write.db, userId)) await sanctionCampaign(write, id, change);
}
