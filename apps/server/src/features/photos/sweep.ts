import { DAY } from '@puzzle-swap/domain/core';
import type { Context } from '../../kernel/context.ts';
import { removePhotoFiles } from './storage.ts';

const UNUSED_FOR = 30 * DAY;

/** Goes by the upload rows: a file that the database does not know is never removed. */
export async function sweepUnusedPhotos(context: Context): Promise<void> {
  const unused = await context.write(({ db, now }) =>
    db
      .deleteFrom('uploads')
      .where('unattachedAt', '<', now - UNUSED_FOR)
      .returning(['publicId', 'ownerId'])
      .execute(),
  );
  for (const photo of unused) await removePhotoFiles(context, photo);
}
