import { PHOTO_LIMITS } from '@puzzle-swap/domain/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picked } from './launch';

export async function shrink({ uri, width, height }: Picked): Promise<string> {
  const side = Math.min(PHOTO_LIMITS.fullSide, Math.max(width, height) || Infinity);
  const resized = ImageManipulator.manipulate(uri).resize(
    width > height ? { width: side } : { height: side },
  );
  return (
    await (await resized.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  ).uri;
}
