import { z } from 'zod';
import { defineErrors, endpoint, idParams, rule } from '../core/index.ts';

/** The same in every language. */
export const DELETE_WORD = 'DELETE';

export const accountErrors = defineErrors({
  swap_underway: [409, 'Finish or cancel your accepted swaps first.'],
});

export const accountApi = {
  archiveLink: endpoint({
    method: 'POST',
    path: '/me/archive',
    summary: 'Get a link, good for five minutes, to a ZIP archive of all your data',
    reply: z.object({ url: z.string() }),
  }),
  archive: endpoint({
    method: 'GET',
    path: '/archives/:id',
    summary: 'Download the archive that such a link names',
    params: idParams,
    query: z.object({ expires: z.coerce.number(), signature: z.string().max(100) }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account',
    body: z.object({
      confirm: z
        .string()
        .trim()
        .refine((word): boolean => word === DELETE_WORD, rule('wrong_word')),
    }),
  }),
};
