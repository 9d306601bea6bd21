import { errors, MINUTE } from '@puzzle-swap/domain/core';
import { PHOTO_LIMITS, photoErrors, photosApi } from '@puzzle-swap/domain/photos';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { isValidLink, publicPhoto } from './links.ts';
import {
  PHOTO_FORMATS,
  photoPath,
  recordUpload,
  removePhotoFiles,
  storePhotoFiles,
} from './storage.ts';
import { sweepUnusedPhotos } from './sweep.ts';

export const photos: Feature = {
  routes: [
    command(photosApi.upload, {
      access: 'newcomer',
      rateLimit: { max: 60, per: MINUTE },
      fileLimit: { bytes: PHOTO_LIMITS.bytes, refusal: photoErrors.photo_too_large },
      prepare: (context, { member, file }) => storePhotoFiles(context, member.id, file.content),
      discard: (context, photo) => removePhotoFiles(context, photo),
      run: (write, _, photo) => recordUpload(write, photo),
      reply: (_, __, publicId) => publicPhoto(publicId),
    }),

    route(photosApi.download, {
      access: 'guest',
      rateLimit: { max: 6000, per: MINUTE },
      async handle(context, { params: { publicId, size }, query, response }) {
        const upload = await context.db
          .selectFrom('uploads')
          .select(['publicId', 'ownerId', 'isPublic'])
          .where('publicId', '=', publicId)
          .executeTakeFirst();
        const allowed = upload && (upload.isPublic || isValidLink(context, publicId, query));
        const content = allowed && (await context.files.read(photoPath(upload, size)));
        if (!content) throw errors.not_found();
        response.type(PHOTO_FORMATS[size].type).headers({
          'cache-control': 'private, max-age=86400',
          'cross-origin-resource-policy': 'cross-origin',
        });
        return content;
      },
    }),
  ],
  jobs: { sweepUnusedPhotos },
};
