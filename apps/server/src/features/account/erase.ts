import { emptyLog } from '../../db/sqlite.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { photoFolder } from '../photos/storage.ts';
import { NOWHERE } from '../places/place.ts';

/** Leaves a nameless row, so that partners keep their threads, counts and ratings. */
async function eraseRows({ db }: Write, id: string): Promise<void> {
  const swaps = db.selectFrom('swapParties').select('swapId').where('userId', '=', id);
  const photos = db.selectFrom('uploads').select('publicId').where('ownerId', '=', id);
  await db
    .updateTable('messages')
    .set({ photoId: null })
    .where('swapId', 'in', swaps)
    .where('photoId', 'in', photos)
    .execute();
  await db
    .updateTable('swapItems')
    .set({ coverId: null })
    .where('swapId', 'in', swaps)
    .where('coverId', 'in', photos)
    .execute();
  for (const table of ['uploads', 'items', 'imports'] as const)
    await db.deleteFrom(table).where('ownerId', '=', id).execute();
  for (const table of [
    'credentials',
    'sessions',
    'notifications',
    'notificationSettings',
    'idempotencyKeys',
    'wishes',
    'wishAlerts',
    'dismissedMatches',
  ] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: id, blockedId: id }))
    .execute();
  await db
    .updateTable('users')
    .set({ ...NOWHERE, displayName: '', avatarId: null })
    .where('id', '=', id)
    .execute();
}

export async function eraseClosedAccounts(context: Context): Promise<void> {
  // The credentials go with the rest, so they mark who is still to be erased.
  const closed = await context.db
    .selectFrom('users')
    .innerJoin('credentials', 'userId', 'id')
    .select('id')
    .where('status', '=', 'deleting')
    .execute();
  for (const { id } of closed) {
    // Files first: after a crash in between, the next run still finds the member.
    await context.files.remove(photoFolder(id));
    await context.write((write) => eraseRows(write, id));
  }
  // SQLite zeroes deleted rows, but its log holds the old pages until it is emptied.
  if (!context.config.DATABASE_URL) await emptyLog(context.db);
}
