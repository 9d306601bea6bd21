export { TableScreen as default } from '@/features/items/TableScreen';
