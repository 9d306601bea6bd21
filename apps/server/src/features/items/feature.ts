import { itemsApi } from '@puzzle-swap/domain/items';
import { command } from '../../http/command.ts';
import { asReply } from '../../http/json.ts';
import { route } from '../../http/route.ts';
import { type Feature, on } from '../../kernel/feature.ts';
import { memberPresenceChanged } from '../members/events.ts';
import { boxCounts, boxPage, draftPage } from './box.ts';
import { changeMany, unchangedIds } from './bulk.ts';
import { createItem, deleteItem, updateItem } from './edit.ts';
import { lookUp } from './look-up.ts';
import { followOwner } from './owner.ts';
import { listedByMember, tablePage } from './table.ts';
import { itemView } from './views.ts';

export const items: Feature = {
  routes: [
    route(itemsApi.table, {
      access: 'member',
      handle: async (context, { member, query, response }) =>
        asReply(response, await tablePage(context, member, query)),
    }),

    route(itemsApi.box, {
      access: 'member',
      handle: (context, { member, query }) => boxPage(context, member, query),
    }),

    route(itemsApi.boxCounts, {
      access: 'member',
      handle: ({ db }, { member, query }) => boxCounts(db, member.id, query.q),
    }),

    route(itemsApi.drafts, {
      access: 'member',
      handle: (context, { member, query }) => draftPage(context, member, query.cursor),
    }),

    route(itemsApi.lookUp, {
      access: 'member',
      handle: (context, { member, query }) => lookUp(context, member, query.code),
    }),

    command(itemsApi.bulk, {
      access: 'member',
      run: (write, { member, body }) => changeMany(write, member.id, body),
      reply: async ({ db }, { member, body }) => ({
        skippedIds: await unchangedIds(db, member.id, body),
      }),
    }),

    route(itemsApi.ofMember, {
      access: 'member',
      handle: async (context, { member, params, query, response }) =>
        asReply(response, await listedByMember(context, member, params.id, query.cursor)),
    }),

    route(itemsApi.get, {
      access: 'member',
      handle: (context, { member, params }) => itemView(context, member, params.id),
    }),

    command(itemsApi.create, {
      access: 'member',
      run: (write, { member, body }) => createItem(write, member, body),
      reply: (context, { member }, id) => itemView(context, member, id),
    }),

    command(itemsApi.update, {
      access: 'member',
      run: (write, { member, params, body }) => updateItem(write, member, params.id, body),
      reply: (context, { member, params }) => itemView(context, member, params.id),
    }),

    command(itemsApi.remove, {
      access: 'member',
      run: (write, { member, params }) => deleteItem(write, member, params.id),
    }),
  ],
  listeners: [on(memberPresenceChanged, followOwner)],
};
