export { NewItemScreen as default } from '@/features/editor/NewItemScreen';
