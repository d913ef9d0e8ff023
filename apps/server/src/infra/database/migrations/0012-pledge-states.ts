import type { Kysely } from 'kysely';

export async function indexPledgeStates(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createIndex('pledges_by_donor_and_state')
    .on('pledges')
    .columns(['donor_id', 'state', 'campaign_id'])
    .execute();
}
