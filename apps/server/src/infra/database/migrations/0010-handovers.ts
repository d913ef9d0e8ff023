import { type Kysely, sql } from 'kysely';
import { keyType } from '../portable';
import { primary, refersTo, required } from './columns';

export async function addHandovers(db: Kysely<unknown>): Promise<void> {
  const key = keyType(db);
  await db.schema
    .createTable('handovers')
    .addColumn('thread_id', key, (column) => primary(column).references('threads.id'))
    .addColumn('owner_id', key, refersTo('users.id'))
    .addColumn('pickup_seq', 'integer')
    .addColumn('pickup_at', 'bigint')
    .addColumn('pickup_zone', 'text')
    .addColumn('proposed_by', key)
    .addColumn('agreed_at', 'bigint')
    .addColumn('release_at', 'bigint')
    .addColumn('release_told_at', 'bigint')
    .execute();
  await db.schema
    .createIndex('handovers_by_release')
    .on('handovers')
    .columns(['release_told_at', 'release_at'])
    .execute();
  await sql`insert into handovers (thread_id, owner_id, release_at)
    select thread_id, owner_id, 48 * 3600000 + (
      select max(sent_at) from messages where messages.thread_id = gifts.thread_id and sender_id = reserved_by
    ) from gifts where state = 'reserved' and collected_at is null`.execute(db);
  await sql`insert into handovers (thread_id, owner_id)
    select thread_id, owner_id from pledges join campaigns on campaigns.id = campaign_id
    where pledges.state in ('pending', 'accepted')`.execute(db);

  await db.schema
    .createTable('track_records')
    .addColumn('user_id', key, (column) => primary(column).references('users.id'))
    .addColumn('given', 'integer', required)
    .addColumn('collected', 'integer', required)
    .execute();
  await sql`insert into track_records (user_id, given, collected)
    select user_id, sum(given), sum(collected) from (
      select owner_id as user_id, 1 as given, 0 as collected from gifts where state = 'given'
      union all select reserved_by, 0, 1 from gifts where state = 'given'
      union all select donor_id, quantity, 0 from pledges where state = 'received'
      union all select owner_id, 0, quantity from pledges join campaigns on campaigns.id = campaign_id
        where pledges.state = 'received'
    ) as things group by user_id`.execute(db);

  await db.schema
    .createTable('gift_watches')
    .addColumn('gift_id', key, (column) => column.notNull().references('gifts.id').onDelete('cascade'))
    .addColumn('user_id', key, refersTo('users.id'))
    .addPrimaryKeyConstraint('gift_watches_key', ['gift_id', 'user_id'])
    .execute();
  await db.schema.createIndex('gift_watches_by_user').on('gift_watches').column('user_id').execute();
  await db.schema.alterTable('gifts').addColumn('asked_at', 'bigint').execute();
  await db.schema
    .createIndex('gifts_by_age')
    .on('gifts')
    .columns(['state', 'asked_at', 'updated_at'])
    .execute();
}
