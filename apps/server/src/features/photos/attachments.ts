import { photoErrors } from '@puzzle-swap/domain/photos';
import { type Db, flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';

/** `field` names the input to blame. */
export async function assertOwnUploads(
  db: Db,
  ownerId: string,
  publicIds: string[],
  field: string,
) {
  if (publicIds.length === 0) return;
  const uploads = await db
    .selectFrom('uploads')
    .select('ownerId')
    .where('publicId', 'in', publicIds)
    .execute();
  const own = uploads.filter((upload) => upload.ownerId === ownerId);
  if (own.length !== publicIds.length) throw photoErrors.unknown_photo(field);
}

/** Loads the photos of several holders in one query, and returns the function that looks one up. */
export async function loadPhotoIds(db: Db, holderIds: string[]): Promise<(id: string) => string[]> {
  if (holderIds.length === 0) return () => [];
  const rows = await db
    .selectFrom('attachments')
    .select(['holderId', 'publicId'])
    .where('holderId', 'in', holderIds)
    .orderBy('position')
    .execute();
  const byHolder = Map.groupBy(rows, (row) => row.holderId);
  return (id) => byHolder.get(id)?.map((row) => row.publicId) ?? [];
}

export async function attachedPhotoIds(db: Db, holderId: string): Promise<string[]> {
  return (await loadPhotoIds(db, [holderId]))(holderId);
}

/**
 * Sets which photos a member, item, message or swap shows. A photo's plain address works while
 * some holder shows it as `public`, and its 30 days to the sweep start when none shows it at all.
 */
export async function setAttachments(
  { db, now }: Write,
  holderId: string,
  publicIds: string[],
  visibility: 'public' | 'signed',
): Promise<void> {
  const before = await db
    .deleteFrom('attachments')
    .where('holderId', '=', holderId)
    .returning('publicId')
    .execute();
  const isPublic = flag(visibility === 'public');
  const rows = [...new Set(publicIds)].map((publicId, position) => ({
    holderId,
    publicId,
    position,
    isPublic,
  }));
  if (rows.length > 0) await db.insertInto('attachments').values(rows).execute();

  const affected = [...before, ...rows].map((row) => row.publicId);
  if (affected.length === 0) return;
  await db
    .updateTable('uploads')
    .set((eb) => {
      const holders = eb
        .selectFrom('attachments')
        .whereRef('attachments.publicId', '=', 'uploads.publicId');
      return {
        isPublic: eb.fn.coalesce(
          holders.select((held) => held.fn.max('attachments.isPublic').as('any')),
          eb.lit(0),
        ),
        unattachedAt: eb
          .case()
          .when(eb.exists(holders.select('holderId')))
          .then(null)
          .else(eb.lit(now))
          .end(),
      };
    })
    .where('publicId', 'in', affected)
    .execute();
}
