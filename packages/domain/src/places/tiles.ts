import { type Coordinates, NEAR_KM, toAngle, toRadians } from './geography.ts';

/*
 * Tiles cut the globe into patches about 100 km across, with fewer to a row towards the poles.
 * Any Near me circle touches only a handful, so an index on (tile, listedAt) answers it.
 */
const ROWS = 192;
const ROW_DEGREES = 180 / ROWS;
const ROW_STRIDE = 1000;

function rowOf(latitude: number): number {
  return Math.max(0, Math.min(ROWS - 1, Math.floor((latitude + 90) / ROW_DEGREES)));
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

/** Every tile that can hold a place under 50 km away. */
export function nearTiles({ latitude, longitude }: Coordinates): number[] {
  const reach = toAngle(NEAR_KM);
  const height = reach / toRadians(1);
  const spread = Math.sin(reach) / Math.cos(toRadians(latitude));
  const width = spread >= 1 ? 180 : Math.asin(spread) / toRadians(1);

  const tiles = new Set<number>();
  for (let row = rowOf(latitude - height); row <= rowOf(latitude + height); row++) {
    const last = columnOf(row, longitude + width);
    for (let column = columnOf(row, longitude - width); column <= last; column++) {
      tiles.add(tileAt(row, column));
    }
  }
  return [...tiles];
}
