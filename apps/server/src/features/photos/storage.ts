import { PHOTO_LIMITS, photoErrors } from '@puzzle-swap/domain/photos';
import type { Context, Write } from '../../kernel/context.ts';
import { randomText } from '../../platform/ids.ts';
import { encodePhoto, type PhotoSize } from './encode.ts';

export const PHOTO_FORMATS = {
  full: { extension: 'jpg', type: 'image/jpeg' },
  thumb: { extension: 'webp', type: 'image/webp' },
};
const SIZES = ['full', 'thumb'] as const;

interface StoredPhoto {
  publicId: string;
  ownerId: string;
}

export const photoFolder = (ownerId: string) => `items/${ownerId}`;

export function photoPath({ publicId, ownerId }: StoredPhoto, size: PhotoSize): string {
  return `${photoFolder(ownerId)}/${publicId}.${PHOTO_FORMATS[size].extension}`;
}

/** The files reach the disk before their row exists, so a row never points at nothing. */
export async function storePhotoFiles({ files }: Context, ownerId: string, original: Buffer) {
  const encoded = await encodePhoto(original);
  const photo = {
    publicId: randomText(26),
    ownerId,
    bytes: encoded.full.length + encoded.thumb.length,
  };
  await Promise.all(SIZES.map((size) => files.write(photoPath(photo, size), encoded[size])));
  return photo;
}

export async function removePhotoFiles({ files }: Context, photo: StoredPhoto): Promise<void> {
  await Promise.all(SIZES.map((size) => files.remove(photoPath(photo, size))));
}

export async function recordUpload(
  { db, now }: Write,
  photo: StoredPhoto & { bytes: number },
): Promise<string> {
  const { used } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.sum<number | null>('bytes').as('used'))
    .where('ownerId', '=', photo.ownerId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + photo.bytes > PHOTO_LIMITS.quotaBytes)
    throw photoErrors.photo_quota_reached('file');
  await db
    .insertInto('uploads')
    .values({ ...photo, isPublic: 1, unattachedAt: now, createdAt: now })
    .execute();
  return photo.publicId;
}
