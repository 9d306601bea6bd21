import { isDeepStrictEqual } from 'node:util';
import { errors, invalidInput, validate } from '@puzzle-swap/domain/core';
import { type ItemInput, isEditable, itemErrors, itemInputSchema } from '@puzzle-swap/domain/items';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import type { User } from '../members/queries.ts';
import { assertOwnUploads, attachedPhotoIds, setAttachments } from '../photos/attachments.ts';
import { contentColumns, draftRow } from './columns.ts';
import { itemChanged, itemListed, itemWithdrawn } from './events.ts';
import { setItemStatus } from './status.ts';
import { detailsOf } from './views.ts';
import { indexListing } from './words.ts';

function getOwnItem(db: Db, ownerId: string, id: string): Promise<Row<'items'>> {
  return db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => errors.not_found());
}

async function attachPhotos(
  write: Write,
  ownerId: string,
  id: string,
  { photos }: ItemInput,
): Promise<void> {
  const publicIds = photos.map((photo) => photo.publicId);
  await assertOwnUploads(write.db, ownerId, publicIds, 'photos');
  await setAttachments(write, id, publicIds, 'public');
}

export async function createItem(write: Write, owner: User, input: ItemInput): Promise<string> {
  const { photos, status, ...content } = input;
  const row = draftRow(owner, content, write.now);
  const listed = status === 'swappable';
  await attachPhotos(write, owner.id, row.id, input);
  const item = await write.db
    .insertInto('items')
    .values({ ...row, status, coverId: photos[0]?.publicId, listedAt: listed ? write.now : null })
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexListing(write.db, item);
  if (listed) await write.emit(itemListed, { item });
  return item.id;
}

export async function updateItem(
  write: Write,
  owner: User,
  id: string,
  changes: Partial<ItemInput>,
) {
  const before = await getOwnItem(write.db, owner.id, id);
  if (before.status === 'hidden') throw itemErrors.item_hidden();
  if (!isEditable(before.status)) throw itemErrors.item_frozen();
  const photos = (await attachedPhotoIds(write.db, id)).map((publicId) => ({ publicId }));
  const { value: input, fields } = validate(itemInputSchema, {
    ...before,
    ...detailsOf(before),
    photos,
    ...changes,
  });
  if (fields) throw invalidInput(fields);

  const {
    photos: [cover],
    status,
    ...content
  } = input;
  const columns = { ...contentColumns(content), coverId: cover?.publicId ?? null };
  const item = { ...before, ...columns };
  if (!isDeepStrictEqual([item, input.photos], [before, photos])) {
    await attachPhotos(write, owner.id, id, input);
    await write.db
      .updateTable('items')
      .set({ ...columns, revision: before.revision + 1, updatedAt: write.now })
      .where('id', '=', id)
      .execute();
    await indexListing(write.db, item);
    if (before.status === 'swappable' && status === 'swappable')
      await write.emit(itemChanged, { item });
  }
  await setItemStatus(write, [id], status);
}

export async function removeItem(write: Write, item: Row<'items'>): Promise<void> {
  if (item.status === 'in_swap') throw itemErrors.item_frozen();
  if (item.status === 'swappable') await write.emit(itemWithdrawn, { item });
  await setAttachments(write, item.id, [], 'public');
  await write.db.deleteFrom('items').where('id', '=', item.id).execute();
}

export async function deleteItem(write: Write, owner: User, id: string): Promise<void> {
  await removeItem(write, await getOwnItem(write.db, owner.id, id));
}
