import Languages from 'lucide-react-native/icons/languages';
import { setLanguage, useLanguage } from '@/i18n';
import { Button } from './Button';

// Named in its own language, for someone who cannot read the current one.
const OTHER = {
  en: { language: 'fr', name: 'Français' },
  fr: { language: 'en', name: 'English' },
} as const;

/** Switches a guest's language. A member's is part of their profile. */
export function LanguageButton() {
  const { language, name } = OTHER[useLanguage()];
  return (
    <Button pill kind="plain" icon={Languages} label={name} onPress={() => setLanguage(language)} />
  );
}
