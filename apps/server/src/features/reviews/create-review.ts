import { type ReviewInput, reviewErrors } from '@puzzle-swap/domain/reviews';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { getOwnSwap, partyOf } from '../swaps/queries.ts';
import { isInReviewWindow } from '../swaps/views.ts';
import { adjustRating } from './rating.ts';

export async function createReview(
  write: Write,
  authorId: string,
  input: ReviewInput,
): Promise<string> {
  const { db, now } = write;
  const swap = await getOwnSwap(write, authorId, input.swapId);
  if (partyOf(swap, authorId).reviewed) throw reviewErrors.already_reviewed();
  if (!isInReviewWindow(swap, now)) throw reviewErrors.review_not_allowed();

  const [id, subjectId] = [newId('r'), partnerOf(swap, authorId)];
  await db
    .insertInto('reviews')
    .values({ ...input, id, authorId, subjectId, createdAt: now })
    .execute();
  await db
    .updateTable('swapParties')
    .set({ reviewed: 1 })
    .where('swapId', '=', swap.id)
    .where('userId', '=', authorId)
    .execute();
  await adjustRating(write, { subjectId, stars: input.stars }, 1);
  return id;
}
