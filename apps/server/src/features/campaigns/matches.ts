// Brings gifts and campaigns' open items together, in both directions.
import type { Page, PageQuery } from '@free-goods/domain/api';
import { campaignStateAt, type Need, type OfferQuery, openQuantity } from '@free-goods/domain/campaigns';
import { publicPoint } from '@free-goods/domain/geo';
import type { Gift } from '@free-goods/domain/gifts';
import type { Search } from '@free-goods/domain/text';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../infra/database';
import { squaredChordFrom } from '../../infra/locations';
import { listFitting } from '../gifts';
import { fits, needOf, termsOf } from '../vocabulary';
import { activeCampaigns, loadItems, loadOwnCampaign, showCampaign } from './queries';
import type { ItemRow, Viewer } from './views';

const RADIUS_KM = 25;
const MAX_CAMPAIGNS = 100;
const MAX_NEEDS = 3;

const needs = new LRUCache<string, Search>({ max: 5000, memoMethod: (name) => needOf(name) });

async function openNeeds(db: Db, campaignIds: string[]): Promise<(ItemRow & { need: Search })[]> {
  return (await loadItems(db, campaignIds))
    .filter((item) => openQuantity(item) > 0)
    .map((item) => ({ ...item, need: needs.memo(item.name) }))
    .filter(({ need }) => need.length > 0);
}

export async function listNeedsMet(
  db: Db,
  viewer: Viewer,
  { description, ...point }: OfferQuery,
): Promise<Page<Need>> {
  const nearby = await activeCampaigns(db, viewer, { ...point, radiusKm: RADIUS_KM })
    .where('owner_id', '<>', viewer.userId)
    .orderBy(squaredChordFrom(point))
    .limit(MAX_CAMPAIGNS)
    .execute();
  const terms = termsOf(description);
  const met = (
    await openNeeds(
      db,
      nearby.map(({ id }) => id),
    )
  ).filter(({ need }) => fits(need, terms));
  const items: Need[] = [];
  for (const item of nearby
    .flatMap(({ id }) => met.find(({ campaign_id }) => campaign_id === id) ?? [])
    .slice(0, MAX_NEEDS))
    items.push({ campaign: await showCampaign(db, viewer, item.campaign_id), itemId: item.id });
  return { items, nextCursor: null };
}

export async function listMatches(db: Db, viewer: Viewer, id: string, page: PageQuery): Promise<Page<Gift>> {
  const campaign = await loadOwnCampaign(db, viewer, id);
  const isActive = campaignStateAt(viewer.now, campaign.state, campaign.end_at) === 'active';
  const open = await openNeeds(db, isActive ? [id] : []);
  return listFitting(
    db,
    viewer,
    [...new Map(open.map(({ need }) => [JSON.stringify(need), need])).values()],
    { ...page, ...publicPoint(campaign), radiusKm: RADIUS_KM },
    ({ terms }) => ({
      meets: open.filter(({ need }) => fits(need, terms.split(' '))).map(({ name }) => name),
    }),
  );
}
