import type { BulkAction } from '@puzzle-swap/domain/items';
import type { Db } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { isDraft } from './drafts.ts';
import { removeItem } from './edit.ts';
import { setItemStatus } from './status.ts';

interface Bulk {
  ids: string[];
  action: BulkAction;
}

function ownItems(db: Db, ownerId: string, ids: string[]) {
  return db.selectFrom('items').where('id', 'in', ids).where('ownerId', '=', ownerId);
}

/** Changes the items that allow it, and leaves the rest as they are. */
export async function changeMany(write: Write, ownerId: string, { ids, action }: Bulk) {
  const own = ownItems(write.db, ownerId, ids);
  if (action === 'delete') {
    const items = await own.selectAll().where('status', '<>', 'in_swap').orderBy('id').execute();
    for (const item of items) await removeItem(write, item);
    return;
  }
  const items = await own
    .select('id')
    .where('status', 'in', ['kept', 'swappable'])
    .where((eb) => eb.not(isDraft))
    .execute();
  await setItemStatus(
    write,
    items.map((item) => item.id),
    action,
  );
}

export async function unchangedIds(db: Db, ownerId: string, { ids, action }: Bulk) {
  const items = await ownItems(db, ownerId, ids).select(['id', 'status']).execute();
  return items.filter((item) => item.status !== action).map((item) => item.id);
}
