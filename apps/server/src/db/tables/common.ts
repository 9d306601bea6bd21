/** Milliseconds since 1970. */
export type Time = number;

/** SQLite has no booleans, so both databases hold 0 or 1. */
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Where a member is, and with them their items. Empty until Profile Setup is done. */
export interface PlaceColumns {
  geohash5: string;
  city: string;
  country: string;
  tile: number;
  x: number;
  y: number;
  z: number;
}
