import { circlesApi } from '@puzzle-swap/domain/circles';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { OWN_ITEM_VIEWS } from '@/features/items/views';

/** What is out of date once a swap has moved on. */
export const SWAP_VIEWS = [
  swapsApi.get,
  swapsApi.list,
  swapsApi.badges,
  circlesApi.get,
  circlesApi.open,
  ...OWN_ITEM_VIEWS,
];
