import { swapsApi } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueued } from '@/platform/outbox';
import { useApiQuery } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme';
import { BoxActions, DraftsNotice } from './BoxActions';
import { BoxRow, SelectableRow, UnsavedRow } from './BoxRow';
import { type BoxLine, boxLines } from './box-lines';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { saveItem, withPendingEdits } from './save-item';
import { useBox } from './use-box';
import { useSelection } from './use-selection';

export function BoxScreen() {
  const { t } = useTranslation();
  const [q, setSearch] = useState('');
  const { query, items, counts, total } = useBox(q);
  const writes = useQueued(saveItem);
  const inSwaps = useApiQuery(swapsApi.openItems, {}).data?.items ?? [];
  const selection = useSelection(query, items);
  const { selected } = selection;
  const lines = useMemo(() => boxLines(items, counts, writes), [items, counts, writes]);

  function renderLine(line: BoxLine) {
    if (line.type === 'unsaved') return <UnsavedRow write={line.write} />;
    if (line.type === 'heading') {
      const parts = [t(`items.groups.${line.id}`), line.count && t('items.count', line)];
      return (
        <Text variant="heading" style={styles.line}>
          {parts.filter(Boolean).join(' · ')}
        </Text>
      );
    }
    const item = withPendingEdits(line.item, writes);
    const toggle = () => selection.toggle(item.id);
    if (selected) {
      return <SelectableRow item={item} checked={selected.has(item.id)} onPress={toggle} />;
    }
    const swaps = inSwaps.filter(({ itemId }) => itemId === item.id);
    return <BoxRow item={item} swaps={swaps} onLongPress={toggle} />;
  }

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
      areRequested={inSwaps.some(({ itemId }) => selected.has(itemId))}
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
        renderItem={({ item }) => <View style={styles.line}>{renderLine(item)}</View>}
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  list: { paddingHorizontal: space.lg, paddingBottom: 88 },
  line: { paddingTop: space.sm },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.card,
  },
});
