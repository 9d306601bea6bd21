import {
  isBarcode,
  type LookUp,
  plainBarcode,
  setNumberSpellings,
} from '@puzzle-swap/domain/items';
import { type ExpressionBuilder, sql } from 'kysely';
import type { Tables } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import type { User } from '../members/queries.ts';
import { boxOf } from './box.ts';
import { CARD_COLUMNS, itemCard } from './views.ts';
import { visibleTo } from './visibility.ts';

const LISTINGS_ASKED = 15;
const COPIES_SHOWN = 5;

/** What most of the listings say, so that one member's mistake is outvoted. */
function mostCommon<T>(values: (T | null)[]): T | null {
  const given = Map.groupBy(
    values.filter((value) => value !== null),
    (value) => value,
  );
  return [...given].sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? null;
}

export async function lookUp(read: Read, viewer: User, code: string): Promise<LookUp> {
  const digits = plainBarcode(code);
  const barcode = isBarcode(digits) ? digits : null;
  const hasCode = (eb: ExpressionBuilder<Tables, 'items'>) =>
    barcode ? eb('barcode', '=', barcode) : eb('setNumber', 'in', setNumberSpellings(code));

  const listings = await read.db
    .selectFrom('items')
    .select(['title', 'brand', 'category', 'pieceCount', 'setNumber', 'barcode', 'gameLanguage'])
    .where(hasCode)
    .where(visibleTo(viewer.id, 'opened'))
    .orderBy('listedAt', 'desc')
    .limit(sql.lit(LISTINGS_ASKED))
    .execute();
  const copies = await boxOf(read.db, viewer.id)
    .select(CARD_COLUMNS)
    .where(hasCode)
    .where('status', '<>', 'swapped')
    .limit(sql.lit(COPIES_SHOWN))
    .execute();

  type Listing = (typeof listings)[number];
  const agreed = <K extends keyof Listing>(key: K) =>
    mostCommon(listings.map((listing) => listing[key]));
  const [title, category] = [agreed('title'), agreed('category')];
  return {
    barcode: barcode ?? agreed('barcode'),
    setNumber: barcode ? agreed('setNumber') : code.toUpperCase(),
    product:
      title && category
        ? {
            title,
            category,
            brand: agreed('brand'),
            pieceCount: agreed('pieceCount'),
            gameLanguage: agreed('gameLanguage'),
          }
        : null,
    inBox: copies.map((copy) => itemCard(read, copy, viewer)),
  };
}
