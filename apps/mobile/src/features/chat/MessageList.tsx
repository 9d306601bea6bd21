import { chatApi, type Message } from '@puzzle-swap/domain/chat';
import { HOUR } from '@puzzle-swap/domain/core';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Queued } from '@/platform/outbox';
import { useApiMutation, useIsOnline } from '@/platform/queries';
import { useIsInSight } from '@/platform/use-is-in-sight';
import { Unloaded } from '@/ui/States';
import { space } from '@/ui/theme';
import { MessageBubble } from './MessageBubble';
import { type MessageWrite, useUnsentMessages } from './send-message';
import { UnsentMessage } from './UnsentMessage';
import { useMessages } from './use-messages';

type Line = Message | Queued<MessageWrite>;

function followsSilence({ createdAt }: Message, previous: Line | undefined): boolean {
  const since = previous && 'seq' in previous ? Date.parse(previous.createdAt) : 0;
  return Date.parse(createdAt) - since > HOUR;
}

function useMarkRead(swapId: string, seq: number | undefined): void {
  const { mutate } = useApiMutation(chatApi.markRead, {
    invalidates: [swapsApi.badges, swapsApi.list, swapsApi.get],
  });
  const [isInSight, isOnline] = [useIsInSight(), useIsOnline()];
  useEffect(() => {
    if (seq && isInSight && isOnline) mutate({ params: { id: swapId }, body: { seq } });
  }, [swapId, seq, isInSight, isOnline, mutate]);
}

interface MessageListProps {
  swapId: string;
  textOf(message: Message): string;
}

export function MessageList({ swapId, textOf }: MessageListProps) {
  const { query, loadOlder } = useMessages(swapId);
  const messages = query.data;
  const unsent = useUnsentMessages(swapId, messages);
  const lines = useMemo(() => [...(messages ?? []), ...unsent].reverse(), [messages, unsent]);
  useMarkRead(swapId, messages?.at(-1)?.seq);

  const list = useRef<FlatList<Line>>(null);
  const lastWaiting = unsent.filter(({ refusal }) => !refusal).at(-1)?.id;
  useEffect(() => {
    if (lastWaiting) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastWaiting]);

  if (!messages && unsent.length === 0) return <Unloaded query={query} />;
  return (
    <FlatList
      inverted
      ref={list}
      data={lines}
      keyExtractor={(line) => line.id}
      keyboardShouldPersistTaps="handled"
      windowSize={4}
      onEndReached={loadOlder}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: line, index }) =>
        'seq' in line ? (
          <MessageBubble
            message={line}
            text={textOf(line)}
            isStamped={followsSilence(line, lines[index + 1])}
          />
        ) : (
          <UnsentMessage write={line} isLast={line.id === lastWaiting} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 120 },
  // The list is upside down, so this starts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
