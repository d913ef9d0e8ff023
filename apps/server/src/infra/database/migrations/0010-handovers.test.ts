import { Kysely, Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server';
import { HOUR } from '../../clock';
import { postgresDialect } from '../postgres';
import { sqliteDialect } from '../sqlite';
import { migrations } from '.';

async function emptyDatabase() {
  const { db: served, settings, log } = (await startServer()).services;
  if (settings.databaseUrl)
    for (const step of ['drop schema public cascade', 'create schema public'])
      await sql.raw(step).execute(served);
  const dialect = settings.databaseUrl
    ? postgresDialect(settings.databaseUrl, log)
    : sqliteDialect(`${settings.dataDir}/old.sqlite`);
  const db = new Kysely({ dialect });
  onTestFinished(() => db.destroy());
  return db;
}

test('handovers under way and track records are made from the data of an earlier release', async () => {
  const db = await emptyDatabase();
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  expect((await migrator.migrateTo('0006-campaigns')).error).toBeUndefined();
  const insert = (table, shared, rows) =>
    db
      .insertInto(table)
      .values(rows.map((row) => ({ ...shared, ...row })))
      .execute();
  const place = { lat: 0, lng: 0, town: '', version: 1 };
  const gifts = [
    { id: 'open', state: 'reserved' },
    { id: 'collected', state: 'reserved', collected_at: 9 },
    { id: 'given', state: 'given' },
    { id: 'free', state: 'available', reserved_by: null },
  ].map((gift) => ({ ...gift, thread_id: gift.id }));
  const pledges = ['pending', 'accepted', 'received', 'declined', 'cancelled'].map((id) => ({
    id,
    state: id,
    thread_id: id,
  }));

  await insert(
    'users',
    { password_hash: '', display_name: '', language: 'en', created_at: 0 },
    ['owner', 'guest', 'idle'].map((id) => ({ id, email: id })),
  );
  await insert(
    'threads',
    { kind: 'gift', ref_id: '', title: '', last_seq: 3 },
    [...gifts, ...pledges].map(({ id }) => ({ id })),
  );
  await insert(
    'messages',
    { thread_id: 'open', id: '', kind: 'text', text: '' },
    ['guest', 'guest', 'owner'].map((sender_id, index) => ({
      sender_id,
      seq: index + 1,
      sent_at: index * HOUR,
    })),
  );
  const content = {
    photos: '[]',
    description: '',
    terms: '',
    condition: 'working',
    created_at: 0,
    updated_at: 0,
  };
  await insert('gifts', { ...place, ...content, owner_id: 'owner', reserved_by: 'guest' }, gifts);
  await insert('campaigns', { ...place, x: 0, y: 0, z: 0, title: '', goal: '', start_at: 0, end_at: 1 }, [
    { id: 'campaign', owner_id: 'owner', state: 'active' },
  ]);
  await insert('campaign_items', { campaign_id: 'campaign', position: 0, name: '' }, [
    { id: 'item', needed: 9, received: 3 },
  ]);
  await insert(
    'pledges',
    { campaign_id: 'campaign', item_id: 'item', donor_id: 'guest', quantity: 3, created_at: 0 },
    pledges,
  );

  expect((await migrator.migrateToLatest()).error).toBeUndefined();
  expect(
    await db
      .selectFrom('handovers')
      .select(['thread_id', 'owner_id', 'release_at'])
      .orderBy('thread_id')
      .execute(),
  ).toEqual([
    { thread_id: 'accepted', owner_id: 'owner', release_at: null },
    { thread_id: 'open', owner_id: 'owner', release_at: 49 * HOUR },
    { thread_id: 'pending', owner_id: 'owner', release_at: null },
  ]);
  expect(await db.selectFrom('track_records').selectAll().orderBy('user_id').execute()).toEqual([
    { user_id: 'guest', given: 3, collected: 1 },
    { user_id: 'owner', given: 1, collected: 3 },
  ]);
});
