import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idList,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryNumber,
  queryParam,
  text,
  timestampSchema,
} from '../core/index.ts';
import { memberCardSchema } from '../members/index.ts';
import { photoSchema } from '../photos/index.ts';
import { DISTANCE_BANDS } from '../places/index.ts';
import { DETAIL_LIMITS, itemDetailsSchema } from './details.ts';
import { tableFiltersSchema } from './filters.ts';
import {
  categorySchema,
  conditionSchema,
  itemFieldsSchema,
  itemInputSchema,
  itemStatusSchema,
} from './rules.ts';
import { searchSchema } from './search.ts';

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
  ...itemDetailsSchema.shape,
  homes: z.int().describe('How many homes this copy has had, the present one included'),
  foundComplete: z.int().describe('How many of them opened it and found it complete'),
  owner: memberCardSchema,
  listedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Item = z.infer<typeof itemSchema>;

const lookUpSchema = itemDetailsSchema.pick({ barcode: true, setNumber: true }).extend({
  product: itemSchema
    .pick({ title: true, brand: true, category: true, pieceCount: true, gameLanguage: true })
    .nullable()
    .describe('What most public listings with this code say'),
  inBox: z.array(itemCardSchema).describe('Your own copies'),
});
export type LookUp = z.infer<typeof lookUpSchema>;

export const BULK_LIMIT = 100;
const bulkActionSchema = z.enum(['swappable', 'kept', 'delete']);
export type BulkAction = z.infer<typeof bulkActionSchema>;

const boxSearch = z.object({ q: queryParam(searchSchema) });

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
    query: pageQuery.extend({
      ...boxSearch.shape,
      status: queryParam(itemStatusSchema),
      limit: queryNumber(z.int().min(1).max(100)).describe('20 unless given'),
    }),
    reply: pageOf(itemSchema),
  }),
  boxCounts: endpoint({
    method: 'GET',
    path: '/me/items/counts',
    summary: 'Count your items by status',
    query: boxSearch,
    reply: z.record(itemStatusSchema, z.int()),
  }),
  drafts: endpoint({
    method: 'GET',
    path: '/me/items/drafts',
    summary: 'List your items that lack a photo, a condition or a piece count, newest first',
    query: pageQuery,
    reply: pageOf(itemSchema).extend({ total: z.int() }),
  }),
  bulk: endpoint({
    method: 'POST',
    path: '/me/items/bulk',
    summary: 'Mark or delete many of your items',
    body: z.object({ ids: idList(1, BULK_LIMIT), action: bulkActionSchema }),
    reply: z.object({
      skippedIds: z.array(idSchema).describe('Left as they were: drafts, or items in a swap'),
    }),
  }),
  lookUp: endpoint({
    method: 'GET',
    path: '/products',
    summary: 'Find what the community has listed under a barcode or a set number',
    query: z.object({ code: text({ min: 1, ...DETAIL_LIMITS.setNumber }) }),
    reply: lookUpSchema,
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
