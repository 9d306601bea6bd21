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
import { memberCardSchema } from '../members/index.ts';
import { photoSchema } from '../photos/index.ts';
import { DISTANCE_BANDS } from '../places/index.ts';
import { tableFiltersSchema } from './filters.ts';
import {
  categorySchema,
  conditionSchema,
  itemFieldsSchema,
  itemInputSchema,
  itemStatusSchema,
} from './rules.ts';

export const itemCardSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  title: z.string(),
  category: categorySchema,
  pieceCount: z.int().nullable(),
  condition: conditionSchema.nullable().describe('Null only in a draft'),
  status: itemStatusSchema,
  photos: z.array(photoSchema).describe('A card has only the first'),
  city: z.string(),
  distanceBand: z.enum(DISTANCE_BANDS),
});
export type ItemCard = z.infer<typeof itemCardSchema>;

const itemSchema = itemCardSchema.extend({
  missingNote: z.string().nullable(),
  description: z.string(),
  owner: memberCardSchema,
  listedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Item = z.infer<typeof itemSchema>;

export const itemErrors = defineErrors({
  item_frozen: [409, 'This item is part of a swap and cannot be changed.'],
  item_hidden: [409, 'A moderator has hidden this item.'],
});

export const itemsApi = {
  table: endpoint({
    method: 'GET',
    path: '/items',
    summary: "Browse other members' swappable items, newest first",
    query: tableFiltersSchema.safeExtend(pageQuery.shape),
    reply: pageOf(itemCardSchema),
  }),
  box: endpoint({
    method: 'GET',
    path: '/me/items',
    summary: 'List your items, by status and then newest first',
    query: pageQuery.extend({ status: queryParam(itemStatusSchema) }),
    reply: pageOf(itemCardSchema),
  }),
  boxCounts: endpoint({
    method: 'GET',
    path: '/me/items/counts',
    summary: 'Count your items by status',
    reply: z.record(itemStatusSchema, z.int()),
  }),
  ofMember: endpoint({
    method: 'GET',
    path: '/users/:id/items',
    summary: "List a member's swappable items, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(itemCardSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/items/:id',
    summary: 'Get an item',
    params: idParams,
    reply: itemSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/items',
    summary: 'Add an item to your box',
    body: itemInputSchema,
    reply: itemSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Change some fields of your item; the result must meet every rule',
    params: idParams,
    body: itemFieldsSchema.partial(),
    reply: itemSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete your item',
    params: idParams,
  }),
};
