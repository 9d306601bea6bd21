import { useTranslation } from 'react-i18next';
import { useCommunity } from '@/features/auth/use-community';
import { Card } from '@/ui/Card';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';

export function HostContact() {
  const { t } = useTranslation();
  const community = useCommunity();
  if (!community.data) return <Unloaded query={community} />;
  return (
    <Card>
      <Text variant="strong">{t('legal.host')}</Text>
      <Text selectable>{community.data.hostContact ?? t('legal.noContact')}</Text>
    </Card>
  );
}
