import { accountErrors } from '@puzzle-swap/domain/account';
import type { Write } from '../../kernel/context.ts';
import { endSessions } from '../auth/sessions.ts';
import { memberPresenceChanged } from '../members/events.ts';
import { closeQuietly } from '../swaps/closing.ts';
import { openSwapsOf } from '../swaps/inbox.ts';

/** Everything that others can notice happens now. The job erases the rest. */
export async function closeAccount(write: Write, memberId: string): Promise<void> {
  const { db } = write;
  const open = await openSwapsOf(write, memberId);
  if (open.some((swap) => swap.state !== 'pending')) throw accountErrors.swap_underway();

  await db
    .updateTable('users')
    .set({ status: 'deleting', email: null, nameKey: null })
    .where('id', '=', memberId)
    .execute();
  await db.updateTable('uploads').set({ isPublic: 0 }).where('ownerId', '=', memberId).execute();
  // Partners' notifications quote the member's name.
  const shared = db.selectFrom('swapParties').select('swapId').where('userId', '=', memberId);
  const parties = db.selectFrom('swapParties').select('userId').where('swapId', 'in', shared);
  await db
    .deleteFrom('notifications')
    .where('userId', 'in', parties)
    .where('swapId', 'in', shared)
    .execute();

  await closeQuietly(write, open);
  await write.emit(memberPresenceChanged, { memberId });
  await endSessions(write, memberId);
}
