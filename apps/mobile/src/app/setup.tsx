export { SetupScreen as default } from '@/features/members/ProfileForm';
