import { DAY, defineErrors, MINUTE } from '@puzzle-swap/domain/core';
import { PHOTO_LIMITS, type Photo, photoErrors, photosApi } from '@puzzle-swap/domain/photos';
import { t } from 'i18next';
import { call } from '@/platform/api';
import { keepCopy, type PhotoCopy } from '@/platform/photo-copies';
import { readFile } from '@/platform/photo-store';
import { showToast } from '@/ui/Toast';
import { compress } from './compress';
import { launch, type PhotoSource, type Picked } from './launch';

/** Well within the 30 days after which the server removes an upload that nothing uses. */
export const UPLOAD_LIFETIME = 7 * DAY;
const UPLOAD_TIMEOUT = 5 * MINUTE;

const copyErrors = defineErrors({ photo_lost: [410, 'This photo is no longer on the device.'] });

export async function choosePhotos(source: PhotoSource, max: number): Promise<Picked[]> {
  const assets = await launch(source, max).catch(() => {
    showToast(t('photos.errors.not_a_photo'));
    return [];
  });
  return assets.slice(0, max);
}

/** Compressed copies. What the device cannot decode goes as it is, for the server to judge. */
export async function copyPhotos(assets: Picked[]): Promise<PhotoCopy[]> {
  const copy = async (asset: Picked) => keepCopy(await compress(asset).catch(() => asset.uri));
  return Promise.all(assets.map(copy)).catch(() => {
    showToast(t('outbox.deviceFull'));
    return [];
  });
}

export async function pickPhotos(source: PhotoSource, max: number): Promise<PhotoCopy[]> {
  return copyPhotos(await choosePhotos(source, max));
}

export async function uploadPhoto(copy: PhotoCopy): Promise<Photo> {
  const file = await readFile(copy);
  if (!file) throw copyErrors.photo_lost();
  if (file.size > PHOTO_LIMITS.bytes) throw photoErrors.photo_too_large();
  // The key changes with time, or the server would answer with an upload that it has removed.
  const idempotencyKey = `${copy} ${Math.floor(Date.now() / UPLOAD_LIFETIME)}`;
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT);
  return call(photosApi.upload, { file }, { idempotencyKey, signal });
}
