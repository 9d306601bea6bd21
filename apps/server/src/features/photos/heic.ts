import { PHOTO_LIMITS, photoErrors } from '@puzzle-swap/domain/photos';
import decode from 'heic-decode';
import sharp from 'sharp';

const PROFILE_HEADER = Buffer.from('ICC_PROFILE\0\x01\x01');
const MAX_SEGMENT = 0xffff;

/** Says which colours a JPEG's numbers mean. sharp can only convert to a profile, not assign one. */
function withProfile(jpeg: Buffer, profile: Uint8Array | undefined): Buffer {
  const length = 2 + PROFILE_HEADER.length + (profile?.length ?? 0);
  if (!profile || length > MAX_SEGMENT) return jpeg;
  const marker = Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, PROFILE_HEADER, profile, jpeg.subarray(2)]);
}

/** sharp reads the header of an iPhone's photo, but has no decoder for its pixels. */
export async function heicToJpeg(photo: { content: Uint8Array; profile?: Uint8Array }) {
  const { data, width, height } = await decode({ buffer: photo.content }).catch(() => {
    throw photoErrors.not_a_photo('file');
  });
  const side = PHOTO_LIMITS.fullSide;
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return withProfile(jpeg, photo.profile) as Uint8Array;
}
