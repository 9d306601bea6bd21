import type { Row } from '../../db/tables/index.ts';
import type { Event } from '../../kernel/context.ts';

type ItemEvent = Event<{ item: Row<'items'> }>;

/** The item has just become swappable. */
export const itemListed: ItemEvent = { name: 'itemListed' };

/** A swappable item stays so, but what it says or shows is different. */
export const itemChanged: ItemEvent = { name: 'itemChanged' };

/** A swappable item has been kept, deleted or hidden. */
export const itemWithdrawn: ItemEvent = { name: 'itemWithdrawn' };

/** The item has gone to its next home. */
export const itemHandedOver: ItemEvent = { name: 'itemHandedOver' };
