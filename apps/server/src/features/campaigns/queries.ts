import { type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import { type Campaign, type CampaignsQuery, DAY_MS, ENDING_SOON_DAYS } from '@free-goods/domain/campaigns';
import { squaredChordOfMetres } from '@free-goods/domain/geo';
import { sql } from 'kysely';
import { type Db, isAnyOf } from '../../infra/database';
import { squaredChordFrom } from '../../infra/locations';
import { mapPage, readCursor, toPage } from '../../infra/paging';
import { blockBetween, ensureVisible } from '../blocks';
import { holdsAll, searchFor } from '../search';
import { type CampaignRow, campaignView, type ItemRow, type Viewer } from './views';

export const ERASED_TITLE = '';

function namedCampaigns(db: Db) {
  return db
    .selectFrom('campaigns')
    .innerJoin('users', 'users.id', 'owner_id')
    .selectAll('campaigns')
    .select('display_name as owner_name')
    .where('title', '<>', ERASED_TITLE);
}

export function loadCampaign(db: Db, id: string): Promise<CampaignRow> {
  return namedCampaigns(db)
    .where('campaigns.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
}

export async function loadOwnCampaign(
  db: Db,
  viewer: Pick<Viewer, 'userId'>,
  id: string,
): Promise<CampaignRow> {
  const campaign = await loadCampaign(db, id);
  await ensureVisible(db, viewer, campaign);
  if (campaign.owner_id !== viewer.userId) throw new Refusal('FORBIDDEN');
  return campaign;
}

export function loadItems(db: Db, campaignIds: string[]): Promise<ItemRow[]> {
  const accepted = sql<number>`(select coalesce(sum(quantity), 0) from pledges where item_id = campaign_items.id and state = 'accepted')`;
  return db
    .selectFrom('campaign_items')
    .selectAll()
    .select(accepted.as('accepted'))
    .where(isAnyOf(db, 'campaign_id', campaignIds))
    .orderBy('position')
    .execute();
}

async function viewerOf(
  db: Db,
  viewer: Viewer,
  rows: CampaignRow[],
): Promise<(row: CampaignRow) => Campaign> {
  const ids = rows.map(({ id }) => id);
  const items = await loadItems(db, ids);
  const accepted = await db
    .selectFrom('pledges')
    .select('campaign_id')
    .where(isAnyOf(db, 'campaign_id', ids))
    .where('donor_id', '=', viewer.userId)
    .where('state', '=', 'accepted')
    .execute();
  return (row) =>
    campaignView(
      row,
      items.filter((item) => item.campaign_id === row.id),
      viewer,
      accepted.some((pledge) => pledge.campaign_id === row.id),
    );
}

export async function showCampaign(db: Db, viewer: Viewer, id: string): Promise<Campaign> {
  const row = await loadCampaign(db, id);
  await ensureVisible(db, viewer, row);
  return (await viewerOf(db, viewer, [row]))(row);
}

const orders = {
  newest: { column: 'start_at', direction: 'desc', beyond: '<' },
  soonest: { column: 'end_at', direction: 'asc', beyond: '>' },
} as const;

async function pageOf(
  db: Db,
  viewer: Viewer,
  chosen: ReturnType<typeof namedCampaigns>,
  order: keyof typeof orders,
  { cursor, limit }: PageQuery,
): Promise<Page<Campaign>> {
  const { column, direction, beyond } = orders[order];
  const after = readCursor(cursor);
  const rest = after
    ? chosen.where(sql`(${sql.ref(column)}, campaigns.id)`, beyond, sql`(${after.rank}, ${after.id})`)
    : chosen;
  const rows = await rest
    .orderBy(column, direction)
    .orderBy('campaigns.id', direction)
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => ({ rank: row[column], id: row.id }));
  return mapPage(page, await viewerOf(db, viewer, page.items));
}

export function activeCampaigns(
  db: Db,
  viewer: Viewer,
  { lat, lng, radiusKm }: Pick<CampaignsQuery, 'lat' | 'lng' | 'radiusKm'>,
) {
  const active = namedCampaigns(db)
    .where('state', '=', 'active')
    .where('end_at', '>', viewer.now)
    .where('campaigns.sanctions', '=', 0)
    .where((eb) => eb.not(blockBetween(viewer.userId, eb.ref('owner_id'))));
  if (lat === undefined || lng === undefined) return active;
  return active.where(squaredChordFrom({ lat, lng }), '<=', squaredChordOfMetres(radiusKm * 1000));
}

export function listActive(db: Db, viewer: Viewer, query: CampaignsQuery): Promise<Page<Campaign>> {
  const endingSoon = query.endingSoon === 'true';
  const search = searchFor(query.q);
  let chosen = activeCampaigns(db, viewer, query);
  if (search.length > 0) chosen = chosen.where(holdsAll(search));
  if (endingSoon) chosen = chosen.where('end_at', '<=', viewer.now + ENDING_SOON_DAYS * DAY_MS);
  return pageOf(db, viewer, chosen, endingSoon ? 'soonest' : 'newest', query);
}

export function listOwnCampaigns(db: Db, viewer: Viewer, query: PageQuery): Promise<Page<Campaign>> {
  return pageOf(db, viewer, namedCampaigns(db).where('owner_id', '=', viewer.userId), 'newest', query);
}
