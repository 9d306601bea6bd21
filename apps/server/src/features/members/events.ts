import type { Event } from '../../kernel/context.ts';

/** The member's place, status or away mode has changed. */
export const memberPresenceChanged: Event<{ memberId: string }> = { name: 'memberPresenceChanged' };

type BlockEvent = Event<{ blockerId: string; blockedId: string }>;

export const memberUnblocked: BlockEvent = { name: 'memberUnblocked' };

export const memberBlocked: BlockEvent = {
  name: 'memberBlocked',
};
