import { type Circle, circleActions } from '@puzzle-swap/domain/circles';
import { errors, toTimestamp } from '@puzzle-swap/domain/core';
import { isOpen } from '@puzzle-swap/domain/swaps';
import type { Read } from '../../kernel/context.ts';
import { loadUsers } from '../members/queries.ts';
import { openSwapsOf } from '../swaps/inbox.ts';
import { type LoadedSwap, loadSwaps } from '../swaps/queries.ts';
import { snapshotViews } from '../swaps/views.ts';
import { legView } from '../wishes/matches.ts';

function inOrderFrom(giverId: string, legs: LoadedSwap[]): LoadedSwap[] {
  const leg = legs.find(({ ownerId }) => ownerId === giverId);
  return leg
    ? [
        leg,
        ...inOrderFrom(
          leg.requesterId,
          legs.filter((other) => other !== leg),
        ),
      ]
    : [];
}

/** To anyone who is not in it, a circle does not exist. */
export async function circleView(read: Read, memberId: string, id: string): Promise<Circle> {
  const { db } = read;
  const legs = inOrderFrom(
    memberId,
    await loadSwaps(
      read,
      await db.selectFrom('swaps').selectAll().where('circleId', '=', id).execute(),
    ),
  );
  // The circle is as far on as its least advanced leg.
  const lead =
    legs.find(({ state }) => isOpen(state)) ??
    legs.find(({ state }) => state !== 'completed') ??
    legs[0];
  if (!lead) throw errors.not_found();

  const { starterId, version } = await db
    .selectFrom('circles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const agreed = await db
    .selectFrom('circleMembers')
    .select('userId')
    .where('circleId', '=', id)
    .where('agreed', '=', 1)
    .orderBy('userId')
    .execute();
  const agreedBy = agreed.map((row) => row.userId);
  const user = await loadUsers(
    db,
    legs.map((leg) => leg.ownerId),
  );
  return {
    id,
    starterId,
    version,
    state: lead.state,
    legs: legs.flatMap((leg) =>
      snapshotViews(read, leg, 'requested').map((item) => ({
        ...legView(item.id, user(leg.ownerId), user(leg.requesterId)),
        item,
        swapId: leg.ownerId === memberId || leg.requesterId === memberId ? leg.id : null,
        state: leg.state,
        shipped: leg.shippedBy.length > 0,
      })),
    ),
    agreedBy,
    allowedActions: circleActions(lead.state, agreedBy.includes(memberId)),
    disputed: lead.disputedAt !== null,
    deadlineAt: toTimestamp(lead.deadlineAt),
    closeReason: lead.closeReason,
  };
}

export async function openCircleIds(read: Read, memberId: string): Promise<string[]> {
  return [...new Set((await openSwapsOf(read, memberId)).flatMap((swap) => swap.circleId ?? []))];
}
