import { errors, toTimestamp } from '@puzzle-swap/domain/core';
import { type Import, type ImportPreview, importErrors } from '@puzzle-swap/domain/imports';
import { mapPage, newestFirst, toPage } from '../../db/paging.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import { photoFolder } from '../photos/storage.ts';

export type ImportRow = Row<'imports'>;

/** In the member's own folder, so that erasing them takes it too. */
export function importPath({ id, ownerId }: Pick<ImportRow, 'id' | 'ownerId'>): string {
  return `${photoFolder(ownerId)}/${id}.import`;
}

export function getOwnImport(db: Db, ownerId: string, id: string): Promise<ImportRow> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => errors.not_found());
}

export function previewOf({ id, previewJson }: ImportRow): ImportPreview {
  if (previewJson === null) throw importErrors.import_closed();
  return { id, ...JSON.parse(previewJson) };
}

export function importView(row: ImportRow): Import {
  const { id, fileName, state, itemCount, wishCount, writtenCount } = row;
  const createdAt = toTimestamp(row.createdAt);
  return { id, fileName, state, itemCount, wishCount, writtenCount, createdAt };
}

export async function importPage(db: Db, ownerId: string, cursor: string | undefined) {
  const done = db
    .selectFrom('imports')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'done')
    .where('itemCount', '>', 0);
  const rows = await newestFirst(done, ['createdAt', 'id'], cursor).execute();
  return mapPage(
    toPage(rows, (row) => [row.createdAt, row.id]),
    importView,
  );
}
