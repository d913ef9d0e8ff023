import type { NotificationKind } from '@free-goods/domain/notifications';
import { sql } from 'kysely';
import { prepared } from '../../infra/database';
import { newId } from '../../infra/ids';
import { enqueue } from '../../infra/outbox';
import type { Write } from '../../infra/services';
import { announce } from '../live';
import { sendExpoPushes } from './expo-push';
import { scheduleMail } from './mail';
import { sendWebPush } from './web-push';

interface Notice {
  kind: NotificationKind;
  refId: string;
  /** The user whom the text names, or whose gift it is. */
  actorId?: string;
}

const selectChannels = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('users')
    .leftJoin('push_targets', 'user_id', 'users.id')
    .select(['wants_push', 'wants_mail', 'mail_key', 'address', 'web_keys'])
    .where('users.id', '=', userId)
    .where('deleted_at', 'is', null),
);

const storeNotice = prepared(
  (db, { userId, refId, kind, actorId, id, now }: Notice & { userId: string; id: string; now: number }) => {
    const fresh = { id, actor_id: actorId, created_at: now };
    // One mail is enough for a run of messages that nobody has read.
    const stage = sql<'new'>`case when notifications.kind = 'message' and notifications.stage = 'mailed' then 'mailed' else 'new' end`;
    return db
      .insertInto('notifications')
      .values({ user_id: userId, ref_id: refId, kind, stage: 'new', ...fresh })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'ref_id', 'kind']).doUpdateSet({ ...fresh, stage }),
      );
  },
);

/**
 * The one way to tell a user something. It lands in their inbox, replacing an earlier notice of that kind about
 * that thing, and leaves a job for each of their devices and for their mail.
 */
export async function notify(write: Write, userId: string, { kind, refId, actorId }: Notice): Promise<void> {
  const { db, now } = write;
  const channels = await selectChannels(db, { userId });
  const [user] = channels;
  if (!user) return;
  const id = newId();
  await storeNotice(db, { userId, refId, kind, actorId, id, now });
  announce(write, { changed: 'unread' }, userId);
  for (const { address, web_keys } of user.wants_push ? channels : [])
    if (address)
      await enqueue(
        write,
        web_keys ? sendWebPush : sendExpoPushes,
        { userId, refId, noticeId: id, address },
        { userId },
      );
  if (user.wants_mail && user.mail_key) await scheduleMail(write, userId);
}
