export { DraftsScreen as default } from '@/features/editor/DraftsScreen';
