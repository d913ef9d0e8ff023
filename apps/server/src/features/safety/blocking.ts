import type { Person } from '@free-goods/domain/accounts';
import { type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import { type Db, lockUser } from '../../infra/database';
import { mapPage, newestFirst } from '../../infra/paging';
import type { Write } from '../../infra/services';
import { cancelPledgesBy } from '../campaigns';
import { endReservations } from '../gifts';
import { markNotificationsRead } from '../notifications';

export async function block(write: Write, userId: string, otherId: string): Promise<string> {
  const { db, now } = write;
  if (otherId === userId) throw new Refusal('FORBIDDEN');
  // With both users locked, neither can reserve, pledge or write while the block is set.
  if (!(await lockUser(db, otherId))) throw new Refusal('NOT_FOUND');
  await db
    .insertInto('blocks')
    .values({ user_id: userId, other_id: otherId, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // The inbox no longer lists these, so the badge must not count them.
  await markNotificationsRead(write, otherId, { actorId: userId });
  await endReservations(write, userId, otherId);
  await cancelPledgesBy(write, userId, userId, otherId);
  await cancelPledgesBy(write, otherId, userId, userId);
  await markNotificationsRead(write, userId, { actorId: otherId });
  return otherId;
}

export async function unblock({ db }: Write, userId: string, otherId: string): Promise<string> {
  await db.deleteFrom('blocks').where('user_id', '=', userId).where('other_id', '=', otherId).execute();
  return otherId;
}

export async function listBlocks(db: Db, userId: string, page: PageQuery): Promise<Page<Person>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'id', 'other_id')
    .select(['id', 'display_name'])
    .where('user_id', '=', userId);
  return mapPage(await newestFirst(query, { time: 'blocks.created_at', id: 'id' }, page), (row) => ({
    id: row.id,
    displayName: row.display_name,
  }));
}
