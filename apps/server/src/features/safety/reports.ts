import { invalidField, Refusal } from '@free-goods/domain/api';
import type { NoticeInput, ReportInput, ReportKind } from '@free-goods/domain/safety';
import { DAY } from '../../infra/clock';
import { type Db, lockName } from '../../infra/database';
import { newId } from '../../infra/ids';
import { type RateLimit, spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { ERASED_TITLE } from '../campaigns';
import { readPhoto } from '../photos';

const limit: RateLimit = { name: 'reports', count: 50, windowMs: DAY };

/** What a moderator gets to see. It never holds a street or a position. */
interface Copy {
  authorId: string;
  excerpt: string;
  photos: string[];
}

const copiers: Record<ReportKind, (db: Db, id: string, reporterId: string) => Promise<Copy | undefined>> = {
  async gift(db, id) {
    const gift = await db
      .selectFrom('gifts')
      .selectAll()
      .where('id', '=', id)
      .where('sanctions', '=', 0)
      .executeTakeFirst();
    return (
      gift && {
        authorId: gift.owner_id,
        excerpt: `${gift.description}\n${gift.town}`,
        photos: JSON.parse(gift.photos),
      }
    );
  },
  async campaign(db, id) {
    const campaign = await db
      .selectFrom('campaigns')
      .selectAll()
      .where('id', '=', id)
      .where('sanctions', '=', 0)
      .executeTakeFirst();
    if (!campaign || campaign.title === ERASED_TITLE) return undefined;
    const items = await db
      .selectFrom('campaign_items')
      .select('name')
      .where('campaign_id', '=', id)
      .orderBy('position')
      .execute();
    const lines = [campaign.title, campaign.goal, items.map(({ name }) => name).join(', '), campaign.town];
    return {
      authorId: campaign.owner_id,
      excerpt: lines.filter(Boolean).join('\n'),
      photos: campaign.cover_photo ? [campaign.cover_photo] : [],
    };
  },
  async message(db, id, reporterId) {
    const message = await db
      .selectFrom('messages')
      .innerJoin('thread_members', 'thread_members.thread_id', 'messages.thread_id')
      .select(['sender_id', 'text'])
      .where('id', '=', id)
      .where('kind', '=', 'text')
      .where('sanctions', '=', 0)
      .where('user_id', '=', reporterId)
      .executeTakeFirst();
    return message && { authorId: message.sender_id, excerpt: message.text, photos: [] };
  },
  async user(db, id) {
    const user = await db.selectFrom('users').select('display_name').where('id', '=', id).executeTakeFirst();
    return user && { authorId: id, excerpt: user.display_name, photos: [] };
  },
};

interface Reporter {
  userId?: string;
  /** Whom the limit counts: the user, or a network address. */
  subject: string;
  contact?: string;
}

/**
 * Gathers the evidence, and returns the write that files it. A report keeps its own thumbnails, so that neither an
 * edit nor a deletion takes them away. They are fetched first, since no transaction may wait for the photo store.
 */
export async function prepareReport(
  services: Services,
  reporter: Reporter,
  { kind, refId, reason, note }: ReportInput,
): Promise<(write: Write) => Promise<string>> {
  const copy = await copiers[kind](services.db, refId, reporter.userId ?? '');
  const thumbnails = await Promise.allSettled(
    copy?.photos.map((key) => readPhoto(services, key, 'thumb')) ?? [],
  );
  const photos = thumbnails.flatMap((read) =>
    read.status === 'fulfilled' ? read.value.toString('base64') : [],
  );
  return async (current) => {
    if (!copy) throw new Refusal('NOT_FOUND');
    if (copy.authorId === reporter.userId) throw new Refusal('FORBIDDEN');
    const { db, now } = current;
    await spend(current, limit, reporter.subject);
    // Sent again, even without a key, it stays one report.
    await lockName(db, `reports of ${refId}`);
    const alike = await db
      .selectFrom('reports')
      .select(['id', 'reporter_id', 'contact'])
      .where('ref_id', '=', refId)
      .where('decision_id', 'is', null)
      .where('reason', '=', reason)
      .where('note', '=', note)
      .execute();
    const sender = { reporter_id: reporter.userId ?? null, contact: reporter.contact || null };
    const same = alike.find(
      (row) => row.reporter_id === sender.reporter_id && row.contact === sender.contact,
    );
    if (same) return same.id;
    const id = newId();
    await db
      .insertInto('reports')
      .values({
        id,
        kind,
        ref_id: refId,
        author_id: copy.authorId,
        ...sender,
        reason,
        note,
        excerpt: copy.excerpt,
        photo_keys: JSON.stringify(copy.photos),
        photos: JSON.stringify(photos),
        created_at: now,
      })
      .execute();
    return id;
  };
}

export async function fileNotice(
  services: Services,
  network: string,
  { link, reason, explanation, contact }: NoticeInput,
): Promise<void> {
  const [, kind, refId] = /\b(gift|campaign)s\/([\da-f]{24})\b/.exec(link.toLowerCase()) ?? [];
  if (!refId) throw invalidField('link', 'invalid');
  const report = { kind: kind as ReportKind, refId, reason, note: explanation };
  await write(services, await prepareReport(services, { subject: network, contact }, report));
}
