import type { NotificationKind } from '@free-goods/domain/notifications';
import { sql } from 'kysely';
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

/**
 * The one way to tell a user something. It lands in their inbox, replacing an earlier notice of that kind about
 * that thing, and leaves a job for each of their devices and for their mail.
 */
export async function notify(write: Write, userId: string, { kind, refId, actorId }: Notice): Promise<void> {
  const { db, now } = write;
  const channels = await db
    .selectFrom('users')
    .leftJoin('push_targets', 'user_id', 'users.id')
    .select(['wants_push', 'wants_mail', 'mail_key', 'address', 'web_keys'])
    .where('users.id', '=', userId)
    .where('deleted_at', 'is', null)
    .execute();
  const [user] = channels;
  if (!user) return;
  const fresh = { id: newId(), actor_id: actorId, created_at: now };
  await db
    .insertInto('notifications')
    .values({ user_id: userId, ref_id: refId, kind, stage: 'new', ...fresh })
    .onConflict((conflict) =>
      // One mail is enough for a run of messages that nobody has read.
      conflict.columns(['user_id', 'ref_id', 'kind']).doUpdateSet({
        ...fresh,
        stage:
          kind === 'message'
            ? sql`case notifications.stage when 'mailed' then 'mailed' else 'new' end`
            : 'new',
      }),
    )
    .execute();
  announce(write, { changed: 'unread' }, userId);
  for (const { address, web_keys } of user.wants_push ? channels : [])
    if (address)
      await enqueue(
        write,
        web_keys ? sendWebPush : sendExpoPushes,
        { userId, refId, noticeId: fresh.id, address },
        { userId },
      );
  if (user.wants_mail && user.mail_key) await scheduleMail(write, userId);
}
