import { isApiError } from '@puzzle-swap/domain/core';
import type { Photo } from '@puzzle-swap/domain/photos';
import { type QueryClient, queryOptions } from '@tanstack/react-query';
import type { PhotoCopy } from '@/platform/photo-copies';
import { UPLOAD_LIFETIME, uploadPhoto } from './pick';

/** A photo on the server, or one that only this device has so far. */
export type AnyPhoto = Photo | PhotoCopy;

export const keyOfPhoto = (photo: AnyPhoto) => (typeof photo === 'string' ? photo : photo.publicId);

/** A query, so that the form which starts an upload and the write which needs it share one. */
export function uploadOf(copy: PhotoCopy) {
  return queryOptions({
    queryKey: ['upload', copy],
    queryFn: () => uploadPhoto(copy),
    staleTime: UPLOAD_LIFETIME,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}

export async function uploaded(client: QueryClient, photo: AnyPhoto) {
  const { publicId } = typeof photo === 'string' ? await client.query(uploadOf(photo)) : photo;
  return { publicId };
}

/** Undefined for a copy that has not been uploaded. */
export function knownIdOf(client: QueryClient, photo: AnyPhoto): string | undefined {
  return (typeof photo === 'string' ? client.getQueryData(uploadOf(photo).queryKey) : photo)
    ?.publicId;
}

/** The fault is the file's own, so waiting or trying again will not help. */
export function isUnusable(error: unknown): boolean {
  return ['not_a_photo', 'photo_too_large', 'photo_lost'].some((code) => isApiError(error, code));
}
