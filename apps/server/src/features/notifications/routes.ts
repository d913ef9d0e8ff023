import { invalidField, Refusal } from '@free-goods/domain/api';
import { notificationApi, type PushTarget } from '@free-goods/domain/notifications';
import { lockName, lockRow } from '../../infra/database';
import type { Caller } from '../../infra/http/callers';
import { command, type Route, route, showNothing } from '../../infra/http/routes';
import type { Write } from '../../infra/services';
import { listNotifications, markNotificationsRead } from './inbox';
import { ensureReachable, vapidKeys } from './web-push';

/** A device has one owner: its address leaves any other sign-in that had it. */
async function setPushTarget(
  { db, settings }: Write,
  { userId, signInId }: Caller,
  target: PushTarget,
): Promise<string> {
  const isWeb = 'endpoint' in target;
  if (isWeb) ensureReachable(settings, target.endpoint, target.keys.p256dh);
  const address = isWeb ? new URL(target.endpoint).href : target.expoToken;
  await lockRow(db, 'sign_ins', signInId);
  // A sign-out may have come first.
  await db
    .selectFrom('sign_ins')
    .select('id')
    .where('id', '=', signInId)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));
  await lockName(db, address);
  await db
    .deleteFrom('push_targets')
    .where((eb) => eb('address', '=', address).or('sign_in_id', '=', signInId))
    .execute();
  await db
    .insertInto('push_targets')
    .values({
      sign_in_id: signInId,
      user_id: userId,
      address,
      web_keys: isWeb ? JSON.stringify(target.keys) : null,
    })
    .execute();
  return signInId;
}

const unsubscribe = route(notificationApi.unsubscribe, async ({ db }, { query }) => {
  const user = await db
    .updateTable('users')
    .set({ wants_mail: 0 })
    .where('mail_key', '=', query.token)
    .returning('id')
    .executeTakeFirst();
  if (!user) throw invalidField('token', 'invalid');
  return {};
});

export const notificationRoutes: Route[] = [
  route(notificationApi.list, ({ db }, { userId, query }) => listNotifications(db, userId, query)),
  route(notificationApi.webPushKey, async ({ db }) => ({ publicKey: (await vapidKeys(db)).publicKey })),
  command(notificationApi.markRead, {
    async run(write, { userId, body: { upTo } }) {
      await markNotificationsRead(write, userId, { upTo: upTo ? Date.parse(upTo) : undefined });
      return userId;
    },
    present: showNothing,
  }),
  command(notificationApi.setPushTarget, {
    run: (write, call) => setPushTarget(write, call, call.body),
    present: showNothing,
  }),
  (root, services) =>
    root.register(async (app) => {
      // A mail program's one click is a form, whose content says nothing more.
      app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async () => ({}));
      unsubscribe(app, services);
      // Scanners follow links, so opening one only leads to the screen that asks.
      app.get<{ Querystring: { token: string } }>(
        notificationApi.unsubscribe.path,
        { schema: { hide: true, querystring: notificationApi.unsubscribe.query } },
        (request, reply) => reply.redirect(`/app/unsubscribe#token=${request.query.token}`),
      );
    }),
];
