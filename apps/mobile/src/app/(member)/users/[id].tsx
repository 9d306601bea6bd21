export { ProfileScreen as default } from '@/features/members/ProfileScreen';
