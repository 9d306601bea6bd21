import { z } from 'zod';
import { defineErrors, endpoint, idParams, idSchema } from '../core/index.ts';
import { itemCardSchema } from './api.ts';

export const receivedErrors = defineErrors({
  nothing_to_add: [409, 'This swap has nothing more to add to your box.'],
});

export const receivedApi = {
  waiting: endpoint({
    method: 'GET',
    path: '/swaps/:id/received',
    summary: 'List what you got from a completed swap and have not yet added to your box',
    params: idParams,
    reply: z.object({ itemIds: z.array(idSchema) }),
  }),
  addToBox: endpoint({
    method: 'POST',
    path: '/swaps/:id/add-to-box',
    summary: 'Add what you got from a completed swap to your box, as drafts',
    params: idParams,
    reply: z.object({ items: z.array(itemCardSchema) }),
    status: 201,
  }),
};
