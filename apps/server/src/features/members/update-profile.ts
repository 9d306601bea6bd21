import { fold, type ParsedInput } from '@puzzle-swap/domain/core';
import { memberErrors, type membersApi } from '@puzzle-swap/domain/members';
import { flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { assertOwnUploads, setAttachments } from '../photos/attachments.ts';
import { resolveArea } from '../places/place.ts';
import { memberPresenceChanged } from './events.ts';
import type { User } from './queries.ts';

type Changes = ParsedInput<typeof membersApi.updateMe>['body'];

async function claimName({ db }: Write, memberId: string, displayName: string) {
  const nameKey = fold(displayName);
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where('nameKey', '=', nameKey)
    .executeTakeFirst();
  if (holder && holder.id !== memberId) throw memberErrors.name_taken('displayName');
  return { displayName, nameKey };
}

async function attachAvatar(write: Write, memberId: string, avatar: { publicId: string } | null) {
  const publicIds = avatar ? [avatar.publicId] : [];
  await assertOwnUploads(write.db, memberId, publicIds, 'avatar');
  await setAttachments(write, memberId, publicIds, 'public');
  return { avatarId: avatar?.publicId ?? null };
}

export async function updateProfile(write: Write, member: User, changes: Changes): Promise<void> {
  const { displayName, avatar, area, away, language = member.language } = changes;
  const columns = {
    language,
    ...(displayName !== undefined && (await claimName(write, member.id, displayName))),
    ...(avatar !== undefined && (await attachAvatar(write, member.id, avatar))),
    ...(away !== undefined && { away: flag(away) }),
    ...(area && resolveArea(area)),
  };
  await write.db.updateTable('users').set(columns).where('id', '=', member.id).execute();
  if (area || away !== undefined) await write.emit(memberPresenceChanged, { memberId: member.id });
}
