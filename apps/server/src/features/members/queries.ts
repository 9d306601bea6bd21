import { errors } from '@puzzle-swap/domain/core';
import { oneOf } from '../../db/one-of.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import { notBlocked } from './blocks.ts';

export type User = Row<'users'>;

export function getUser(db: Db, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.not_found());
}

/** Loads several members in one query, and returns the function that looks one up. */
export async function loadUsers(db: Db, ids: string[]): Promise<(id: string) => User> {
  const rows =
    ids.length > 0
      ? await db
          .selectFrom('users')
          .selectAll()
          .where(oneOf(db, 'id', ids))
          .execute()
      : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const user = byId.get(id);
    if (!user) throw new Error(`Member ${id} was not loaded`);
    return user;
  };
}

/** A member whose profile the viewer may open. */
export function getVisibleUser(db: Db, viewerId: string, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'active')
    .where('displayName', '<>', '')
    .where(notBlocked(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() => errors.not_found());
}
