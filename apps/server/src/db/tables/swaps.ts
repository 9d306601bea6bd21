import type { Category, Condition } from '@puzzle-swap/domain/items';
import type { SwapEvent, SwapList, SwapState } from '@puzzle-swap/domain/swaps';
import type { Generated } from 'kysely';
import type { Flag, Time } from './common.ts';

export interface SwapTables {
  swaps: {
    id: string;
    requesterId: string;
    ownerId: string;
    state: SwapState;
    version: number;
    termsBy: string;
    lastSeq: number;
    lastMessageAt: Time;
    deadlineAt: Time | null;
    /** The deadline that a reminder has been sent for. */
    remindedFor: Time | null;
    /** When it was accepted, or last marked shipped or received. */
    markedAt: Time | null;
    disputedAt: Time | null;
    /** Whom a moderator held at fault when cancelling it. */
    blamedId: string | null;
    circleId: string | null;
    closeReason: SwapEvent | null;
    closedAt: Time | null;
    createdAt: Time;
    updatedAt: Time;
  };
  /** One member's side of a swap, which is also its line in their lists. */
  swapParties: {
    swapId: string;
    userId: string;
    list: SwapList;
    activityAt: Time;
    shipped: Generated<Flag>;
    received: Generated<Flag>;
    /** They marked something themselves, rather than their partner implying it. */
    marked: Generated<Flag>;
    reviewed: Generated<Flag>;
    readSeq: Generated<number>;
    unreadCount: Generated<number>;
  };
  /** The terms, with a snapshot of each item that outlives it. */
  swapItems: {
    swapId: string;
    itemId: string;
    side: 'requested' | 'offered';
    position: number;
    title: string;
    category: Category;
    pieceCount: number | null;
    condition: Condition | null;
    coverId: string | null;
  };
  messages: {
    swapId: string;
    seq: number;
    id: string;
    senderId: string | null;
    kind: 'text' | 'photo' | 'system';
    body: string;
    valuesJson: string | null;
    photoId: string | null;
    removed: Generated<Flag>;
    createdAt: Time;
  };
  reviews: {
    id: string;
    swapId: string;
    authorId: string;
    subjectId: string;
    stars: number;
    comment: string;
    removed: Generated<Flag>;
    createdAt: Time;
  };
}
