import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idList,
  idParams,
  idSchema,
  pageOf,
  timestampSchema,
} from '../core/index.ts';
import { SWAP_EVENTS, SWAP_STATES, type SwapState, swapItemSchema } from '../swaps/index.ts';
import { legSchema } from '../wishes/index.ts';

const CIRCLE_ACTIONS = ['agree', 'decline', 'cancel'] as const;
export type CircleAction = (typeof CIRCLE_ACTIONS)[number];

/** After the first shipment there is nothing left to decide. */
export function circleActions(state: SwapState, hasAgreed: boolean): CircleAction[] {
  if (state === 'pending' && !hasAgreed) return ['agree', 'decline'];
  return state === 'pending' || state === 'accepted' ? ['cancel'] : [];
}

const circleSchema = z.object({
  id: idSchema,
  starterId: idSchema,
  state: z.enum(SWAP_STATES),
  version: z.int(),
  legs: z
    .array(
      legSchema.extend({
        item: swapItemSchema,
        swapId: idSchema.nullable().describe('Only for the two legs that you are in'),
        state: z.enum(SWAP_STATES),
        shipped: z.boolean(),
      }),
    )
    .describe('You give in the first, and receive in the last'),
  agreedBy: z.array(idSchema),
  allowedActions: z.array(z.enum(CIRCLE_ACTIONS)),
  disputed: z.boolean(),
  deadlineAt: timestampSchema.nullable(),
  closeReason: z.enum(SWAP_EVENTS).nullable(),
});
export type Circle = z.infer<typeof circleSchema>;

export const circleErrors = defineErrors({
  match_gone: [409, 'This circle is no longer possible.'],
  circle_exists: [409, 'This circle has already been proposed.'],
});

export const circlesApi = {
  start: endpoint({
    method: 'POST',
    path: '/circles',
    summary: "Propose a match of three or four, given its legs' items in order",
    body: z.object({ itemIds: idList(3, 4) }),
    reply: circleSchema,
    status: 201,
  }),
  open: endpoint({
    method: 'GET',
    path: '/circles',
    summary: 'List the circles in which you have an open swap',
    reply: pageOf(circleSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/circles/:id',
    summary: 'Get a circle that you are in',
    params: idParams,
    reply: circleSchema,
  }),
  act: endpoint({
    method: 'POST',
    path: '/circles/:id/action',
    summary: 'Agree to a circle, or call it off; shipping and receiving happen in its swaps',
    params: idParams,
    body: z.object({ action: z.enum(CIRCLE_ACTIONS), version: z.int32() }),
    reply: circleSchema,
  }),
};
