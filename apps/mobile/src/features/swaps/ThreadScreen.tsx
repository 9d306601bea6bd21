import { chatApi } from '@puzzle-swap/domain/chat';
import { type Swap, swapsApi } from '@puzzle-swap/domain/swaps';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { BlockButton } from '@/features/blocks/BlockButton';
import { Composer } from '@/features/chat/Composer';
import { MessageBubble } from '@/features/chat/MessageBubble';
import { useMessages } from '@/features/chat/use-messages';
import { MemberRow } from '@/features/members/MemberRow';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { SwapSummary } from './SwapSummary';
import { messageText } from './sentences';

function Thread({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const { id } = swap;
  const { query, loadOlder } = useMessages(id);
  const newestFirst = useMemo(() => query.data && [...query.data].reverse(), [query.data]);
  const { mutate: markRead } = useApiMutation(chatApi.markRead, {
    invalidates: [swapsApi.badges, swapsApi.list, swapsApi.get],
  });
  const [seq, isFocused] = [newestFirst?.[0]?.seq, useIsFocused()];

  useEffect(() => {
    if (seq && isFocused) markRead({ params: { id }, body: { seq } });
  }, [id, seq, isFocused, markRead]);

  const footer = swap.canMessage ? (
    <Composer swapId={id} />
  ) : (
    <Text tone="muted" centered>
      {t('chat.errors.thread_closed')}
    </Text>
  );
  return (
    <Screen
      scroll={false}
      title={<MemberRow compact member={swap.partner} />}
      actions={<BlockButton member={swap.partner} />}
      footer={footer}
    >
      <ScrollView style={styles.summary} contentContainerStyle={styles.padded}>
        <SwapSummary swap={swap} />
      </ScrollView>
      {newestFirst ? (
        <FlatList
          inverted
          data={newestFirst}
          keyExtractor={(message) => message.id}
          onEndReached={loadOlder}
          style={styles.messages}
          contentContainerStyle={[styles.padded, styles.fromTop]}
          renderItem={({ item }) => (
            <MessageBubble
              message={item}
              text={messageText(t, item, swap)}
              isOwn={item.senderId !== swap.partner.id}
            />
          )}
        />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const swap = useApiQuery(swapsApi.get, { params: { id } });
  if (swap.data) return <Thread key={id} swap={swap.data} />;
  return (
    <Screen title="">
      <Unloaded query={swap} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It gives way to the chat on a small screen, or when the keyboard is up.
  summary: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  messages: { flex: 1 },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  fromTop: { flexGrow: 1, justifyContent: 'flex-end' },
});
