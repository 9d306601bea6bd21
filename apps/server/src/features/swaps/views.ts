import type { Message } from '@puzzle-swap/domain/chat';
import { errors, toTimestamp } from '@puzzle-swap/domain/core';
import {
  allowedActions,
  CLOSED_THREAD_WRITABLE_FOR,
  partnerOf,
  REVIEW_WINDOW,
  type Swap,
  type SwapItem,
} from '@puzzle-swap/domain/swaps';
import type { Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { loadUsers, type User } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { signedPhoto } from '../photos/links.ts';
import { getOwnSwap, type LoadedSwap, partyOf } from './queries.ts';

export function canMessage(swap: LoadedSwap, partner: User, now: number): boolean {
  return partner.status === 'active' && now < (swap.closedAt ?? now) + CLOSED_THREAD_WRITABLE_FOR;
}

export function isInReviewWindow(swap: LoadedSwap, now: number): boolean {
  return swap.state === 'completed' && now < (swap.closedAt ?? 0) + REVIEW_WINDOW;
}

export function messageView(
  read: Read,
  message: Row<'messages'>,
  parties: Row<'swapParties'>[],
): Message {
  const { id, swapId, seq, senderId, kind } = message;
  const removed = message.removed === 1;
  const photo = message.photoId && !removed ? signedPhoto(read, message.photoId) : null;
  const readers = parties.filter((party) => party.userId === senderId || party.readSeq >= seq);
  return {
    id,
    swapId,
    seq,
    senderId,
    kind,
    body: removed ? '' : message.body,
    removed,
    values: message.valuesJson ? JSON.parse(message.valuesJson) : {},
    photo,
    photoUrl: photo?.url ?? null,
    readBy: readers.map((party) => party.userId),
    createdAt: toTimestamp(message.createdAt),
  };
}

export function snapshotViews(
  read: Read,
  swap: LoadedSwap,
  side: Row<'swapItems'>['side'],
): SwapItem[] {
  return swap.items
    .filter((item) => item.side === side)
    .map(({ itemId, title, category, pieceCount, condition, coverId }) => ({
      id: itemId,
      title,
      category,
      pieceCount,
      condition,
      photo: coverId ? signedPhoto(read, coverId) : null,
    }));
}

export async function swapViews(
  read: Read,
  viewerId: string,
  swaps: LoadedSwap[],
): Promise<Swap[]> {
  if (swaps.length === 0) return [];
  const now = read.clock.now();
  const user = await loadUsers(
    read.db,
    swaps.map((swap) => partnerOf(swap, viewerId)),
  );
  const lastMessages = await read.db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.or(swaps.map((swap) => eb.and({ swapId: swap.id, seq: swap.lastSeq }))))
    .execute();

  return swaps.map((swap) => {
    const [party, partner] = [partyOf(swap, viewerId), user(partnerOf(swap, viewerId))];
    const lastMessage = lastMessages.find((message) => message.swapId === swap.id);
    if (!lastMessage) throw new Error(`Swap ${swap.id} has no message`);
    return {
      id: swap.id,
      requesterId: swap.requesterId,
      ownerId: swap.ownerId,
      participants: [swap.requesterId, swap.ownerId],
      partner: memberCard(partner),
      requestedItemIds: swap.requestedItemIds,
      offeredItemIds: swap.offeredItemIds,
      requestedItems: snapshotViews(read, swap, 'requested'),
      offeredItems: snapshotViews(read, swap, 'offered'),
      state: swap.state,
      version: swap.version,
      termsBy: swap.termsBy,
      circleId: swap.circleId,
      disputed: swap.disputedAt !== null,
      shippedBy: swap.shippedBy,
      receivedBy: swap.receivedBy,
      allowedActions: allowedActions(swap, viewerId, partner),
      canMessage: canMessage(swap, partner, now),
      canReview: isInReviewWindow(swap, now) && !party.reviewed,
      unreadCount: party.unreadCount,
      lastMessage: messageView(read, lastMessage, swap.parties),
      lastMessageAt: toTimestamp(swap.lastMessageAt),
      deadlineAt: toTimestamp(swap.deadlineAt),
      closeReason: swap.closeReason,
      closedAt: toTimestamp(swap.closedAt),
      createdAt: toTimestamp(swap.createdAt),
      updatedAt: toTimestamp(swap.updatedAt),
    };
  });
}

export async function swapView(read: Read, viewerId: string, id: string): Promise<Swap> {
  const [view] = await swapViews(read, viewerId, [await getOwnSwap(read, viewerId, id)]);
  if (!view) throw errors.not_found();
  return view;
}
