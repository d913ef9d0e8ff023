import { type Db, lockRow } from '../../infra/database';
import { reindexer, storedTermsOf } from '../search';
import { loadItems } from './queries';

/** For after a change of the title, the goal or the items. The caller holds the campaign's lock. */
export async function indexCampaign(db: Db, id: string): Promise<void> {
  const { title, goal } = await db
    .selectFrom('campaigns')
    .select(['title', 'goal'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const names = (await loadItems(db, [id])).map(({ name }) => name);
  await db
    .updateTable('campaigns')
    .set({ terms: storedTermsOf(title, goal, ...names) })
    .where('id', '=', id)
    .execute();
}

export const reindexCampaigns = reindexer('campaigns', async ({ db }, ids) => {
  for (const id of ids) {
    await lockRow(db, 'campaigns', id);
    await indexCampaign(db, id);
  }
});
