export { SignUpScreen as default } from '@/features/auth/CredentialsScreen';
