import { moderationApi } from '@puzzle-swap/domain/moderation';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '@/features/account/AccountMenu';
import { HostContact } from '@/features/legal/HostContact';
import { useApiPages } from '@/platform/queries';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SanctionText } from './SanctionText';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const sanctions = useApiPages(moderationApi.sanctions, { query: {} });
  const suspension = sanctions.data?.find(({ action }) => action === 'suspend_user');
  return (
    <Screen root title={t('moderation.suspendedTitle')}>
      <Text>{t('moderation.suspendedText')}</Text>
      {suspension ? (
        <Card>
          <SanctionText sanction={suspension} />
        </Card>
      ) : (
        <Unloaded query={sanctions} />
      )}
      <HostContact />
      <AccountMenu />
    </Screen>
  );
}
