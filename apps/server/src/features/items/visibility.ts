import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { notBlocked } from '../members/blocks.ts';

// Written out, not bound: only then do both databases use the partial indexes.
const OWNER_PRESENT = sql`items."ownerAbsent" = 0`;
export const IS_LISTED = sql<SqlBool>`items.status = 'swappable' and ${OWNER_PRESENT}`;
const WAS_LISTED = sql`items.status in ('swappable', 'in_swap', 'swapped') and ${OWNER_PRESENT}`;

export const ownerVisibleTo = (viewerId: string) => notBlocked(viewerId, 'items.ownerId');

/**
 * Who may see another member's item. `listed` is what the Table shows and a request can name;
 * `opened` adds items that have left it through a swap, so that old links still open.
 */
export function visibleTo(
  viewerId: string,
  as: 'listed' | 'opened' = 'listed',
): RawBuilder<SqlBool> {
  return sql`(${as === 'listed' ? IS_LISTED : WAS_LISTED} and ${ownerVisibleTo(viewerId)})`;
}
