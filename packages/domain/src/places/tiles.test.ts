import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceBand, toPoint } from './geography.ts';
import { nearTiles, tileOf } from './tiles.ts';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);

test('every place under 50 km away lies in one of the near tiles', () => {
  const property = fc.property(
    degrees(89),
    degrees(180),
    degrees(1),
    degrees(2),
    (latitude, longitude, north, east) => {
      const here = { latitude, longitude };
      const there = {
        latitude: latitude + north / 2,
        longitude: ((longitude + east + 540) % 360) - 180,
      };
      fc.pre(distanceBand(toPoint(here), toPoint(there)) !== 'far');
      expect(nearTiles(here)).toContain(tileOf(there));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
