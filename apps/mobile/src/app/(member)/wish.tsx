export { WishListingsScreen as default } from '@/features/wishes/WishListingsScreen';
