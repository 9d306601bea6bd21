export { SwapsScreen as default } from '@/features/swaps/SwapsScreen';
