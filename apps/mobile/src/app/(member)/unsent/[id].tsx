export { RefusedItemScreen as default } from '@/features/editor/RefusedItemScreen';
