import { z } from 'zod';
import { messageSchema } from '../chat/index.ts';
import {
  defineErrors,
  endpoint,
  idList,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryParam,
  text,
  timestampSchema,
} from '../core/index.ts';
import { itemCardSchema } from '../items/index.ts';
import { memberCardSchema } from '../members/index.ts';
import { notificationSchema } from '../notifications/index.ts';
import { photoSchema } from '../photos/index.ts';
import { SWAP_EVENTS } from './events.ts';
import { SWAP_ACTIONS, SWAP_STATES } from './state-machine.ts';

export const SWAP_LIMITS = { itemsPerSide: 3, pendingRequests: 10, message: { max: 500 } };

export const SWAP_LISTS = ['incoming', 'outgoing', 'past'] as const;
export type SwapList = (typeof SWAP_LISTS)[number];

/** An item as it was in the swap's terms, whatever became of it since. */
export const swapItemSchema = itemCardSchema
  .pick({ id: true, title: true, category: true, pieceCount: true, condition: true })
  .extend({ photo: photoSchema.nullable() });
export type SwapItem = z.infer<typeof swapItemSchema>;

const swapSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  ownerId: idSchema,
  participants: z.array(idSchema),
  partner: memberCardSchema,
  requestedItemIds: z.array(idSchema),
  offeredItemIds: z.array(idSchema),
  requestedItems: z.array(swapItemSchema),
  offeredItems: z.array(swapItemSchema),
  state: z.enum(SWAP_STATES),
  version: z.int(),
  termsBy: idSchema,
  circleId: idSchema.nullable(),
  disputed: z.boolean().describe('A moderator has been asked to rule'),
  shippedBy: z.array(idSchema),
  receivedBy: z.array(idSchema),
  allowedActions: z.array(z.enum(SWAP_ACTIONS)),
  canMessage: z.boolean(),
  canReview: z.boolean(),
  unreadCount: z.int(),
  lastMessage: messageSchema,
  lastMessageAt: timestampSchema,
  deadlineAt: timestampSchema.nullable().describe('When the swap closes if nothing happens'),
  closeReason: z.enum(SWAP_EVENTS).nullable(),
  closedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Swap = z.infer<typeof swapSchema>;

const requestedItemIds = idList(1, SWAP_LIMITS.itemsPerSide);
const offeredItemIds = idList(0, SWAP_LIMITS.itemsPerSide);

const itemInSwapSchema = z.object({
  itemId: idSchema,
  swapId: idSchema,
  state: z.enum(SWAP_STATES),
  side: z.enum(['requested', 'offered']),
  partnerName: z.string(),
  yourTurn: z.boolean(),
});
export type ItemInSwap = z.infer<typeof itemInSwapSchema>;

const badgesSchema = z.object({
  incoming: z.int().describe('Threads in this list with something unread'),
  outgoing: z.int(),
  past: z.int(),
  unreadMessages: z.int(),
  notifications: z.array(notificationSchema).describe('The newest unread ones'),
});
export type Badges = z.infer<typeof badgesSchema>;

export const swapErrors = defineErrors({
  own_item: [400, 'You cannot request your own item.'],
  several_owners: [400, 'The requested items must belong to one member.'],
  item_unavailable: [409, 'One of the items is no longer available.'],
  already_requested: [409, 'You already have a pending request for this item.'],
  too_many_requests: [409, 'You can have at most 10 pending requests.'],
  you_are_away: [409, 'Turn off away mode first.'],
  partner_away: [409, 'Your partner is away at the moment.'],
  terms_unchanged: [400, 'These are already the terms.'],
  stale_version: [409, 'The swap has changed since you last saw it.'],
  action_not_allowed: [409, 'This cannot be done at this point of the swap.'],
});

export const swapsApi = {
  request: endpoint({
    method: 'POST',
    path: '/swaps',
    summary: 'Request items; with nothing offered, it is a gift',
    body: z.object({
      requestedItemIds,
      offeredItemIds: offeredItemIds.default([]),
      message: text({ ...SWAP_LIMITS.message, multiline: true }).default(''),
    }),
    reply: swapSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/swaps',
    summary: 'List your swaps, latest activity first',
    query: pageQuery.extend({ list: queryParam(z.enum(SWAP_LISTS)) }),
    reply: pageOf(swapSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/swaps/:id',
    summary: 'Get a swap that you are in',
    params: idParams,
    reply: swapSchema,
  }),
  act: endpoint({
    method: 'POST',
    path: '/swaps/:id/action',
    summary: 'Move a swap on; `propose` takes the sides that change',
    params: idParams,
    body: z.object({
      action: z.enum(SWAP_ACTIONS),
      version: z.int32(),
      requestedItemIds: requestedItemIds.optional(),
      offeredItemIds: offeredItemIds.optional(),
    }),
    reply: swapSchema,
  }),
  openItems: endpoint({
    method: 'GET',
    path: '/me/swap-items',
    summary: 'List the items, on either side, of your open swaps',
    reply: pageOf(itemInSwapSchema),
  }),
  badges: endpoint({
    method: 'GET',
    path: '/me/badges',
    summary: 'Get your unread counts and notifications',
    reply: badgesSchema,
  }),
};
