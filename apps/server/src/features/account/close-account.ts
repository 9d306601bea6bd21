import { accountErrors } from '@puzzle-swap/domain/account';
import { sql } from 'kysely';
import type { Write } from '../../kernel/context.ts';
import type { Job } from '../../kernel/feature.ts';
import { isClaimable } from '../auth/accounts.ts';
import { barAddress } from '../auth/admission.ts';
import { endSessions } from '../auth/sessions.ts';
import { memberPresenceChanged } from '../members/events.ts';
import type { User } from '../members/queries.ts';
import { openSwapsOf } from '../swaps/inbox.ts';
import { closeQuietly } from '../swaps/transitions.ts';

/** Everything that others can notice happens now. The job erases the rest. */
export async function closeAccount(write: Write, member: User): Promise<void> {
  const { db } = write;
  const memberId = member.id;
  const open = await openSwapsOf(write, memberId);
  if (open.some((swap) => swap.state !== 'pending')) throw accountErrors.swap_underway();

  if (member.status === 'suspended' && member.email && !isClaimable(member))
    await barAddress(write, memberId, member.email);
  await db.deleteFrom('codes').where('userId', '=', memberId).execute();
  await db
    .updateTable('users')
    .set({ status: 'deleting', email: null, nameKey: null, isModerator: 0 })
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

/** An account whose address was claimed by its real owner is unreachable once its sign-ins run out. */
export const closeUnreachableAccounts: Job = (context) =>
  context.write(async (write) => {
    const signedIn = write.db
      .selectFrom('sessions')
      .innerJoin('refreshTokens', 'sessionId', 'sessions.id')
      .select('userId');
    const members = await write.db
      .selectFrom('users')
      .selectAll()
      .where('email', 'is', null)
      .where('status', '<>', 'deleting')
      .where((eb) => eb.not(eb.exists(signedIn.where(sql.ref('userId'), '=', eb.ref('users.id')))))
      .execute();
    for (const member of members) {
      if ((await openSwapsOf(write, member.id)).length === 0) await closeAccount(write, member);
    }
  });
