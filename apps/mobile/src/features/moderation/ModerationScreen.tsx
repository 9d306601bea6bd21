import { type Case, moderationApi } from '@puzzle-swap/domain/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReadsTopic } from '@/features/notifications/use-unread-topic';
import { useApiPages } from '@/platform/queries';
import { Segmented } from '@/ui/Choices';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { space } from '@/ui/theme';
import { CaseCard } from './CaseCard';
import { DecisionSheet, type Intent } from './DecisionSheet';
import { useOpenReports } from './use-open-reports';

export function ModerationScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<'open' | 'closed'>('open');
  const [deciding, setDeciding] = useState<{ report: Case; intent: Intent }>();
  const queue = useApiPages(moderationApi.queue, { query: { list } });
  const options = [
    { value: 'open' as const, label: t('moderation.open'), badge: useOpenReports() },
    { value: 'closed' as const, label: t('moderation.closed') },
  ];
  useReadsTopic('reports');
  return (
    <Screen scroll={false} title={t('moderation.title')}>
      <View style={{ paddingHorizontal: space.lg }}>
        <Segmented
          label={t('moderation.title')}
          options={options}
          value={list}
          onChange={setList}
        />
      </View>
      <PagedList
        key={list}
        query={queue}
        data={queue.data}
        keyExtractor={(report) => report.id}
        renderItem={({ item: report }) => (
          <CaseCard report={report} onIntent={(intent) => setDeciding({ report, intent })} />
        )}
        contentContainerStyle={{ padding: space.lg }}
        empty={<Empty icon={ShieldCheck} message={t('moderation.empty')} />}
      />
      {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(undefined)} />}
    </Screen>
  );
}
