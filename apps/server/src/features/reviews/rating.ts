import type { Write } from '../../kernel/context.ts';

/** Counts a review in its subject's rating, or takes it back out. */
export async function adjustRating(
  { db }: Write,
  { subjectId, stars }: { subjectId: string; stars: number },
  by: 1 | -1,
): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({
      ratingSum: eb('ratingSum', '+', by * stars),
      ratingCount: eb('ratingCount', '+', by),
    }))
    .where('id', '=', subjectId)
    .execute();
}
