import { invalidField, Refusal } from '@free-goods/domain/api';
import {
  type CampaignDetails,
  type CampaignInput,
  type CampaignState,
  campaignLimits,
  campaignStateAt,
  DAY_MS,
  type ItemInput,
  openPledgeStates,
  progressOf,
} from '@free-goods/domain/campaigns';
import { type LocationInput, publicPoint, toVector, type Vector } from '@free-goods/domain/geo';
import { type Db, type LocationColumns, lockRow, type Tables } from '../../infra/database';
import { newId } from '../../infra/ids';
import { locationColumns } from '../../infra/locations';
import { type Chore, write as inTransaction, type Write } from '../../infra/services';
import { addEvent } from '../chat';
import { announce } from '../live';
import { notify } from '../notifications';
import { attachPhotos } from '../photos';
import { loadCampaign, loadItems, loadOwnCampaign } from './queries';
import { indexCampaign } from './terms';
import type { CampaignRow } from './views';

/** The campaign's lock also guards its items and pledges. */
export async function lockCampaign(db: Db, id: string): Promise<CampaignRow> {
  await lockRow(db, 'campaigns', id);
  return loadCampaign(db, id);
}

export function ensureActive({ state, end_at }: CampaignRow, now: number): void {
  if (campaignStateAt(now, state, end_at) !== 'active') throw new Refusal('WRONG_STATE');
}

async function lockOwnActive(
  { db, now }: Write,
  userId: string,
  id: string,
  version?: number,
): Promise<CampaignRow> {
  await lockRow(db, 'campaigns', id);
  const campaign = await loadOwnCampaign(db, { userId }, id);
  if (version !== undefined && version !== campaign.version) throw new Refusal('STALE');
  ensureActive(campaign, now);
  return campaign;
}

async function lockEditable(
  write: Write,
  userId: string,
  id: string,
  version?: number,
): Promise<CampaignRow> {
  const campaign = await lockOwnActive(write, userId, id, version);
  if (campaign.sanctions > 0) throw new Refusal('WRONG_STATE');
  return campaign;
}

async function update(
  write: Write,
  campaign: CampaignRow,
  changes: Partial<Tables['campaigns']> = {},
): Promise<void> {
  announce(write, { changed: 'campaign', id: campaign.id });
  await write.db
    .updateTable('campaigns')
    .set({ ...changes, version: campaign.version + 1 })
    .where('id', '=', campaign.id)
    .execute();
}

export async function close(write: Write, campaign: CampaignRow, state: CampaignState): Promise<void> {
  await update(write, campaign, { state });
  const cancelled = await write.db
    .updateTable('pledges')
    .set({ state: 'cancelled' })
    .where('campaign_id', '=', campaign.id)
    .where('state', 'in', openPledgeStates)
    .returning('thread_id')
    .execute();
  for (const pledge of cancelled) await addEvent(write, pledge.thread_id, campaign.owner_id, 'closed');
  const donors = await write.db
    .selectFrom('pledges')
    .select('donor_id')
    .distinct()
    .where('campaign_id', '=', campaign.id)
    .where('state', '=', 'received')
    .execute();
  const notice = {
    kind: state === 'completed' ? 'completed' : 'over',
    refId: campaign.id,
    actorId: campaign.owner_id,
  } as const;
  for (const { donor_id } of campaign.sanctions > 0 ? [] : donors) await notify(write, donor_id, notice);
  if (state !== 'ended') await notify(write, campaign.owner_id, notice);
}

export async function completeIfFull(write: Write, campaign: CampaignRow): Promise<void> {
  if (progressOf(await loadItems(write.db, [campaign.id])) === 100) await close(write, campaign, 'completed');
}

function placeColumns(location: LocationInput): LocationColumns & Vector {
  return { ...locationColumns(location), ...toVector(publicPoint(location)) };
}

function attachCover(
  write: Write,
  userId: string,
  id: string,
  key: string | null | undefined,
): Promise<void> {
  return attachPhotos(write, userId, id, key ? [key] : [], () => 'coverPhoto');
}

async function insertItems(
  db: Db,
  campaignId: string,
  items: ItemInput[],
  firstPosition: number,
): Promise<void> {
  const rows = items.map(({ name, quantityNeeded }, index) => ({
    id: newId(),
    campaign_id: campaignId,
    position: firstPosition + index,
    name,
    needed: quantityNeeded,
    received: 0,
  }));
  await db.insertInto('campaign_items').values(rows).execute();
}

export async function launchCampaign(write: Write, userId: string, input: CampaignInput): Promise<string> {
  const { db, now } = write;
  const id = newId();
  await attachCover(write, userId, id, input.coverPhoto);
  await db
    .insertInto('campaigns')
    .values({
      id,
      owner_id: userId,
      title: input.title,
      goal: input.goal,
      cover_photo: input.coverPhoto,
      ...placeColumns(input.location),
      start_at: now,
      end_at: now + input.durationDays * DAY_MS,
      state: 'active',
      version: 1,
      sanctions: 0,
      terms: '',
    })
    .execute();
  await insertItems(db, id, input.items, 0);
  await indexCampaign(db, id);
  return id;
}

export async function editCampaign(
  write: Write,
  userId: string,
  id: string,
  { version, title, goal, coverPhoto, location }: Partial<CampaignDetails> & { version: number },
): Promise<string> {
  const campaign = await lockEditable(write, userId, id, version);
  if (coverPhoto !== undefined) await attachCover(write, userId, id, coverPhoto);
  await update(write, campaign, {
    title,
    goal,
    cover_photo: coverPhoto,
    ...(location && placeColumns(location)),
  });
  await indexCampaign(write.db, id);
  return id;
}

export async function addItem(write: Write, userId: string, id: string, item: ItemInput): Promise<string> {
  const campaign = await lockEditable(write, userId, id);
  const { length } = await loadItems(write.db, [id]);
  if (length >= campaignLimits.items.max) throw invalidField('items', 'too_many');
  await insertItems(write.db, id, [item], length);
  await indexCampaign(write.db, id);
  await update(write, campaign);
  return id;
}

export async function reduceItem(
  write: Write,
  userId: string,
  id: string,
  itemId: string,
  needed: number,
): Promise<string> {
  const campaign = await lockEditable(write, userId, id);
  const item = (await loadItems(write.db, [id])).find((candidate) => candidate.id === itemId);
  if (!item) throw new Refusal('NOT_FOUND');
  if (needed > item.needed || needed < item.received) throw invalidField('quantityNeeded', 'out_of_range');
  await write.db.updateTable('campaign_items').set({ needed }).where('id', '=', itemId).execute();
  await update(write, campaign);
  await completeIfFull(write, campaign);
  return id;
}

export async function endCampaign(write: Write, userId: string, id: string): Promise<string> {
  await close(write, await lockOwnActive(write, userId, id), 'ended');
  return id;
}

/** Reads already treat these as expired. Storing it tells their donors. */
export const expireCampaigns: Chore = async (services) => {
  const due = await services.db
    .selectFrom('campaigns')
    .select('id')
    .where('state', '=', 'active')
    .where('end_at', '<=', services.clock.now())
    .execute();
  for (const { id } of due) {
    await inTransaction(services, async (write) => {
      await lockRow(write.db, 'campaigns', id);
      // Another server, or its owner's deletion, may have closed it meanwhile.
      const { state } = await write.db
        .selectFrom('campaigns')
        .select('state')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (state === 'active') await close(write, await loadCampaign(write.db, id), 'expired');
    });
  }
};
