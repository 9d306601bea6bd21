import { z } from 'zod';
import { idSchema, timestampSchema } from '../core/index.ts';
import { photoSchema } from '../photos/index.ts';

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

const memberStatusSchema = z.enum(['active', 'suspended', 'deleting']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

/** What the community sees of a member. */
export const memberCardSchema = z.object({
  id: idSchema,
  displayName: z.string().describe('Empty until Profile Setup is done'),
  avatarUrl: z.string().nullable(),
  city: z.string(),
  status: memberStatusSchema,
  ratingSum: z.int(),
  ratingCount: z.int(),
  completedSwaps: z.int(),
});
export type MemberCard = z.infer<typeof memberCardSchema>;

/** What a member sees of themselves. */
export const meSchema = memberCardSchema.extend({
  authId: idSchema.describe("The access token's `sub`"),
  email: z.string(),
  emailConfirmed: z.boolean(),
  mustConfirmEmail: z.boolean().describe('Listing and requesting wait for it'),
  away: z.boolean().describe('Your items are off the table until you return'),
  avatar: photoSchema.nullable(),
  language: languageSchema,
  geohash5: z.string().nullable(),
  country: z.string().nullable(),
  profileComplete: z.boolean(),
  isModerator: z.boolean(),
  pushToken: z.null(),
  blocked: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Me = z.infer<typeof meSchema>;

/** Rounded to one decimal place, or null for a member who is still "New". */
export function averageRating(
  member: Pick<MemberCard, 'ratingSum' | 'ratingCount'>,
): number | null {
  if (member.ratingCount === 0) return null;
  return Math.round((10 * member.ratingSum) / member.ratingCount) / 10;
}
