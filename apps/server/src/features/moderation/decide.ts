import { errors, type ParsedInput } from '@puzzle-swap/domain/core';
import { isRuling, type moderationApi, moderationErrors } from '@puzzle-swap/domain/moderation';
import { TOPIC_CODES } from '@puzzle-swap/domain/notifications';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { getUser } from '../members/queries.ts';
import { notify } from '../notifications/notifier.ts';
import { getReport } from './access.ts';
import { caseView, isDisputed } from './cases.ts';
import { canUndo, MEASURES } from './measures.ts';
import { queueDispute } from './reports.ts';

type Request = ParsedInput<typeof moderationApi.decide>['body'];

function subjectOf(report: Row<'reports'>, { action, blamedId }: Request): string | null {
  if (blamedId && blamedId !== report.subjectId && blamedId !== report.partnerId)
    throw errors.invalid_input('blamedId');
  if (action === 'cancel_swap') return blamedId ?? null;
  if (action === 'suspend_user') return blamedId ?? report.subjectId;
  return action === 'dismiss' || action === 'complete_swap' ? null : report.subjectId;
}

async function tell(write: Write, subjectId: string | null): Promise<void> {
  if (subjectId && (await getUser(write.db, subjectId)).status !== 'deleting')
    await notify(write, subjectId, TOPIC_CODES.decisions);
}

export async function decide(
  write: Write,
  moderatorId: string,
  reportId: string,
  request: Request,
): Promise<void> {
  const { db, now } = write;
  const { action, reason } = request;
  const report = await getReport(db, moderatorId, reportId);
  const { allowedActions, evidence } = await caseView(write, moderatorId, report);
  if (!allowedActions.includes(action)) throw moderationErrors.already_decided();

  const subjectId = subjectOf(report, request);
  await MEASURES[action].apply(write, report, { reason, subjectId });
  await db
    .insertInto('decisions')
    .values({
      id: newId('d'),
      reportId,
      moderatorId,
      subjectId,
      action,
      title: evidence?.title ?? '',
      reason,
      createdAt: now,
    })
    .execute();
  await tell(write, subjectId);

  const { targetId } = report;
  const disputed = await isDisputed(db, targetId);
  const open = db.updateTable('reports').where('state', '=', 'open');
  if (action === 'dismiss') {
    await open.set({ state: 'dismissed', closedAt: now }).where('id', '=', reportId).execute();
    if (disputed) await queueDispute(write, targetId);
  } else if (!disputed) {
    // It answers everyone who reported the same thing. A disputed swap waits for its ruling.
    await open.set({ state: 'actioned', closedAt: now }).where('targetId', '=', targetId).execute();
    await db.updateTable('reports').set({ state: 'actioned' }).where('id', '=', reportId).execute();
  }
}

/** Returns the id of the report, which is open again once nothing stands on it. */
export async function undoDecision(
  write: Write,
  moderatorId: string,
  id: string,
  undoReason: string,
): Promise<string> {
  const { db } = write;
  const decision = await db
    .selectFrom('decisions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.not_found());
  const report = await getReport(db, moderatorId, decision.reportId);
  if (!canUndo(decision)) throw moderationErrors.cannot_undo();

  await db
    .updateTable('decisions')
    .set({ undoneBy: moderatorId, undoReason })
    .where('id', '=', id)
    .execute();
  const standing = await db
    .selectFrom('decisions')
    .select('id')
    .where('reportId', '=', report.id)
    .where('undoneBy', 'is', null)
    .executeTakeFirst();
  if (!standing && !isRuling(decision.action)) {
    await db
      .updateTable('reports')
      .set({ state: 'open', closedAt: null })
      .where('targetId', '=', report.targetId)
      .where('closedAt', '=', report.closedAt)
      .where((eb) => eb('id', '=', report.id).or('state', '=', 'actioned'))
      .execute();
  }
  await MEASURES[decision.action].undo?.(write, report, decision.subjectId ?? '');
  await tell(write, decision.subjectId);
  return report.id;
}
