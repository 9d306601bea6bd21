import { type ItemCard, itemsApi, type TableFilters } from '@puzzle-swap/domain/items';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SaveSearchButton } from '@/features/wishes/SaveSearchButton';
import { useApiPages, useRefreshOnFocus } from '@/platform/queries';
import { useRemembered } from '@/platform/use-remembered';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Choices';
import { Column, Row } from '@/ui/Layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { space } from '@/ui/theme';
import { countFilters } from './FilterFields';
import { FilterSheet } from './FilterSheet';
import { ItemTile, TILE_MARGIN } from './ItemTile';
import { SearchField } from './SearchField';

const NEAR_ME: TableFilters = { scope: 'near' };
const WINDOW_PER_COLUMN = 280;

const renderTile = ({ item }: { item: ItemCard }) => <ItemTile item={item} />;

function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const fewest = width / fontScale < WINDOW_PER_COLUMN ? 1 : 2;
  return Math.max(fewest, Math.min(5, Math.floor(width / fontScale / WINDOW_PER_COLUMN)));
}

export function TableScreen() {
  const { t } = useTranslation();
  const [remembered, setFilters] = useRemembered('filters', NEAR_ME);
  const [filtering, setFiltering] = useState(false);
  const [q, setSearch] = useState('');
  const filters = remembered ?? NEAR_ME;
  const query = { ...filters, ...(q && { q }) };
  const table = useApiPages(
    itemsApi.table,
    { query },
    { enabled: remembered !== undefined, keepPrevious: q !== '' },
  );
  useRefreshOnFocus(itemsApi.table.path);
  const [columns, active] = [useColumns(), countFilters(filters)];
  const scopes = ['near', filters.scope === 'country' ? 'country' : 'world'] as const;
  const isNarrowed = active > 0 || filters.scope !== 'world';

  return (
    <Screen root wide scroll={false} title={t('items.tableTitle')}>
      <Column gap="sm" style={styles.controls}>
        <SearchField placeholder={t('items.searchTable')} onSearch={setSearch} />
        <Row wrap justify="space-between">
          <Segmented
            label={t('items.scope')}
            options={scopes.map((value) => ({ value, label: t(`items.scopes.${value}`) }))}
            value={filters.scope ?? 'near'}
            onChange={(scope) => setFilters({ ...filters, scope })}
          />
          <Button
            pill
            kind="soft"
            icon={Sliders}
            label={active ? `${t('items.filters')} · ${active}` : t('items.filters')}
            onPress={() => setFiltering(true)}
          />
        </Row>
        <SaveSearchButton filters={query} />
      </Column>
      <PagedList
        key={columns}
        query={table}
        topic={JSON.stringify(query)}
        data={table.data}
        numColumns={columns}
        keyExtractor={(item) => item.id}
        renderItem={renderTile}
        contentContainerStyle={styles.list}
        empty={
          <Empty
            icon={Puzzle}
            message={q && !isNarrowed ? t('items.noMatch', { q }) : t('items.tableEmpty')}
          >
            {isNarrowed && (
              <Button
                kind="soft"
                label={t(q ? 'items.searchEverywhere' : 'items.showAll')}
                onPress={() => setFilters({ scope: 'world' })}
              />
            )}
          </Empty>
        }
      />
      {filtering && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  list: { paddingHorizontal: space.lg - TILE_MARGIN, paddingBottom: space.lg },
});
