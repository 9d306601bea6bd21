import type { MemberFrame } from '@puzzle-swap/domain/notifications';
import type { Context } from '../../kernel/context.ts';
import type { Channel } from '../../platform/hub.ts';

/** Keyed by member. */
export const memberChannel: Channel<MemberFrame> = { name: 'member', afterGap: { type: 'ready' } };

/** Whether the member has a socket open on this server. */
export function isInApp({ hub }: Context, memberId: string): boolean {
  return hub.hasSubscribers(memberChannel, memberId);
}
