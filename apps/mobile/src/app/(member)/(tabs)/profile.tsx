export { OwnProfileScreen as default } from '@/features/members/OwnProfileScreen';
