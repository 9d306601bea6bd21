import { useTranslation } from 'react-i18next';
import { Column } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { HostContact } from './HostContact';

function Page({ name }: { name: 'rules' | 'privacy' }) {
  const { t } = useTranslation();
  const sections = Object.values<{ heading: string; text: string }>(
    t(`legal.${name}.sections`, { returnObjects: true }),
  );
  return (
    <Screen title={t(`legal.${name}.title`)}>
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text variant="heading">{heading}</Text>
          <Text>{text}</Text>
        </Column>
      ))}
      <HostContact />
    </Screen>
  );
}

export const RulesScreen = () => <Page name="rules" />;
export const PrivacyScreen = () => <Page name="privacy" />;

export function ContactScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.contact')}>
      <Text>{t('legal.whenToContact')}</Text>
      <HostContact />
    </Screen>
  );
}
