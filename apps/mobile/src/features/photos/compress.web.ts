import { PHOTO_LIMITS } from '@puzzle-swap/domain/photos';
import type { Picked } from './launch';

/** Uses the browser's own scaler: expo-image-manipulator takes seconds over a phone's photo. */
export async function compress({ uri }: Picked): Promise<string> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, PHOTO_LIMITS.fullSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  const pen = canvas.getContext('2d');
  if (!pen) return uri;
  // JPEG has no transparency, which would otherwise come out black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const shrunk = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  URL.revokeObjectURL(uri);
  return URL.createObjectURL(shrunk);
}
