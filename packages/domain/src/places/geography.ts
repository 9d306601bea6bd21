import ngeohash from 'ngeohash';
import { z } from 'zod';

const EARTH_RADIUS_KM = 6371;
export const NEAR_KM = 50;

export const geohash5Schema = z.string().regex(/^[0-9b-hjkmnp-z]{5}$/);

export const DISTANCE_BANDS = ['<5', '<20', '<50', 'far'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A position on the unit sphere, where distance is one dot product with no edge at 180°. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export function toGeohash5({ latitude, longitude }: Coordinates): string {
  return ngeohash.encode(latitude, longitude, 5);
}

export function cellCentre(geohash5: string): Coordinates {
  return ngeohash.decode(geohash5);
}

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function toPoint({ latitude, longitude }: Coordinates): Point {
  const [phi, lambda] = [toRadians(latitude), toRadians(longitude)];
  return {
    x: Math.cos(phi) * Math.cos(lambda),
    y: Math.cos(phi) * Math.sin(lambda),
    z: Math.sin(phi),
  };
}

export function closeness(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function toAngle(km: number): number {
  return km / EARTH_RADIUS_KM;
}

/** Two points are under `km` apart when their closeness is above this. */
export function closenessAt(km: number): number {
  return Math.cos(toAngle(km));
}

export function distanceKm(a: Point, b: Point): number {
  return Math.acos(Math.max(-1, Math.min(1, closeness(a, b)))) * EARTH_RADIUS_KM;
}

const [AT_NEAR, AT_20, AT_5] = [closenessAt(NEAR_KM), closenessAt(20), closenessAt(5)];

export function distanceBand(a: Point, b: Point): DistanceBand {
  const between = closeness(a, b);
  if (between <= AT_NEAR) return 'far';
  if (between <= AT_20) return '<50';
  return between <= AT_5 ? '<20' : '<5';
}
