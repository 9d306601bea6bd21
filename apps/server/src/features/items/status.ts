import { type ItemStatus, nextListedAt } from '@puzzle-swap/domain/items';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { itemHandedOver, itemListed, itemWithdrawn } from './events.ts';
import { indexListing } from './words.ts';

async function changeStatus(write: Write, before: Row<'items'>, status: ItemStatus): Promise<void> {
  const listedAt =
    status === 'swappable' ? nextListedAt(before.listedAt, write.now) : before.listedAt;
  const columns = { status, listedAt, updatedAt: write.now };
  await write.db.updateTable('items').set(columns).where('id', '=', before.id).execute();

  const item = { ...before, ...columns };
  await indexListing(write.db, item);
  if (status === 'swapped') await write.emit(itemHandedOver, { item });
  if (status === 'swappable') await write.emit(itemListed, { item });
  else if (before.status === 'swappable' && status !== 'in_swap')
    await write.emit(itemWithdrawn, { item });
}

/** The one place where an item's status changes. */
export async function setItemStatus(
  write: Write,
  ids: string[],
  status: ItemStatus,
): Promise<void> {
  if (ids.length === 0) return;
  const items = await write.db
    .selectFrom('items')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  for (const item of items) if (item.status !== status) await changeStatus(write, item, status);
}
