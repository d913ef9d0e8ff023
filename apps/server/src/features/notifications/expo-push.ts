import type { Expo, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { DAY, MINUTE } from '../../infra/clock';
import { enqueue, type Job } from '../../infra/outbox';
import { type Services, write } from '../../infra/services';
import { dropPushTarget, type PushJob, pushFor } from './content';

/** Expo asks for this wait, and keeps a receipt for a day. */
const RECEIPT_DELAY = 15 * MINUTE;

interface Receipt {
  id: string;
  sentAt: number;
  push: PushJob;
}

async function expoClient({ settings }: Services): Promise<Expo> {
  const sdk = await import('expo-server-sdk');
  return new sdk.Expo({ accessToken: settings.expoAccessToken });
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

async function send(services: Services, jobs: PushJob[]): Promise<PushJob[]> {
  const due = [];
  for (const job of jobs) {
    const push = await pushFor(services, job);
    if (!push) continue;
    const { title, body, path } = push.content;
    due.push({
      job,
      message: { to: job.address, title, body, data: { path }, sound: 'default', priority: 'high' } as const,
    });
  }
  if (due.length === 0) return [];
  let tickets: ExpoPushTicket[];
  try {
    tickets = await (await expoClient(services)).sendPushNotificationsAsync(
      due.map(({ message }) => message),
    );
  } catch (err) {
    if ((err as { statusCode?: number }).statusCode !== 400) throw err;
    services.log.warn({ err }, 'Expo refused a request');
    // One token of another project has the whole request refused, so each gets a request of its own.
    const again = [];
    for (const { job } of due.length > 1 ? due : [])
      again.push(...(await send(services, [job]).catch(() => [job])));
    return again;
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
  return again;
}

export const sendExpoPushes: Job<PushJob> = { kind: 'push through Expo', batchSize: 100, run: send };

export const checkReceipts: Job<Receipt> = {
  kind: 'check receipts at Expo',
  batchSize: 300,
  async run(services, awaited) {
    const receipts = await (await expoClient(services)).getPushNotificationReceiptsAsync(
      awaited.map(({ id }) => id),
    );
    for (const { id, push } of awaited) {
      const receipt = receipts[id];
      if (receipt && (await shouldResend(services, receipt, push)))
        await write(services, (current) => enqueue(current, sendExpoPushes, push, { userId: push.userId }));
    }
    return awaited.filter(({ id, sentAt }) => !receipts[id] && services.clock.now() < sentAt + DAY);
  },
};
