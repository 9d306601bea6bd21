export { ThreadScreen as default } from '@/features/swaps/ThreadScreen';
