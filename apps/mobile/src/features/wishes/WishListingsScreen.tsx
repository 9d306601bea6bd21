import { itemsApi, tableFiltersSchema } from '@puzzle-swap/domain/items';
import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemRow } from '@/features/items/ItemRow';
import { whereIs } from '@/features/items/labels';
import { useApiPages } from '@/platform/queries';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { space } from '@/ui/theme';

/** What meets a loose wish now. Its filters are the address's parameters, as in the API. */
export function WishListingsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ title?: string }>();
  const listings = useApiPages(itemsApi.table, {
    query: tableFiltersSchema.safeParse(params).data ?? {},
  });
  return (
    <Screen scroll={false} title={params.title ?? ''}>
      <PagedList
        query={listings}
        data={listings.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={{ marginBottom: space.sm }}>
            <ItemRow item={item} detail={whereIs(t, item)} />
          </View>
        )}
        contentContainerStyle={{ padding: space.lg }}
        empty={<Empty icon={Heart} message={t('wishes.willAlert')} />}
      />
    </Screen>
  );
}
