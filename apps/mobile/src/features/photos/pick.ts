import { type Photo, photosApi } from '@puzzle-swap/domain/photos';
import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';
import { call } from '@/platform/api';
import { showToast } from '@/ui/Toast';
import { compress, readLocalPhoto } from './local-photo';

export type PhotoSource = 'camera' | 'library';

async function choose(source: PhotoSource, max: number): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: max > 1, selectionLimit: max };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return (await ImagePicker.launchCameraAsync()).assets ?? [];
  }
  showToast(t('photos.cameraDenied'));
  return [];
}

/** Compressed local copies. What the device cannot decode goes as it is, for the server to judge. */
export async function pickPhotos(source: PhotoSource, max: number): Promise<string[]> {
  const assets = await choose(source, max).catch(() => {
    showToast(t('photos.errors.not_a_photo'));
    return [];
  });
  return Promise.all(assets.slice(0, max).map((asset) => compress(asset).catch(() => asset.uri)));
}

export async function uploadPhoto(uri: string): Promise<Photo> {
  return call(photosApi.upload, { file: await readLocalPhoto(uri) });
}
