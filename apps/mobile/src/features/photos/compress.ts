import { PHOTO_LIMITS } from '@puzzle-swap/domain/photos';
import { isRunningInExpoGo } from 'expo';
import type { Picked } from './launch';
import { shrink } from './shrink';

export async function compress(asset: Picked): Promise<string> {
  // Expo Go lacks the compressor's native code, and importing it there throws.
  if (isRunningInExpoGo()) return shrink(asset);
  const { Image } = await import('react-native-compressor');
  const side = PHOTO_LIMITS.fullSide;
  return Image.compress(asset.uri, {
    compressionMethod: 'manual',
    maxWidth: side,
    maxHeight: side,
    quality: 0.85,
  });
}
