import { type Page, Refusal } from '@free-goods/domain/api';
import type { Pledge, PledgesQuery } from '@free-goods/domain/campaigns';
import { sql } from 'kysely';
import type { Db } from '../../infra/database';
import { mapPage, newestFirst } from '../../infra/paging';
import { ensureVisible } from '../blocks';
import { loadCampaign } from './queries';
import { type PledgeRow, pledgeView, type Viewer } from './views';

/** A pledge is seen by its donor and the campaign's owner. */
export function visiblePledges(db: Db, userId: string) {
  return db
    .selectFrom('pledges')
    .innerJoin('campaigns', 'campaigns.id', 'pledges.campaign_id')
    .innerJoin('campaign_items', 'campaign_items.id', 'item_id')
    .innerJoin('users', 'users.id', 'donor_id')
    .selectAll('pledges')
    .select([
      'owner_id',
      'title',
      'campaigns.state as campaign_state',
      'end_at',
      'campaigns.sanctions',
      'name as item_name',
      'display_name as donor_name',
    ])
    .where((eb) => eb('donor_id', '=', userId).or('owner_id', '=', userId));
}

export function loadPledge(db: Db, userId: string, id: string): Promise<PledgeRow> {
  return visiblePledges(db, userId)
    .where('pledges.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
}

/** The pledges of one campaign or, without one, those that the viewer made. */
export async function listPledges(
  db: Db,
  viewer: Viewer,
  { state, ...page }: PledgesQuery,
  campaignId?: string,
): Promise<Page<Pledge>> {
  if (campaignId) await ensureVisible(db, viewer, await loadCampaign(db, campaignId));
  let query = visiblePledges(db, viewer.userId);
  query = campaignId
    ? query.where('pledges.campaign_id', '=', campaignId)
    : query.where('donor_id', '=', viewer.userId);
  // `pledgeStateIn` in SQL, for an expiry that has not been stored yet.
  const shownState = sql`case when end_at <= ${viewer.now} and pledges.state in ('pending', 'accepted') then 'cancelled' else pledges.state end`;
  if (state) query = query.where(shownState, '=', state);
  return mapPage(await newestFirst(query, { time: 'pledges.created_at', id: 'pledges.id' }, page), (row) =>
    pledgeView(row, viewer),
  );
}
