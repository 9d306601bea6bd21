import { chatApi, type Message } from '@puzzle-swap/domain/chat';
import { HOUR } from '@puzzle-swap/domain/core';
import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { call } from '@/platform/api';
import { keyOf } from '@/platform/queries';

const keyOfThread = (id: string) => keyOf(chatApi.messages, { params: { id } });

export const heldMessages = (client: QueryClient, swapId: string) =>
  client.getQueryData<Message[]>(keyOfThread(swapId)) ?? [];

function merged(held: Message[], more: Message[]): Message[] {
  const bySeq = new Map([...held, ...more].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Sequence numbers have no gaps, so neither has a run that spans as many as it holds. */
function isUnbroken(messages: Message[]): boolean {
  return (messages.at(-1)?.seq ?? 0) - (messages[0]?.seq ?? 1) + 1 === messages.length;
}

/** News that a moderator has changed an earlier message, whose held copy must then go. */
function bringsRuling(held: Message[], more: Message[]): boolean {
  const last = held.at(-1)?.seq ?? 0;
  return more.some(
    ({ seq, kind, body }) =>
      seq > last &&
      kind === 'system' &&
      (body === 'message_removed' || body === 'message_restored'),
  );
}

/** When each thread's latest page was last loaded whole. Its photos' links expire. */
const loadedAt = new WeakMap<QueryClient, Map<string, number>>();

async function load(client: QueryClient, id: string, signal: AbortSignal): Promise<Message[]> {
  const page = async (query: { after?: number }) =>
    (await call(chatApi.messages, { params: { id }, query }, { signal })).items;
  const times = loadedAt.get(client) ?? new Map<string, number>();
  const isRecent = (times.get(id) ?? 0) > Date.now() - HOUR;

  const before = heldMessages(client, id);
  const after = before.at(-1)?.seq;
  if (isRecent && after && isUnbroken(before) && (await page({ after })).length === 0) {
    return heldMessages(client, id);
  }

  const latest = await page({});
  loadedAt.set(client, times.set(id, Date.now()));
  const held = heldMessages(client, id);
  const all = merged(held, latest);
  // What lies before a gap is dropped, and comes again when the member scrolls back.
  const first = latest[0]?.seq ?? 0;
  const isSound = isRecent && isUnbroken(all) && !bringsRuling(held, latest);
  return isSound ? all : all.filter(({ seq }) => seq >= first);
}

/** A thread's latest messages, oldest first. */
export function threadOf(swapId: string) {
  return queryOptions({
    queryKey: keyOfThread(swapId),
    queryFn: ({ client, signal }) => load(client, swapId, signal),
    // Messages keep their identity through `merged`, and a long thread is slow to compare.
    structuralSharing: false,
  });
}

/** Asks for what was missed. A reply already on its way may be older than the news. */
export async function catchUp(client: QueryClient, swapId: string): Promise<void> {
  const thread = { queryKey: keyOfThread(swapId) };
  if (client.isFetching(thread)) await client.refetchQueries(thread, { cancelRefetch: false });
  await client.invalidateQueries(thread, { cancelRefetch: false });
}

/** Takes in messages from the socket, from a send or from an older page. */
export function receive(client: QueryClient, swapId: string, messages: Message[]): void {
  const held = heldMessages(client, swapId);
  const all = merged(held, messages);
  const isRuling = bringsRuling(held, messages);
  if (isRuling) loadedAt.get(client)?.delete(swapId);
  const isLoaded = client.getQueryData(keyOfThread(swapId)) !== undefined;
  if (isLoaded) client.setQueryData(keyOfThread(swapId), all);
  if (!isLoaded || !isUnbroken(all) || isRuling) void catchUp(client, swapId);
}
