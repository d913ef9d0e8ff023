import { ECDH } from 'node:crypto';
import { invalidField } from '@free-goods/domain/api';
import { SECOND } from '../../infra/clock';
import type { Db } from '../../infra/database';
import { enqueue, type Job, job } from '../../infra/outbox';
import { write } from '../../infra/services';
import type { Settings } from '../../infra/settings';
import { dropPushTarget, PUSH_LIFETIME, type PushJob, pushFor } from './content';

/** Chrome's, Firefox's, Edge's and Safari's. An endpoint comes from a user, so no other host is ever called. */
const KNOWN_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|([\w-]+\.)+(push\.services\.mozilla\.com|notify\.windows\.com|push\.apple\.com))$/;
const TIMEOUT = 15 * SECOND;
const SHORTEST_WAIT = 30 * SECOND;

interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

function isKnownService({ webPushOrigins }: Settings, endpoint: string): boolean {
  const { protocol, host, username, password } = new URL(endpoint);
  // Not the URL's own `origin`, which a blob: address borrows from the one inside it.
  const origin = `${protocol}//${host}`;
  return !username && !password && (KNOWN_SERVICES.test(origin) || webPushOrigins.includes(origin));
}

export function ensureReachable(settings: Settings, endpoint: string, publicKey: string): void {
  if (!isKnownService(settings, endpoint)) throw invalidField('endpoint', 'invalid');
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
  } catch {
    throw invalidField('keys.p256dh', 'invalid');
  }
}

/** Made at first need, and kept in the database, so that all servers share them and a backup holds them. */
export async function vapidKeys(db: Db): Promise<VapidKeys> {
  const stored = await db
    .selectFrom('server_secrets')
    .select('value')
    .where('name', '=', 'vapid')
    .executeTakeFirst();
  if (stored) return JSON.parse(stored.value);
  const value = JSON.stringify((await import('web-push')).generateVAPIDKeys());
  await db
    .insertInto('server_secrets')
    .values({ name: 'vapid', value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return vapidKeys(db);
}

/** Retry-After holds seconds or a date. */
function retryTime(retryAfter: string, now: number): number {
  const time = /^\d+$/.test(retryAfter) ? now + Number(retryAfter) * SECOND : Date.parse(retryAfter);
  return Math.min(Math.max(time || 0, now + SHORTEST_WAIT), now + PUSH_LIFETIME);
}

export const sendWebPush: Job<PushJob> = job<PushJob>('push to a browser', async (services, pushJob) => {
  const { db, log, settings } = services;
  const push = await pushFor(services, pushJob);
  if (!push?.webKeys || !isKnownService(settings, pushJob.address)) return;
  const subject = settings.isHttps
    ? settings.publicUrl
    : `mailto:postmaster@${new URL(settings.publicUrl).hostname}`;
  const { endpoint, headers, body } = (await import('web-push')).generateRequestDetails(
    { endpoint: pushJob.address, keys: JSON.parse(push.webKeys) },
    JSON.stringify(push.content),
    { vapidDetails: { subject, ...(await vapidKeys(db)) }, TTL: PUSH_LIFETIME / SECOND, urgency: 'high' },
  );
  const signal = AbortSignal.timeout(TIMEOUT);
  const response = await fetch(endpoint, { method: 'POST', headers, body, redirect: 'manual', signal });
  await response.body?.cancel();
  const { ok, status } = response;
  if (status === 404 || status === 410) return dropPushTarget(db, endpoint);
  if (status !== 429 && status < 500)
    return ok ? undefined : log.warn({ status }, 'a push service refused a push');
  const retryAfter = response.headers.get('retry-after');
  if (!retryAfter) throw new Error('The push service is not ready.');
  await write(services, (current) =>
    enqueue(current, sendWebPush, pushJob, {
      userId: pushJob.userId,
      runAt: retryTime(retryAfter, current.now),
    }),
  );
});
