import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/MenuRow';
import { Text } from '@/ui/Text';

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="small" tone="muted">
        {t('legal.agreement')}
      </Text>
      <LegalMenu />
    </Column>
  );
}

export function LegalMenu() {
  const { t } = useTranslation();
  return (
    <Card flush>
      <MenuRow
        icon={Handshake}
        label={t('legal.rules.title')}
        onPress={() => router.push('/rules')}
      />
      <MenuRow
        icon={Lock}
        label={t('legal.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
      <MenuRow icon={LifeBuoy} label={t('legal.contact')} onPress={() => router.push('/contact')} />
    </Card>
  );
}
