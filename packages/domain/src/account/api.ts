import { z } from 'zod';
import { defineErrors, endpoint, rule } from '../core/index.ts';

/** The same in every language. */
export const DELETE_WORD = 'DELETE';

export const accountErrors = defineErrors({
  swap_underway: [409, 'Finish or cancel your accepted swaps first.'],
});

export const accountApi = {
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
