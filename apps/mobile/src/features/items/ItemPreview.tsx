import type { Page } from '@puzzle-swap/domain/core';
import { type ItemCard, itemsApi } from '@puzzle-swap/domain/items';
import {
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { kindOf, whereIs } from './labels';

function findOnTable(client: QueryClient, id: string): ItemCard | undefined {
  return client
    .getQueriesData<InfiniteData<Page<ItemCard>>>({ queryKey: [itemsApi.table.path] })
    .flatMap(([, table]) => table?.pages ?? [])
    .flatMap((page) => page.items)
    .find((card) => card.id === id);
}

/** Stands in for an item that has not loaded. Offline, it shows what the item's card holds. */
export function ItemPreview({ id, query }: { id: string; query: UseQueryResult }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const card = query.isPaused ? findOnTable(client, id) : undefined;
  return (
    <Screen title="" footer={card && <Button disabled label={t('common.needsNetwork')} />}>
      {card && (
        <>
          <Picture photo={card.photos[0]} style={styles.photo} />
          <Text variant="title">{card.title}</Text>
          <Row wrap>
            {[...kindOf(t, card), whereIs(t, card)].map((label) => (
              <Tag key={label} label={label} />
            ))}
            {card.condition && <Tag kind="brand" label={t(`items.conditions.${card.condition}`)} />}
          </Row>
          <Text tone="muted">{t('items.restWhenOnline')}</Text>
        </>
      )}
      {!card && <Unloaded query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 7 / 6, width: '100%', maxHeight: 400, borderRadius: radius.card },
});
