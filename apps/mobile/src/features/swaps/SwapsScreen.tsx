import {
  isTurnOf,
  SWAP_LISTS,
  type Swap,
  type SwapList,
  swapsApi,
} from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFromBlocked } from '@/features/blocks/is-from-blocked';
import { nameOf } from '@/features/members/labels';
import { useMe } from '@/platform/account';
import { useApiPages, useApiQuery } from '@/platform/queries';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/Choices';
import { Column, Row } from '@/ui/Layout';
import { PagedList } from '@/ui/PagedList';
import { Picture } from '@/ui/Picture';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { CountBadge, Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { messageText, stateOf } from './sentences';

function SwapRow({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const me = useMe();
  const state = stateOf({ ...swap, shipped: swap.shippedBy.length > 0 });
  const yourTurn = isTurnOf(swap, me.id, swap.partner);
  return (
    <Card style={{ marginBottom: space.sm }} onPress={() => router.push(`/swaps/${swap.id}`)}>
      <Row gap="md">
        <Picture photo={swap.requestedItems[0]?.photo} side={64} />
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={1}>
            {swap.requestedItems.map((item) => item.title).join(', ')}
          </Text>
          <Text
            variant="small"
            numberOfLines={1}
          >{`${t(`swaps.states.${state}`)} · ${nameOf(t, swap.partner)}`}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {isFromBlocked(swap.lastMessage, me)
              ? t('blocks.hidden')
              : messageText(t, swap.lastMessage, swap)}
          </Text>
          {yourTurn && (
            <Row style={{ marginTop: space.xs }}>
              <Tag kind="brand" label={t('swaps.yourTurn')} />
            </Row>
          )}
        </Column>
        <CountBadge count={swap.unreadCount} />
      </Row>
    </Card>
  );
}

export function SwapsScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<SwapList>('incoming');
  const swaps = useApiPages(swapsApi.list, { query: { list } });
  const badges = useApiQuery(swapsApi.badges, {}).data;
  const options = SWAP_LISTS.map((value) => ({
    value,
    label: t(`swaps.lists.${value}`),
    badge: badges?.[value],
  }));
  return (
    <Screen root scroll={false} title={t('common.tabs.swaps')}>
      <View style={{ paddingHorizontal: space.lg }}>
        <Segmented
          label={t('common.tabs.swaps')}
          options={options}
          value={list}
          onChange={setList}
        />
      </View>
      <PagedList
        key={list}
        query={swaps}
        data={swaps.data}
        keyExtractor={(swap) => swap.id}
        renderItem={({ item }) => <SwapRow swap={item} />}
        contentContainerStyle={{ padding: space.lg }}
        empty={<Empty icon={ArrowLeftRight} message={t(`swaps.empty.${list}`)} />}
      />
    </Screen>
  );
}
