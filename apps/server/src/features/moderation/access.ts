import { errors } from '@puzzle-swap/domain/core';
import type { Db, Row } from '../../db/tables/index.ts';

/**
 * No moderator sees a case about themselves, or about a swap, circle or review that they are in.
 * They do see what they report of others, which is how they act on something that they come across.
 */
export function reportsFor(db: Db, moderatorId: string) {
  const inOwnCircle = db
    .selectFrom('swaps')
    .innerJoin('circleMembers', 'circleMembers.circleId', 'swaps.circleId')
    .select('swaps.id')
    .where('circleMembers.userId', '=', moderatorId);
  return db
    .selectFrom('reports')
    .where('subjectId', '<>', moderatorId)
    .where('partnerId', 'is distinct from', moderatorId)
    .where((eb) =>
      eb.not(eb.exists(inOwnCircle.where('swaps.id', '=', eb.ref('reports.targetId')))),
    );
}

export function getReport(db: Db, moderatorId: string, id: string): Promise<Row<'reports'>> {
  return reportsFor(db, moderatorId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.not_found());
}
