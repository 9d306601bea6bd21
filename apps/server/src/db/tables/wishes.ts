import type { Flag, Time } from './common.ts';

export interface WishTables {
  /** A heart has an item. A loose wish has filters, a term and an area. */
  wishes: {
    id: string;
    userId: string;
    /** Equal for two wishes that ask the same. */
    key: string;
    itemId: string | null;
    filtersJson: string | null;
    title: string;
    /** Something that every listing that meets it has, by which a new listing finds it. */
    term: string | null;
    area: string | null;
    /** Its hits are to be searched for again. */
    stale: Flag;
    createdAt: Time;
  };
  /** `userId` wants this item of `ownerId`'s. Whether it is still listed is checked when reading. */
  wishHits: { wishId: string; itemId: string; userId: string; ownerId: string };
  /** Listings still to be compared with loose wishes. A new ticket means that one changed again. */
  wishQueue: { itemId: string; ticket: string };
  wishAlerts: { userId: string; itemId: string; createdAt: Time };
  dismissedMatches: { userId: string; matchId: string; createdAt: Time };
  /** Its state and deadline are those of its legs, the swaps with its id. */
  circles: { id: string; starterId: string; version: number; createdAt: Time };
  circleMembers: { circleId: string; userId: string; agreed: Flag };
}
