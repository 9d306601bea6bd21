import { errors } from '@puzzle-swap/domain/core';
import {
  EVIDENCE_MESSAGES,
  type Evidence,
  type ReportTarget,
} from '@puzzle-swap/domain/moderation';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { attachedPhotoIds } from '../photos/attachments.ts';
import { signedPhoto } from '../photos/links.ts';
import { swapsOf } from '../swaps/inbox.ts';
import { getOwnSwap, type LoadedSwap } from '../swaps/queries.ts';
import { messageView } from '../swaps/views.ts';

/** A copy of what was reported, which later edits do not reach. */
export interface StoredEvidence {
  title: string;
  text: string;
  stars: number | null;
  photoIds: string[];
  messages: Row<'messages'>[];
}

export interface Findings {
  subjectId: string;
  partnerId?: string;
  evidence: StoredEvidence;
}

const NOTHING: StoredEvidence = { title: '', text: '', stars: null, photoIds: [], messages: [] };
const notFound = () => errors.not_found();

function messagesUpTo(db: Db, swapId: string, seq: number, count: number) {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('swapId', '=', swapId)
    .where('seq', '<=', seq)
    .where('seq', '>', seq - count)
    .where('removed', '=', 0)
    .orderBy('seq')
    .execute();
}

/** Without a reporter, neither member has agreed to show their words, so only the steps are kept. */
export async function swapFindings(
  { db }: Read,
  swap: LoadedSwap,
  reporterId?: string,
): Promise<Findings> {
  const messages = await messagesUpTo(db, swap.id, swap.lastSeq, EVIDENCE_MESSAGES.swap);
  const subjectId = reporterId ? partnerOf(swap, reporterId) : swap.ownerId;
  return {
    subjectId,
    partnerId: partnerOf(swap, subjectId),
    evidence: {
      ...NOTHING,
      title: swap.items.map((item) => item.title).join(', '),
      photoIds: swap.items.flatMap((item) => item.coverId ?? []),
      messages: messages.filter((message) => reporterId || message.kind === 'system'),
    },
  };
}

/** Each refuses what the reporter could never have seen. A block is no obstacle. */
export const INVESTIGATIONS: Record<
  ReportTarget,
  (read: Read, reporterId: string, id: string) => Promise<Findings>
> = {
  async item({ db }, reporterId, id) {
    const item = await db
      .selectFrom('items')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    if (item.status === 'kept' || item.status === 'hidden') {
      // All that the reporter has seen of it is in a swap of theirs.
      const { title, coverId } = await swapsOf(db, reporterId)
        .innerJoin('swapItems', 'swapItems.swapId', 'swaps.id')
        .select(['title', 'coverId'])
        .where('itemId', '=', id)
        .executeTakeFirstOrThrow(notFound);
      return {
        subjectId: item.ownerId,
        evidence: { ...NOTHING, title, photoIds: coverId ? [coverId] : [] },
      };
    }
    const text = [item.brand, item.setNumber, item.missingNote, item.description]
      .filter(Boolean)
      .join('\n');
    return {
      subjectId: item.ownerId,
      evidence: { ...NOTHING, title: item.title, text, photoIds: await attachedPhotoIds(db, id) },
    };
  },

  async user({ db }, _, id) {
    const user = await db
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', id)
      .where('status', '<>', 'deleting')
      .executeTakeFirstOrThrow(notFound);
    return {
      subjectId: id,
      evidence: { ...NOTHING, text: user.displayName, photoIds: await attachedPhotoIds(db, id) },
    };
  },

  async message(read, reporterId, id) {
    const { swapId, seq, senderId } = await read.db
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', id)
      .where('kind', '<>', 'system')
      .where('removed', '=', 0)
      .executeTakeFirstOrThrow(notFound);
    await getOwnSwap(read, reporterId, swapId);
    const messages = await messagesUpTo(read.db, swapId, seq, EVIDENCE_MESSAGES.message);
    return { subjectId: senderId ?? '', partnerId: reporterId, evidence: { ...NOTHING, messages } };
  },

  async review({ db }, _, id) {
    const review = await db
      .selectFrom('reviews')
      .selectAll()
      .where('id', '=', id)
      .where('removed', '=', 0)
      .executeTakeFirstOrThrow(notFound);
    return {
      subjectId: review.authorId,
      partnerId: review.subjectId,
      evidence: { ...NOTHING, text: review.comment, stars: review.stars },
    };
  },

  swap: async (read, reporterId, id) =>
    swapFindings(read, await getOwnSwap(read, reporterId, id), reporterId),
};

export function photoIdsOf({ photoIds, messages }: StoredEvidence): string[] {
  return [...photoIds, ...messages.flatMap((message) => message.photoId ?? [])];
}

export function evidenceView(
  read: Read,
  { title, text, stars, photoIds, messages }: StoredEvidence,
): Evidence {
  return {
    title,
    text,
    stars,
    photos: photoIds.map((publicId) => signedPhoto(read, publicId)),
    messages: messages.map((message) => messageView(read, message, [])),
  };
}
