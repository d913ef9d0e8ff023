import { type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import {
  type Decision,
  type DecisionAction,
  decisionActions,
  type LogEntry,
  type Report,
  type ReportKind,
} from '@free-goods/domain/safety';
import { sql } from 'kysely';
import { toIso } from '../../infra/clock';
import type { Db } from '../../infra/database';
import { mapPage, newestFirst, readCursor, toPage } from '../../infra/paging';

const byTime = (row: { created_at: number; id: string }) => ({ rank: row.created_at, id: row.id });
const timeOrNull = (time: number | null): string | null => (time === null ? null : toIso(time));

export function actionsOn(kind: ReportKind, isAuthorDeleted: boolean): DecisionAction[] {
  return decisionActions.filter(
    (action) => !(action === 'remove' && kind === 'user') && !(action === 'suspend' && isAuthorDeleted),
  );
}

/** A moderator never sees a report about themselves. */
function reportsFor(db: Db, moderatorId: string) {
  return db.selectFrom('reports').where('author_id', '<>', moderatorId);
}

export async function countOpenReports(db: Db, moderatorId: string): Promise<number> {
  const { count } = await reportsFor(db, moderatorId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('decision_id', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listOpenReports(
  db: Db,
  moderatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  const after = readCursor(cursor) ?? { rank: 0, id: '' };
  const rows = await reportsFor(db, moderatorId)
    .innerJoin('users as author', 'author.id', 'author_id')
    .leftJoin('users as reporter', 'reporter.id', 'reporter_id')
    .select([
      'reports.id',
      'kind',
      'ref_id',
      'author_id',
      'reporter_id',
      'contact',
      'reason',
      'note',
      'excerpt',
      'reports.created_at',
    ])
    .select([
      'author.display_name as author_name',
      'author.deleted_at',
      'reporter.display_name as reporter_name',
    ])
    .select([
      sql<number>`(select count(*) from reports as same where same.ref_id = reports.ref_id and same.decision_id is null)`.as(
        'report_count',
      ),
      sql<number>`(select count(*) from decisions where user_id = author_id and action <> 'dismiss' and lifted_at is null)`.as(
        'earlier',
      ),
    ])
    .where('decision_id', 'is', null)
    .where(sql<boolean>`(reports.created_at, reports.id) > (${after.rank}, ${after.id})`)
    .orderBy('reports.created_at')
    .orderBy('reports.id')
    .limit(limit + 1)
    .execute();
  return mapPage(toPage(rows, limit, byTime), (row) => ({
    id: row.id,
    kind: row.kind,
    refId: row.ref_id,
    author: { id: row.author_id, displayName: row.author_name },
    reporter: row.reporter_id === null ? null : { id: row.reporter_id, displayName: row.reporter_name ?? '' },
    contact: row.contact,
    reason: row.reason,
    note: row.note,
    excerpt: row.excerpt,
    reportCount: row.report_count,
    earlierSanctions: row.earlier,
    actions: actionsOn(row.kind, row.deleted_at !== null),
    createdAt: toIso(row.created_at),
  }));
}

export async function listReportPhotos(db: Db, moderatorId: string, id: string): Promise<Page<string>> {
  const { photos } = await reportsFor(db, moderatorId)
    .select('photos')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
  return {
    items: (JSON.parse(photos) as string[]).map((jpeg) => `data:image/jpeg;base64,${jpeg}`),
    nextCursor: null,
  };
}

function decisionRows(db: Db) {
  return db
    .selectFrom('decisions')
    .leftJoin('reports', 'reports.id', 'report_id')
    .selectAll('decisions')
    .select('excerpt');
}

const decisionOrder = { time: 'decisions.created_at', id: 'decisions.id' } as const;

type DecisionRow = Awaited<ReturnType<ReturnType<typeof decisionRows>['executeTakeFirstOrThrow']>>;

function decisionView(row: DecisionRow): Omit<Decision, 'concerns'> {
  return {
    id: row.id,
    action: row.action,
    kind: row.kind,
    refId: row.ref_id,
    excerpt: row.excerpt,
    reason: row.reason,
    endsAt: timeOrNull(row.ends_at),
    liftedAt: timeOrNull(row.lifted_at),
    liftReason: row.lift_reason,
    createdAt: toIso(row.created_at),
  };
}

export async function listLog(db: Db, moderatorId: string, query: PageQuery): Promise<Page<LogEntry>> {
  const decisions = decisionRows(db)
    .innerJoin('users as moderator', 'moderator.id', 'moderator_id')
    .innerJoin('users as author', 'author.id', 'user_id')
    .leftJoin('users as lifter', 'lifter.id', 'lifted_by')
    .select([
      'moderator.display_name as moderator_name',
      'author.display_name as author_name',
      'lifter.display_name as lifter_name',
    ])
    .where('user_id', '<>', moderatorId);
  return mapPage(await newestFirst(decisions, decisionOrder, query), (row) => ({
    ...decisionView(row),
    moderator: { id: row.moderator_id, displayName: row.moderator_name },
    author: { id: row.user_id, displayName: row.author_name },
    liftedBy: row.lifted_by === null ? null : { id: row.lifted_by, displayName: row.lifter_name ?? '' },
  }));
}

/** An author reads why they were sanctioned. A reporter reads why nothing was done, or only that something was. */
export async function listDecisionsFor(db: Db, userId: string, query: PageQuery): Promise<Page<Decision>> {
  const answers = db.selectFrom('reports').select('decision_id').where('reporter_id', '=', userId);
  const decisions = decisionRows(db).where((eb) =>
    eb.or([eb('user_id', '=', userId).and('action', '<>', 'dismiss'), eb('decisions.id', 'in', answers)]),
  );
  return mapPage(await newestFirst(decisions, decisionOrder, query), (row): Decision => {
    if (row.user_id === userId) return { ...decisionView(row), concerns: 'me' };
    const withheld = { action: 'remove', reason: null, excerpt: null, endsAt: null } as const;
    return { ...decisionView(row), concerns: 'myReport', ...(row.action !== 'dismiss' && withheld) };
  });
}
