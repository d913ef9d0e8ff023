import {
  type Campaign,
  type CampaignState,
  campaignStateAt,
  DAY_MS,
  openQuantity,
  type Pledge,
  type PledgeRole,
  pledgeActionsFor,
  pledgeStateIn,
  progressOf,
} from '@free-goods/domain/campaigns';
import { toIso } from '../../infra/clock';
import type { Tables } from '../../infra/database';
import { locationView } from '../../infra/locations';

export type CampaignRow = Tables['campaigns'] & { owner_name: string };
export type ItemRow = Tables['campaign_items'] & { accepted: number };
export type PledgeRow = Tables['pledges'] & {
  owner_id: string;
  title: string;
  campaign_state: CampaignState;
  end_at: number;
  sanctions: number;
  item_name: string;
  donor_name: string;
};

export interface Viewer {
  userId: string;
  now: number;
}

export function campaignView(
  row: CampaignRow,
  items: ItemRow[],
  { userId, now }: Viewer,
  hasAcceptedPledge: boolean,
): Campaign {
  const state = campaignStateAt(now, row.state, row.end_at);
  const isActive = state === 'active';
  const isOwner = row.owner_id === userId;
  const ownActions: Campaign['actions'] = row.sanctions > 0 ? ['end'] : ['edit', 'end'];
  const actions: Campaign['actions'] = isOwner
    ? ownActions
    : items.some((item) => openQuantity(item) > 0)
      ? ['donate']
      : [];
  return {
    id: row.id,
    ownerId: row.owner_id,
    owner: { id: row.owner_id, displayName: row.owner_name },
    title: row.title,
    goal: row.goal,
    coverPhoto: row.cover_photo,
    location: locationView(row, { exactPoint: isOwner, address: isOwner || (isActive && hasAcceptedPledge) }),
    startAt: toIso(row.start_at),
    endAt: toIso(row.end_at),
    state,
    progress: progressOf(items),
    daysLeft: isActive ? Math.ceil((row.end_at - now) / DAY_MS) : 0,
    items: items.map((item) => ({
      id: item.id,
      name: item.name,
      quantityNeeded: item.needed,
      quantityReceived: item.received,
      quantityOpen: openQuantity(isActive ? item : { ...item, accepted: 0 }),
    })),
    hidden: row.sanctions > 0 || undefined,
    version: row.version,
    actions: isActive ? actions : [],
    createdAt: toIso(row.start_at),
  };
}

export function pledgeRoleOf(row: PledgeRow, userId: string): PledgeRole {
  return row.owner_id === userId ? 'owner' : 'donor';
}

export function pledgeView(row: PledgeRow, { userId, now }: Viewer): Pledge {
  const state = pledgeStateIn(campaignStateAt(now, row.campaign_state, row.end_at), row.state);
  return {
    id: row.id,
    campaignId: row.campaign_id,
    campaignTitle: row.sanctions > 0 ? '' : row.title,
    campaignItemId: row.item_id,
    itemName: row.item_name,
    donorId: row.donor_id,
    donor: { id: row.donor_id, displayName: row.donor_name },
    quantity: row.quantity,
    state,
    threadId: row.thread_id,
    actions: pledgeActionsFor(pledgeRoleOf(row, userId), state),
    createdAt: toIso(row.created_at),
  };
}
