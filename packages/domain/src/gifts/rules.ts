import type { ErrorCode } from '../api';

export const giftStates = ['available', 'reserved', 'given', 'withdrawn'] as const;
export const giftActions = ['reserve', 'cancel', 'collect', 'give', 'withdraw', 'edit', 'message'] as const;

export type GiftState = (typeof giftStates)[number];
export type GiftAction = (typeof giftActions)[number];
export type GiftRole = 'giver' | 'taker' | 'neighbour';

export const MAX_ACTIVE_RESERVATIONS = 5;

interface Transition {
  by: GiftRole[];
  from: GiftState[];
  /** Absent where the state stays. */
  to?: GiftState;
}

const transitions: Record<GiftAction, Transition> = {
  reserve: { by: ['neighbour'], from: ['available'], to: 'reserved' },
  cancel: { by: ['giver', 'taker'], from: ['reserved'], to: 'available' },
  collect: { by: ['taker'], from: ['reserved'] },
  give: { by: ['giver'], from: ['reserved'], to: 'given' },
  withdraw: { by: ['giver'], from: ['available', 'reserved'], to: 'withdrawn' },
  edit: { by: ['giver'], from: ['available', 'reserved'] },
  message: { by: ['giver', 'taker'], from: ['reserved', 'given'] },
};

/** What the rules need to know of a gift. */
export interface GiftFacts {
  ownerId: string;
  reservedBy: string | null;
  state: GiftState;
  collectedAt: number | null;
  version: number;
  isHidden: boolean;
}

export function roleOf(gift: GiftFacts, userId: string): GiftRole {
  if (gift.ownerId === userId) return 'giver';
  return gift.reservedBy === userId ? 'taker' : 'neighbour';
}

/** Why a user may not do this now, if so: first the wrong person, then a stale version, then a wrong state. */
export function objectionTo(
  action: GiftAction,
  gift: GiftFacts,
  userId: string,
  version = gift.version,
): ErrorCode | null {
  const { by, from } = transitions[action];
  const role = roleOf(gift, userId);
  if (!by.includes(role)) {
    if (action !== 'reserve') return 'FORBIDDEN';
    return role === 'giver' ? 'OWN_GIFT' : 'WRONG_STATE';
  }
  if (version !== gift.version) return 'STALE';
  if (action === 'reserve' && gift.state === 'reserved') return 'ALREADY_RESERVED';
  if (action === 'edit' && gift.isHidden) return 'WRONG_STATE';
  if (action === 'collect' && gift.collectedAt !== null) return 'WRONG_STATE';
  return from.includes(gift.state) ? null : 'WRONG_STATE';
}

export function stateAfter(action: GiftAction, gift: GiftFacts): GiftState {
  return transitions[action].to ?? gift.state;
}

export function actionsFor(gift: GiftFacts, userId: string): GiftAction[] {
  return giftActions.filter((action) => objectionTo(action, gift, userId) === null);
}

export function holdsReservation(gift: GiftFacts, userId: string): boolean {
  return gift.state === 'reserved' && gift.reservedBy === userId;
}

/** The street shows to the giver, and to the taker for as long as the reservation lasts. */
export function seesAddress(gift: GiftFacts, userId: string): boolean {
  return gift.ownerId === userId || holdsReservation(gift, userId);
}
