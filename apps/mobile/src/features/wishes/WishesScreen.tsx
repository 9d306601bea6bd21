import { wishesApi } from '@puzzle-swap/domain/wishes';
import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpenCircles } from '@/features/circles/OpenCircles';
import { useReadsTopic, useUnreadCount } from '@/features/notifications/use-unread-topic';
import { useApiPages, useRefreshOnFocus } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Choices';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { MatchCard } from './MatchCard';
import { WishRow } from './WishRow';
import { WishSheet } from './WishSheet';

function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="muted" style={{ marginBottom: space.md }}>
      {t('wishes.privacy')}
    </Text>
  );
}

function Matches() {
  const { t } = useTranslation();
  const matches = useApiPages(wishesApi.matches, { query: {} });
  return (
    <PagedList
      query={matches}
      data={matches.data}
      keyExtractor={(match) => match.id}
      renderItem={({ item }) => <MatchCard match={item} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={OpenCircles}
      empty={
        <Empty icon={Sparkles} message={t('wishes.noMatches')}>
          <Button kind="soft" label={t('wishes.browse')} onPress={() => router.navigate('/')} />
        </Empty>
      }
    />
  );
}

function MyWishes() {
  const { t } = useTranslation();
  const wishes = useApiPages(wishesApi.list, { query: {} });
  useReadsTopic('wishes');
  return (
    <PagedList
      query={wishes}
      data={wishes.data}
      keyExtractor={(wish) => wish.id}
      renderItem={({ item }) => <WishRow wish={item} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={PrivacyNote}
      empty={<Empty icon={Heart} message={t('wishes.noWishes')} />}
    />
  );
}

export function WishesScreen() {
  const { t } = useTranslation();
  const view = useLocalSearchParams<{ view?: string }>().view === 'mine' ? 'mine' : 'matches';
  const [adding, setAdding] = useState(false);
  const matches = useApiPages(wishesApi.matches, { query: {} });
  const count = matches.data?.length
    ? ` · ${matches.data.length}${matches.hasNextPage ? '+' : ''}`
    : '';
  const options = [
    { value: 'matches', label: t('wishes.matches') + count },
    { value: 'mine', label: t('wishes.mine'), badge: useUnreadCount('wishes') },
  ];
  useRefreshOnFocus(wishesApi.matches.path);
  useRefreshOnFocus(wishesApi.list.path);

  function add(): void {
    router.setParams({ view: 'mine' });
    setAdding(true);
  }

  return (
    <Screen
      root
      scroll={false}
      title={t('common.tabs.wishes')}
      actions={
        <Button
          pill
          kind="soft"
          icon={Plus}
          label={t('wishes.addShort')}
          aria-label={t('wishes.add')}
          onPress={add}
        />
      }
    >
      <View style={styles.switcher}>
        <Segmented
          label={t('common.tabs.wishes')}
          options={options}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      </View>
      {view === 'mine' ? <MyWishes /> : <Matches />}
      {adding && <WishSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.lg },
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
