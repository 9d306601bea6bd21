import type { CircleAction } from '@puzzle-swap/domain/circles';
import { swapErrors } from '@puzzle-swap/domain/swaps';
import type { Write } from '../../kernel/context.ts';
import { getUser, type User } from '../members/queries.ts';
import { memberChannel } from '../notifications/live.ts';
import { openSwaps } from '../swaps/queries.ts';
import { loadTerms } from '../swaps/terms.ts';
import { announceInEach } from '../swaps/thread.ts';
import { acceptSwaps, type Closing, endSwap } from '../swaps/transitions.ts';
import { circleView } from './views.ts';

/** Releases everyone, with the explanation in each thread. */
export async function callOff(write: Write, circleId: string, closing: Closing): Promise<void> {
  const legs = await openSwaps(write, { circleId });
  for (const leg of legs) await endSwap(write, leg, closing);
  await announceInEach(write, legs, closing.reason, { causedBy: closing.actorId });
}

/** For a change that is in no thread of theirs, but shows on the circle's screen. */
export async function refreshScreens(write: Write, circleId: string): Promise<void> {
  const legs = await write.db
    .selectFrom('swaps')
    .select(['id', 'requesterId'])
    .where('circleId', '=', circleId)
    .execute();
  for (const leg of legs)
    write.publish(memberChannel, leg.requesterId, { type: 'swap', swapId: leg.id });
}

async function agree(write: Write, member: User, circleId: string): Promise<void> {
  const { db } = write;
  if (member.away) throw swapErrors.you_are_away();
  await db
    .updateTable('circleMembers')
    .set({ agreed: 1 })
    .where('circleId', '=', circleId)
    .where('userId', '=', member.id)
    .execute();
  const awaited = await db
    .selectFrom('circleMembers')
    .select('userId')
    .where('circleId', '=', circleId)
    .where('agreed', '=', 0)
    .executeTakeFirst();
  if (awaited) return refreshScreens(write, circleId);

  const legs = await openSwaps(write, { circleId });
  for (const leg of legs) {
    if ((await getUser(db, leg.ownerId)).away) throw swapErrors.partner_away();
    await loadTerms(db, leg.requesterId, leg);
  }
  await acceptSwaps(write, legs);
  await announceInEach(write, legs, 'circle_accepted', { causedBy: member.id });
}

/** The version follows the items alone, so that members can agree at the same moment. */
export async function actOnCircle(
  write: Write,
  member: User,
  id: string,
  { action, version }: { action: CircleAction; version: number },
): Promise<void> {
  const circle = await circleView(write, member.id, id);
  if (version !== circle.version) throw swapErrors.stale_version();
  if (!circle.allowedActions.includes(action)) throw swapErrors.action_not_allowed();
  switch (action) {
    case 'agree':
      return agree(write, member, id);
    case 'decline':
      return callOff(write, id, {
        state: 'declined',
        reason: 'circle_declined',
        actorId: member.id,
      });
    case 'cancel':
      return callOff(write, id, {
        state: 'cancelled',
        reason: 'circle_cancelled',
        actorId: member.id,
      });
  }
}
