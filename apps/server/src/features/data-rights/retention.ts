import { DAY } from '../../infra/clock';
import { enqueue, job } from '../../infra/outbox';
import { type Chore, write } from '../../infra/services';
import { ERASED_TITLE, eraseCampaign } from '../campaigns';
import { eraseGift } from '../gifts';
import { nextMidnight } from './scrubbing';

/** The privacy notice states these. */
export const retentionDays = {
  notifications: 90,
  reports: 180,
  closedItems: 365,
  messages: 730,
  decisions: 730,
};

export const enforceRetention = job<object>('enforce retention', async (services) => {
  const { db, clock } = services;
  const cutoff = (what: keyof typeof retentionDays): number => clock.now() - retentionDays[what] * DAY;
  for (const table of ['notifications', 'reports', 'decisions'] as const)
    await db.deleteFrom(table).where('created_at', '<=', cutoff(table)).execute();
  await db
    .updateTable('messages')
    .set({ kind: 'removed', text: '' })
    .where('sent_at', '<=', cutoff('messages'))
    .where('kind', '=', 'text')
    .execute();

  const gifts = await db
    .selectFrom('gifts')
    .select('id')
    .where('state', 'in', ['given', 'withdrawn'])
    .where('updated_at', '<=', cutoff('closedItems'))
    .execute();
  for (const { id } of gifts) await write(services, (current) => eraseGift(current, id));
  const campaigns = await db
    .selectFrom('campaigns')
    .select('id')
    .where('title', '<>', ERASED_TITLE)
    .where('end_at', '<=', cutoff('closedItems'))
    .execute();
  for (const { id } of campaigns) await write(services, (current) => eraseCampaign(current, id));
});

/** It reads whole tables, so it runs once a day, at midnight UTC, on one server. */
export const planRetention: Chore = (services) =>
  write(services, (current) =>
    enqueue(current, enforceRetention, {}, { key: 'daily', runAt: nextMidnight(current.now) }),
  );
