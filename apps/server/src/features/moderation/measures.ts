import { errors } from '@puzzle-swap/domain/core';
import { type ModerationAction, moderationErrors } from '@puzzle-swap/domain/moderation';
import { type Flag, flag, type Row } from '../../db/tables/index.ts';
import { accessChanged } from '../../http/authenticate.ts';
import type { Write } from '../../kernel/context.ts';
import { liftBar } from '../auth/admission.ts';
import { setItemStatus } from '../items/status.ts';
import { memberPresenceChanged } from '../members/events.ts';
import { adjustRating } from '../reviews/rating.ts';
import { dismissDispute, openDispute } from '../swaps/disputes.ts';
import { openSwapsOf } from '../swaps/inbox.ts';
import { getSwap, linkedSwaps } from '../swaps/queries.ts';
import { announce } from '../swaps/thread.ts';
import { closeQuietly, closeSwap } from '../swaps/transitions.ts';
import { updatePhotoAccess } from './photo-access.ts';

type Report = Row<'reports'>;

export interface Verdict {
  reason: string;
  /** The member whom the decision falls on, if any. */
  subjectId: string | null;
}

/** What a decision does, and how it is taken back. */
interface Measure {
  apply(write: Write, report: Report, verdict: Verdict): Promise<unknown>;
  undo?(write: Write, report: Report, subjectId: string): Promise<unknown>;
}

const alreadyDecided = () => moderationErrors.already_decided();

const hideItem: Measure = {
  async apply(write, { targetId: itemId, subjectId }) {
    const swaps = await openSwapsOf(write, subjectId);
    await closeQuietly(
      write,
      swaps.filter((swap) => swap.items.some((item) => item.itemId === itemId)),
    );
    const { status } = await write.db
      .selectFrom('items')
      .select('status')
      .where('id', '=', itemId)
      .executeTakeFirstOrThrow(() => errors.not_found());
    if (status === 'hidden') throw alreadyDecided();
    await write.db.insertInto('hiddenItems').values({ itemId, status }).execute();
    await setItemStatus(write, [itemId], 'hidden');
    await updatePhotoAccess(write, subjectId);
  },
  async undo(write, { targetId: itemId, subjectId }) {
    // Its owner may have deleted it since.
    const hidden = await write.db
      .deleteFrom('hiddenItems')
      .where('itemId', '=', itemId)
      .returning('status')
      .executeTakeFirst();
    if (!hidden) return;
    await setItemStatus(write, [itemId], hidden.status);
    await updatePhotoAccess(write, subjectId);
  },
};

async function setSuspended(write: Write, memberId: string, suspended: boolean): Promise<boolean> {
  const changed = await write.db
    .updateTable('users')
    .set({ status: suspended ? 'suspended' : 'active' })
    .where('id', '=', memberId)
    .where('status', '=', suspended ? 'active' : 'suspended')
    .returning('id')
    .executeTakeFirst();
  await write.emit(memberPresenceChanged, { memberId });
  await updatePhotoAccess(write, memberId);
  write.publish(accessChanged, memberId, null);
  return changed !== undefined;
}

const suspendUser: Measure = {
  async apply(write, report, { subjectId }) {
    const memberId = subjectId ?? report.subjectId;
    if (!(await setSuspended(write, memberId, true))) throw alreadyDecided();
    const swaps = await openSwapsOf(write, memberId);
    await closeQuietly(write, swaps);
    // The member can no longer finish what has shipped, so a moderator must.
    for (const swap of swaps) await openDispute(write, swap);
  },
  async undo(write, _, memberId) {
    await setSuspended(write, memberId, false);
    await liftBar(write, memberId);
  },
};

function removal(set: (write: Write, id: string, removed: Flag) => Promise<void>): Measure {
  return {
    apply: (write, { targetId }) => set(write, targetId, 1),
    undo: (write, { targetId }) => set(write, targetId, 0),
  };
}

const removeReview = removal(async (write, id, removed) => {
  const review = await write.db
    .updateTable('reviews')
    .set({ removed })
    .where('id', '=', id)
    .where('removed', '=', flag(!removed))
    .returningAll()
    .executeTakeFirstOrThrow(alreadyDecided);
  await adjustRating(write, review, removed ? -1 : 1);
});

const removeMessage = removal(async (write, id, removed) => {
  const { swapId, seq } = await write.db
    .updateTable('messages')
    .set({ removed })
    .where('id', '=', id)
    .where('removed', '=', flag(!removed))
    .returningAll()
    .executeTakeFirstOrThrow(alreadyDecided);
  // Devices hold a copy of the thread, and learn from this which message to fetch again.
  await announce(
    write,
    await getSwap(write, swapId),
    removed ? 'message_removed' : 'message_restored',
    null,
    { seq },
  );
});

async function blame({ db }: Write, swapId: string, blamedId: string | null): Promise<void> {
  await db.updateTable('swaps').set({ blamedId }).where('id', '=', swapId).execute();
}

const dismiss: Measure = {
  async apply(write, { id, targetType, targetId, reporterId }, { reason }) {
    if (targetType !== 'swap') return;
    const swap = await getSwap(write, targetId);
    if (!swap.disputedAt) return;
    const otherComplaint = await write.db
      .selectFrom('reports')
      .select('id')
      .where(
        'targetId',
        'in',
        (await linkedSwaps(write, swap)).map((linked) => linked.id),
      )
      .where('state', '=', 'open')
      .where('reporterId', 'is not', null)
      .where('id', '<>', id)
      .executeTakeFirst();
    if (!otherComplaint) return dismissDispute(write, swap, reason);
    if (!reporterId) throw moderationErrors.complaint_first();
  },
  undo: async (write, { targetType, targetId }) =>
    targetType === 'swap' && openDispute(write, await getSwap(write, targetId)),
};

export const MEASURES: Record<ModerationAction, Measure> = {
  hide_item: hideItem,
  suspend_user: suspendUser,
  remove_review: removeReview,
  remove_message: removeMessage,

  complete_swap: {
    apply: async (write, { targetId }, { reason }) =>
      closeSwap(write, await getSwap(write, targetId), {
        state: 'completed',
        reason: 'ruled_complete',
        values: { reason },
      }),
  },

  cancel_swap: {
    async apply(write, { targetId }, { reason, subjectId }) {
      await closeSwap(write, await getSwap(write, targetId), {
        state: 'cancelled',
        reason: 'ruled_cancelled',
        values: { reason },
      });
      await blame(write, targetId, subjectId);
    },
    undo: (write, { targetId }) => blame(write, targetId, null),
  },

  dismiss,
};

/** A ruling without blame leaves nothing to take back. */
export function canUndo({ action, subjectId, undoneBy }: Row<'decisions'>): boolean {
  return (
    !undoneBy &&
    MEASURES[action].undo !== undefined &&
    (action !== 'cancel_swap' || subjectId !== null)
  );
}
