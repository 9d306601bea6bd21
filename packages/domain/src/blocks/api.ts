import { z } from 'zod';
import { endpoint, idSchema, pageOf, pageQuery } from '../core/index.ts';
import { memberCardSchema } from '../members/index.ts';

const params = z.object({ userId: idSchema });

export const blocksApi = {
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the members whom you have blocked',
    query: pageQuery,
    reply: pageOf(memberCardSchema),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a member, who is not told',
    params,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock a member',
    params,
  }),
};
