import type { TableFilters } from '@puzzle-swap/domain/items';
import { cellCentre, nearTiles } from '@puzzle-swap/domain/places';
import { type RawBuilder, sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Position } from '../../db/paging.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import {
  allOf,
  type Condition,
  matchingItems,
  meetsFilters,
  suitsViewer,
  type Viewer,
} from './matching.ts';
import { chooseShortcut, fenced, shortcutsFor } from './shortcuts.ts';
import { IS_LISTED } from './visibility.ts';

export type Listing = Pick<Row<'items'>, 'id' | 'listedAt' | 'revision'>;

type Values = Viewer & { lastTime: number; lastId: string } & Record<`tile${number}`, number>;

interface Shape {
  filters: TableFilters;
  shortcut: string | undefined;
  tileCount: number;
  resumes: boolean;
  limit: number;
}

const NEWEST_FIRST = sql`order by "listedAt" desc, id desc`;

const inOrder = (rows: RawBuilder<unknown>) => fenced(sql`${rows} ${NEWEST_FIRST}`);

function walk(db: Db, values: Values, { filters }: Shape, resume?: Condition) {
  const listings = matchingItems(db, values, filters)
    .select(['id', 'listedAt', 'revision'])
    .where(allOf(resume));
  return listings.orderBy('listedAt', 'desc').orderBy('id', 'desc');
}

/**
 * Merges the tiles' indexes and only then asks the distance. Asked inside, it would have the whole
 * of a city's tile read for someone who lives just too far from it.
 */
function walkNearby(values: Values, { filters, tileCount }: Shape, resume?: Condition) {
  const asked = allOf(IS_LISTED, meetsFilters(filters, values.country), resume);
  const tiles = Array.from(
    { length: tileCount },
    (_, index) => sql`select * from (
      select "listedAt", id, revision, "ownerId", x, y, z from items
      where tile = ${values[`tile${index}`]} and ${asked} ${NEWEST_FIRST}
    ) as tile`,
  );
  return sql`select id, "listedAt", revision from ${inOrder(sql.join(tiles, sql` union all `))} as items
    where ${suitsViewer(values, filters)}`;
}

function takeShortcut(db: Db, values: Values, { filters, shortcut }: Shape, resume?: Condition) {
  const candidates = shortcutsFor(filters, values.country).get(shortcut ?? '')?.candidates;
  const revision = matchingItems(db, values, filters)
    .select('revision')
    .where(sql<boolean>`items.id = candidates.id`);
  return sql`select id, "listedAt", ${revision} as revision from ${inOrder(sql`${candidates}`)} as candidates
    where ${allOf(resume, sql`${revision} is not null`)}`;
}

const findNewest = compiledOnce((db, values: Values, shape: Shape) => {
  const resume: Condition | undefined = shape.resumes
    ? sql`("listedAt", id) < (${values.lastTime}, ${values.lastId})`
    : undefined;
  const limit = sql.lit(shape.limit);
  if (!shape.shortcut && shape.tileCount === 0) return walk(db, values, shape, resume).limit(limit);
  const listings = shape.shortcut
    ? takeShortcut(db, values, shape, resume)
    : walkNearby(values, shape, resume);
  return { compile: () => sql<Listing>`${listings} ${NEWEST_FIRST} limit ${limit}`.compile(db) };
});

/** The newest listings that `matchingItems` accepts, found by the quickest way. */
export async function newestMatches(
  db: Db,
  viewer: Viewer,
  filters: TableFilters,
  limit: number,
  after?: Position,
): Promise<Listing[]> {
  const { id, geohash5, country, x, y, z } = viewer;
  const shortcut = await chooseShortcut(db, filters, country);
  const tiles = filters.scope === 'near' && !shortcut ? nearTiles(cellCentre(geohash5)) : [];
  const [lastTime, lastId] = [after?.time ?? 0, after?.id ?? ''];
  const values: Values = { id, geohash5, country, x, y, z, lastTime, lastId };
  for (const [index, tile] of tiles.entries()) values[`tile${index}`] = tile;
  const resumes = after !== undefined;
  return findNewest(db, values, { filters, shortcut, tileCount: tiles.length, resumes, limit });
}
