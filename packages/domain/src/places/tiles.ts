import { type Coordinates, NEAR_KM, toAngle, toRadians } from './geography.ts';

/*
 * Tiles cut the globe into patches about 100 km across, with fewer to a row towards the poles.
 * Any Near me circle touches only a handful, so an index on (tile, listedAt) answers it.
 */
const ROWS = 192;
const ROW_DEGREES = 180 / ROWS;
const ROW_STRIDE = 1000;
const REACH = toAngle(NEAR_KM);
const DEGREE = toRadians(1);

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

function rowOf(latitude: number): number {
  return clamp(Math.floor((latitude + 90) / ROW_DEGREES), 0, ROWS - 1);
}

function columnsIn(row: number): number {
  const latitude = (row + 0.5) * ROW_DEGREES - 90;
  return Math.max(1, Math.floor(2 * ROWS * Math.cos(toRadians(latitude))));
}

/** Not wrapped: a longitude past the date line gives a column outside the row. */
function columnOf(row: number, longitude: number): number {
  return Math.floor(((longitude + 180) / 360) * columnsIn(row));
}

function tileAt(row: number, column: number): number {
  const columns = columnsIn(row);
  return row * ROW_STRIDE + ((column + columns) % columns);
}

export function tileOf({ latitude, longitude }: Coordinates): number {
  const row = rowOf(latitude);
  return tileAt(row, columnOf(row, longitude));
}

/** How many degrees east and west the circle around this latitude reaches, inside one row. */
function widthIn(row: number, latitude: number): number {
  const centre = toRadians(latitude);
  const south = toRadians(row * ROW_DEGREES - 90);
  const widest = Math.asin(clamp(Math.sin(centre) / Math.cos(REACH), -1, 1));
  const at = clamp(widest, south, south + toRadians(ROW_DEGREES));
  const cosine =
    (Math.cos(REACH) - Math.sin(centre) * Math.sin(at)) / (Math.cos(centre) * Math.cos(at));
  return Math.acos(clamp(cosine, -1, 1)) / DEGREE;
}

/** Every tile that can hold a place under 50 km away. */
export function nearTiles({ latitude, longitude }: Coordinates): number[] {
  const height = REACH / DEGREE;
  const tiles = new Set<number>();
  for (let row = rowOf(latitude - height); row <= rowOf(latitude + height); row++) {
    const width = widthIn(row, latitude);
    const last = columnOf(row, longitude + width);
    for (let column = columnOf(row, longitude - width); column <= last; column++) {
      tiles.add(tileAt(row, column));
    }
  }
  return [...tiles];
}
