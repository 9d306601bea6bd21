export { BoxScreen as default } from '@/features/items/BoxScreen';
