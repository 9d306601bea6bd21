import { foldedWords } from '@puzzle-swap/domain/core';
import { closenessAt, type Point } from '@puzzle-swap/domain/places';
import Sqlite from 'better-sqlite3';
import { CITIES_FILE } from '../../platform/paths.ts';
import { cityKey } from './city-key.ts';

export interface Town {
  id: number;
  name: string;
  region: string;
  country: string;
  geohash5: string;
}

const SUGGESTIONS = 8;
const TOWN = 'towns.id, name, region, towns.country, geohash5';

let file: Sqlite.Database | undefined;

/** GeoNames' towns, indexed at build time in a file of their own, whatever the main database. */
function select(query: string, parameters: object): Town[] {
  file ??= new Sqlite(CITIES_FILE, { readonly: true });
  return file.prepare<object, Town>(query).all(parameters);
}

export function searchTowns(typed: string, deviceCountry = ''): Town[] {
  const key = cityKey(typed);
  if (key === '') return [];
  // The last word may be unfinished: "st" also begins Strasbourg.
  const start = key.replace(/\S+$/, foldedWords(typed).at(-1) ?? '');
  return select(
    `select ${TOWN} from (
       select "townId", max(key = :key) as exact, country = :deviceCountry as local, population
       from names
       where (key >= :key and key < :key || :end) or (key >= :start and key < :start || :end)
       group by "townId"
       order by exact desc, local desc, population desc
       limit ${SUGGESTIONS}
     ) as hits join towns on towns.id = "townId"
     order by exact desc, local desc, hits.population desc`,
    // A single letter begins too many names to rank: it has to be the whole name.
    { key, start, deviceCountry, end: start.length > 1 ? '\u{10FFFF}' : '\u0001' },
  );
}

export function findTown(id: number): Town | undefined {
  return select(`select ${TOWN} from towns where id = :id`, { id })[0];
}

/** Looks in widening bands of latitude, which is what `z` measures. */
export function nearestTown(point: Point): Town | undefined {
  for (const km of [20, 300, 20_000]) {
    const least = closenessAt(km);
    const [town] = select(
      `select ${TOWN} from towns
       where z between :z - :reach and :z + :reach and x * :x + y * :y + z * :z >= :least
         and not "isDistrict"
       order by x * :x + y * :y + z * :z desc limit 1`,
      { x: point.x, y: point.y, z: point.z, least, reach: Math.sqrt(2 - 2 * least) },
    );
    if (town) return town;
  }
  return undefined;
}
