import type { Language } from '@free-goods/domain/accounts';
import { locales, type NotificationKind, notificationText, screenOf } from '@free-goods/domain/notifications';
import { DAY } from '../../infra/clock';
import type { Db } from '../../infra/database';
import type { Services } from '../../infra/services';
import { noticesFor } from './inbox';

export const APP_NAME = 'Free Goods';
/** After this long a push is no news, for us or for a push service. */
export const PUSH_LIFETIME = DAY;

interface Worded {
  kind: NotificationKind;
  actor_name: string | null;
  pickup_at: number | null;
  pickup_zone: string | null;
}

/** The server does not know where a reader is, so a time names its zone: that of the pickup. */
export function textOf({ kind, actor_name, pickup_at, pickup_zone }: Worded, language: Language): string {
  const time =
    pickup_at === null
      ? undefined
      : new Date(pickup_at).toLocaleString(locales[language], {
          weekday: 'short',
          day: 'numeric',
          month: 'long',
          hour: '2-digit',
          minute: '2-digit',
          timeZone: pickup_zone ?? 'UTC',
          timeZoneName: 'short',
        });
  return notificationText(kind, language, actor_name ?? '', time);
}

export interface PushJob {
  userId: string;
  refId: string;
  noticeId: string;
  address: string;
}

export interface Push {
  content: { title: string; body: string; path: string };
  webKeys: string | null;
}

/** Gives nothing if the sign-in has ended, the switch is off, or the notice is read, blocked, replaced or old. */
export async function pushFor(
  { db, clock }: Services,
  { userId, refId, noticeId, address }: PushJob,
): Promise<Push | undefined> {
  const row = await noticesFor(db, userId)
    .innerJoin('users as reader', 'reader.id', 'notifications.user_id')
    .innerJoin('push_targets', 'push_targets.user_id', 'reader.id')
    .innerJoin('sign_ins', 'sign_ins.id', 'sign_in_id')
    .select(['reader.language', 'web_keys'])
    .where('ref_id', '=', refId)
    .where('notifications.id', '=', noticeId)
    .where('notifications.created_at', '>', clock.now() - PUSH_LIFETIME)
    .where('stage', '<>', 'read')
    .where('address', '=', address)
    .where('reader.wants_push', '=', 1)
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  return (
    row && {
      content: { title: APP_NAME, body: textOf(row, row.language), path: screenOf(row.kind, refId) },
      webKeys: row.web_keys,
    }
  );
}

export async function dropPushTarget(db: Db, address: string): Promise<void> {
  await db.deleteFrom('push_targets').where('address', '=', address).execute();
}
