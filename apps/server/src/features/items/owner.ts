import { flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { getUser, type User } from '../members/queries.ts';
import { placeOf } from '../places/place.ts';

/** What an item copies from its owner, so that the Table needs no join. */
export function ownerColumns(owner: User) {
  return { ...placeOf(owner), ownerAbsent: flag(owner.status !== 'active' || owner.away === 1) };
}

export async function followOwner(
  { db }: Write,
  { memberId }: { memberId: string },
): Promise<void> {
  const columns = ownerColumns(await getUser(db, memberId));
  await db
    .updateTable('items')
    .set((eb) => ({ ...columns, revision: eb('revision', '+', 1) }))
    .where('ownerId', '=', memberId)
    .execute();
}
