import { setTimeout as sleep } from 'node:timers/promises';
import type { Expo, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { DAY, MINUTE, SECOND } from '../../infra/clock';
import { enqueue, type Job } from '../../infra/outbox';
import { type Services, write } from '../../infra/services';
import { dropPushTarget, PUSH_LIFETIME, type PushJob, pushFor } from './content';

/** Expo asks for this wait, and keeps a receipt for a day. */
const RECEIPT_DELAY = 15 * MINUTE;
const PUSHES_PER_SECOND = 600;
const TIMEOUT = 20 * SECOND;

interface Receipt {
  id: string;
  sentAt: number;
  push: PushJob;
}

/** The SDK has no deadline of its own, and would wait for longer than a job is left to one server. */
async function askExpo<Answer>(
  { settings }: Services,
  ask: (expo: Expo) => Promise<Answer>,
): Promise<Answer> {
  const [sdk, { Agent }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  const httpAgent = new Agent();
  const hangUp = (): void => void httpAgent.destroy();
  const deadline = AbortSignal.timeout(TIMEOUT);
  deadline.addEventListener('abort', hangUp);
  try {
    return await ask(new sdk.Expo({ accessToken: settings.expoAccessToken, httpAgent }));
  } finally {
    deadline.removeEventListener('abort', hangUp);
    hangUp();
  }
}

/** Acts on a ticket or a receipt, and says whether to send the push again. */
async function shouldResend(
  { db, log }: Services,
  outcome: ExpoPushTicket | ExpoPushReceipt,
  push: PushJob,
): Promise<boolean> {
  if (outcome.status === 'ok') return false;
  const reason = outcome.details?.error;
  if (reason === 'DeviceNotRegistered') await dropPushTarget(db, push.address);
  else log.warn({ reason }, 'Expo refused a push');
  return reason === 'MessageRateExceeded';
}

/** At the first failure the rest wait too, so that a service that hangs costs one deadline. */
async function sendOneByOne(services: Services, jobs: PushJob[]): Promise<PushJob[]> {
  const again: PushJob[] = [];
  for (const [index, job] of jobs.entries()) {
    const failed = await send(services, [job]).catch(() => undefined);
    if (!failed) return [...again, ...jobs.slice(index)];
    again.push(...failed);
  }
  return again;
}

async function send(services: Services, jobs: PushJob[]): Promise<PushJob[]> {
  const due = [];
  for (const job of jobs) {
    const push = await pushFor(services, job);
    if (!push) continue;
    const { title, body, path } = push.content;
    const manner = { sound: 'default', priority: 'high', ttl: PUSH_LIFETIME / SECOND } as const;
    due.push({ job, message: { to: job.address, title, body, data: { path }, ...manner } });
  }
  if (due.length === 0) return [];
  const messages = due.map(({ message }) => message);
  let tickets: ExpoPushTicket[];
  try {
    tickets = await askExpo(services, (expo) => expo.sendPushNotificationsAsync(messages));
  } catch (err) {
    if ((err as { statusCode?: number }).statusCode !== 400) throw err;
    services.log.warn({ err }, 'Expo refused a request');
    // One token of another project has the whole request refused, so each gets a request of its own.
    return due.length > 1 ? sendOneByOne(services, jobs) : [];
  }
  const again: PushJob[] = [];
  const accepted: { id: string; push: PushJob }[] = [];
  for (const [index, { job }] of due.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') accepted.push({ id: ticket.id, push: job });
    else if (!ticket || (await shouldResend(services, ticket, job))) again.push(job);
  }
  await write(services, async (current) => {
    const options = { runAt: current.now + RECEIPT_DELAY };
    for (const { id, push } of accepted)
      await enqueue(
        current,
        checkReceipts,
        { id, push, sentAt: current.now },
        { ...options, userId: push.userId },
      );
  });
  await sleep(Math.ceil((due.length * SECOND) / PUSHES_PER_SECOND));
  return again;
}

export const sendExpoPushes: Job<PushJob> = { kind: 'push through Expo', batchSize: 100, run: send };

export const checkReceipts: Job<Receipt> = {
  kind: 'check receipts at Expo',
  batchSize: 300,
  async run(services, awaited) {
    const ids = awaited.map(({ id }) => id);
    const receipts = await askExpo(services, (expo) => expo.getPushNotificationReceiptsAsync(ids));
    for (const { id, push } of awaited) {
      const receipt = receipts[id];
      if (receipt && (await shouldResend(services, receipt, push)))
        await write(services, (current) => enqueue(current, sendExpoPushes, push, { userId: push.userId }));
    }
    return awaited.filter(({ id, sentAt }) => !receipts[id] && services.clock.now() < sentAt + DAY);
  },
};
