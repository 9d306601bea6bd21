import { DAY, errors, type ParsedInput } from '@puzzle-swap/domain/core';
import { type moderationApi, moderationErrors } from '@puzzle-swap/domain/moderation';
import { TOPIC_CODES } from '@puzzle-swap/domain/notifications';
import { sql } from 'kysely';
import type { Db } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { type Job, on } from '../../kernel/feature.ts';
import { newId } from '../../platform/ids.ts';
import { notify } from '../notifications/notifier.ts';
import { setAttachments } from '../photos/attachments.ts';
import { openDispute } from '../swaps/disputes.ts';
import { disputeEnded, disputeOpened } from '../swaps/events.ts';
import { getSwap } from '../swaps/queries.ts';
import { reportsFor } from './access.ts';
import { type Findings, INVESTIGATIONS, photoIdsOf, swapFindings } from './evidence.ts';

const EVIDENCE_KEPT_FOR = 90 * DAY;

type Complaint = ParsedInput<typeof moderationApi.report>['body'];

function openReportsOn(db: Db, targetId: string) {
  return db
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', targetId)
    .where('state', '=', 'open');
}

async function saveReport(
  write: Write,
  reporterId: string | null,
  complaint: Complaint,
  { evidence, subjectId, partnerId }: Findings,
): Promise<string> {
  const { db, now } = write;
  const id = newId('rp');
  await db
    .insertInto('reports')
    .values({
      id,
      reporterId,
      ...complaint,
      subjectId,
      partnerId,
      state: 'open',
      evidenceJson: JSON.stringify(evidence),
      createdAt: now,
    })
    .execute();
  await setAttachments(write, id, photoIdsOf(evidence), 'signed');

  const moderators = await db
    .selectFrom('users')
    .select('id')
    .where('isModerator', '=', sql.lit(1))
    .where('status', '=', 'active')
    .execute();
  for (const moderator of moderators) {
    const isTheirs = await reportsFor(db, moderator.id)
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (isTheirs && moderator.id !== reporterId)
      await notify(write, moderator.id, TOPIC_CODES.reports);
  }
  return id;
}

export async function fileReport(
  write: Write,
  reporterId: string,
  complaint: Complaint,
): Promise<string> {
  const { targetType, targetId } = complaint;
  const findings = await INVESTIGATIONS[targetType](write, reporterId, targetId);
  if (findings.subjectId === reporterId) throw errors.invalid_input('targetId');
  const swap = targetType === 'swap' ? await getSwap(write, targetId) : undefined;
  // Whatever was reported before, a problem with a shipped swap always gets its dispute.
  const opensDispute = swap?.state === 'shipped_partial' && !swap.disputedAt;
  const earlier = await openReportsOn(write.db, targetId)
    .where('reporterId', '=', reporterId)
    .executeTakeFirst();
  if (earlier && !opensDispute) throw moderationErrors.already_reported();

  const id = await saveReport(write, reporterId, complaint, findings);
  if (opensDispute) await openDispute(write, swap);
  return id;
}

/** Every dispute is in the queue, even one that no member asked for. */
export async function queueDispute(write: Write, swapId: string): Promise<void> {
  if (await openReportsOn(write.db, swapId).executeTakeFirst()) return;
  const complaint = { targetType: 'swap', targetId: swapId, reason: 'other', note: '' } as const;
  await saveReport(write, null, complaint, await swapFindings(write, await getSwap(write, swapId)));
}

export const disputeListeners = [
  on(disputeOpened, (write, { swapId }) => queueDispute(write, swapId)),

  on(disputeEnded, ({ db, now }, { swapId }) =>
    db
      .updateTable('reports')
      .set({ state: 'dismissed', closedAt: now })
      .where('id', 'in', openReportsOn(db, swapId).where('reporterId', 'is', null))
      .execute(),
  ),
];

export const forgetOldEvidence: Job = (context) =>
  context.write(async (write) => {
    const old = await write.db
      .updateTable('reports')
      .set({ evidenceJson: null, note: '' })
      .where('closedAt', '<', write.now - EVIDENCE_KEPT_FOR)
      .where('evidenceJson', 'is not', null)
      .returning('id')
      .execute();
    for (const { id } of old) {
      await setAttachments(write, id, [], 'signed');
      await write.db
        .updateTable('decisions')
        .set({ title: '' })
        .where('reportId', '=', id)
        .execute();
    }
  });
