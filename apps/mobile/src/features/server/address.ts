import { defineErrors, rule, SECOND } from '@puzzle-swap/domain/core';
import { z } from 'zod';

const PATIENCE = 10 * SECOND;

const refusals = defineErrors({ no_club_here: [404, 'No club answers at this address.'] });

/** Takes a bare name, or any link into the club's web app, and gives the server's address. */
export const addressSchema = z.object({
  address: z
    .string()
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .refine((url) => /^https?:\/\/\S+$/i.test(url) && URL.canParse(url), rule('not_an_address'))
    .transform((url) => new URL(url).origin),
});

/** A mistyped address is caught here, before a password is sent to it. */
export async function assertClubAnswers(url: string): Promise<void> {
  const health = await fetch(`${url}/health`, { signal: AbortSignal.timeout(PATIENCE) })
    .then((response) => response.json())
    .catch(() => undefined);
  if (health?.status !== 'ok') throw refusals.no_club_here('address');
}
