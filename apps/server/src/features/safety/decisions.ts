import { Refusal } from '@free-goods/domain/api';
import type { DecisionInput } from '@free-goods/domain/safety';
import { DAY } from '../../infra/clock';
import { lockName, lockUser, type Tables } from '../../infra/database';
import { digest, newId } from '../../infra/ids';
import { type Chore, type Write, write } from '../../infra/services';
import { cancelPledgesBy, sanctionCampaign, sanctionCampaignsOf } from '../campaigns';
import { sanctionMessage } from '../chat';
import { endReservations, sanctionGift, sanctionGiftsOf } from '../gifts';
import { notify } from '../notifications';
import { sanctionPhotos } from '../photos';
import { actionsOn } from './queries';

type DecisionRow = Tables['decisions'];

/** Decisions are few, so they simply take turns. */
const ALL_DECISIONS = 'moderation';
const sanctioners = { gift: sanctionGift, campaign: sanctionCampaign, message: sanctionMessage };

async function sanctionThing(
  current: Write,
  { kind, ref_id, photo_keys }: Pick<DecisionRow, 'kind' | 'ref_id' | 'photo_keys'>,
  change: 1 | -1,
): Promise<void> {
  if (kind !== 'user') await sanctioners[kind](current, ref_id, change);
  await sanctionPhotos(current, JSON.parse(photo_keys), change);
}

async function sanctionUser(current: Write, userId: string, change: 1 | -1): Promise<void> {
  await current.db
    .updateTable('users')
    .set((eb) => ({ sanctions: eb('sanctions', '+', change) }))
    .where('id', '=', userId)
    .execute();
  await sanctionGiftsOf(current, userId, change);
  await sanctionCampaignsOf(current, userId, change);
  await endReservations(current, userId);
  await cancelPledgesBy(current, userId, userId);
}

/** One decision answers every open report of the same thing. A suspension removes that thing too, and for good. */
export async function decide(
  current: Write,
  moderatorId: string,
  reportId: string,
  { action, reason, days }: DecisionInput,
): Promise<string> {
  const { db, now } = current;
  await lockName(db, ALL_DECISIONS);
  const report = await db
    .selectFrom('reports')
    .select(['kind', 'ref_id', 'author_id', 'decision_id'])
    .where('id', '=', reportId)
    .where('author_id', '<>', moderatorId)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
  const author = await lockUser(db, report.author_id);
  if (report.decision_id || !actionsOn(report.kind, !author).includes(action))
    throw new Refusal('WRONG_STATE');
  const id = newId();
  const answered = await db
    .updateTable('reports')
    .set({ decision_id: id })
    .where('ref_id', '=', report.ref_id)
    .where('decision_id', 'is', null)
    .returning(['reporter_id', 'photo_keys'])
    .execute();
  const photoKeys = new Set(answered.flatMap((row): string[] => JSON.parse(row.photo_keys)));
  const thing = { kind: report.kind, ref_id: report.ref_id, photo_keys: JSON.stringify([...photoKeys]) };
  await db
    .insertInto('decisions')
    .values({
      id,
      report_id: reportId,
      moderator_id: moderatorId,
      action,
      ...thing,
      user_id: report.author_id,
      reason,
      created_at: now,
      ...(action === 'suspend' &&
        author && { barred_email: digest(author.email), ends_at: now + days * DAY }),
    })
    .execute();
  if (action !== 'dismiss') await sanctionThing(current, thing, 1);
  if (action === 'suspend') await sanctionUser(current, report.author_id, 1);
  const concerned = [
    ...answered.map((row) => row.reporter_id),
    action === 'dismiss' ? null : report.author_id,
  ];
  for (const userId of new Set(concerned))
    if (userId) await notify(current, userId, { kind: 'decision', refId: id });
  return id;
}

async function endSuspension(current: Write, { id, user_id, barred_email }: DecisionRow): Promise<void> {
  if (barred_email === null) return;
  await current.db.updateTable('decisions').set({ barred_email: null }).where('id', '=', id).execute();
  await sanctionUser(current, user_id, -1);
}

/** Its reports return to the queue. Reservations and pledges that it ended stay ended. */
export async function undo(current: Write, moderatorId: string, id: string, reason: string): Promise<string> {
  const { db, now } = current;
  await lockName(db, ALL_DECISIONS);
  const decision = await db
    .selectFrom('decisions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
  if (decision.user_id === moderatorId) throw new Refusal('FORBIDDEN');
  if (decision.lifted_at !== null) throw new Refusal('WRONG_STATE');
  await lockUser(db, decision.user_id);
  await db
    .updateTable('decisions')
    .set({ lifted_at: now, lifted_by: moderatorId, lift_reason: reason })
    .where('id', '=', id)
    .execute();
  await db.updateTable('reports').set({ decision_id: null }).where('decision_id', '=', id).execute();
  if (decision.action === 'dismiss') return id;
  await endSuspension(current, decision);
  await sanctionThing(current, decision, -1);
  await notify(current, decision.user_id, { kind: 'decision', refId: id });
  return id;
}

export const endSuspensions: Chore = (services) =>
  write(services, async (current) => {
    await lockName(current.db, ALL_DECISIONS);
    const served = await current.db
      .selectFrom('decisions')
      .selectAll()
      .where('barred_email', 'is not', null)
      .where('ends_at', '<=', current.now)
      .execute();
    for (const decision of served) await endSuspension(current, decision);
  });
