import { type ItemCard, isEditable, itemsApi } from '@puzzle-swap/domain/items';
import { type ItemInSwap, swapsApi } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useApiPages, useApiQuery } from '@/platform/queries';
import { IconButton } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { Toggle } from '@/ui/Toggle';
import { radius, space } from '@/ui/theme';
import { ItemRow } from './ItemRow';
import { OWN_ITEM_VIEWS } from './views';

function BoxRow({ item, swaps }: { item: ItemCard; swaps: ItemInSwap[] }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const update = useApiMutation(itemsApi.update, { invalidates: OWN_ITEM_VIEWS });
  const [swap] = swaps;

  function setSwappable(swappable: boolean): void {
    const body = { status: swappable ? 'swappable' : 'kept' } as const;
    update.mutate(
      { params: { id: item.id }, body },
      { onError: (error) => showToast(errorText(error)) },
    );
  }

  if (item.status === 'in_swap' && swap) {
    return (
      <ItemRow item={item} detail={t('items.with', { name: swap.partnerName })}>
        {swap.yourTurn && <Tag kind="brand" label={t('swaps.yourTurn')} />}
      </ItemRow>
    );
  }
  // No switch while requests wait: one stray tap would close them all.
  const control = swap ? (
    <Tag kind="attention" label={t('items.requests', { count: swaps.length })} />
  ) : (
    <Toggle
      bare
      label={t('items.offerItem', { title: item.title })}
      value={item.status === 'swappable'}
      onChange={setSwappable}
    />
  );
  return <ItemRow item={item}>{isEditable(item.status) && control}</ItemRow>;
}

export function BoxScreen() {
  const { t } = useTranslation();
  const box = useApiPages(itemsApi.box, { query: {} });
  const counts = useApiQuery(itemsApi.boxCounts, {}).data;
  const inSwaps = useApiQuery(swapsApi.openItems, {}).data?.items ?? [];
  return (
    <Screen root scroll={false} title={t('items.boxTitle')}>
      <PagedList
        query={box}
        data={box.data}
        keyExtractor={(item) => item.id}
        contentContainerStyle={styles.list}
        empty={<Empty icon={Package} message={t('items.boxEmpty')} />}
        renderItem={({ item, index }) => (
          <Column gap="sm" style={styles.row}>
            {box.data?.[index - 1]?.status !== item.status && (
              <Text
                variant="heading"
                style={styles.row}
              >{`${t(`items.groups.${item.status}`)} · ${counts?.[item.status] ?? ''}`}</Text>
            )}
            <BoxRow item={item} swaps={inSwaps.filter(({ itemId }) => itemId === item.id)} />
          </Column>
        )}
      />
      <IconButton
        icon={Plus}
        label={t('editor.newTitle')}
        tone="onBrand"
        ground="brand"
        style={styles.add}
        onPress={() => router.push('/items/new')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: 88 },
  row: { paddingTop: space.sm },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.card,
  },
});
