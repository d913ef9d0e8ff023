import type { Page, PageQuery } from '@free-goods/domain/api';
import type { Notification, NotificationKind } from '@free-goods/domain/notifications';
import { toIso } from '../../infra/clock';
import { type Db, isAnyOf, prepared, preparedOne } from '../../infra/database';
import { mapPage, newestFirst } from '../../infra/paging';
import type { Write } from '../../infra/services';
import { blockBetween } from '../blocks';
import { announce } from '../live';

/** A block ends what was open. The blocked user hears of that as of any other cancellation. */
const endings: NotificationKind[] = ['cancelled', 'unpledged', 'given'];

/** A user's notifications, without those that a block has come between. */
function visibleTo(db: Db, userId: string) {
  return db
    .selectFrom('notifications')
    .where('notifications.user_id', '=', userId)
    .where((eb) =>
      eb('notifications.kind', 'in', endings).or(eb.not(blockBetween(userId, eb.ref('actor_id')))),
    );
}

export function noticesFor(db: Db, userId: string) {
  return visibleTo(db, userId)
    .leftJoin('users as actor', 'actor.id', 'actor_id')
    .leftJoin('handovers', 'handovers.thread_id', 'notifications.ref_id')
    .selectAll('notifications')
    .select(['actor.display_name as actor_name', 'pickup_at', 'pickup_zone']);
}

export async function listNotifications(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<Notification>> {
  const query = noticesFor(db, userId)
    .leftJoin('threads', 'threads.id', 'notifications.ref_id')
    .leftJoin('gifts', (join) =>
      join.onRef('gifts.id', '=', 'notifications.ref_id').on('gifts.sanctions', '=', 0),
    )
    .select(['threads.photo', 'gifts.photos']);
  return mapPage(
    await newestFirst(query, { time: 'notifications.created_at', id: 'notifications.id' }, page),
    (row) => ({
      id: row.id,
      kind: row.kind,
      refId: row.ref_id,
      actor: row.actor_id === null ? null : { id: row.actor_id, displayName: row.actor_name ?? '' },
      photo: row.photos ? JSON.parse(row.photos)[0] : row.photo,
      pickupAt: row.pickup_at === null ? null : toIso(row.pickup_at),
      createdAt: toIso(row.created_at),
      read: row.stage === 'read',
    }),
  );
}

const unreadStages = ['new', 'mailed'] as const;

const countUnread = preparedOne((db, { userId }: { userId: string }) =>
  visibleTo(db, userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('stage', 'in', unreadStages),
);

export async function countUnreadNotifications(db: Db, userId: string): Promise<number> {
  return (await countUnread(db, { userId })).count;
}

const deleteNotifications = prepared(
  (db, { userId, refId, kinds }: { userId: string; refId: string; kinds: string[] }) =>
    db
      .deleteFrom('notifications')
      .where('user_id', '=', userId)
      .where('ref_id', '=', refId)
      .where(isAnyOf(db, 'kind', kinds))
      .returning('id'),
);

export async function markNotificationsRead(
  write: Write,
  userId: string,
  { refId, actorId, upTo }: { refId?: string; actorId?: string; upTo?: number },
): Promise<void> {
  let unread = write.db
    .updateTable('notifications')
    .set({ stage: 'read' })
    .where('user_id', '=', userId)
    .where('stage', 'in', unreadStages);
  if (upTo !== undefined) unread = unread.where('created_at', '<=', upTo);
  if (refId) unread = unread.where('ref_id', '=', refId);
  if (actorId) unread = unread.where('actor_id', '=', actorId);
  const { numUpdatedRows } = await unread.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announce(write, { changed: 'unread' }, userId);
}

/** Takes back what is no longer true, from the inbox and from any push or mail that has yet to go out. */
export async function retractNotifications(
  write: Write,
  userId: string,
  refId: string,
  kinds: NotificationKind[],
): Promise<void> {
  const deleted = await deleteNotifications(write.db, { userId, refId, kinds });
  if (deleted.length > 0) announce(write, { changed: 'unread' }, userId);
}
