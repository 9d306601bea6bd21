import { blocksApi } from '@puzzle-swap/domain/blocks';
import { errors } from '@puzzle-swap/domain/core';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import { mapPage, newestFirst, toPage } from '../../db/paging.ts';
import type { Db } from '../../db/tables/index.ts';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Write } from '../../kernel/context.ts';
import type { Feature } from '../../kernel/feature.ts';
import { memberBlocked, memberUnblocked } from '../members/events.ts';
import { getUser } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { openSwapsOf } from '../swaps/inbox.ts';
import { closeQuietly } from '../swaps/transitions.ts';

async function block(write: Write, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw errors.invalid_input('userId');
  await getUser(write.db, blockedId);
  await write.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: write.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await write.emit(memberBlocked, { blockerId, blockedId });
  const open = await openSwapsOf(write, blockerId);
  await closeQuietly(
    write,
    open.filter((swap) => swap.state === 'pending' && partnerOf(swap, blockerId) === blockedId),
  );
}

async function unblock(write: Write, blockerId: string, blockedId: string): Promise<void> {
  const pair = { blockerId, blockedId };
  const lifted = await write.db
    .deleteFrom('blocks')
    .where((eb) => eb.and(pair))
    .returning('createdAt')
    .executeTakeFirst();
  if (lifted) await write.emit(memberUnblocked, pair);
}

async function blockedPage(db: Db, blockerId: string, cursor?: string) {
  const blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .selectAll('users')
    .select('blocks.createdAt as blockedAt')
    .where('blockerId', '=', blockerId);
  const rows = await newestFirst(blocked, ['blocks.createdAt', 'blockedId'], cursor).execute();
  return mapPage(
    toPage(rows, (row) => [row.blockedAt, row.id]),
    memberCard,
  );
}

export const blocks: Feature = {
  routes: [
    route(blocksApi.list, {
      access: 'member',
      handle: ({ db }, { member, query }) => blockedPage(db, member.id, query.cursor),
    }),

    command(blocksApi.block, {
      access: 'member',
      run: (write, { member, params }) => block(write, member.id, params.userId),
    }),

    command(blocksApi.unblock, {
      access: 'member',
      run: (write, { member, params }) => unblock(write, member.id, params.userId),
    }),
  ],
};
