import { answersSearch, itemWords } from '@puzzle-swap/domain/items';
import { oneOf } from '../../db/one-of.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Context } from '../../kernel/context.ts';
import { thenGiveWay } from '../../platform/give-way.ts';
import { matchingItems } from '../items/matching.ts';
import { alertOf } from './alerts.ts';
import { anchorsMetBy } from './anchors.ts';
import { addHits, storedFilters, trimHits } from './hits.ts';

/** How many wishes one transaction takes on, so that a popular listing stalls nobody. */
const CHUNK = 10;

/** The loose wishes that a listing might meet, and those that it met before it changed. */
function candidatesFor(db: Db, item: Row<'items'>) {
  const { terms, areas } = anchorsMetBy(item);
  const anchored = db
    .selectFrom('wishes')
    .select('id')
    .where('term', 'is not', null)
    .where(oneOf(db, 'term', terms))
    .where(oneOf(db, 'area', areas));
  const met = db.selectFrom('wishHits').select('wishId as id').where('itemId', '=', item.id);
  return db
    .selectFrom('wishes')
    .innerJoin('users', 'users.id', 'wishes.userId')
    .select([
      'wishes.id as wishId',
      'filtersJson',
      'users.id',
      'geohash5',
      'country',
      'x',
      'y',
      'z',
    ])
    .select((eb) => eb('wishes.id', 'in', met).as('wasMet'))
    .where('wishes.id', 'in', anchored.union(met))
    .where('filtersJson', 'is not', null)
    .where('status', '=', 'active')
    .execute();
}

type Candidate = Awaited<ReturnType<typeof candidatesFor>>[number];

async function compareChunk(context: Context, item: Row<'items'>, wishes: Candidate[]) {
  const [gained, lost]: [string[], string[]] = [[], []];
  for (const wish of wishes) {
    const isMet = await matchingItems(context.db, wish, storedFilters(wish))
      .select('items.id')
      .where('items.id', '=', item.id)
      .executeTakeFirst();
    if (Boolean(isMet) !== Boolean(wish.wasMet)) (isMet ? gained : lost).push(wish.wishId);
  }
  if (gained.length + lost.length === 0) return;
  await context.write(async (write) => {
    await write.db
      .deleteFrom('wishHits')
      .where('itemId', '=', item.id)
      .where(oneOf(write.db, 'wishId', lost))
      .execute();
    for (const { wishId, userId } of await addHits(write.db, gained, [item.id])) {
      await trimHits(write.db, wishId);
      await alertOf(write, userId, item);
    }
  });
}

/** Brings every loose wish in line with one listing, and alerts those that it newly meets. */
export async function compareWithWishes(context: Context, item: Row<'items'>): Promise<void> {
  const words = itemWords(item);
  // Most share one word with the listing and not their others, which needs no query to see.
  const candidates = (await thenGiveWay(() => candidatesFor(context.db, item))).filter(
    (wish) => wish.wasMet || answersSearch(storedFilters(wish).q ?? '', words),
  );
  for (let start = 0; start < candidates.length; start += CHUNK)
    await thenGiveWay(() => compareChunk(context, item, candidates.slice(start, start + CHUNK)));
}
