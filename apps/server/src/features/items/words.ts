import { foldedWords } from '@puzzle-swap/domain/core';
import { itemWords } from '@puzzle-swap/domain/items';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Row } from '../../db/tables/index.ts';

type Named = Pick<Row<'items'>, 'title' | 'brand' | 'setNumber'>;

// With a space before each word, "some word starts with" is one LIKE.
const spaced = (words: string[]) => words.map((word) => ` ${word}`).join('');

export function wordColumns(item: Named) {
  return { words: spaced(itemWords(item)), brandWords: spaced(foldedWords(item.brand ?? '')) };
}

/** A folded word has only letters and digits, so nothing in it is a wildcard. */
export function hasWordStarting(column: string, word: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`% ${word}%`}`;
}

/** Brings the search index, which holds only swappable items, in line with this one. */
export async function indexListing(db: Db, item: Row<'items'>): Promise<void> {
  const { id: itemId, listedAt, words } = item;
  await db.deleteFrom('listingWords').where('itemId', '=', itemId).execute();
  if (item.status !== 'swappable' || listedAt === null) return;
  const rows = itemWords(item).map((word) => ({ word, listedAt, itemId, words }));
  if (rows.length > 0) await db.insertInto('listingWords').values(rows).execute();
}
