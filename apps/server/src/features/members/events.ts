import type { Event } from '../../kernel/context.ts';

/** The member's place, status or away mode has changed. */
export const memberPresenceChanged: Event<{ memberId: string }> = { name: 'memberPresenceChanged' };

export const memberBlocked: Event<{ blockerId: string; blockedId: string }> = {
  name: 'memberBlocked',
};
