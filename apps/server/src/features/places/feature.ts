import { placesApi } from '@puzzle-swap/domain/places';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { searchTowns } from './gazetteer.ts';

export const places: Feature = {
  routes: [
    route(placesApi.searchCities, {
      access: 'guest',
      handle(_, { query }) {
        const countries = new Intl.DisplayNames(query.language ?? 'en', { type: 'region' });
        const items = searchTowns(query.q, query.country).map(({ id, name, region, country }) => ({
          id: String(id),
          name,
          region,
          country,
          countryName: countries.of(country) ?? country,
        }));
        return { items, nextCursor: null };
      },
    }),
  ],
};
