import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryParam,
  timestampSchema,
} from '../core/index.ts';
import { itemCardSchema, tableFiltersSchema } from '../items/index.ts';
import { memberCardSchema } from '../members/index.ts';
import { DISTANCE_BANDS } from '../places/index.ts';
import { wishInputSchema } from './rules.ts';

const wishSchema = z.object({
  id: idSchema,
  itemId: idSchema.nullable().describe('Set for a heart on one listing'),
  filters: tableFiltersSchema
    .nullable()
    .describe('Set for a loose wish; `GET /items` takes the same'),
  title: z.string(),
  listing: itemCardSchema.nullable().describe('The newest that meets it now'),
  listingCount: z.int().describe('Up to 50'),
  newCount: z.int().describe('Those that raised an alert in the last week'),
  createdAt: timestampSchema,
});
export type Wish = z.infer<typeof wishSchema>;

export const legSchema = z.object({
  itemId: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  from: memberCardSchema,
  to: memberCardSchema,
  distanceBand: z.enum(DISTANCE_BANDS).describe('Between the two'),
});

const matchSchema = z.object({
  id: idSchema,
  legs: z
    .array(legSchema.extend({ item: itemCardSchema }))
    .describe('You give in the first, and receive in the last'),
});
export type Match = z.infer<typeof matchSchema>;

export const wishErrors = defineErrors({
  too_many_wishes: [409, 'You can have at most 2,000 wishes.'],
});

export const wishesApi = {
  list: endpoint({
    method: 'GET',
    path: '/wishes',
    summary: 'List your wishes, newest first',
    query: pageQuery.extend({ itemId: queryParam(idSchema) }),
    reply: pageOf(wishSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/wishes',
    summary:
      'Wish for a listing, or for whatever meets some words and filters; a repeat adds nothing',
    body: wishInputSchema,
    reply: wishSchema,
    status: 201,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/wishes/:id',
    summary: 'Remove a wish',
    params: idParams,
  }),
  wantedInReturn: endpoint({
    method: 'GET',
    path: '/items/:id/wanted-in-return',
    summary: "For a request: your swappable items that this item's owner wishes for",
    params: idParams,
    reply: pageOf(itemCardSchema),
  }),
  matches: endpoint({
    method: 'GET',
    path: '/matches',
    summary: 'Find direct swaps, then circles of three and of four, nearest first',
    query: pageQuery,
    reply: pageOf(matchSchema),
  }),
  dismiss: endpoint({
    method: 'DELETE',
    path: '/matches/:id',
    summary: 'Stop being offered a match',
    params: idParams,
  }),
};
