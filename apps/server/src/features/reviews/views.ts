import { errors, type Page, toTimestamp } from '@puzzle-swap/domain/core';
import type { Review } from '@puzzle-swap/domain/reviews';
import { mapPage, newestFirst, toPage } from '../../db/paging.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import { getVisibleUser, loadUsers, type User } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';

function reviewView(review: Row<'reviews'>, author: User): Review {
  const { id, swapId, authorId, subjectId, stars, comment } = review;
  return {
    id,
    swapId,
    authorId,
    subjectId,
    stars,
    comment,
    author: memberCard(author),
    createdAt: toTimestamp(review.createdAt),
  };
}

export async function ownReview(db: Db, author: User, id: string): Promise<Review> {
  const review = await db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.not_found());
  return reviewView(review, author);
}

export async function reviewPage(
  db: Db,
  viewerId: string,
  subjectId: string,
  cursor?: string,
): Promise<Page<Review>> {
  await getVisibleUser(db, viewerId, subjectId);
  const received = db
    .selectFrom('reviews')
    .selectAll()
    .where('subjectId', '=', subjectId)
    .where('removed', '=', 0);
  const rows = await newestFirst(received, ['createdAt', 'id'], cursor).execute();
  const user = await loadUsers(
    db,
    rows.map((row) => row.authorId),
  );
  return mapPage(
    toPage(rows, (row) => [row.createdAt, row.id]),
    (row) => reviewView(row, user(row.authorId)),
  );
}
