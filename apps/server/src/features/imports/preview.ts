import { type ImportMapping, importErrors } from '@puzzle-swap/domain/imports';
import type { UploadedFile } from '../../http/route.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { inWorker } from '../../platform/worker.ts';
import { wholeBox } from '../items/box.ts';
import { heldWishKeys } from '../wishes/edit.ts';
import { OWNED_COLUMNS } from './reading/copies.ts';
import type { Plan } from './reading/plan.ts';
import { fitText } from './reading/values.ts';
import { getOwnImport, type ImportRow, importPath, previewOf } from './records.ts';

const PREVIEWS_KEPT = 10;

type ImportFile = Pick<ImportRow, 'ownerId' | 'fileName'>;

async function plan(
  { db }: Context,
  { ownerId, fileName }: ImportFile,
  content: Uint8Array,
  chosen: Partial<ImportMapping>,
): Promise<Plan> {
  const box = (await Array.fromAsync(wholeBox(db, ownerId, OWNED_COLUMNS))).flat();
  const request = { fileName, content, chosen, box, wishKeys: await heldWishKeys(db, ownerId) };
  return inWorker('planImport', request, importErrors.import_too_large('file'));
}

/** Reads the stored file again, against the box as it is now. */
export async function planAgain(
  context: Context,
  row: ImportRow,
  changes: Partial<ImportMapping> = {},
): Promise<Plan> {
  const { mapping } = previewOf(row);
  const content = await context.files.read(importPath(row));
  if (!content) throw importErrors.import_closed();
  // What was chosen for one sheet says nothing about another.
  const kept = (changes.sheet ?? mapping.sheet) === mapping.sheet ? mapping : {};
  return plan(context, row, content, { ...kept, ...changes });
}

function previewColumns(preview: Plan['preview']) {
  const { itemCount, wishCount } = preview;
  return { itemCount, wishCount, previewJson: JSON.stringify(preview) };
}

export async function storeFile(context: Context, ownerId: string, upload: UploadedFile) {
  const file = { id: newId('im'), ownerId, fileName: fitText(upload.name, { max: 100 }) };
  const { preview } = await plan(context, file, upload.content, {});
  await context.files.write(importPath(file), upload.content);
  return { ...file, ...previewColumns(preview) };
}

/** Each preview holds a file, so a member's oldest make way. */
async function dropOldPreviews(write: Write, ownerId: string): Promise<void> {
  const previews = await write.db
    .selectFrom('imports')
    .select(['id', 'ownerId'])
    .where((eb) => eb.and({ ownerId, state: 'preview' }))
    .orderBy('createdAt', 'desc')
    .execute();
  for (const old of previews.slice(PREVIEWS_KEPT)) {
    await write.db.deleteFrom('imports').where('id', '=', old.id).execute();
    write.afterCommit(({ files }) => files.remove(importPath(old)));
  }
}

export async function recordPreview(write: Write, file: Awaited<ReturnType<typeof storeFile>>) {
  const { db, now } = write;
  await db
    .insertInto('imports')
    .values({ ...file, state: 'preview', writtenCount: 0, createdAt: now, updatedAt: now })
    .execute();
  await dropOldPreviews(write, file.ownerId);
  return file.id;
}

export async function saveCorrection({ db, now }: Write, ownerId: string, id: string, next: Plan) {
  const { state } = await getOwnImport(db, ownerId, id);
  if (state !== 'preview') throw importErrors.import_closed();
  await db
    .updateTable('imports')
    .set({ ...previewColumns(next.preview), updatedAt: now })
    .where('id', '=', id)
    .execute();
}
