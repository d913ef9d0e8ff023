export const campaignStates = ['active', 'completed', 'expired', 'ended'] as const;
export const campaignActions = ['donate', 'edit', 'end'] as const;
export const pledgeStates = ['pending', 'accepted', 'received', 'declined', 'cancelled'] as const;
export const pledgeActions = ['accept', 'receive', 'decline', 'cancel'] as const;

export type CampaignState = (typeof campaignStates)[number];
export type PledgeState = (typeof pledgeStates)[number];
export type PledgeAction = (typeof pledgeActions)[number];
export type PledgeRole = 'owner' | 'donor';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const ENDING_SOON_DAYS = 7;
export const openPledgeStates: PledgeState[] = ['pending', 'accepted'];

export const pledgeTransitions = {
  accept: { by: 'owner', from: ['pending'], to: 'accepted' },
  decline: { by: 'owner', from: ['pending'], to: 'declined' },
  receive: { by: 'owner', from: ['accepted'], to: 'received' },
  cancel: { by: 'donor', from: openPledgeStates, to: 'cancelled' },
} satisfies Record<PledgeAction, { by: PledgeRole; from: PledgeState[]; to: PledgeState }>;

export interface Stock {
  needed: number;
  received: number;
  accepted: number;
}

/** Pending pledges hold no stock. */
export function openQuantity({ needed, received, accepted }: Stock): number {
  return Math.max(0, needed - received - accepted);
}

export function progressOf(items: Stock[]): number {
  const needed = items.reduce((sum, item) => sum + item.needed, 0);
  const received = items.reduce((sum, item) => sum + Math.min(item.received, item.needed), 0);
  // Multiplied first: 29 / 100 * 100 is just under 29.
  return Math.floor((100 * received) / needed);
}

/** A campaign past its end is expired, whether or not that has been stored yet. */
export function campaignStateAt(now: number, stored: CampaignState, endAt: number): CampaignState {
  return stored === 'active' && endAt <= now ? 'expired' : stored;
}

export function pledgeStateIn(campaign: CampaignState, stored: PledgeState): PledgeState {
  return campaign !== 'active' && openPledgeStates.includes(stored) ? 'cancelled' : stored;
}

export function pledgeActionsFor(role: PledgeRole, state: PledgeState): PledgeAction[] {
  return pledgeActions.filter((action) => {
    const { by, from }: { by: PledgeRole; from: PledgeState[] } = pledgeTransitions[action];
    return by === role && from.includes(state);
  });
}
