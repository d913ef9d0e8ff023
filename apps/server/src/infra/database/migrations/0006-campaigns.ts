import { type Kysely, sql } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function createCampaigns(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('campaigns')
    .addColumn('id', key, primary)
    .addColumn('owner_id', key, refersTo('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('goal', 'text', required)
    .addColumn('cover_photo', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('town', 'text', required)
    .addColumn('street', 'text')
    .addColumn('house_number', 'text')
    .addColumn('x', 'bigint', required)
    .addColumn('y', 'bigint', required)
    .addColumn('z', 'bigint', required)
    .addColumn('start_at', 'bigint', required)
    .addColumn('end_at', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('version', 'integer', required)
    .addCheckConstraint('campaigns_state', sql`state in ('active', 'completed', 'expired', 'ended')`)
    .execute();

  await db.schema
    .createTable('campaign_items')
    .addColumn('id', key, primary)
    .addColumn('campaign_id', key, refersTo('campaigns.id'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('needed', 'integer', required)
    .addColumn('received', 'integer', required)
    .addUniqueConstraint('campaign_items_order', ['campaign_id', 'position'])
    .addCheckConstraint('campaign_items_quantities', sql`needed >= 1 and received >= 0`)
    .execute();

  await db.schema
    .createTable('pledges')
    .addColumn('id', key, primary)
    .addColumn('campaign_id', key, refersTo('campaigns.id'))
    .addColumn('item_id', key, refersTo('campaign_items.id'))
    .addColumn('donor_id', key, refersTo('users.id'))
    .addColumn('quantity', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('thread_id', key, refersTo('threads.id'))
    .addColumn('created_at', 'bigint', required)
    .addCheckConstraint(
      'pledges_state',
      sql`state in ('pending', 'accepted', 'received', 'declined', 'cancelled')`,
    )
    .execute();

  const indexes: [string, string, string[]][] = [
    ['campaigns_by_start', 'campaigns', ['state', 'start_at', 'id']],
    ['campaigns_by_end', 'campaigns', ['state', 'end_at', 'id']],
    ['campaigns_by_owner', 'campaigns', ['owner_id', 'start_at', 'id']],
    ['pledges_by_campaign', 'pledges', ['campaign_id', 'created_at', 'id']],
    ['pledges_by_donor', 'pledges', ['donor_id', 'created_at', 'id']],
    ['pledges_by_item', 'pledges', ['item_id', 'state']],
  ];
  for (const [name, table, columns] of indexes)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
}
