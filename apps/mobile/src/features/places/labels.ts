import type { DistanceBand } from '@puzzle-swap/domain/places';
import type { TFunction } from 'i18next';

export function distanceText(t: TFunction, band: DistanceBand): string {
  return band === 'far' ? t('items.far') : t('items.within', { band });
}
