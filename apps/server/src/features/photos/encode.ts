import { PHOTO_LIMITS, photoErrors } from '@puzzle-swap/domain/photos';
import sharp from 'sharp';
import { inWorker } from '../../platform/worker.ts';

export type PhotoSize = 'full' | 'thumb';
export type EncodedPhoto = Record<PhotoSize, Buffer>;

const THUMB_SIDE = 420;
/** So that a page of 20 stays under 500 KB. Puzzle boxes are the busiest of pictures. */
const THUMB_BYTES = 24_000;
const THUMB_QUALITIES = [70, 50, 30, 15];

// Only formats that cameras and phones save. SVG above all is a program, not a photo.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});
sharp.cache(false);

function refuseUnreadable(): never {
  throw photoErrors.not_a_photo('file');
}

async function encodeThumb(full: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(full)
    .resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  let thumb = data;
  for (const quality of THUMB_QUALITIES) {
    thumb = await sharp(data, { raw: info }).webp({ quality, effort: 2 }).toBuffer();
    if (thumb.length <= THUMB_BYTES) break;
  }
  return thumb;
}

/** Upright, in sRGB and without metadata, where GPS would undo the member's coarse area. */
export async function encodePhoto(original: Uint8Array): Promise<EncodedPhoto> {
  if (original.length === 0) refuseUnreadable();
  const image = sharp(original, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height, compression, icc } = await image.metadata().catch(refuseUnreadable);
  if (width * height > PHOTO_LIMITS.pixels) throw photoErrors.photo_too_large('file');
  if (compression === 'hevc') {
    const heic = { content: original, profile: icc };
    return encodePhoto(await inWorker('heicToJpeg', heic, photoErrors.photo_too_large('file')));
  }

  const full = await image
    .resize(PHOTO_LIMITS.fullSide, PHOTO_LIMITS.fullSide, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);
  return { full, thumb: await encodeThumb(full) };
}
