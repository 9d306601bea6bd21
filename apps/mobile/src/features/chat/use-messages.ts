import { pathOf } from '@puzzle-swap/client';
import { chatApi, type ThreadFrame, threadStream } from '@puzzle-swap/domain/chat';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { call } from '@/platform/api';
import { POLL_INTERVAL, useStream } from '@/platform/stream';
import { catchUp, receive, threadOf } from './thread';

/** A socket can die without a word, so a live thread still checks now and then. */
const CHECK_INTERVAL = 10 * POLL_INTERVAL;

/** A thread's messages, oldest first: from the socket while it is live, by polling when it is not. */
export function useMessages(swapId: string) {
  const client = useQueryClient();
  const params = { id: swapId };

  const isLive = useStream<ThreadFrame>(pathOf(threadStream, { params }), (frame) => {
    if (frame.type === 'message') receive(client, swapId, [frame.message]);
    if (frame.type === 'ready') void catchUp(client, swapId);
  });
  const query = useQuery({
    ...threadOf(swapId),
    refetchInterval: isLive ? CHECK_INTERVAL : POLL_INTERVAL,
  });

  const olderCount = (query.data?.[0]?.seq ?? 1) - 1;
  const older = useMutation({
    mutationFn: () => call(chatApi.messages, { params, query: { cursor: String(olderCount) } }),
    onSuccess: ({ items }) => receive(client, swapId, items),
  });
  return { query, loadOlder: () => olderCount > 0 && !older.isPending && older.mutate() };
}
