import { Readable } from 'node:stream';
import type { Page, PageQuery } from '@free-goods/domain/api';
import { ZipFile } from 'yazl';
import { toIso } from '../../infra/clock';
import type { Db } from '../../infra/database';
import type { Services } from '../../infra/services';
import { showOwnUser } from '../accounts';
import { listAlerts } from '../alerts';
import { listOwnCampaigns, listPledges } from '../campaigns';
import { listMessages, listThreads } from '../chat';
import { listOwn } from '../gifts';
import { listNotifications } from '../notifications';
import { listBlocks, listDecisionsFor } from '../safety';

async function everyPage<Item>(list: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  for (let cursor: string | undefined | null; cursor !== null; ) {
    const page: Page<Item> = await list({ cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Made from the same views as the API's answers, so it holds nothing that the user may not see. */
async function dataOf(db: Db, viewer: { userId: string; now: number }): Promise<object> {
  const { userId } = viewer;
  const threads = [];
  for (const thread of await everyPage((page) => listThreads(db, viewer, page)))
    threads.push({
      ...thread,
      messages: await everyPage((page) => listMessages(db, userId, thread.id, { ...page, after: 0 })),
    });
  const reports = await db
    .selectFrom('reports')
    .select(['kind', 'ref_id', 'reason', 'note', 'created_at'])
    .where('reporter_id', '=', userId)
    .execute();
  return {
    exportedAt: toIso(viewer.now),
    user: await showOwnUser(db, userId),
    gifts: await everyPage((page) => listOwn(db, userId, 'giver', page)),
    reservations: await everyPage((page) => listOwn(db, userId, 'taker', page)),
    watchedGiftIds: (
      await db.selectFrom('gift_watches').select('gift_id').where('user_id', '=', userId).execute()
    ).map((watch) => watch.gift_id),
    campaigns: await everyPage((page) => listOwnCampaigns(db, viewer, page)),
    pledges: await everyPage((page) => listPledges(db, viewer, page)),
    threads,
    alerts: await everyPage((page) => listAlerts(db, userId, page)),
    notifications: await everyPage((page) => listNotifications(db, userId, page)),
    pushAddresses: (
      await db.selectFrom('push_targets').select('address').where('user_id', '=', userId).execute()
    ).map((target) => target.address),
    blocks: await everyPage((page) => listBlocks(db, userId, page)),
    reports: reports.map(({ ref_id, created_at, ...said }) => ({
      ...said,
      refId: ref_id,
      createdAt: toIso(created_at),
    })),
    decisions: await everyPage((page) => listDecisionsFor(db, userId, page)),
  };
}

/** Photos are read one at a time, as the download goes, and lie in the archive under their keys. */
export async function exportAccount(
  { lists: db, clock, photoStore }: Services,
  userId: string,
): Promise<NodeJS.ReadableStream> {
  const mtime = new Date(clock.now());
  const data = await dataOf(db, { userId, now: clock.now() });
  const photos = await db.selectFrom('photos').select('key').where('user_id', '=', userId).execute();
  const zip = new ZipFile();
  zip.on('error', (error) => (zip.outputStream as Readable).destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json', { mtime });
  for (const { key } of photos) {
    zip.addReadStreamLazy(`photos/${key}`, { mtime, compress: false }, (open) =>
      photoStore.get(key).then(
        (jpeg) => open(null, Readable.from(jpeg)),
        // An upload that broke off has a row and no file.
        (error) =>
          open(error.code === 'NOT_FOUND' || error.code === 'ENOENT' ? null : error, Readable.from([])),
      ),
    );
  }
  zip.end();
  return zip.outputStream;
}
