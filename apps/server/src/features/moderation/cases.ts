import { type Page, toTimestamp } from '@puzzle-swap/domain/core';
import {
  actionsOnReport,
  type Case,
  type Report,
  type Sanction,
} from '@puzzle-swap/domain/moderation';
import { mapPage, newestFirst, toPage } from '../../db/paging.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { loadUsers } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { getReport, reportsFor } from './access.ts';
import { evidenceView } from './evidence.ts';
import { canUndo } from './measures.ts';

const EARLIER_SHOWN = 5;

export function reportView(report: Row<'reports'>): Report {
  const { id, reporterId, targetType, targetId, reason, note, state } = report;
  return {
    id,
    reporterId,
    targetType,
    targetId,
    reason,
    note,
    state,
    createdAt: toTimestamp(report.createdAt),
  };
}

export function sanctionView({
  id,
  action,
  title,
  reason,
  undoReason,
  createdAt,
}: Row<'decisions'>): Sanction {
  return { id, action, title, reason, undoReason, createdAt: toTimestamp(createdAt) };
}

export async function isDisputed(db: Db, targetId: string): Promise<boolean> {
  const swap = await db
    .selectFrom('swaps')
    .select('disputedAt')
    .where('id', '=', targetId)
    .executeTakeFirst();
  return Boolean(swap?.disputedAt);
}

export async function caseView(
  read: Read,
  moderatorId: string,
  report: Row<'reports'>,
): Promise<Case> {
  const { db } = read;
  const { id, subjectId, partnerId, reporterId, evidenceJson } = report;
  const decisions = await db
    .selectFrom('decisions')
    .selectAll()
    .where('reportId', '=', id)
    .orderBy('createdAt')
    .execute();
  const earlier = await reportsFor(db, moderatorId)
    .selectAll()
    .where('subjectId', '=', subjectId)
    .where('createdAt', '<', report.createdAt)
    .orderBy('createdAt', 'desc')
    .limit(EARLIER_SHOWN)
    .execute();
  const people = [
    subjectId,
    partnerId,
    reporterId,
    ...decisions.map((decision) => decision.moderatorId),
  ];
  const user = await loadUsers(
    db,
    people.filter((person) => person !== null),
  );
  const card = (memberId: string) => memberCard(user(memberId));
  const standing = decisions
    .filter((decision) => !decision.undoneBy)
    .map((decision) => decision.action);
  return {
    ...reportView(report),
    subject: card(subjectId),
    reporter: reporterId ? card(reporterId) : null,
    parties: partnerId ? [card(subjectId), card(partnerId)] : [],
    evidence: evidenceJson ? evidenceView(read, JSON.parse(evidenceJson)) : null,
    earlierReports: earlier.map(reportView),
    decisions: decisions.map((decision) => ({
      ...sanctionView(decision),
      moderator: card(decision.moderatorId),
      canUndo: canUndo(decision),
    })),
    allowedActions: actionsOnReport({
      ...report,
      standing,
      disputed: await isDisputed(db, report.targetId),
    }),
  };
}

export async function caseById(read: Read, moderatorId: string, id: string): Promise<Case> {
  return caseView(read, moderatorId, await getReport(read.db, moderatorId, id));
}

export async function queuePage(
  read: Read,
  moderatorId: string,
  { list = 'open', cursor }: { list?: 'open' | 'closed'; cursor?: string },
): Promise<Page<Case>> {
  const reports = reportsFor(read.db, moderatorId)
    .selectAll()
    .where('state', list === 'open' ? '=' : '<>', 'open');
  const { items, nextCursor } = toPage(
    await newestFirst(reports, ['createdAt', 'id'], cursor).execute(),
    (row) => [row.createdAt, row.id],
  );
  return {
    items: await Promise.all(items.map((report) => caseView(read, moderatorId, report))),
    nextCursor,
  };
}

export async function sanctionPage(
  db: Db,
  memberId: string,
  cursor?: string,
): Promise<Page<Sanction>> {
  const decisions = db.selectFrom('decisions').selectAll().where('subjectId', '=', memberId);
  const rows = await newestFirst(decisions, ['createdAt', 'id'], cursor).execute();
  return mapPage(
    toPage(rows, (row) => [row.createdAt, row.id]),
    sanctionView,
  );
}
