import { moderationApi } from '@puzzle-swap/domain/moderation';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useReadsTopic } from '@/features/notifications/use-unread-topic';
import { useApiPages } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { space } from '@/ui/theme';
import { SanctionText } from './SanctionText';

export function DecisionsScreen() {
  const { t } = useTranslation();
  const sanctions = useApiPages(moderationApi.sanctions, { query: {} });
  useReadsTopic('decisions');
  return (
    <Screen
      scroll={false}
      title={t('moderation.decisions')}
      footer={
        <Button kind="soft" label={t('legal.contact')} onPress={() => router.push('/contact')} />
      }
    >
      <PagedList
        query={sanctions}
        data={sanctions.data}
        keyExtractor={(sanction) => sanction.id}
        renderItem={({ item }) => (
          <Card style={{ marginBottom: space.sm }}>
            <SanctionText sanction={item} />
          </Card>
        )}
        contentContainerStyle={{ padding: space.lg }}
        empty={<Empty icon={ShieldCheck} message={t('moderation.noDecisions')} />}
      />
    </Screen>
  );
}
