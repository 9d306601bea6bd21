/** What can happen in a swap. Each is a system message, and a notification for the other side. */
export const SWAP_EVENTS = [
  'requested',
  'proposed',
  'item_changed',
  'accepted',
  'declined',
  'cancelled',
  'shipped',
  'received',
  'handed_over',
  'completed',
  'expired',
  'closed',
  'item_taken',
  'item_withdrawn',
] as const;
export type SwapEvent = (typeof SWAP_EVENTS)[number];
