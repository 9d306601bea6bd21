import { swapErrors } from '@puzzle-swap/domain/swaps';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { visibleTo } from '../items/visibility.ts';
import { setAttachments } from '../photos/attachments.ts';
import { postponeAfterReply } from './deadlines.ts';
import { type LoadedSwap, pendingSwapsWith } from './queries.ts';
import { updateSwap } from './transitions.ts';

export interface TermIds {
  requestedItemIds: string[];
  offeredItemIds: string[];
}

export interface Terms {
  ownerId: string;
  requested: Row<'items'>[];
  offered: Row<'items'>[];
}

/** Loads the items in the order given, and refuses unless each is there for the taking. */
export async function loadTerms(db: Db, requesterId: string, ids: TermIds): Promise<Terms> {
  const available = await db
    .selectFrom('items')
    .selectAll()
    .where('id', 'in', [...ids.requestedItemIds, ...ids.offeredItemIds])
    .where(visibleTo(requesterId))
    .execute();
  const side = (field: keyof TermIds) =>
    ids[field].map((id) => {
      const item = available.find((candidate) => candidate.id === id);
      if (!item) throw swapErrors.item_unavailable(field);
      return item;
    });
  const [requested, offered] = [side('requestedItemIds'), side('offeredItemIds')];

  const [ownerId, otherOwner] = new Set(requested.map((item) => item.ownerId));
  if (!ownerId || otherOwner) throw swapErrors.several_owners('requestedItemIds');
  if (ownerId === requesterId) throw swapErrors.own_item('requestedItemIds');
  if (offered.some((item) => item.ownerId !== requesterId))
    throw swapErrors.item_unavailable('offeredItemIds');
  return { ownerId, requested, offered };
}

export async function assertNotYetRequested(
  write: Write,
  requesterId: string,
  itemIds: string[],
  exceptSwapId?: string,
) {
  const others = await pendingSwapsWith(write, itemIds);
  if (
    others.some(
      (swap) => swap.requesterId === requesterId && swap.id !== exceptSwapId && !swap.circleId,
    )
  ) {
    throw swapErrors.already_requested('requestedItemIds');
  }
}

export function snapshotOf({ title, category, pieceCount, condition, coverId }: Row<'items'>) {
  return { title, category, pieceCount, condition, coverId };
}

/** Keeps the snapshots' photos alive after their items have changed or gone. */
export async function holdSnapshotPhotos(write: Write, swapId: string): Promise<void> {
  const rows = await write.db
    .selectFrom('swapItems')
    .select('coverId')
    .where('swapId', '=', swapId)
    .execute();
  await setAttachments(
    write,
    swapId,
    rows.flatMap((row) => row.coverId ?? []),
    'signed',
  );
}

export async function saveTerms(write: Write, swapId: string, terms: Terms): Promise<void> {
  const rows = (['requested', 'offered'] as const).flatMap((side) =>
    terms[side].map((item, position) => ({
      swapId,
      itemId: item.id,
      side,
      position,
      ...snapshotOf(item),
    })),
  );
  await write.db.deleteFrom('swapItems').where('swapId', '=', swapId).execute();
  await write.db.insertInto('swapItems').values(rows).execute();
  await holdSnapshotPhotos(write, swapId);
}

/** Makes the terms this member's, which only the other side can then accept. */
export async function signTerms(write: Write, swap: LoadedSwap, authorId: string): Promise<void> {
  await updateSwap(write, swap.id, { termsBy: authorId });
  await postponeAfterReply(write, swap, authorId);
}
