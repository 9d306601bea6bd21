import { PHOTO_LIMITS } from '@puzzle-swap/domain/photos';
import { isRunningInExpoGo } from 'expo';
import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { shrink } from './shrink';

export async function compress(asset: ImagePickerAsset): Promise<string> {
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

export async function readLocalPhoto(uri: string): Promise<Blob> {
  return new File(uri);
}
