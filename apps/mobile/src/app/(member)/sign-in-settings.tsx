export { SignInSettingsScreen as default } from '@/features/auth/SignInSettingsScreen';
