import { DISTANCE_BANDS, distanceBand, type Point } from '@puzzle-swap/domain/places';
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
const written = new LRUCache<string, WrittenCard>({ max: 40_000 });

const CLOSINGS = Object.fromEntries(DISTANCE_BANDS.map((band) => [band, `"${band}"}`]));

function remembered({ id, revision }: Listing): WrittenCard | undefined {
  const card = written.peek(id);
  return card?.revision === revision ? card : undefined;
}

async function writeCards(read: Read, ids: string[]): Promise<Map<string, WrittenCard>> {
  const rows = await read.db
    .selectFrom('items')
    .select([...CARD_COLUMNS, 'revision'])
    .where(oneOf(read.db, 'id', ids))
    .execute();
  const cards = new Map<string, WrittenCard>();
  for (const row of rows.filter(({ status }) => status === 'swappable')) {
    const { revision, x, y, z } = row;
    // Joined, it is one flat string, which takes less room than the pieces would.
    const opening = [JSON.stringify(cardContent(read, row)).slice(0, -1), '"distanceBand":'].join();
    const card = { revision, opening, x, y, z };
    cards.set(row.id, card);
    written.set(row.id, card);
  }
  return cards;
}

/** The listings' cards as a JSON array, less any that has just left the table. */
export async function cardsAsJson(read: Read, viewer: Point, listings: Listing[]): Promise<string> {
  let cards = listings.map(remembered);
  if (cards.includes(undefined)) {
    const missing = listings.filter((_, at) => !cards[at]).map(({ id }) => id);
    const fresh = await writeCards(read, missing);
    cards = listings.map(({ id }, at) => cards[at] ?? fresh.get(id));
  }
  let json = '';
  for (const card of cards) {
    if (card) json += (json && ',') + card.opening + CLOSINGS[distanceBand(viewer, card)];
  }
  return `[${json}]`;
}
