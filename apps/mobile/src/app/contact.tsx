export { ContactScreen as default } from '@/features/legal/LegalScreens';
