import { partnerOf } from '@puzzle-swap/domain/swaps';
import type { Db } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { boxOf } from '../items/box.ts';
import { detailsOf, historyOf } from '../items/views.ts';
import { reportView, sanctionView } from '../moderation/cases.ts';
import { settingsOf } from '../notifications/settings.ts';
import { notificationView } from '../notifications/unread.ts';
import { swapsOf } from '../swaps/inbox.ts';
import { storedFilters } from '../wishes/hits.ts';

async function itemRecords(db: Db, ownerId: string) {
  const own = boxOf(db, ownerId);
  const attachments = await db
    .selectFrom('attachments')
    .selectAll()
    .where('holderId', 'in', own.select('id'))
    .orderBy('position')
    .execute();
  const photosOf = Map.groupBy(attachments, (row) => row.holderId);
  return (await own.selectAll().orderBy('createdAt').orderBy('id').execute()).map((item) => {
    const {
      id,
      title,
      category,
      pieceCount,
      condition,
      missingNote,
      description,
      status,
      listedAt,
      createdAt,
    } = item;
    const photos = (photosOf.get(id) ?? []).map((row) => row.publicId);
    return {
      id,
      title,
      category,
      pieceCount,
      condition,
      missingNote,
      description,
      ...detailsOf(item),
      ...historyOf(item),
      status,
      photos,
      listedAt,
      createdAt,
    };
  });
}

async function swapRecords(db: Db, memberId: string) {
  const ids = db.selectFrom('swapParties').select('swapId').where('userId', '=', memberId);
  const items = await db
    .selectFrom('swapItems')
    .select(['swapId', 'side', 'title'])
    .where('swapId', 'in', ids)
    .orderBy('itemId')
    .execute();
  const messages = await db
    .selectFrom('messages')
    .select(['swapId', 'senderId', 'kind', 'body', 'valuesJson', 'photoId', 'createdAt'])
    .where('swapId', 'in', ids)
    .where((eb) => eb('removed', '=', 0).or('senderId', '=', memberId))
    .orderBy('seq')
    .execute();
  const [itemsOf, messagesOf] = [
    Map.groupBy(items, (row) => row.swapId),
    Map.groupBy(messages, (row) => row.swapId),
  ];
  const swaps = await swapsOf(db, memberId)
    .select([
      'id',
      'requesterId',
      'ownerId',
      'circleId',
      'state',
      'closeReason',
      'createdAt',
      'closedAt',
    ])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return swaps.map((swap) => ({
    ...swap,
    partnerId: partnerOf(swap, memberId),
    items: itemsOf.get(swap.id),
    messages: messagesOf.get(swap.id),
  }));
}

/** Everything stored about a member that they may see, by the name of its file in their archive. */
export async function recordsOf({ db }: Read, id: string) {
  const swaps = db.selectFrom('swapParties').select('swapId').where('userId', '=', id);
  return {
    items: await itemRecords(db, id),
    swaps: await swapRecords(db, id),
    reviews: await db
      .selectFrom('reviews')
      .selectAll()
      .where('swapId', 'in', swaps)
      .where((eb) => eb('removed', '=', 0).or('authorId', '=', id))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    reports: (
      await db
        .selectFrom('reports')
        .selectAll()
        .where('reporterId', '=', id)
        .orderBy('createdAt')
        .orderBy('id')
        .execute()
    ).map(reportView),
    decisions: (
      await db
        .selectFrom('decisions')
        .selectAll()
        .where('subjectId', '=', id)
        .orderBy('createdAt')
        .orderBy('id')
        .execute()
    ).map(sanctionView),
    notifications: (
      await db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', id)
        .orderBy('createdAt')
        .orderBy('id')
        .execute()
    ).map(notificationView),
    wishes: (
      await db
        .selectFrom('wishes')
        .selectAll()
        .where('userId', '=', id)
        .orderBy('createdAt')
        .orderBy('id')
        .execute()
    ).map((wish) => ({
      title: wish.title,
      itemId: wish.itemId,
      filters: storedFilters(wish),
      createdAt: wish.createdAt,
    })),
    imports: await db
      .selectFrom('imports')
      .select(['fileName', 'state', 'itemCount', 'wishCount', 'createdAt'])
      .where('ownerId', '=', id)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    circles: await db
      .selectFrom('circleMembers')
      .select(['circleId', 'agreed'])
      .where('userId', '=', id)
      .orderBy('circleId')
      .execute(),
    'dismissed-matches': await db
      .selectFrom('dismissedMatches')
      .select(['matchId', 'createdAt'])
      .where('userId', '=', id)
      .orderBy('matchId')
      .execute(),
    settings: await settingsOf(db, id),
    'sign-ins': await db
      .selectFrom('sessions')
      .select('createdAt')
      .where('userId', '=', id)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  };
}
