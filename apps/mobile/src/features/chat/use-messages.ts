import { pathOf } from '@puzzle-swap/client';
import { chatApi, type Message, type ThreadFrame, threadStream } from '@puzzle-swap/domain/chat';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { call } from '@/platform/api';
import { keyOf } from '@/platform/queries';
import { POLL_INTERVAL, useStream } from '@/platform/stream';

/** A thread's messages, oldest first: from the socket while it is live, by polling when it is not. */
export function useMessages(swapId: string) {
  const client = useQueryClient();
  const params = { id: swapId };
  const queryKey = keyOf(chatApi.messages, { params });
  const held = () => client.getQueryData<Message[]>(queryKey) ?? [];

  function merged(more: Message[]): Message[] {
    const bySeq = new Map([...held(), ...more].map((message) => [message.seq, message]));
    return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  }

  async function catchUp(after: number | undefined): Promise<Message[]> {
    const { items } = await call(chatApi.messages, { params, query: { after } });
    const last = items.at(-1);
    return last ? [...items, ...(await catchUp(last.seq))] : [];
  }

  const isLive = useStream<ThreadFrame>(pathOf(threadStream, { params }), (frame) => {
    const isNext = frame.type === 'message' && frame.message.seq === (held().at(-1)?.seq ?? -1) + 1;
    if (isNext) client.setQueryData(queryKey, merged([frame.message]));
    // A new connection, or a gap: ask for whatever was missed.
    else if (frame.type !== 'read') void client.invalidateQueries({ queryKey });
  });

  const query = useQuery({
    queryKey,
    queryFn: async () => merged(await catchUp(held().at(-1)?.seq)),
    refetchInterval: !isLive && POLL_INTERVAL,
  });

  const olderCount = (query.data?.[0]?.seq ?? 1) - 1;
  const older = useMutation({
    mutationFn: () => call(chatApi.messages, { params, query: { cursor: String(olderCount) } }),
    onSuccess: ({ items }) => client.setQueryData(queryKey, merged(items)),
  });
  return { query, loadOlder: () => olderCount > 0 && !older.isPending && older.mutate() };
}
