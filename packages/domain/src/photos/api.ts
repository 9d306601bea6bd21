import { z } from 'zod';
import { defineErrors, endpoint } from '../core/index.ts';

export const PHOTO_LIMITS = {
  bytes: 15 * 1024 * 1024,
  pixels: 60_000_000,
  /** The longest side of the full size. Devices need not upload more. */
  fullSide: 1600,
  quotaBytes: 2 * 1024 ** 3,
};

export const publicIdSchema = z.string().regex(/^[a-z0-9]{26}$/);
export const photoRefSchema = z.object({ publicId: publicIdSchema });

export const photoSchema = z.object({
  publicId: z.string(),
  url: z.string().describe("The full size, relative to the server's address"),
  thumbUrl: z.string().describe('The feed size'),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoErrors = defineErrors({
  not_a_photo: [415, 'This file is not a photo that can be read.'],
  photo_too_large: [413, 'A photo can have at most 15 MB and 60 megapixels.'],
  photo_quota_reached: [413, 'Your photo storage is full.'],
  unknown_photo: [400, 'Only your own uploads can be attached.'],
});

export const photosApi = {
  upload: endpoint({
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a photo',
    upload: true,
    reply: photoSchema,
    status: 201,
  }),
  download: endpoint({
    method: 'GET',
    path: '/photos/:publicId/:size',
    summary: 'Download a photo from an address that another reply gave',
    params: z.object({ publicId: publicIdSchema, size: z.enum(['full', 'thumb']) }),
    query: z.object({
      expires: z.coerce.number().optional(),
      signature: z.string().max(100).optional(),
    }),
  }),
};
