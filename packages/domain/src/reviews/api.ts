import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  text,
  timestampSchema,
} from '../core/index.ts';
import { memberCardSchema } from '../members/index.ts';

export const REVIEW_LIMITS = { stars: { min: 1, max: 5 }, comment: { max: 500 } };

export const reviewInputSchema = z.object({
  swapId: idSchema,
  stars: z.int().min(REVIEW_LIMITS.stars.min).max(REVIEW_LIMITS.stars.max),
  comment: text({ ...REVIEW_LIMITS.comment, multiline: true }).default(''),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

const reviewSchema = z.object({
  id: idSchema,
  swapId: idSchema,
  authorId: idSchema,
  subjectId: idSchema,
  author: memberCardSchema,
  stars: z.int(),
  comment: z.string(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

const pastSwapSchema = z.object({
  id: idSchema,
  gave: z.array(z.string()).describe('Titles'),
  got: z.array(z.string()),
  month: z.string().describe('YYYY-MM'),
});
export type PastSwap = z.infer<typeof pastSwapSchema>;

export const reviewErrors = defineErrors({
  review_not_allowed: [409, 'A swap can be reviewed for 30 days after it is completed.'],
  already_reviewed: [409, 'You have already reviewed this swap.'],
});

export const reviewsApi = {
  create: endpoint({
    method: 'POST',
    path: '/reviews',
    summary: 'Review your partner in a completed swap',
    body: reviewInputSchema,
    reply: reviewSchema,
    status: 201,
  }),
  ofMember: endpoint({
    method: 'GET',
    path: '/users/:id/reviews',
    summary: 'List the reviews that a member has received, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(reviewSchema),
  }),
  history: endpoint({
    method: 'GET',
    path: '/users/:id/swaps',
    summary: "List a member's past swaps, and count their different partners",
    params: idParams,
    query: pageQuery,
    reply: pageOf(pastSwapSchema).extend({
      partnerCount: z.int(),
      failedCount: z.int().describe('Swaps that a moderator cancelled through their fault'),
    }),
  }),
};
