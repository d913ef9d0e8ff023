import { distanceMetres, type Point, publicPoint, roundedKm } from '@free-goods/domain/geo';
import { actionsFor, type Gift, type GiftFacts, roleOf, seesAddress } from '@free-goods/domain/gifts';
import { toIso } from '../../infra/clock';
import { locationView } from '../../infra/locations';
import type { BareGiftRow, ViewedRow } from './rows';

type Reservation = Pick<Gift, 'reservedBy' | 'taker' | 'reservedAt' | 'collectedAt' | 'threadId'>;

const noReservation: Reservation = {
  reservedBy: null,
  taker: null,
  reservedAt: null,
  collectedAt: null,
  threadId: null,
};

export function factsOf(row: BareGiftRow): GiftFacts {
  return {
    ownerId: row.owner_id,
    reservedBy: row.reserved_by ?? null,
    state: row.state,
    collectedAt: row.collected_at ?? null,
    version: row.version,
    isHidden: row.sanctions > 0,
  };
}

function reservationView(row: ViewedRow): Reservation {
  if (!row.reserved_by || !row.reserved_at) return noReservation;
  return {
    reservedBy: row.reserved_by,
    taker: { id: row.reserved_by, displayName: row.taker_name ?? '' },
    reservedAt: toIso(row.reserved_at),
    collectedAt: row.collected_at ? toIso(row.collected_at) : null,
    threadId: row.thread_id ?? null,
  };
}

export function giftView(row: ViewedRow, viewerId: string, position?: Point): Gift {
  const facts = factsOf(row);
  const role = roleOf(facts, viewerId);
  const reservation = role === 'neighbour' ? noReservation : reservationView(row);
  const location = locationView(row, { exactPoint: role === 'giver', address: seesAddress(facts, viewerId) });
  const createdAt = toIso(row.created_at);
  return {
    id: row.id,
    ownerId: row.owner_id,
    owner: { id: row.owner_id, displayName: row.owner_name },
    photos: JSON.parse(row.photos),
    description: row.description,
    condition: row.condition,
    location,
    distanceKm: position
      ? roundedKm(distanceMetres(position, role === 'giver' ? publicPoint(row) : location))
      : null,
    state: row.state,
    version: row.version,
    hidden: row.sanctions > 0 || undefined,
    needsConfirming: (role === 'giver' && row.asked_at !== null) || undefined,
    actions: actionsFor(facts, viewerId),
    createdAt,
    updatedAt: row.updated_at === row.created_at ? createdAt : toIso(row.updated_at),
    reservedBy: reservation.reservedBy,
    taker: reservation.taker,
    reservedAt: reservation.reservedAt,
    collectedAt: reservation.collectedAt,
    threadId: reservation.threadId,
  };
}
