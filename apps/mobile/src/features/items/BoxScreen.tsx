import { swapsApi } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueued } from '@/platform/outbox';
import { useApiQuery } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Text } from '@/ui/Text';
import { radius, space, useColors } from '@/ui/theme';
import { BoxActions, DraftsNotice } from './BoxActions';
import { BoxLineView } from './BoxLineView';
import { type BoxLine, boxLines } from './box-lines';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { saveItem } from './save-item';
import { useBox } from './use-box';
import { useSelection } from './use-selection';

function Box() {
  const { t } = useTranslation();
  const [q, setSearch] = useState('');
  const { query, items, counts, total } = useBox(q);
  const writes = useQueued(saveItem);
  const inSwaps = useApiQuery(swapsApi.openItems, {}).data?.items;
  const selection = useSelection(query, items);
  const { selected, toggle } = selection;
  const lines = useMemo(() => boxLines(items, counts, writes), [items, counts, writes]);

  const renderItem = useCallback(
    ({ item: line }: { item: BoxLine }) => (
      <BoxLineView
        line={line}
        writes={writes}
        inSwaps={inSwaps}
        checked={selected?.has(line.id)}
        onToggle={toggle}
      />
    ),
    [writes, inSwaps, selected, toggle],
  );

  const actions = selected ? (
    <>
      <Button
        pill
        kind="soft"
        label={t('items.selectAll')}
        busy={selection.isSelectingAll}
        onPress={selection.selectAll}
      />
      <IconButton icon={X} label={t('common.cancel')} onPress={selection.stop} />
    </>
  ) : (
    <BoxActions isEmpty={!total} onSelect={selection.start} />
  );
  const footer = selected && (
    <SelectionBar
      ids={[...selected]}
      areRequested={inSwaps?.some(({ itemId }) => selected.has(itemId)) ?? false}
      onDone={selection.stop}
    />
  );
  const title = selected ? (
    <Text variant="heading" aria-live="polite">
      {t('items.selected', { count: selected.size })}
    </Text>
  ) : (
    t('items.boxTitle')
  );
  return (
    <Screen root scroll={false} title={title} actions={actions} footer={footer}>
      {(Boolean(total) || q !== '') && (
        <View style={styles.search}>
          <SearchField placeholder={t('items.searchBox', { count: total })} onSearch={setSearch} />
        </View>
      )}
      <PagedList
        query={query}
        topic={q}
        data={lines}
        keyExtractor={(line) => line.id}
        getItemType={(line) => line.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={q || selected ? null : DraftsNotice}
        empty={
          q ? (
            <Empty icon={SearchX} message={t('items.noMatch', { q })} />
          ) : (
            <Empty icon={Package} message={t('items.boxEmpty')} />
          )
        }
        renderItem={renderItem}
      />
      {!selected && (
        <IconButton
          icon={Plus}
          label={t('editor.newTitle')}
          tone="onBrand"
          ground="brand"
          style={styles.add}
          onPress={() => router.push('/items/new')}
        />
      )}
    </Screen>
  );
}

/** Drawn in slices after the tap on its tab, rather than in one go during it. */
export function BoxScreen() {
  return useDeferredValue(true, false) ? <Box /> : <Paper />;
}

function Paper() {
  return <View style={{ flex: 1, backgroundColor: useColors().paper }} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  list: { paddingHorizontal: space.lg, paddingBottom: 88 },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.card,
  },
});
