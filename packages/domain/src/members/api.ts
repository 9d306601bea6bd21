import { z } from 'zod';
import { defineErrors, endpoint, idParams, timestampSchema } from '../core/index.ts';
import { photoRefSchema } from '../photos/index.ts';
import { DISTANCE_BANDS, geohash5Schema } from '../places/index.ts';
import { displayNameSchema } from './display-name.ts';
import { languageSchema, memberCardSchema, meSchema } from './member.ts';

export const areaSchema = z.union([
  z.object({ cityId: z.string().regex(/^\d{1,10}$/) }),
  z.object({ geohash5: geohash5Schema }),
]);
export type Area = z.infer<typeof areaSchema>;

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  language: languageSchema,
  avatar: photoRefSchema.nullable(),
  area: areaSchema,
  away: z.boolean(),
});

const profileSchema = memberCardSchema.extend({
  distanceBand: z.enum(DISTANCE_BANDS),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const memberErrors = defineErrors({
  profile_incomplete: [403, 'Choose a display name and an area first.'],
  suspended: [403, 'This account is suspended.'],
  name_taken: [409, 'Another member has this display name.'],
  unknown_city: [400, 'Pick a city from the suggestions.'],
});

export const membersApi = {
  me: endpoint({ method: 'GET', path: '/me', summary: 'Get your own profile', reply: meSchema }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Set up or edit your profile',
    body: profileFieldsSchema.partial(),
    reply: meSchema,
  }),
  profile: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: "Get a member's public profile",
    params: idParams,
    reply: profileSchema,
  }),
};
