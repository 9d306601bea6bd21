export const SWAP_STATES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'shipped_partial',
  'completed',
  'expired',
] as const;
export type SwapState = (typeof SWAP_STATES)[number];

/** The states in which a swap holds its items. */
export const ACTIVE_STATES = ['accepted', 'shipped_partial'] as const satisfies SwapState[];
export const OPEN_STATES = ['pending', ...ACTIVE_STATES] as const satisfies SwapState[];

export const SWAP_ACTIONS = [
  'accept',
  'decline',
  'cancel',
  'propose',
  'ship',
  'receive',
  'hand_over',
] as const;
export type SwapAction = (typeof SWAP_ACTIONS)[number];

export interface SwapProgress {
  state: SwapState;
  shippedBy: string[];
  receivedBy: string[];
}

/** All that the rules need to know. The API's swap has this shape, so the app can ask them too. */
export interface SwapFacts extends SwapProgress {
  ownerId: string;
  requesterId: string;
  /** Who wrote the current terms. Only the other side can accept them. */
  termsBy: string;
  offeredItemIds: string[];
  /** Set on each one-way leg of a circle, which is agreed and cancelled only as a whole. */
  circleId: string | null;
}

export function isOpen(state: SwapState): boolean {
  return (OPEN_STATES as readonly SwapState[]).includes(state);
}

export function isGift(swap: Pick<SwapFacts, 'offeredItemIds'>): boolean {
  return swap.offeredItemIds.length === 0;
}

export function partnerOf(swap: Pick<SwapFacts, 'ownerId' | 'requesterId'>, memberId: string) {
  return memberId === swap.ownerId ? swap.requesterId : swap.ownerId;
}

export function gives(swap: SwapFacts, memberId: string): boolean {
  return memberId === swap.ownerId || !isGift(swap);
}

export function mustShip(swap: SwapFacts, memberId: string): boolean {
  return gives(swap, memberId) && !swap.shippedBy.includes(memberId);
}

export function mustReceive(swap: SwapFacts, memberId: string): boolean {
  return gives(swap, partnerOf(swap, memberId)) && !swap.receivedBy.includes(memberId);
}

function actionsOf(swap: SwapFacts, memberId: string): SwapAction[] {
  const pending = swap.state === 'pending' && !swap.circleId;
  const accepted = swap.state === 'accepted';
  const underway = swap.state === 'shipped_partial';
  const [toShip, toReceive] = [mustShip(swap, memberId), mustReceive(swap, memberId)];
  const allowed: Record<SwapAction, boolean> = {
    accept: pending && memberId !== swap.termsBy,
    decline: pending && memberId === swap.ownerId,
    cancel: (accepted && !swap.circleId) || (pending && memberId === swap.requesterId),
    propose: pending,
    ship: (accepted || underway) && toShip,
    receive: underway && toReceive,
    hand_over: (accepted || underway) && (toShip || toReceive),
  };
  return SWAP_ACTIONS.filter((action) => allowed[action]);
}

/** Nothing is sent to a partner who is suspended, but what they sent can still arrive. */
export function allowedActions(
  swap: SwapFacts,
  memberId: string,
  partner: { status: string },
): SwapAction[] {
  return actionsOf(swap, memberId).filter(
    (action) => partner.status === 'active' || action === 'receive',
  );
}

/** Whether the swap is waiting for this member. */
export function isTurnOf(swap: SwapFacts, memberId: string, partner: { status: string }): boolean {
  const actions = allowedActions(swap, memberId, partner);
  const onItsWay = swap.shippedBy.includes(partnerOf(swap, memberId));
  return (
    actions.includes('accept') ||
    actions.includes('ship') ||
    (actions.includes('receive') && onItsWay)
  );
}

/** Where a swap stands once a member has marked their side shipped, received, or both. */
export function afterMarking(
  swap: SwapFacts,
  memberId: string,
  action: 'ship' | 'receive' | 'hand_over',
): SwapProgress {
  const partnerId = partnerOf(swap, memberId);
  const shippedBy = new Set(swap.shippedBy);
  const receivedBy = new Set(swap.receivedBy);
  if (action !== 'receive' && mustShip(swap, memberId)) shippedBy.add(memberId);
  if (action !== 'ship' && mustReceive(swap, memberId)) {
    receivedBy.add(memberId);
    shippedBy.add(partnerId);
  }
  const marks = { shippedBy: [...shippedBy], receivedBy: [...receivedBy] };
  const awaited = [memberId, partnerId].some((id) => mustReceive({ ...swap, ...marks }, id));
  return { ...marks, state: awaited ? 'shipped_partial' : 'completed' };
}
