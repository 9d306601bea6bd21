import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { notBlocked } from '../members/blocks.ts';

/**
 * Who may see another member's item. `listed` is what the Table shows and a request can name;
 * `opened` adds items that have left it through a swap, so that old links still open.
 * The status is written out, not bound: only then do both databases use the partial indexes.
 */
export function visibleTo(
  viewerId: string,
  as: 'listed' | 'opened' = 'listed',
): RawBuilder<SqlBool> {
  const status = as === 'listed' ? sql`= 'swappable'` : sql`in ('swappable', 'in_swap', 'swapped')`;
  return sql`(items.status ${status} and items."ownerAbsent" = 0
    and ${notBlocked(viewerId, 'items.ownerId')})`;
}
