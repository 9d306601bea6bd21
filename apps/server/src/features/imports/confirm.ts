import { errors, MINUTE } from '@puzzle-swap/domain/core';
import { hasTitleColumn, importErrors } from '@puzzle-swap/domain/imports';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables/index.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { thenGiveWay } from '../../platform/give-way.ts';
import { randomText } from '../../platform/ids.ts';
import { draftRow } from '../items/columns.ts';
import { getUser } from '../members/queries.ts';
import { addLooseWishes } from '../wishes/edit.ts';
import { planAgain } from './preview.ts';
import type { Plan, PlannedDraft } from './reading/plan.ts';
import { getOwnImport, type ImportRow, importPath, previewOf } from './records.ts';
import { removeUntouched } from './undo.ts';

/*
 * Drafts are written in short transactions, between which other members are served. The Box leaves
 * out those of an import that is still `writing`, so they all appear with its last commit.
 */

const BATCH = 25;
/** A writer silent for this long has died with its server. */
const WRITER_LEASE = 2 * MINUTE;

export interface Written {
  claim: ImportRow;
  itemCount: number;
  wishes: Plan['wishes'];
}

/** One writer for each member, or two copies of a file would not see each other's drafts. */
async function claimImport({ db, now }: Write, ownerId: string, id: string) {
  const row = await getOwnImport(db, ownerId, id);
  if (row.state === 'done') return undefined;
  if (!hasTitleColumn(previewOf(row).mapping)) throw importErrors.import_needs_title();
  const rival = await db
    .selectFrom('imports')
    .select('id')
    .where((eb) => eb.and({ ownerId, state: 'writing' }))
    .where('updatedAt', '>', now - WRITER_LEASE)
    .executeTakeFirst();
  if (rival) throw importErrors.import_busy();

  const claim = {
    state: 'writing',
    writer: randomText(16),
    writtenCount: 0,
    updatedAt: now,
  } as const;
  await db.updateTable('imports').set({ writer: null }).where('ownerId', '=', ownerId).execute();
  await db.updateTable('imports').set(claim).where('id', '=', id).execute();
  return { ...row, ...claim };
}

async function advance(write: Write, claim: ImportRow, changes: Updateable<Tables['imports']>) {
  await write.db
    .updateTable('imports')
    .set({ ...changes, updatedAt: write.now })
    .where('id', '=', claim.id)
    .where('writer', '=', claim.writer)
    .returning('id')
    .executeTakeFirstOrThrow(() => importErrors.import_busy());
}

async function writeBatch(write: Write, claim: ImportRow, drafts: Plan['drafts'], from: number) {
  const batch = drafts.slice(from, from + BATCH).map((json): PlannedDraft => JSON.parse(json));
  await advance(write, claim, { itemCount: drafts.length, writtenCount: from + batch.length });
  const owner = await getUser(write.db, claim.ownerId);
  if (owner.status !== 'active') throw errors.forbidden();
  const idStart = `it_${randomText(13)}`;
  // Each a millisecond older than the last, so that the Box shows them in the file's order.
  const rows = batch.map(({ importKey, ...draft }, index) => ({
    ...draftRow(owner, draft, claim.updatedAt - 1 - from - index),
    // Neighbouring ids share pages of the index, where random ones would each dirty their own.
    id: idStart + (from + index).toString(36).padStart(3, '0'),
    importId: claim.id,
    importKey,
  }));
  await write.db.insertInto('items').values(rows).execute();
}

/** Takes back what a failed attempt wrote, so that it can be confirmed again. */
export async function giveUp(context: Context, claim: ImportRow): Promise<void> {
  await removeUntouched(context, claim.id, (write) => advance(write, claim, {}));
  await context.write((write) =>
    advance(write, claim, { state: 'preview', writer: null, writtenCount: 0 }),
  );
}

/** Undefined if the import is done already. */
export async function writeDrafts(
  context: Context,
  ownerId: string,
  id: string,
): Promise<Written | undefined> {
  const claim = await context.write((write) => claimImport(write, ownerId, id));
  if (!claim) return undefined;
  try {
    // What an attempt left when its server stopped.
    await removeUntouched(context, id, (write) => advance(write, claim, {}));
    const { drafts, wishes } = await planAgain(context, claim);
    for (let from = 0; from < drafts.length; from += BATCH) {
      await thenGiveWay(() => context.write((write) => writeBatch(write, claim, drafts, from)));
    }
    return { claim, itemCount: drafts.length, wishes };
  } catch (error) {
    await giveUp(context, claim);
    throw error;
  }
}

export async function finishImport(write: Write, { claim, itemCount, wishes }: Written) {
  const closed = { state: 'done', writer: null, previewJson: null } as const;
  await advance(write, claim, { ...closed, itemCount, wishCount: wishes.length });
  await addLooseWishes(write, claim.ownerId, wishes);
  write.afterCommit(({ files }) => files.remove(importPath(claim)));
}
