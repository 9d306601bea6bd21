/** What a member does in a swap. */
export const MEMBER_EVENTS = [
  'requested',
  'proposed',
  'item_changed',
  'accepted',
  'declined',
  'cancelled',
  'shipped',
  'received',
  'handed_over',
  'item_withdrawn',
] as const;

/** What time, a moderator or the rest of a circle does to it. These name nobody. */
const OTHER_EVENTS = [
  'completed',
  'expired',
  'closed',
  'item_taken',
  'reminder',
  'abandoned',
  'lapsed',
  'presumed_complete',
  'disputed',
  'dispute_dismissed',
  'unresolved',
  'ruled_complete',
  'ruled_cancelled',
  'message_removed',
  'message_restored',
  'circle_started',
  'circle_accepted',
  'circle_underway',
  'circle_declined',
  'circle_cancelled',
  'circle_item_lost',
] as const;

/** Each is a system message, and a notification for those who did not cause it. */
export const SWAP_EVENTS = [...MEMBER_EVENTS, ...OTHER_EVENTS] as const;
export type SwapEvent = (typeof SWAP_EVENTS)[number];
