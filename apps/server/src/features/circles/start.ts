import { circleErrors } from '@puzzle-swap/domain/circles';
import type { Row } from '../../db/tables/index.ts';
import { flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { loadBlocks } from '../members/blocks.ts';
import type { User } from '../members/queries.ts';
import { pendingSwapsWith } from '../swaps/queries.ts';
import { assertMayRequest, createSwap } from '../swaps/request.ts';
import { announceInEach } from '../swaps/thread.ts';
import { edgesBetween } from '../wishes/graph.ts';

const MAX_EDGES = 100_000;

interface Leg {
  item: Row<'items'>;
  receiverId: string;
}

/** Each item goes to the owner of the next. One refusal for every cause, so that none is revealed. */
async function legsOf({ db }: Write, starterId: string, itemIds: string[]): Promise<Leg[]> {
  const rows = await db.selectFrom('items').selectAll().where('id', 'in', itemIds).execute();
  const items = itemIds.flatMap((id) => rows.filter((item) => item.id === id));
  const members = items.map((item) => item.ownerId);
  const legs = items.map((item, index) => ({
    item,
    receiverId: members[(index + 1) % members.length] ?? '',
  }));

  const edges = await edgesBetween(db, { userIds: members, ownerIds: members }, MAX_EDGES);
  const isWanted = ({ item, receiverId }: Leg) =>
    edges.some((edge) => edge.itemId === item.id && edge.userId === receiverId);
  const hasBlock = await loadBlocks(db, members);
  if (
    new Set(members).size !== itemIds.length ||
    !members.includes(starterId) ||
    !legs.every(isWanted) ||
    hasBlock(members)
  ) {
    throw circleErrors.match_gone();
  }
  return legs;
}

export async function startCircle(write: Write, starter: User, itemIds: string[]): Promise<string> {
  const { db, now } = write;
  await assertMayRequest(write, starter);
  const legs = await legsOf(write, starter.id, itemIds);
  for (const [circleId, swaps] of Map.groupBy(
    await pendingSwapsWith(write, itemIds),
    (swap) => swap.circleId,
  )) {
    const isProposed = ({ item, receiverId }: Leg) =>
      swaps.some(
        (swap) => swap.requesterId === receiverId && swap.requestedItemIds.includes(item.id),
      );
    if (circleId && legs.every(isProposed)) throw circleErrors.circle_exists();
  }

  const circleId = newId('ci');
  await db
    .insertInto('circles')
    .values({ id: circleId, starterId: starter.id, version: 1, createdAt: now })
    .execute();
  await db
    .insertInto('circleMembers')
    .values(
      legs.map(({ receiverId: userId }) => ({
        circleId,
        userId,
        agreed: flag(userId === starter.id),
      })),
    )
    .execute();
  const swaps = [];
  for (const { item, receiverId } of legs) {
    const terms = { ownerId: item.ownerId, requested: [item], offered: [] };
    swaps.push(
      await createSwap(write, { requesterId: receiverId, termsBy: starter.id, circleId }, terms),
    );
  }
  await announceInEach(write, swaps, 'circle_started', { causedBy: starter.id });
  return circleId;
}
