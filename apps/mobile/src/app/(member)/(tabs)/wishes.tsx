export { WishesScreen as default } from '@/features/wishes/WishesScreen';
