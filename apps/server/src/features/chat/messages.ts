import type { Message } from '@puzzle-swap/domain/chat';
import type { Page } from '@puzzle-swap/domain/core';
import { readCursor } from '../../db/paging.ts';
import type { Read } from '../../kernel/context.ts';
import { getOwnSwap, type LoadedSwap } from '../swaps/queries.ts';
import { messageView } from '../swaps/views.ts';

export const MESSAGES_PER_PAGE = 40;

/** Sequence numbers have no gaps, so a page is a plain range of them. */
export async function messagesAfter(
  read: Read,
  swap: LoadedSwap,
  after: number,
  count = MESSAGES_PER_PAGE,
) {
  const rows = await read.db
    .selectFrom('messages')
    .selectAll()
    .where('swapId', '=', swap.id)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(count)
    .execute();
  return rows.map((row) => messageView(read, row, swap.parties));
}

export async function messagePage(
  read: Read,
  memberId: string,
  swapId: string,
  { after, cursor }: { after?: number; cursor?: string },
): Promise<Page<Message>> {
  const swap = await getOwnSwap(read, memberId, swapId);
  if (after !== undefined)
    return { items: await messagesAfter(read, swap, after), nextCursor: null };
  const last = cursor ? Number(readCursor(cursor, /^(\d{1,9})$/)[0]) : swap.lastSeq;
  const older = Math.max(0, last - MESSAGES_PER_PAGE);
  return {
    items: await messagesAfter(read, swap, older, last - older),
    nextCursor: older > 0 ? String(older) : null,
  };
}

export async function sentMessage(read: Read, id: string): Promise<Message> {
  const row = await read.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const parties = await read.db
    .selectFrom('swapParties')
    .selectAll()
    .where('swapId', '=', row.swapId)
    .orderBy('userId')
    .execute();
  return messageView(read, row, parties);
}
