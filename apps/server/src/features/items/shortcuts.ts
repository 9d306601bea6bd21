import { MINUTE, PAGE_SIZE } from '@puzzle-swap/domain/core';
import { CATEGORIES, type TableFilters } from '@puzzle-swap/domain/items';
import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/tables/index.ts';
import {
  allOf,
  among,
  type Condition,
  filterConditions,
  meetsFilters,
  searchedWords,
} from './matching.ts';
import { IS_LISTED } from './visibility.ts';
import { hasWordStarting } from './words.ts';

/*
 * Walking the listings from the newest finds a page at once, unless few of them match. A shortcut
 * is an index that leads to the few that might. Whichever way is taken, the results are the same.
 */

/** How many of the newest listings are tried before looking for a shortcut. */
const TRIAL = 4000;
/** A shortcut to fewer listings than this is taken without a trial. */
const FEW = 200;
/** A shortcut to this many listings is no better than the walk. */
const TOO_MANY = 10_000;

interface Shortcut {
  /** Selects `id` and `listedAt`. */
  candidates: RawBuilder<unknown>;
  /** A row for each index entry that reading them would visit. */
  entries: RawBuilder<unknown>;
}

/** A limit that is never reached, but keeps the planner from moving conditions or order across it. */
export const fenced = (rows: RawBuilder<unknown>) => sql`(${rows} limit 2000000000)`;

/** `order` is that of the index, which leaves the planner no reason to take another. */
function throughItems(order: string[], condition: Condition): Shortcut {
  const from = sql`from items where ${allOf(IS_LISTED, sql`"coverId" is not null`, condition)}`;
  const columns = sql.join(order.map((name) => sql.ref(name)));
  const entries = sql`select id, "listedAt" ${from} order by ${columns}`;
  return { candidates: sql`select * from ${fenced(entries)} as entries`, entries };
}

function throughWord(word: string, words: string[]): Shortcut {
  const from = sql`from "listingWords" where word >= ${word} and word < ${`${word}\u{10FFFF}`}`;
  const others = words.filter((other) => other !== word);
  const hasOthers = allOf(...others.map((other) => hasWordStarting('words', other)));
  return {
    candidates: sql`select distinct "listedAt", "itemId" as id ${from} and ${hasOthers}`,
    entries: sql`select 1 ${from} order by word`,
  };
}

const INDEXED = [
  'barcode',
  'setNumber',
  'country',
  'gameLanguage',
  'delivery',
  'smokeFree',
  'petFree',
] as const;

export function shortcutsFor(filters: TableFilters, country: string): Map<string, Shortcut> {
  const asked = filterConditions(filters, country);
  const words = searchedWords(filters);
  const shortcuts = new Map(words.map((word) => [`word ${word}`, throughWord(word, words)]));
  for (const name of INDEXED) {
    const condition = asked[name];
    if (condition) shortcuts.set(name, throughItems([name], condition));
  }
  if (asked.category || asked.minPieces || asked.maxPieces) {
    // The index reaches a piece count only through a category.
    const category = asked.category ?? among('category', CATEGORIES);
    const kind = allOf(category, asked.minPieces, asked.maxPieces);
    shortcuts.set('kind', throughItems(['category', 'pieceCount'], kind));
  }
  return shortcuts;
}

async function countUpTo(db: Db, limit: number, rows: RawBuilder<unknown>): Promise<number> {
  const counting = sql<{ count: number }>`select count(*) as count
    from (${rows} limit ${sql.lit(limit)}) as counted`;
  return (await counting.execute(db)).rows[0]?.count ?? 0;
}

async function walkFillsPage(db: Db, filters: TableFilters, country: string): Promise<boolean> {
  const newest = sql`select country, category, condition, "pieceCount", "gameLanguage", delivery,
      "smokeFree", "petFree", words, "brandWords"
    from items where ${IS_LISTED} order by "listedAt" desc limit ${sql.lit(TRIAL)}`;
  const met = sql`select 1 from (${newest}) as items where ${meetsFilters(filters, country)}`;
  return (await countUpTo(db, PAGE_SIZE, met)) === PAGE_SIZE;
}

async function smallestUnder(db: Db, limit: number, shortcuts: Map<string, Shortcut>) {
  let best: { name?: string; size: number } = { size: limit };
  for (const [name, { entries }] of shortcuts) {
    const size = await countUpTo(db, best.size, entries);
    if (size < best.size) best = { name, size };
    if (size < PAGE_SIZE) break;
  }
  return best.name;
}

async function choose(db: Db, filters: TableFilters, country: string): Promise<string | undefined> {
  const shortcuts = shortcutsFor(filters, country);
  if (shortcuts.size === 0) return undefined;
  const code = ['barcode', 'setNumber'].find((name) => shortcuts.has(name));
  const obvious = code ?? (await smallestUnder(db, FEW, shortcuts));
  // Nearly all that a longer shortcut led to would be too far, and a few tiles are soon walked.
  if (obvious || filters.scope === 'near') return obvious;
  if (await walkFillsPage(db, filters, country)) return undefined;

  // A word's shortcut tests the other words too, so when only words are asked it leads to few.
  const { words, brand: _, ...others } = filterConditions(filters, country);
  const [longestWord] = words && !Object.values(others).some(Boolean) ? shortcuts.keys() : [];
  if (longestWord && shortcuts.size === 1) return longestWord;
  return (await smallestUnder(db, TOO_MANY, shortcuts)) ?? longestWord;
}

const chosen = new LRUCache<string, { name?: string }>({ max: 2000, ttl: MINUTE });

/** The name of the shortcut to take, or undefined for the walk. A stale answer costs only time. */
export async function chooseShortcut(db: Db, filters: TableFilters, country: string) {
  const key = JSON.stringify([filters, filters.scope === 'country' && country]);
  const known = chosen.get(key);
  if (known) return known.name;
  const name = await choose(db, filters, country);
  chosen.set(key, { name });
  return name;
}
