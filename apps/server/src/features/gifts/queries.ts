import { type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import type { Point } from '@free-goods/domain/geo';
import type { Gift, GiftArea, OwnListQuery } from '@free-goods/domain/gifts';
import type { Search } from '@free-goods/domain/text';
import { type Db, preparedOne } from '../../infra/database';
import { mapPage, newestFirst, toPage } from '../../infra/paging';
import { blockBetween, ensureVisible, type Onlooker } from '../blocks';
import { searchFor } from '../search';
import { explainerOf, type IndexedText } from '../vocabulary';
import { type Circle, findNearest, type NearGift } from './nearby';
import { type NamedGiftRow, namedGifts } from './rows';
import { giftView } from './views';

const selectGift = preparedOne(
  (db, { id }: { id: string }) => namedGifts(db).select(['terms', 'names']).where('gifts.id', '=', id),
  () => new Refusal('NOT_FOUND'),
);

export function loadGift(db: Db, id: string): Promise<NamedGiftRow & IndexedText> {
  return selectGift(db, { id });
}

export async function showGift(db: Db, viewer: Onlooker, id: string, position?: Point): Promise<Gift> {
  const row = await loadGift(db, id);
  await ensureVisible(db, viewer, row);
  const gift = giftView(row, viewer.userId, position);
  if (gift.state !== 'reserved' || gift.taker) return gift;
  const watch = await db
    .selectFrom('gift_watches')
    .select('gift_id')
    .where('gift_id', '=', id)
    .where('user_id', '=', viewer.userId)
    .executeTakeFirst();
  return { ...gift, watched: watch !== undefined };
}

/** The nearest available gifts that fit any of these searches. `explain` adds why each is there. */
export async function listFitting(
  db: Db,
  viewer: Onlooker,
  searches: Search[],
  query: Circle & PageQuery,
  explain: (gift: IndexedText) => Pick<Gift, 'matchedAs' | 'meets'>,
): Promise<Page<Gift>> {
  const found = new Map<string, NearGift>();
  for (const search of searches)
    for (const row of await findNearest(db, viewer, search, query)) found.set(row.id, row);
  const nearest = [...found.values()].sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1));
  return mapPage(
    toPage(nearest, query.limit, ({ rank, id }) => ({ rank, id })),
    (row) => {
      const { description, terms, names = '' } = row;
      const gift = giftView(row, viewer.userId, query);
      return terms === undefined ? gift : Object.assign(gift, explain({ description, terms, names }));
    },
  );
}

export function listNearby(db: Db, viewer: Onlooker, query: GiftArea & PageQuery): Promise<Page<Gift>> {
  const explain = explainerOf(query.q);
  return listFitting(db, viewer, [searchFor(query.q)], query, (gift) => ({ matchedAs: explain(gift) }));
}

const ownLists = {
  giver: { person: 'owner_id', time: 'gifts.created_at' },
  taker: { person: 'reserved_by', time: 'gifts.reserved_at' },
} as const;

export async function listOwn(
  db: Db,
  userId: string,
  role: keyof typeof ownLists,
  { state, ...page }: OwnListQuery,
): Promise<Page<Gift>> {
  const { person, time } = ownLists[role];
  let query = namedGifts(db).where(person, '=', userId);
  if (role === 'taker')
    query = query
      .where('gifts.sanctions', '=', 0)
      .where((eb) => eb.not(blockBetween(userId, eb.ref('owner_id'))));
  if (state) query = query.where('state', '=', state);
  return mapPage(await newestFirst(query, { time, id: 'gifts.id' }, page), (row) => giftView(row, userId));
}

export async function countReservations(db: Db, userId: string): Promise<number> {
  const held = await db
    .selectFrom('gifts')
    .select('id')
    .where('reserved_by', '=', userId)
    .where('state', '=', 'reserved')
    .execute();
  return held.length;
}
