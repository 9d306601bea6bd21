import { distanceBand, type Point } from '@puzzle-swap/domain/places';
import { LRUCache } from 'lru-cache';
import { oneOf } from '../../db/one-of.ts';
import type { Read } from '../../kernel/context.ts';
import type { Listing } from './newest.ts';
import { CARD_COLUMNS, cardContent } from './views.ts';

interface WrittenCard extends Point {
  revision: number;
  /** The card's JSON, up to the value of its distance band. */
  opening: string;
}

/*
 * Everyone's first pages show much the same listings, so their JSON is written once. Which of them
 * a member may see is never remembered: the database names each one, with its revision, every time.
 */
const written = new LRUCache<string, WrittenCard>({ max: 20_000 });

async function writeCards(read: Read, ids: string[]): Promise<Map<string, WrittenCard>> {
  const rows = await read.db
    .selectFrom('items')
    .select([...CARD_COLUMNS, 'revision'])
    .where(oneOf(read.db, 'id', ids))
    .execute();
  const cards = new Map<string, WrittenCard>();
  for (const row of rows.filter(({ status }) => status === 'swappable')) {
    const { revision, x, y, z } = row;
    const opening = `${JSON.stringify(cardContent(read, row)).slice(0, -1)},"distanceBand":`;
    const card = { revision, opening, x, y, z };
    cards.set(row.id, card);
    written.set(row.id, card);
  }
  return cards;
}

/** The listings' cards as a JSON array, less any that has just left the table. */
export async function cardsAsJson(read: Read, viewer: Point, listings: Listing[]): Promise<string> {
  const known = listings.map(({ id, revision }) => {
    const card = written.get(id);
    return card?.revision === revision ? card : undefined;
  });
  const missing = listings.filter((_, at) => !known[at]).map(({ id }) => id);
  const fresh = missing.length > 0 ? await writeCards(read, missing) : undefined;
  const cards = listings.flatMap(({ id }, at) => {
    const card = known[at] ?? fresh?.get(id);
    return card ? `${card.opening}"${distanceBand(viewer, card)}"}` : [];
  });
  return `[${cards}]`;
}
