import { errors } from '@puzzle-swap/domain/core';
import { swapErrors } from '@puzzle-swap/domain/swaps';
import { filtersOf, WISH_LIMITS, type WishInput, wishErrors } from '@puzzle-swap/domain/wishes';
import type { Db } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { visibleTo } from '../items/visibility.ts';
import type { User } from '../members/queries.ts';
import { searchSoon } from './backlog.ts';
import { looseContent, type WishContent } from './content.ts';
import { addHits, searchForWish } from './hits.ts';

const ROWS_PER_INSERT = 500;

async function heartContent(db: Db, memberId: string, itemId: string): Promise<WishContent> {
  const { title, ownerId } = await db
    .selectFrom('items')
    .select(['title', 'ownerId'])
    .where('id', '=', itemId)
    .where(visibleTo(memberId))
    .executeTakeFirstOrThrow(() => errors.not_found());
  if (ownerId === memberId) throw swapErrors.own_item('itemId');
  return { key: itemId, itemId, filtersJson: null, title };
}

export async function createWish(
  write: Write,
  member: User,
  { itemId, ...loose }: WishInput,
): Promise<string> {
  const { db, now } = write;
  const content = itemId
    ? await heartContent(db, member.id, itemId)
    : looseContent(filtersOf(loose));
  const own = db.selectFrom('wishes').where('userId', '=', member.id);
  const same = await own.select('id').where('key', '=', content.key).executeTakeFirst();
  if (same) return same.id;
  const { count } = await own
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= WISH_LIMITS.perMember) throw wishErrors.too_many_wishes();

  const wish = { id: newId('w'), userId: member.id, ...content, stale: 0 as const, createdAt: now };
  await db.insertInto('wishes').values(wish).execute();
  await (itemId ? addHits(db, [wish.id], [itemId]) : searchForWish(write, wish, member));
  return wish.id;
}

export async function heldWishKeys(db: Db, userId: string): Promise<string[]> {
  const held = await db.selectFrom('wishes').select('key').where('userId', '=', userId).execute();
  return held.map((wish) => wish.key);
}

/** For many at once: their hits are searched for after the commit. */
export async function addLooseWishes(write: Write, userId: string, wishes: WishContent[]) {
  if (wishes.length === 0) return;
  const { db, now } = write;
  const held = new Set(await heldWishKeys(db, userId));
  const rows = wishes
    .filter(({ key }) => !held.has(key))
    .map((wish) => ({ id: newId('w'), userId, ...wish, stale: 1 as const, createdAt: now }));
  if (held.size + rows.length > WISH_LIMITS.perMember) throw wishErrors.too_many_wishes();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('wishes')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
  searchSoon(write);
}
