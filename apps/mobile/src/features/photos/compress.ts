import { PHOTO_LIMITS } from '@puzzle-swap/domain/photos';
import { isRunningInExpoGo } from 'expo';
import type { Picked } from './launch';
import { shrink } from './shrink';

export async function compress(asset: Picked): Promise<string> {
  // Expo Go lacks the compressor's native code, and importing it there throws.
  if (isRunningInExpoGo()) return shrink(asset);
  const { Image } = await import('react-native-compressor');
  // Android enlarges a smaller photo to this size. The picker gives 0 when it does not know.
  const side = Math.min(PHOTO_LIMITS.fullSide, Math.max(asset.width, asset.height) || Infinity);
  return Image.compress(asset.uri, {
    compressionMethod: 'manual',
    maxWidth: side,
    maxHeight: side,
    quality: 0.85,
  });
}
