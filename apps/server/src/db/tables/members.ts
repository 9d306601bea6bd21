import type { Language, MemberStatus } from '@puzzle-swap/domain/members';
import type { Generated } from 'kysely';
import type { Flag, PlaceColumns, Time } from './common.ts';

export interface MemberTables {
  users: PlaceColumns & {
    id: string;
    email: string | null;
    /** `awaited` joined while mail worked, so must confirm. `unconfirmed` joined without it. */
    emailState: Generated<'awaited' | 'unconfirmed' | 'confirmed'>;
    displayName: Generated<string>;
    /** The display name folded, which is what must be unique. */
    nameKey: string | null;
    avatarId: string | null;
    language: Language;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    completedSwaps: Generated<number>;
    isModerator: Generated<Flag>;
    status: Generated<MemberStatus>;
    away: Generated<Flag>;
    createdAt: Time;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: Time };
  credentials: { userId: string; passwordHash: string };
  sessions: { id: string; userId: string; createdAt: Time };
  refreshTokens: {
    hash: string;
    sessionId: string;
    /** How many rotations lie behind it. */
    generation: number;
    expiresAt: Time;
    /** When a later token of the same sign-in was first used. */
    supersededAt: Time | null;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    resultId: string;
    createdAt: Time;
  };
  notifications: {
    id: string;
    userId: string;
    code: string;
    valuesJson: string;
    swapId: string | null;
    createdAt: Time;
    readAt: Time | null;
    /** When mail took it in hand, whether or not any was then sent. */
    mailedAt: Time | null;
  };
  notificationSettings: { userId: string; swaps: Flag; messages: Flag; wishes: Flag; mail: Flag };
  codes: {
    id: string;
    userId: string;
    /** Where it was sent. */
    email: string;
    purpose: 'sign_in' | 'claim' | 'reset' | 'confirm';
    hash: string;
    triesLeft: number;
    expiresAt: Time;
    createdAt: Time;
  };
  invitations: { hash: string; usesLeft: number; expiresAt: Time };
  /** Keyed hashes of the addresses of members who left while suspended. */
  barredAddresses: { hash: string; userId: string; expiresAt: Time };
}
