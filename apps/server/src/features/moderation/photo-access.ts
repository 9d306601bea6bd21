import type { Write } from '../../kernel/context.ts';
import { getUser } from '../members/queries.ts';

/** A member's photos keep their plain addresses only where no moderator has put them out of sight. */
export async function updatePhotoAccess({ db }: Write, memberId: string): Promise<void> {
  const items = db.selectFrom('items').select('id').where('ownerId', '=', memberId);
  // A union, since with `or` PostgreSQL reads every attachment there is.
  const member = db.selectFrom('users').select('id').where('id', '=', memberId);
  const attachments = db.updateTable('attachments');
  await attachments.set({ isPublic: 0 }).where('holderId', 'in', items.unionAll(member)).execute();
  await db.updateTable('uploads').set({ isPublic: 0 }).where('ownerId', '=', memberId).execute();
  if ((await getUser(db, memberId)).status !== 'active') return;

  await attachments
    .set({ isPublic: 1 })
    .where('holderId', 'in', items.where('status', '<>', 'hidden').unionAll(member))
    .execute();
  await db
    .updateTable('uploads')
    .set({ isPublic: 1 })
    .where('ownerId', '=', memberId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('attachments')
          .select('holderId')
          .whereRef('attachments.publicId', '=', 'uploads.publicId')
          .where('attachments.isPublic', '=', 1),
      ),
    )
    .execute();
}
