import { itemsApi, SCOPES, type TableFilters } from '@puzzle-swap/domain/items';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useApiPages, useRefreshOnFocus } from '@/platform/queries';
import { useRemembered } from '@/platform/use-remembered';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Choices';
import { Row } from '@/ui/Layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { space } from '@/ui/theme';
import { FilterSheet } from './FilterSheet';
import { ItemTile, TILE_MARGIN } from './ItemTile';

const NEAR_ME: TableFilters = { scope: 'near' };
const WINDOW_PER_COLUMN = 280;

export function TableScreen() {
  const { t } = useTranslation();
  const [remembered, setFilters] = useRemembered('filters', NEAR_ME);
  const [filtering, setFiltering] = useState(false);
  const filters = remembered ?? NEAR_ME;
  const table = useApiPages(
    itemsApi.table,
    { query: filters },
    { enabled: remembered !== undefined },
  );
  useRefreshOnFocus(itemsApi.table.path);
  const columns = Math.max(
    2,
    Math.min(5, Math.floor(useWindowDimensions().width / WINDOW_PER_COLUMN)),
  );
  const active = [
    filters.category?.length,
    filters.condition?.length,
    filters.minPieces ?? filters.maxPieces,
  ].filter(Boolean).length;

  return (
    <Screen root wide scroll={false} title={t('items.tableTitle')}>
      <Row
        wrap
        justify="space-between"
        style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}
      >
        <Segmented
          label={t('items.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`items.scopes.${value}`) }))}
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
      <PagedList
        key={JSON.stringify([columns, filters])}
        query={table}
        data={table.data}
        numColumns={columns}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemTile item={item} />}
        contentContainerStyle={{
          paddingHorizontal: space.lg - TILE_MARGIN,
          paddingBottom: space.lg,
        }}
        empty={
          <Empty icon={Puzzle} message={t('items.tableEmpty')}>
            <Button
              kind="soft"
              label={t('items.showAll')}
              onPress={() => setFilters({ scope: 'world' })}
            />
          </Empty>
        }
      />
      {filtering && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
