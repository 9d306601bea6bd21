import { DAY } from '@puzzle-swap/domain/core';
import { importErrors } from '@puzzle-swap/domain/imports';
import type { Context, Write } from '../../kernel/context.ts';
import { thenGiveWay } from '../../platform/give-way.ts';
import { getOwnImport, importPath } from './records.ts';

const BATCH = 100;
const PREVIEW_LIFETIME = DAY;

/** An untouched draft has no photo and is in no swap. `check` runs in each batch's transaction. */
export async function removeUntouched(
  context: Context,
  importId: string,
  check?: (write: Write) => Promise<unknown>,
): Promise<number> {
  async function removeBatch(write: Write) {
    await check?.(write);
    const untouched = write.db
      .selectFrom('items')
      .select('id')
      .where('importId', '=', importId)
      .whereRef('updatedAt', '=', 'createdAt')
      .limit(BATCH);
    return write.db.deleteFrom('items').where('id', 'in', untouched).returning('id').execute();
  }

  for (let total = 0; ; ) {
    const removed = await thenGiveWay(() => context.write(removeBatch));
    total += removed.length;
    if (removed.length < BATCH) return total;
  }
}

export async function removeDrafts(context: Context, ownerId: string, id: string): Promise<number> {
  const { state } = await getOwnImport(context.db, ownerId, id);
  if (state !== 'done' && state !== 'undone') throw importErrors.import_closed();
  return removeUntouched(context, id);
}

export async function markUndone({ db, now }: Write, id: string): Promise<void> {
  await db
    .updateTable('imports')
    .set({ state: 'undone', updatedAt: now })
    .where('id', '=', id)
    .execute();
}

/** Forgets files that were never confirmed, with whatever a stopped server had written of them. */
export async function sweepAbandonedImports(context: Context): Promise<void> {
  // Without its preview, an import can no longer be confirmed.
  const abandoned = await context.write(({ db, now }) =>
    db
      .updateTable('imports')
      .set({ previewJson: null, writer: null })
      .where('state', 'in', ['preview', 'writing'])
      .where('updatedAt', '<', now - PREVIEW_LIFETIME)
      .returning(['id', 'ownerId'])
      .execute(),
  );
  for (const row of abandoned) {
    await removeUntouched(context, row.id);
    await context.files.remove(importPath(row));
    await context.write(({ db }) => db.deleteFrom('imports').where('id', '=', row.id).execute());
  }
}
