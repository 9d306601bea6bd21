import { NO_DETAILS, receivedErrors } from '@puzzle-swap/domain/items';
import type { Row } from '../../db/tables/index.ts';
import type { Read, Write } from '../../kernel/context.ts';
import { draftRow } from '../items/columns.ts';
import { historyOf } from '../items/views.ts';
import type { User } from '../members/queries.ts';
import { getOwnSwap } from '../swaps/queries.ts';

/** Kept apart from the item, which its last owner may delete before the next one adds it. */
export async function recordHandover({ db }: Write, { item }: { item: Row<'items'> }) {
  const { id: itemId, brand, setNumber, barcode, gameLanguage } = item;
  await db
    .insertInto('handovers')
    .values({ itemId, brand, setNumber, barcode, gameLanguage, ...historyOf(item) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function waitingItems(read: Read, memberId: string, swapId: string) {
  const swap = await getOwnSwap(read, memberId, swapId);
  if (swap.state !== 'completed') return [];
  return read.db
    .selectFrom('swapItems')
    .innerJoin('handovers', 'handovers.itemId', 'swapItems.itemId')
    .selectAll('handovers')
    .select(['title', 'category', 'pieceCount'])
    .where('swapId', '=', swapId)
    .where('side', '=', memberId === swap.requesterId ? 'requested' : 'offered')
    .orderBy('position')
    .execute();
}

/**
 * A copy takes the facts of the product and two counts. The last owner's photos and words stay
 * behind, nothing points back to them, and the new owner judges the condition afresh.
 */
export async function addToBox(write: Write, owner: User, swapId: string): Promise<string[]> {
  const waiting = await waitingItems(write, owner.id, swapId);
  if (waiting.length === 0) throw receivedErrors.nothing_to_add();
  const blank = { ...NO_DETAILS, condition: null, missingNote: null, description: '' };
  const copies = waiting.map(({ itemId: _, homes, foundComplete, ...product }) => ({
    ...draftRow(owner, { ...blank, ...product }, write.now),
    earlierHomes: homes,
    earlierComplete: foundComplete,
  }));
  await write.db.insertInto('items').values(copies).execute();
  const itemIds = waiting.map((item) => item.itemId);
  await write.db.deleteFrom('handovers').where('itemId', 'in', itemIds).execute();
  return copies.map((copy) => copy.id);
}
