export { EditProfileScreen as default } from '@/features/members/ProfileForm';
