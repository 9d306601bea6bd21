import { hash } from 'node:crypto';
import { errors, fold } from '@puzzle-swap/domain/core';
import { setNumberSpellings, type TableFilters } from '@puzzle-swap/domain/items';
import { swapErrors } from '@puzzle-swap/domain/swaps';
import {
  filtersOf,
  isSpecific,
  WISH_LIMITS,
  type WishInput,
  wishErrors,
} from '@puzzle-swap/domain/wishes';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import type { WantedRow } from '../imports/events.ts';
import { visibleTo } from '../items/visibility.ts';
import type { User } from '../members/queries.ts';
import { searchSoon } from './backlog.ts';
import { addHits, searchForWish } from './hits.ts';

type Content = Pick<Row<'wishes'>, 'key' | 'itemId' | 'filtersJson' | 'title'>;

const ROWS_PER_INSERT = 500;

function looseContent(filters: TableFilters, title = filters.q ?? ''): Content {
  const key = hash(
    'sha256',
    fold(JSON.stringify(Object.entries(filters).sort())),
    'base64url',
  ).slice(0, 22);
  return { key, itemId: null, filtersJson: JSON.stringify(filters), title };
}

async function heartContent(db: Db, memberId: string, itemId: string): Promise<Content> {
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

/** Takes rows in their order, as long as there is room. A set's number finds it under any title. */
export async function importWishes(
  write: Write,
  { memberId, wanted }: { memberId: string; wanted: WantedRow[] },
): Promise<void> {
  const { db, now } = write;
  const held = await db.selectFrom('wishes').select('key').where('userId', '=', memberId).execute();
  const keys = new Set(held.map((wish) => wish.key));
  const rows = [];
  for (const { title, category, setNumber } of wanted) {
    if (keys.size >= WISH_LIMITS.perMember) break;
    const words = setNumber ? setNumberSpellings(setNumber)[0] : title;
    const content = looseContent(filtersOf({ words, category: [category] }), title);
    if (keys.has(content.key) || !isSpecific({ q: words })) continue;
    keys.add(content.key);
    rows.push({ id: newId('w'), userId: memberId, ...content, stale: 1 as const, createdAt: now });
  }
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('wishes')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
  searchSoon(write);
}
