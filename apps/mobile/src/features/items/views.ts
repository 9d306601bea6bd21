import { itemsApi } from '@puzzle-swap/domain/items';
import { swapsApi } from '@puzzle-swap/domain/swaps';

/** What is out of date once one of the member's items has changed. */
export const OWN_ITEM_VIEWS = [
  itemsApi.box,
  itemsApi.boxCounts,
  itemsApi.drafts,
  itemsApi.get,
  itemsApi.ofMember,
  swapsApi.openItems,
];
