import { type Area, memberErrors } from '@puzzle-swap/domain/members';
import { cellCentre, tileOf, toPoint } from '@puzzle-swap/domain/places';
import type { PlaceColumns } from '../../db/tables/index.ts';
import { findTown, nearestTown } from './gazetteer.ts';

export const NOWHERE: PlaceColumns = {
  geohash5: '',
  city: '',
  country: '',
  tile: 0,
  x: 0,
  y: 0,
  z: 0,
};

/** Every number derives from the cell's centre, so none says more than the geohash does. */
export function resolveArea(area: Area): PlaceColumns {
  const town =
    'cityId' in area
      ? findTown(Number(area.cityId))
      : nearestTown(toPoint(cellCentre(area.geohash5)));
  if (!town) throw memberErrors.unknown_city('area');
  const { geohash5 } = 'geohash5' in area ? area : town;
  const centre = cellCentre(geohash5);
  return {
    geohash5,
    city: town.name,
    country: town.country,
    tile: tileOf(centre),
    ...toPoint(centre),
  };
}

export function placeOf({ geohash5, city, country, tile, x, y, z }: PlaceColumns): PlaceColumns {
  return { geohash5, city, country, tile, x, y, z };
}
