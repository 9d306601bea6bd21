export { RulesScreen as default } from '@/features/legal/LegalScreens';
