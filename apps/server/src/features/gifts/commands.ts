import { Refusal } from '@free-goods/domain/api';
import type { EventKind } from '@free-goods/domain/chat';
import {
  type GiftAction,
  type GiftInput,
  holdsReservation,
  MAX_ACTIVE_RESERVATIONS,
  objectionTo,
  stateAfter,
} from '@free-goods/domain/gifts';
import { DAY } from '../../infra/clock';

import { newId } from '../../infra/ids';
import { enqueue } from '../../infra/outbox';
import { type RateLimit, spend } from '../../infra/rate-limits';
import type { Write } from '../../infra/services';
import { recordHandover } from '../accounts';
import { matchAlerts } from '../alerts';
import { addEvent, describeThreads, openThread, type Subject } from '../chat';
import { attachPhotos } from '../photos';
import { lockVisibleGift } from './locks';
import { countReservations } from './queries';
import { contentColumns, contentOf, type GiftRow, insertGifts, unreserved, updateGift } from './storage';
import { factsOf } from './views';
import { endWatches } from './waiting';

/** Reserving reveals an address, so cancelled reservations count too. */
const reservations: RateLimit = { name: 'reservations', count: 20, windowMs: DAY };

const eventOfStep = {
  cancel: 'cancelled',
  collect: 'collected',
  give: 'given',
  withdraw: 'withdrawn',
} satisfies Partial<Record<GiftAction, EventKind>>;

export type Step = keyof typeof eventOfStep;

function ensureAllowed(action: GiftAction, gift: GiftRow, userId: string, version?: number): void {
  const objection = objectionTo(action, factsOf(gift), userId, version);
  if (objection) throw new Refusal(objection);
}

export function subjectOf(gift: GiftRow): Subject {
  if (gift.sanctions > 0) return { kind: 'gift', refId: gift.id, title: '', photo: null };
  return { kind: 'gift', refId: gift.id, title: gift.description, photo: contentOf(gift).photos[0] ?? null };
}

export async function publishGift(write: Write, userId: string, input: GiftInput): Promise<string> {
  const id = newId();
  await attachPhotos(write, userId, id, input.photos);
  await insertGifts(write.db, [{ ...input, id, ownerId: userId, createdAt: write.now }]);
  await enqueue(write, matchAlerts, { giftId: id });
  return id;
}

export async function editGift(
  write: Write,
  userId: string,
  id: string,
  { version, ...changes }: Partial<GiftInput> & { version: number },
): Promise<string> {
  const gift = await lockVisibleGift(write.db, userId, id);
  ensureAllowed('edit', gift, userId, version);
  if (changes.photos) await attachPhotos(write, userId, id, changes.photos);
  const edited = await updateGift(write, gift, contentColumns({ ...contentOf(gift), ...changes }));
  await describeThreads(write, subjectOf(edited));
  if (gift.thread_id) await addEvent(write, gift.thread_id, userId, 'edited');
  return id;
}

/** The caller's row is locked, so the count of their reservations can't change underneath. */
export async function reserveGift(write: Write, userId: string, id: string): Promise<string> {
  const { db, now } = write;
  await spend(write, reservations, userId);
  const gift = await lockVisibleGift(db, userId, id);
  if (holdsReservation(factsOf(gift), userId)) return id;
  ensureAllowed('reserve', gift, userId);
  if ((await countReservations(db, userId)) >= MAX_ACTIVE_RESERVATIONS)
    throw new Refusal('RESERVATION_LIMIT');

  const threadId = await openThread(write, subjectOf(gift), gift.owner_id, userId);
  const state = stateAfter('reserve', factsOf(gift));
  await updateGift(write, gift, { state, reserved_by: userId, reserved_at: now, thread_id: threadId });
  await addEvent(write, threadId, userId, 'reserved');
  return id;
}

/** For a gift that the caller has locked, and a step that its state allows. */
export async function applyStep(write: Write, gift: GiftRow, step: Step, actorId: string): Promise<void> {
  const effects = {
    cancel: unreserved,
    withdraw: unreserved,
    collect: { collected_at: write.now },
    give: {},
  };
  const changed = await updateGift(write, gift, { state: stateAfter(step, factsOf(gift)), ...effects[step] });
  if (gift.thread_id) await addEvent(write, gift.thread_id, actorId, eventOfStep[step]);
  if (changed.state !== 'reserved') await endWatches(write, changed);
  if (changed.state === 'given' && gift.reserved_by)
    await recordHandover(write, gift.owner_id, gift.reserved_by, 1);
}

export async function takeStep(
  write: Write,
  userId: string,
  id: string,
  step: Step,
  version?: number,
): Promise<string> {
  const gift = await lockVisibleGift(write.db, userId, id);
  ensureAllowed(step, gift, userId, version);
  await applyStep(write, gift, step, userId);
  return id;
}
