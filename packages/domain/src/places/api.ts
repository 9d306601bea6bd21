import { z } from 'zod';
import { endpoint, pageOf, queryParam, text } from '../core/index.ts';

const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string().describe('ISO 3166-1 alpha-2 code'),
  countryName: z.string().describe("In the request's language"),
});
export type City = z.infer<typeof citySchema>;

export const placesApi = {
  searchCities: endpoint({
    method: 'GET',
    path: '/cities',
    summary: "Suggest towns: exact names first, then the device's country, then by population",
    query: z.object({
      q: text({ max: 80 }),
      country: queryParam(
        z
          .string()
          .regex(/^[A-Za-z]{2}$/)
          .toUpperCase(),
      ),
      language: queryParam(z.enum(['en', 'fr'])),
    }),
    reply: pageOf(citySchema),
  }),
};
